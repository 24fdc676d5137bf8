import type {
  CloudEntry,
  CloudFile,
  CloudListing,
  CloudStore,
} from '../../services/sync/cloudStore';
import {CloudError} from '../../services/sync/cloudStore';
import type {
  NativeICloudFile,
  NativeMetadataItem,
  Spec as ICloudDrive,
} from '../../specs/NativeICloudDrive';
import type {Unsubscribe} from '../../types/observable';
import {groupDuplicates, mergeDuplicates} from './iCloudDuplicates';
import {createLocalEntry, listFileEntries} from './iCloudEntries';
import {ignoreNotFound, throwCloudError} from './iCloudErrors';

/**
 * The app and the extension share sync records, so they must report one key,
 * but their identity tokens may differ. No key per account is needed: a revision
 * identifies a file on this device, so it never matches another account's file.
 */
const SHARED_ACCOUNT_KEY = 'iCloud';

interface ListingSnapshot {
  accountKey: string;
  metadataItems: NativeMetadataItem[];
  entryGroups: Map<string, CloudEntry[]>;
}

/** A file that a `read` returned, and its conflict versions at that time. */
interface ReadVersions {
  fileName: string;
  conflictVersionIds: string[];
}

function getReadVersions(file: NativeICloudFile): ReadVersions {
  return {
    fileName: file.localFile.fileName,
    conflictVersionIds: file.conflictVersions.map(version => version.id),
  };
}

/** Maps the native module's view of the iCloud container to `CloudStore`. */
export class ICloudStore implements CloudStore {
  private readonly drive: ICloudDrive;
  private readonly isOnline: () => Promise<boolean>;
  private readonly readVersionsByFileName = new Map<string, ReadVersions[]>();
  private snapshot: ListingSnapshot | null = null;

  constructor(drive: ICloudDrive, isOnline: () => Promise<boolean>) {
    this.drive = drive;
    this.isOnline = isOnline;
  }

  async list(): Promise<CloudListing> {
    const {entryGroups} = await this.refreshSnapshot();
    // A download that fails to start leaves `isDownloaded` false, and the next listing retries.
    await Promise.allSettled(
      [...entryGroups.values()]
        .flat()
        .filter(entry => !entry.isDownloaded)
        .map(entry => this.drive.startDownload(entry.fileName)),
    );
    return {
      accountKey: SHARED_ACCOUNT_KEY,
      entries: [...entryGroups].map(([fileName, entries]) =>
        mergeDuplicates(fileName, entries),
      ),
    };
  }

  async read(fileName: string): Promise<CloudFile | null> {
    const snapshot = await this.getSnapshot();
    const results = await Promise.all(
      getStoredFileNames(snapshot, fileName).map(storedFileName =>
        this.drive.readFile(storedFileName).catch(ignoreNotFound),
      ),
    );
    const files = results.filter(file => file !== null);
    this.readVersionsByFileName.set(fileName, files.map(getReadVersions));

    if (files.length > 0) {
      return createCloudFile(snapshot, fileName, files);
    }
    if (snapshot.entryGroups.has(fileName)) {
      throw new CloudError(
        'timeout',
        `"${fileName}" is listed in iCloud but is not on this device`,
      );
    }
    return null;
  }

  async write(fileName: string, content: string): Promise<CloudEntry> {
    await this.getSnapshot();
    const localFile = await this.drive
      .writeFile(fileName, content)
      .catch(throwCloudError);
    await this.removeReadConflicts(fileName);
    return createLocalEntry(localFile, undefined, []);
  }

  async remove(fileName: string): Promise<void> {
    const snapshot = await this.getSnapshot();
    for (const storedFileName of getStoredFileNames(snapshot, fileName)) {
      await this.drive.removeFile(storedFileName).catch(ignoreNotFound);
    }
    snapshot.entryGroups.delete(fileName);
    this.readVersionsByFileName.delete(fileName);
  }

  onChange(listener: () => void): Unsubscribe {
    const subscription = this.drive.onChange(listener);
    return () => subscription.remove();
  }

  /** Offline, iCloud accepts writes and lists stale data without reporting an error. */
  private async assertOnline(): Promise<void> {
    if (!(await this.isOnline())) {
      throw new CloudError('offline', 'The device has no network connection');
    }
  }

  private async refreshSnapshot(): Promise<ListingSnapshot> {
    await this.assertOnline();
    const listing = await this.drive.listFiles().catch(throwCloudError);
    if (listing.accountKey !== this.snapshot?.accountKey) {
      this.readVersionsByFileName.clear();
    }
    this.snapshot = {
      accountKey: listing.accountKey,
      metadataItems: listing.metadataItems,
      entryGroups: groupDuplicates(listFileEntries(listing)),
    };
    return this.snapshot;
  }

  /** Returns the latest listing, so that a sync pass lists once, not once per file. */
  private async getSnapshot(): Promise<ListingSnapshot> {
    await this.assertOnline();
    return this.snapshot ?? this.refreshSnapshot();
  }

  /** Versions that arrived after the latest `read` are kept, since they are not merged yet. */
  private async removeReadConflicts(fileName: string): Promise<void> {
    for (const versions of this.readVersionsByFileName.get(fileName) ?? []) {
      if (versions.fileName !== fileName) {
        await this.drive.removeFile(versions.fileName).catch(ignoreNotFound);
      } else if (versions.conflictVersionIds.length > 0) {
        await this.drive
          .removeConflictVersions(fileName, versions.conflictVersionIds)
          .catch(throwCloudError);
      }
    }
    this.readVersionsByFileName.delete(fileName);
  }
}

/** Returns `fileName`, followed by the names of its listed duplicates. */
function getStoredFileNames(
  snapshot: ListingSnapshot,
  fileName: string,
): string[] {
  const entries = snapshot.entryGroups.get(fileName) ?? [];
  return [...new Set([fileName, ...entries.map(entry => entry.fileName)])];
}

function createCloudFile(
  snapshot: ListingSnapshot,
  fileName: string,
  files: readonly NativeICloudFile[],
): CloudFile {
  const entries = files.map(file =>
    createLocalEntry(
      file.localFile,
      snapshot.metadataItems.find(
        item => item.fileName === file.localFile.fileName,
      ),
      getReadVersions(file).conflictVersionIds,
    ),
  );
  const [content, ...conflictContents] = files
    .flatMap(file => [file, ...file.conflictVersions])
    .map(version => version.content);
  return {entry: mergeDuplicates(fileName, entries), content, conflictContents};
}
