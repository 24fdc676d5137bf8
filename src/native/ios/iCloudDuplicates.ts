import type {CloudEntry} from '../../services/sync/cloudStore';

/**
 * When two devices both create "<name>.json", iCloud keeps both files and renames
 * one to "<name> 2.json". The store presents such duplicates as conflict versions.
 */
const DUPLICATE_SUFFIX_PATTERN = / \d+(?=\.json$)/;

/** Groups `entries` by their file name without the duplicate suffix. */
export function groupDuplicates(
  entries: readonly CloudEntry[],
): Map<string, CloudEntry[]> {
  const groups = new Map<string, CloudEntry[]>();
  for (const entry of entries) {
    const fileName = entry.fileName.replace(DUPLICATE_SUFFIX_PATTERN, '');
    groups.set(fileName, [...(groups.get(fileName) ?? []), entry]);
  }
  return groups;
}

/** Combines the entries of `fileName` and its duplicates. `entries` must not be empty. */
export function mergeDuplicates(
  fileName: string,
  entries: readonly CloudEntry[],
): CloudEntry {
  return {
    fileName,
    revision: entries
      .map(entry => entry.revision)
      .sort()
      .join('+'),
    sizeBytes: Math.max(...entries.map(entry => entry.sizeBytes)),
    isUploaded: entries.every(entry => entry.isUploaded),
    isDownloaded: entries.every(entry => entry.isDownloaded),
    uploadErrorCode: entries.find(entry => entry.uploadErrorCode)
      ?.uploadErrorCode,
  };
}
