import type {Lease} from './directoryLock';
import type {DirectoryEntry, FileSystem} from './fileSystem';
import type {StorageContext} from './storageContext';

/** Replaces "/" in a journal entry's name, which encodes its destination. */
const PATH_SEPARATOR_SUBSTITUTE = '~';
const REMOVAL_SUFFIX = '.remove';
const REPLACED_SUFFIX = '.replaced';

/** New content by path relative to the root directory; null removes the file. */
export type FileChanges = Map<string, string | Uint8Array | null>;

/** The size and modification time of each written file, by relative path. */
export type WrittenFiles = Map<string, DirectoryEntry>;

function decodePath(entryName: string): string {
  return entryName.replaceAll(PATH_SEPARATOR_SUBSTITUTE, '/');
}

/**
 * A redo log in the lock holder's directory. Files are written to `staged/`,
 * which is then renamed to `committed/`; that rename is the commit point. If
 * the process stops later, the next lock holder applies the remaining entries.
 */
export class Journal {
  private readonly fileSystem: FileSystem;
  private readonly rootDirectory: string;
  private readonly stagedDirectory: string;
  private readonly committedDirectory: string;

  constructor({fileSystem, rootDirectory}: StorageContext, lease: Lease) {
    this.fileSystem = fileSystem;
    this.rootDirectory = rootDirectory;
    this.stagedDirectory = `${lease.directory}/staged`;
    this.committedDirectory = `${lease.directory}/committed`;
  }

  async commitChanges(changes: FileChanges): Promise<WrittenFiles> {
    const {fileSystem, stagedDirectory} = this;
    await fileSystem.makeDirectory(stagedDirectory);
    for (const [path, content] of changes) {
      const entryName = path.replaceAll('/', PATH_SEPARATOR_SUBSTITUTE);
      const stagedPath = `${stagedDirectory}/${entryName}`;
      if (content === null) {
        await fileSystem.writeText(stagedPath + REMOVAL_SUFFIX, '');
      } else if (typeof content === 'string') {
        await fileSystem.writeText(stagedPath, content);
      } else {
        await fileSystem.writeBytes(stagedPath, content);
      }
    }
    const entries = await fileSystem.listDirectory(stagedDirectory);
    await fileSystem.moveEntry(stagedDirectory, this.committedDirectory);
    return new Map(entries.map(entry => [decodePath(entry.name), entry]));
  }

  /** Moves the committed files into place. Can be repeated after an interruption. */
  async applyChanges(): Promise<void> {
    const {fileSystem, committedDirectory} = this;
    for (const {name} of await fileSystem.listDirectory(committedDirectory)) {
      if (name.endsWith(REMOVAL_SUFFIX)) {
        await this.removeDestination(name.slice(0, -REMOVAL_SUFFIX.length));
      } else if (!name.endsWith(REPLACED_SUFFIX)) {
        await this.replaceDestination(name);
      }
    }
    await fileSystem.removeEntry(committedDirectory);
  }

  /** Applies what was committed and discards what was only staged. */
  async recoverChanges(): Promise<void> {
    if (await this.fileSystem.exists(this.committedDirectory)) {
      await this.applyChanges();
    }
    if (await this.fileSystem.exists(this.stagedDirectory)) {
      await this.fileSystem.removeEntry(this.stagedDirectory);
    }
  }

  private getDestinationPath(entryName: string): string {
    return `${this.rootDirectory}/${decodePath(entryName)}`;
  }

  private async replaceDestination(entryName: string): Promise<void> {
    const sourcePath = `${this.committedDirectory}/${entryName}`;
    const destinationPath = this.getDestinationPath(entryName);
    try {
      await this.fileSystem.moveEntry(sourcePath, destinationPath);
    } catch {
      // On iOS, moveEntry may reject because the destination exists.
      await this.removeDestination(entryName);
      await this.fileSystem.moveEntry(sourcePath, destinationPath);
    }
  }

  /** Uses a move because, unlike removeEntry, it fails once the lock is lost. */
  private async removeDestination(entryName: string): Promise<void> {
    const destinationPath = this.getDestinationPath(entryName);
    if (await this.fileSystem.exists(destinationPath)) {
      await this.fileSystem.moveEntry(
        destinationPath,
        `${this.committedDirectory}/${entryName}${REPLACED_SUFFIX}`,
      );
    }
  }
}
