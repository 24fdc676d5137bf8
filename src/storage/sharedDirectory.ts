import pLimit from 'p-limit';
import {DirectoryLock, type Lease} from './directoryLock';
import {Journal, type FileChanges, type WrittenFiles} from './journal';
import type {StorageContext} from './storageContext';

const MAX_ATTEMPT_COUNT = 5;

export interface FileTransaction {
  /** Opaque. Changes whenever any process commits, this transaction included. */
  getGeneration(): string;
  /**
   * Replaces all of the files or none. Rejects if another process has acquired
   * the lock since the transaction began. Call it at most once.
   */
  commitChanges(changes: FileChanges): Promise<WrittenFiles>;
}

type TransactionBody<Result> = (
  transaction: FileTransaction,
) => Promise<Result>;

/** Crash-safe read-modify-write of a directory that several processes share. */
export class SharedDirectory {
  private readonly context: StorageContext;
  private readonly lock: DirectoryLock;
  private readonly runInOrder = pLimit(1);

  constructor(context: StorageContext) {
    this.context = context;
    this.lock = new DirectoryLock(context);
  }

  /** Must succeed before the first transaction. */
  initializeDirectory(): Promise<void> {
    return this.lock.initializeLock();
  }

  /**
   * Runs `body` under the lock, so its commit succeeds only if the files that
   * it read are unchanged. Runs `body` again if the lock was lost before that.
   */
  runTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
    return this.runInOrder(async () => {
      for (let attemptCount = 1; ; attemptCount += 1) {
        const lease = await this.lock.acquireLease();
        try {
          return await this.runAttempt(lease, body);
        } catch (error) {
          if (await this.lock.isLeaseHeld(lease)) {
            await this.abortTransaction(lease);
            throw error;
          }
          if (attemptCount === MAX_ATTEMPT_COUNT) {
            throw error;
          }
        }
      }
    });
  }

  private async runAttempt<Result>(
    lease: Lease,
    body: TransactionBody<Result>,
  ): Promise<Result> {
    const {changeNotifier} = this.context;
    const journal = new Journal(this.context, lease);
    if (lease.isTakeover) {
      await journal.flushEntries();
      changeNotifier?.postChange();
    }

    let hasCommitted = false;
    const result = await body({
      getGeneration: () => (hasCommitted ? lease.token : lease.generation),
      async commitChanges(changes) {
        const writtenFiles = await journal.commitChanges(changes);
        hasCommitted = true;
        return writtenFiles;
      },
    });
    if (!hasCommitted) {
      await this.lock.releaseLease(lease, lease.generation);
      return result;
    }

    try {
      await journal.flushEntries();
      await this.lock.releaseLease(lease, lease.token);
    } catch {
      // The commit stands: the next lock holder applies the rest of the journal.
    }
    changeNotifier?.postChange();
    return result;
  }

  private async abortTransaction(lease: Lease): Promise<void> {
    await new Journal(this.context, lease).flushEntries();
    await this.lock.releaseLease(lease, lease.generation);
  }
}
