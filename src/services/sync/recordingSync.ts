import {shallow} from 'zustand/vanilla/shallow';
import {
  checkFileSize,
  getRecordingFileName,
  parseRecordingFile,
  serializeRecording,
} from '../../storage/recordingFile';
import {EMPTY_SYNC_RECORD, type SyncRecord} from '../../storage/syncRecordFile';
import type {Recording} from '../../types/recording';
import {getTimestamp} from '../clock';
import {LIBRARY_MESSAGES, toLibraryError} from '../library/libraryError';
import type {LibraryTransaction} from '../library/libraryTransaction';
import type {RecordingRepository} from '../library/recordingRepository';
import {
  computeVersionId,
  toVersion,
  type RecordingVersion,
} from '../library/recordingVersion';
import type {CloudEntry, CloudFile, CloudStore} from './cloudStore';
import {mergeVersions} from './syncDecision';

export type RecordingOutcome =
  | {type: 'done'}
  /** The provider has not finished a transfer. */
  | {type: 'pending'; entry: CloudEntry}
  /** The cloud file is left as it is. `reason` is user-facing. */
  | {type: 'skipped'; entry: CloudEntry; reason: string};

interface Upload {
  type: 'upload';
  version: RecordingVersion;
  /** The sync record's base when the upload was decided. */
  baseVersionId: string | null;
}

type BaseVersion = Pick<SyncRecord, 'baseVersionId' | 'tombstone'>;

const DONE: RecordingOutcome = {type: 'done'};

function toOutcome(entry: CloudEntry): RecordingOutcome {
  return entry.isUploaded ? DONE : {type: 'pending', entry};
}

function toBaseVersion({recording, versionId}: RecordingVersion): BaseVersion {
  return {
    baseVersionId: versionId,
    tombstone: recording.deleted ? recording : null,
  };
}

function parseCloudFile(file: CloudFile, id: string): RecordingVersion[] {
  checkFileSize(file.entry.sizeBytes);
  return [file.content, ...file.conflictContents].map(content =>
    toVersion({...parseRecordingFile(content, id), syncState: 'local'}),
  );
}

/** Marks `recording` as the version from which any other device's descends. */
function createInitialRecord(recording: Recording): SyncRecord {
  return {...EMPTY_SYNC_RECORD, baseVersionId: computeVersionId(recording)};
}

function addConflictCopy(
  transaction: LibraryTransaction,
  copy: Recording,
): void {
  const {index} = transaction;
  // An earlier merge may have made this copy, and the user may have deleted it since.
  const isKnown =
    index.entries.has(copy.id) ||
    index.syncRecords.has(copy.id) ||
    index.isUnreadable(copy.id);
  if (!isKnown) {
    transaction.writeRecording(copy);
    transaction.writeSyncRecord(copy.id, createInitialRecord(copy));
  }
}

/** Carries out one recording's sync action. No cloud call is made under the lock. */
export class RecordingSync {
  private readonly repository: RecordingRepository;
  private readonly store: CloudStore;
  private readonly accountKey: string;
  private readonly id: string;
  private readonly fileName: string;

  constructor(
    repository: RecordingRepository,
    store: CloudStore,
    accountKey: string,
    id: string,
  ) {
    this.repository = repository;
    this.store = store;
    this.accountKey = accountKey;
    this.id = id;
    this.fileName = getRecordingFileName(id);
  }

  async mergeWithCloud(): Promise<RecordingOutcome> {
    const {id} = this;
    const initialBaseId =
      this.repository.index.syncRecords.get(id)?.baseVersionId;
    const file = await this.store.read(this.fileName);
    if (file && !file.entry.isDownloaded) {
      return {type: 'pending', entry: file.entry};
    }
    const result = await this.runTransaction(transaction => {
      if (transaction.getSyncRecord(id)?.baseVersionId !== initialBaseId) {
        // `file` may predate the new base. That change has requested another pass.
        return DONE;
      }
      return file
        ? this.mergeCloudFile(transaction, file)
        : this.prepareMissingFile(transaction);
    });
    return result.type === 'upload' ? this.uploadVersion(result) : result;
  }

  async storeUploadStatus(entry: CloudEntry): Promise<RecordingOutcome> {
    await this.runTransaction(transaction => {
      const record = transaction.getSyncRecord(this.id);
      if (record?.cloud?.revision === entry.revision) {
        this.storeBaseVersion(transaction, record, entry);
      }
    });
    return toOutcome(entry);
  }

  async removeTombstone(entry: CloudEntry): Promise<RecordingOutcome> {
    // The listing may be minutes old, and the file replaced since.
    const file = await this.store.read(this.fileName);
    if (file?.entry.revision === entry.revision) {
      await this.store.remove(this.fileName);
    }
    return this.mergeWithCloud();
  }

