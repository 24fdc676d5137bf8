import type {CloudEntry, CloudFile} from '../../services/sync/cloudStore';
import type {DriveFile} from '../requests/files';

/** The Drive files that share one name. */
export interface FileVersions {
  /** Newest first. All but the first are conflict versions. */
  current: DriveFile[];
  /**
   * Files that another file replaced, oldest first. They must be deleted in
   * this order: a file whose successor is deleted becomes current again.
   */
  superseded: DriveFile[];
}

const ID_SEPARATOR = ' ';

/** Builds the `description` of a file that supersedes the files with `fileIds`. */
export function formatSupersededIds(fileIds: readonly string[]): string {
  return fileIds.join(ID_SEPARATOR);
}

/** The id breaks ties, so that every device computes the same order. */
function compareOldestFirst(left: DriveFile, right: DriveFile): number {
  if (left.createdTime !== right.createdTime) {
    return left.createdTime < right.createdTime ? -1 : 1;
  }
  return left.id < right.id ? -1 : 1;
}

export function classifyVersions(files: readonly DriveFile[]): FileVersions {
  const supersededIds = new Set(
    files.flatMap(file => file.description.split(ID_SEPARATOR)),
  );
  const sortedFiles = [...files].sort(compareOldestFirst);
  return {
    current: sortedFiles.filter(file => !supersededIds.has(file.id)).reverse(),
    superseded: sortedFiles.filter(file => supersededIds.has(file.id)),
  };
}

export function groupVersionsByName(
  files: readonly DriveFile[],
): FileVersions[] {
  const filesByName = new Map<string, DriveFile[]>();
  for (const file of files) {
    filesByName.set(file.name, [...(filesByName.get(file.name) ?? []), file]);
  }
  return [...filesByName.values()].map(classifyVersions);
}

/** `currentFiles` is newest first and not empty. */
export function mapCloudEntry(currentFiles: readonly DriveFile[]): CloudEntry {
  const [newestFile] = currentFiles;
  return {
    fileName: newestFile.name,
    // Drive's `version` field is unsuitable: it also rises without a content change.
    revision: currentFiles
      .map(file => `${file.id}:${file.md5Checksum}`)
      .join(','),
    sizeBytes: newestFile.size,
    isUploaded: true,
    isDownloaded: true,
  };
}

/** `contents` is parallel to `currentFiles`. Duplicates from a retried upload are no conflict. */
export function mapCloudFile(
  currentFiles: readonly DriveFile[],
  contents: readonly string[],
): CloudFile {
  const [content, ...conflictContents] = new Set(contents);
  return {entry: mapCloudEntry(currentFiles), content, conflictContents};
}
