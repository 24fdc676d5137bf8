import type {Unsubscribe} from '../../types/observable';

/** "offline" and "signedOut" show the "local" badge; the others show "error". */
export type CloudErrorCode =
  | 'offline'
  | 'signedOut'
  | 'refused'
  | 'quotaExceeded'
  | 'rateLimited'
  | 'timeout';

export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, message: string) {
    super(message);
    this.name = 'CloudError';
    this.code = code;
  }
}

export interface CloudEntry {
  /** Untrusted in a listing. A recording's file is named "<id>.json". */
  fileName: string;
  /** Opaque. Changes whenever the content or the set of conflict versions does. */
  revision: string;
  sizeBytes: number;
  /** False while the provider has not yet sent this device's write to its server. */
  isUploaded: boolean;
  /** Why the provider could not send a write that it had accepted. */
  uploadErrorCode?: CloudErrorCode;
  /** False while the provider is still fetching the current content to this device. */
  isDownloaded: boolean;
}

export interface CloudListing {
  /** Opaque. Revisions are comparable only under one key. */
  accountKey: string;
  /** May be incomplete: absence never proves that a file does not exist. */
  entries: CloudEntry[];
}

export interface CloudFile {
  entry: CloudEntry;
  content: string;
  /** Concurrent versions: iCloud conflict versions, or Drive files of the same name. */
  conflictContents: string[];
}

/** The user's personal cloud directory. Methods reject with `CloudError`. */
export interface CloudStore {
  /** Also starts the download of entries that are not downloaded. */
  list(): Promise<CloudListing>;
  /** Resolves to null only on a definite not-found. */
  read(fileName: string): Promise<CloudFile | null>;
  /**
   * Creates or replaces the file, and removes the conflict versions that the
   * latest `read` of it returned. Neither provider has conditional writes.
   */
  write(fileName: string, content: string): Promise<CloudEntry>;
  /** Succeeds if the file does not exist. */
  remove(fileName: string): Promise<void>;
  /** Fires when files, their transfer status or the account may have changed. */
  onChange(listener: () => void): Unsubscribe;
}

/** Consent for a provider that needs it. Methods reject with `CloudError`. */
export interface CloudConsent {
  connectAccount(): Promise<void>;
  disconnectAccount(): Promise<void>;
}

export interface CloudProvider {
  /** User-facing, such as "iCloud Drive". */
  name: string;
  store: CloudStore;
  consent: CloudConsent | null;
}
