import type {Lease} from './directoryLock';
import type {DirectoryEntry} from './fileSystem';
import type {StorageContext} from './storageContext';

/** Replaces "/" in a journal entry's name, which encodes its destination. */
const PATH_SEPARATOR_SUBSTITUTE = '~';
const WRITE_SUFFIX = '.write';
const REMOVAL_SUFFIX = '.remove';
const REPLACED_SUFFIX = '.replaced';
const STAGING_MARKER = 'staging';
const COMMIT_MARKER = 'committed';

/** New content by path relative to the root directory; null removes the file. */
export type FileChanges = Map<string, string | Uint8Array | null>;

/** The size and modification time of each written file, by relative path. */
export type WrittenFiles = Map<string, DirectoryEntry>;

/** Returns the entries whose names end in `suffix`, by their relative destination path. */
function selectEntries(
  entries: DirectoryEntry[],
  suffix: string,
): Map<string, DirectoryEntry> {
  return new Map(
    entries
      .filter(({name}) => name.endsWith(suffix))
      .map(entry => [
        entry.name
          .slice(0, -suffix.length)
          .replaceAll(PATH_SEPARATOR_SUBSTITUTE, '/'),
        entry,
      ]),
  );
}

/**
 * A redo log in the lock holder's directory. The new files are written there
 * first; renaming a marker file is the commit point. If the process stops after
 * that, the next lock holder applies the remaining entries.
 *
 * It must not call `makeDirectory`, which would recreate a lost lease.
 */
export class Journal {
  private readonly context: StorageContext;
  private readonly directory: string;

  constructor(context: StorageContext, lease: Lease) {
    this.context = context;
    this.directory = lease.directory;
  }

  async commitChanges(changes: FileChanges): Promise<WrittenFiles> {
    const {directory} = this;
    const {fileSystem} = this.context;
    const markerPath = `${directory}/${STAGING_MARKER}`;
    await fileSystem.writeText(markerPath, '');
    for (const [path, content] of changes) {
      const entryPath = this.getEntryPath(path);
      if (content === null) {
        await fileSystem.writeText(entryPath + REMOVAL_SUFFIX, '');
      } else if (typeof content === 'string') {
        await fileSystem.writeText(entryPath + WRITE_SUFFIX, content);
      } else {
        await fileSystem.writeBytes(entryPath + WRITE_SUFFIX, content);
      }
    }
    const entries = await fileSystem.listDirectory(directory);
    await fileSystem.moveEntry(markerPath, `${directory}/${COMMIT_MARKER}`);
    return selectEntries(entries, WRITE_SUFFIX);
  }

  /**
   * Applies the entries if they were committed, then empties the journal. Can
   * be repeated after an interruption.
   */
  async flushEntries(): Promise<void> {
    const {directory} = this;
    const {fileSystem} = this.context;
    const entries = await fileSystem.listDirectory(directory);
    if (entries.some(({name}) => name === COMMIT_MARKER)) {
      for (const path of selectEntries(entries, WRITE_SUFFIX).keys()) {
        await this.replaceDestination(path);
      }
      for (const path of selectEntries(entries, REMOVAL_SUFFIX).keys()) {
        await this.removeDestination(path);
      }
    }
    for (const {name} of await fileSystem.listDirectory(directory)) {
      await fileSystem.removeEntry(`${directory}/${name}`);
    }
  }

  private getEntryPath(path: string): string {
    const name = path.replaceAll('/', PATH_SEPARATOR_SUBSTITUTE);
    return `${this.directory}/${name}`;
  }

  private async replaceDestination(path: string): Promise<void> {
    const {fileSystem, rootDirectory} = this.context;
    const sourcePath = this.getEntryPath(path) + WRITE_SUFFIX;
    const destinationPath = `${rootDirectory}/${path}`;
    try {
      await fileSystem.moveEntry(sourcePath, destinationPath);
    } catch {
      // On iOS, moveEntry may reject because the destination exists.
      await this.removeDestination(path);
      await fileSystem.moveEntry(sourcePath, destinationPath);
    }
  }

  /** Uses a move because, unlike removeEntry, it fails once the lock is lost. */
  private async removeDestination(path: string): Promise<void> {
    const {fileSystem, rootDirectory, createUuid} = this.context;
    const destinationPath = `${rootDirectory}/${path}`;
    if (await fileSystem.exists(destinationPath)) {
      await fileSystem.moveEntry(
        destinationPath,
        `${this.directory}/${createUuid()}${REPLACED_SUFFIX}`,
      );
    }
  }
}
