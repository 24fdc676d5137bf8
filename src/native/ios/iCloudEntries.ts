import type {CloudEntry, CloudErrorCode} from '../../services/sync/cloudStore';
import type {
  NativeICloudListing,
  NativeLocalFile,
  NativeMetadataItem,
} from '../../specs/NativeICloudDrive';
import {toCloudErrorCode} from './iCloudErrors';

const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** iCloud stores modification times in whole seconds. */
function getModifiedSeconds(file: {modifiedAtMs: number}): number {
  return Math.floor(file.modifiedAtMs / 1000);
}

function getUploadErrorCode(
  metadataItem: NativeMetadataItem | undefined,
): CloudErrorCode | undefined {
  if (!metadataItem?.uploadErrorCode || metadataItem.isUploaded) {
    return undefined;
  }
  const errorCode = toCloudErrorCode(metadataItem.uploadErrorCode);
  // iCloud reports an unreachable server during ordinary uploads too, and retries by itself.
  return errorCode === 'offline' ? undefined : errorCode;
}

/** Builds the entry of a file that is on disk. `metadataItem` is undefined until the query sees it. */
export function createLocalEntry(
  localFile: NativeLocalFile,
  metadataItem: NativeMetadataItem | undefined,
  conflictVersionIds: readonly string[],
): CloudEntry {
  // Just after a write, `metadataItem.isUploaded` still describes the previous content.
  const isUploaded =
    metadataItem !== undefined &&
    metadataItem.isUploaded &&
    (!metadataItem.isCurrent ||
      getModifiedSeconds(metadataItem) >= getModifiedSeconds(localFile));

  return {
    fileName: localFile.fileName,
    revision: [
      localFile.generation,
      getModifiedSeconds(localFile),
      localFile.sizeBytes,
      ...[...conflictVersionIds].sort(),
    ].join(':'),
    sizeBytes: localFile.sizeBytes,
    isUploaded,
    isDownloaded: metadataItem?.isCurrent ?? true,
    uploadErrorCode: getUploadErrorCode(metadataItem),
  };
}

function createRemoteEntry(fileName: string, sizeBytes: number): CloudEntry {
  return {
    fileName,
    revision: 'notDownloaded',
    sizeBytes,
    isUploaded: true,
    isDownloaded: false,
  };
}

/** Returns one entry for each file in the metadata query or the directory, except hidden ones. */
export function listFileEntries(listing: NativeICloudListing): CloudEntry[] {
  const metadataItems = new Map<string, NativeMetadataItem>();
  const entries = new Map<string, CloudEntry>();

  for (const item of listing.metadataItems) {
    metadataItems.set(item.fileName, item);
    entries.set(
      item.fileName,
      createRemoteEntry(item.fileName, item.sizeBytes),
    );
  }

  for (const localFile of listing.localFiles) {
    const placeholderTarget = PLACEHOLDER_PATTERN.exec(localFile.fileName)?.[1];
    if (placeholderTarget !== undefined && !entries.has(placeholderTarget)) {
      entries.set(placeholderTarget, createRemoteEntry(placeholderTarget, 0));
    }
    const item = metadataItems.get(localFile.fileName);
    entries.set(
      localFile.fileName,
      createLocalEntry(localFile, item, item?.conflictVersionIds ?? []),
    );
  }

  return [...entries.values()].filter(entry => !entry.fileName.startsWith('.'));
}
