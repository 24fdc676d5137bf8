export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** Milliseconds since the epoch. A write changes it; a move does not. */
  modifiedAtMs: number;
}

/**
 * The subset of @dr.pogodin/react-native-fs that the library uses. Paths are
 * absolute and separated by "/". Only `makeDirectory` creates parent
 * directories: the other methods must reject if the parent is missing, because
 * `DirectoryLock` relies on that to stop a process that has lost the lock.
 */
export interface FileSystem {
  /** Creates missing parents too. Succeeds if the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** Lists direct children. Rejects if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** True for a file or a directory. */
  exists(path: string): Promise<boolean>;
  /** Decodes UTF-8. Rejects if the file does not exist. */
  readText(path: string): Promise<string>;
  /** Rejects if the file does not exist. */
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates or truncates the file. Not atomic. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates or truncates the file. Not atomic. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /**
   * Atomically renames a file, or a directory with its contents. Rejects if
   * `sourcePath` does not exist or `destinationPath` is a non-empty directory.
   * If `destinationPath` is a file, iOS rejects and Android replaces it.
   */
  moveEntry(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Rejects if it does not exist. */
  removeEntry(path: string): Promise<void>;
}

/** Changes when the file's content does. */
export function getFingerprint(file: DirectoryEntry): string {
  return `${file.sizeBytes}@${file.modifiedAtMs}`;
}
