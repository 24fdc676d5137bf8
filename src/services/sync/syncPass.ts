import pLimit from 'p-limit';
import {
  FOREIGN_NAME_REASON,
  OVERSIZED_REASON,
  parseFileId,
  RECORDING_EXTENSION,
} from '../../storage/recordingFile';
import {EMPTY_SYNC_RECORD} from '../../storage/syncRecordFile';
import type {SkippedFile} from '../../storage/syncStatusFile';
import {MAX_RECORDING_FILE_BYTES} from '../../types/recording';
import {LIBRARY_MESSAGES} from '../library/libraryError';
import type {RecordingRepository} from '../library/recordingRepository';
import {
  CloudError,
  type CloudEntry,
  type CloudListing,
  type CloudStore,
} from './cloudStore';
import {RecordingSync, type RecordingOutcome} from './recordingSync';
import {chooseSyncAction, type SyncAction} from './syncDecision';
import {isDisconnected} from './syncFailure';

const CONCURRENT_TASK_COUNT = 4;
/** One failing file does not block the others, but this many failures end the pass. */
const MAX_ERROR_COUNT = 8;

export interface PassInput {
  repository: RecordingRepository;
  store: CloudStore;
  listing: CloudListing;
  /** From the previous pass. They are not read again until their revision changes. */
  skippedFiles: readonly SkippedFile[];
}

export interface PassResult {
  errors: unknown[];
  /** Files that the provider has yet to upload or download. */
  pendingEntries: CloudEntry[];
  skippedFiles: SkippedFile[];
}

interface Task {
  id: string;
  action: SyncAction;
  cloudEntry: CloudEntry | null;
  priority: number;
}

/** Ascending order of execution: a full cloud must not block downloads or deletions. */
const PRIORITY = {download: 0, deletion: 1, upload: 2};

function affectsAllRequests(error: unknown): boolean {
  return (
    error instanceof CloudError &&
    (isDisconnected(error) || error.code === 'rateLimited')
  );
}

/** Syncs every recording once against one listing. */
export class SyncPass {
  private readonly input: PassInput;
  private readonly previousSkips: Map<string, SkippedFile>;
  private readonly result: PassResult = {
    errors: [],
    pendingEntries: [],
    skippedFiles: [],
  };

  constructor(input: PassInput) {
    this.input = input;
    this.previousSkips = new Map(
      input.skippedFiles.map(file => [file.fileName, file]),
    );
  }

  async syncRecordings(): Promise<PassResult> {
    const limitConcurrency = pLimit(CONCURRENT_TASK_COUNT);
    await Promise.all(
      this.planTasks().map(task => limitConcurrency(() => this.runTask(task))),
    );
    return this.result;
  }

  private planTasks(): Task[] {
    const {index} = this.input.repository;
    const cloudEntries = new Map<string, CloudEntry | null>();
    for (const id of [...index.entries.keys(), ...index.syncRecords.keys()]) {
      cloudEntries.set(id, null);
    }
    for (const entry of this.input.listing.entries) {
      const id = parseFileId(entry.fileName, RECORDING_EXTENSION);
      if (id) {
        cloudEntries.set(id, entry);
      } else {
        this.skipFile(entry, FOREIGN_NAME_REASON);
      }
    }

    const tasks: Task[] = [];
    for (const [id, cloudEntry] of cloudEntries) {
      const skipReason = cloudEntry && this.findSkipReason(cloudEntry);
      if (skipReason) {
        this.skipFile(cloudEntry, skipReason);
      } else if (!index.draftIds.has(id) && !index.isUnreadable(id)) {
        tasks.push(this.createTask(id, cloudEntry));
      }
    }
    return tasks
      .filter(task => task.action !== 'none')
      .sort((first, second) => first.priority - second.priority);
  }

  private createTask(id: string, cloudEntry: CloudEntry | null): Task {
    const {repository, listing} = this.input;
    const localEntry = repository.index.entries.get(id);
    const record = repository.index.syncRecords.get(id) ?? EMPTY_SYNC_RECORD;
    const action = chooseSyncAction({
      localVersionId: localEntry?.versionId ?? null,
      record,
      cloudEntry,
      accountKey: listing.accountKey,
      timeMs: repository.context.clock.getTimeMs(),
    });
    let priority = PRIORITY.download;
    if (
      localEntry &&
      (!cloudEntry || localEntry.versionId !== record.baseVersionId)
    ) {
      priority = localEntry.isDeleted ? PRIORITY.deletion : PRIORITY.upload;
    }
    return {id, action, cloudEntry, priority};
  }

  private findSkipReason(entry: CloudEntry): string | null {
    if (entry.sizeBytes > MAX_RECORDING_FILE_BYTES) {
      return OVERSIZED_REASON;
    }
    const {repository, listing} = this.input;
    const previous = this.previousSkips.get(entry.fileName);
    if (
      previous?.revision !== entry.revision ||
      previous.accountKey !== listing.accountKey
    ) {
      return null;
    }
    const hasRoomNow =
      previous.reason === LIBRARY_MESSAGES.libraryFull &&
      !repository.index.isFull();
    return hasRoomNow ? null : previous.reason;
  }

  private skipFile({fileName, revision}: CloudEntry, reason: string): void {
    const {accountKey} = this.input.listing;
    this.result.skippedFiles.push({fileName, reason, accountKey, revision});
  }

  private async runTask(task: Task): Promise<void> {
    const {errors} = this.result;
    if (errors.length >= MAX_ERROR_COUNT || errors.some(affectsAllRequests)) {
      return;
    }
    try {
      this.recordOutcome(await this.executeAction(task));
    } catch (error) {
      errors.push(error);
    }
  }

  private async executeAction({
    id,
    action,
    cloudEntry,
  }: Task): Promise<RecordingOutcome> {
    const {repository, store, listing} = this.input;
    const sync = new RecordingSync(repository, store, listing.accountKey, id);
    if (action === 'merge' || !cloudEntry) {
      return sync.mergeWithCloud();
    }
    if (action === 'storeUploadStatus') {
      return sync.storeUploadStatus(cloudEntry);
    }
    if (action === 'removeTombstone') {
      return sync.removeTombstone(cloudEntry);
    }
    return {type: 'pending', entry: cloudEntry};
  }

  private recordOutcome(outcome: RecordingOutcome): void {
    if (outcome.type === 'skipped') {
      this.skipFile(outcome.entry, outcome.reason);
    } else if (outcome.type === 'pending') {
      this.result.pendingEntries.push(outcome.entry);
    }
  }
}
