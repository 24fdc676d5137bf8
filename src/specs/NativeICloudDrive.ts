import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** A result of the metadata query, which lags behind the file system. */
export type NativeMetadataItem = {
  fileName: string;
  sizeBytes: number;
  modifiedAtMs: number;
  isUploaded: boolean;
  /** The newest version that this device knows of is on disk. */
  isCurrent: boolean;
  conflictVersionIds: string[];
  /** One of the error codes listed at `Spec`, or empty. */
  uploadErrorCode: string;
};

/** An entry of the container's directory on this device. */
export type NativeLocalFile = {
  fileName: string;
  sizeBytes: number;
  modifiedAtMs: number;
  /** Opaque. Changes whenever the content on this device does. */
  generation: string;
};

export type NativeICloudListing = {
  /** A hash of the identity token; comparable only within one process. */
  accountKey: string;
  metadataItems: NativeMetadataItem[];
  /** Includes hidden files, such as ".<name>.icloud" placeholders. */
  localFiles: NativeLocalFile[];
};

export type NativeConflictVersion = {id: string; content: string};

export type NativeICloudFile = {
  localFile: NativeLocalFile;
  /** Empty if the file is not valid UTF-8. */
  content: string;
  conflictVersions: NativeConflictVersion[];
};

/**
 * iOS only. Coordinated access to the iCloud container's Documents directory.
 * `listFiles` opens the current account; the other methods reject with
 * "noAccount" if the account has changed since.
 *
 * A rejection's `code` is "noAccount", "noContainer", "notFound", "timeout",
 * "fileUnavailable", "serverUnavailable", "quotaExceeded" or "unknown".
 */
export interface Spec extends TurboModule {
  /** Waits until the metadata query has finished gathering. */
  listFiles(): Promise<NativeICloudListing>;
  /** Downloads the file first if necessary. */
  readFile(fileName: string): Promise<NativeICloudFile>;
  writeFile(fileName: string, content: string): Promise<NativeLocalFile>;
  removeConflictVersions(fileName: string, versionIds: string[]): Promise<void>;
  removeFile(fileName: string): Promise<void>;
  startDownload(fileName: string): Promise<void>;
  /** Fires on a query update, an account change and a return to the foreground. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeICloudDrive');