  private runTransaction<Result>(
    body: (transaction: LibraryTransaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.repository.runTransaction(body, {defersBankUpdate: true});
  }

  /** Handles a definite not-found, which is never a deletion. */
  private async prepareMissingFile(
    transaction: LibraryTransaction,
  ): Promise<Upload | RecordingOutcome> {
    const stored = await transaction.readRecording(this.id);
    if (!stored) {
      transaction.removeRecording(this.id);
      transaction.writeSyncRecord(this.id, null);
      return DONE;
    }
    const record = transaction.getSyncRecord(this.id);
    const nextRecord = record
      ? {...record, cloud: null}
      : createInitialRecord(stored);
    if (!record || record.cloud) {
      transaction.writeSyncRecord(this.id, nextRecord);
    }
    const {baseVersionId} = nextRecord;
    return {type: 'upload', version: toVersion(stored), baseVersionId};
  }

  private async mergeCloudFile(
    transaction: LibraryTransaction,
    file: CloudFile,
  ): Promise<Upload | RecordingOutcome> {
    let cloudVersions: RecordingVersion[];
    try {
      cloudVersions = parseCloudFile(file, this.id);
    } catch (error) {
      const {message} = toLibraryError(error, 'The file isn’t a recording.');
      return {type: 'skipped', entry: file.entry, reason: message};
    }
    return this.storeMergeResult(transaction, cloudVersions, file.entry);
  }

  private async storeMergeResult(
    transaction: LibraryTransaction,
    cloudVersions: RecordingVersion[],
    entry: CloudEntry,
  ): Promise<Upload | RecordingOutcome> {
    const record = transaction.getSyncRecord(this.id) ?? EMPTY_SYNC_RECORD;
    const stored =
      (await transaction.readRecording(this.id)) ?? record.tombstone;
    const local = stored && toVersion(stored);
    const {winner, conflictCopies, isUploadNeeded} = mergeVersions({
      local,
      cloudVersions,
      record,
    });
    const addsRecording =
      !winner.recording.deleted && !transaction.isLive(this.id);
    if (addsRecording && transaction.index.isFull()) {
      return {type: 'skipped', entry, reason: LIBRARY_MESSAGES.libraryFull};
    }

    if (!transaction.getSyncRecord(this.id)) {
      transaction.writeSyncRecord(this.id, record);
    }
    conflictCopies.forEach(copy => addConflictCopy(transaction, copy));
    if (!local) {
      transaction.writeRecording(winner.recording);
    } else if (winner.versionId !== local.versionId) {
      transaction.replaceRecording(local.recording, winner.recording);
    }
    if (isUploadNeeded) {
      return {
        type: 'upload',
        version: winner,
        baseVersionId: record.baseVersionId,
      };
    }
    this.storeBaseVersion(transaction, toBaseVersion(winner), entry);
    return toOutcome(entry);
  }

  private async uploadVersion({
    version,
    baseVersionId,
  }: Upload): Promise<RecordingOutcome> {
    const content = serializeRecording({
      ...version.recording,
      syncState: 'synced',
    });
    const entry = await this.store.write(this.fileName, content);
    await this.runTransaction(transaction => {
      // Another process may have synced a later version during the upload.
      if (transaction.getSyncRecord(this.id)?.baseVersionId === baseVersionId) {
        this.storeBaseVersion(transaction, toBaseVersion(version), entry);
      }
    });
    return toOutcome(entry);
  }

  /** Records that the cloud file `entry` holds the given version. */
  private storeBaseVersion(
    transaction: LibraryTransaction,
    {baseVersionId, tombstone}: BaseVersion,
    {revision, isUploaded}: CloudEntry,
  ): void {
    const {accountKey, id} = this;
    const record = transaction.getSyncRecord(id) ?? EMPTY_SYNC_RECORD;
    const previousCloud =
      record.baseVersionId === baseVersionId ? record.cloud : null;
    const syncedAt =
      previousCloud?.syncedAt ?? getTimestamp(this.repository.context.clock);
    const cloud = {accountKey, revision, isUploaded, syncedAt};
    if (!shallow(cloud, previousCloud)) {
      transaction.writeSyncRecord(id, {
        ...record,
        baseVersionId,
        tombstone,
        cloud,
      });
    }
    const isLocalUnchanged =
      transaction.getEntry(id)?.versionId === baseVersionId;
    if (tombstone && isUploaded && isLocalUnchanged) {
      transaction.removeRecording(id);
    }
  }
}
