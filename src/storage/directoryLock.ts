import {waitForDelay} from '../services/clock';
import type {StorageContext} from './storageContext';

const IDLE_PREFIX = 'idle-';
const BUSY_PREFIX = 'busy-';
const POLL_INTERVAL_MS = 25;
/** After this many polls the holder is presumed to be dead or suspended. */
const TAKEOVER_POLL_COUNT = 40;
const MAX_POLL_COUNT = TAKEOVER_POLL_COUNT + 5;

export interface Lease {
  /** Unique to this acquisition. */
  token: string;
  /** The holder's working directory. It ceases to exist when the lock is lost. */
  directory: string;
  /** The value that the previous holder released with, or `token` after a takeover. */
  generation: string;
  /** True if the previous holder did not release; `directory` then has its files. */
  isTakeover: boolean;
}

/**
 * Mutual exclusion between processes without OS file locks, since iOS kills a
 * process that is suspended while it holds one.
 *
 * `lock/` contains one directory, named "idle-<generation>" or "busy-<token>".
 * A process acquires the lock by renaming that directory, which is atomic. The
 * holder changes shared files only by moves to or from `Lease.directory`, so
 * after a takeover every remaining write of the previous holder fails.
 */
export class DirectoryLock {
  private readonly context: StorageContext;
  private readonly lockDirectory: string;
  private lastBusyName: string | null = null;

  constructor(context: StorageContext) {
    this.context = context;
    this.lockDirectory = `${context.rootDirectory}/lock`;
  }

  /** Creates `lock/` together with its only entry, unless it exists. */
  async initializeLock(): Promise<void> {
    const {fileSystem, createUuid} = this.context;
    if (await fileSystem.exists(this.lockDirectory)) {
      return;
    }
    const token = createUuid();
    const temporaryDirectory = `${this.lockDirectory}-${token}`;
    await fileSystem.makeDirectory(
      `${temporaryDirectory}/${IDLE_PREFIX}${token}`,
    );
    try {
      await fileSystem.moveEntry(temporaryDirectory, this.lockDirectory);
    } catch (error) {
      await fileSystem.removeEntry(temporaryDirectory);
      if (!(await fileSystem.exists(this.lockDirectory))) {
        throw error;
      }
    }
  }

  /** Not reentrant: the caller serializes acquisitions within its process. */
  async acquireLease(): Promise<Lease> {
    const {fileSystem, clock} = this.context;
    let lastError: unknown = new Error(`${this.lockDirectory} has no entry`);
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      const hasTimedOut = pollCount >= TAKEOVER_POLL_COUNT;
      const name = await this.findEntryName();
      if (name === undefined && hasTimedOut) {
        // Restoring a backup can drop the entry, which is an empty directory.
        await fileSystem.removeEntry(this.lockDirectory);
        await this.initializeLock();
      } else if (name && (hasTimedOut || this.isAvailable(name))) {
        try {
          return await this.claimEntry(name);
        } catch (error) {
          // Usually another process renamed the entry first.
          lastError = error;
        }
      }
      await waitForDelay(clock, POLL_INTERVAL_MS);
    }
    throw lastError;
  }

  isLeaseHeld(lease: Lease): Promise<boolean> {
    return this.context.fileSystem.exists(lease.directory);
  }

  /** `lease.directory` must be empty. */
  releaseLease(lease: Lease, generation: string): Promise<void> {
    return this.context.fileSystem.moveEntry(
      lease.directory,
      `${this.lockDirectory}/${IDLE_PREFIX}${generation}`,
    );
  }

  private async findEntryName(): Promise<string | undefined> {
    const {fileSystem} = this.context;
    const entries = await fileSystem.listDirectory(this.lockDirectory);
    return entries.find(entry => entry.isDirectory)?.name;
  }

  private isAvailable(name: string): boolean {
    return name.startsWith(IDLE_PREFIX) || name === this.lastBusyName;
  }

  private async claimEntry(name: string): Promise<Lease> {
    const {fileSystem, createUuid} = this.context;
    const token = createUuid();
    const busyName = BUSY_PREFIX + token;
    const directory = `${this.lockDirectory}/${busyName}`;
    await fileSystem.moveEntry(`${this.lockDirectory}/${name}`, directory);
    this.lastBusyName = busyName;
    const isTakeover = !name.startsWith(IDLE_PREFIX);
    const generation = isTakeover ? token : name.slice(IDLE_PREFIX.length);
    return {token, directory, generation, isTakeover};
  }
}
