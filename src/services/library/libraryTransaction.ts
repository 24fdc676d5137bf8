import type {FileChanges} from '../../storage/journal';
import {
  getRecordingFileName,
  readRecordingFile,
  serializeRecording,
} from '../../storage/recordingFile';
import type {StorageContext} from '../../storage/storageContext';
import {
  getSyncRecordFileName,
  serializeSyncRecord,
  type SyncRecord,
} from '../../storage/syncRecordFile';
import type {Recording} from '../../types/recording';
import {createIndexEntry, isAssigned, type IndexEntry} from './indexEntry';
import {LIBRARY_MESSAGES, LibraryError} from './libraryError';
import type {RecordingIndex} from './recordingIndex';
import {computeVersionId, createRevokedVersion} from './recordingVersion';

const MAX_SUPERSEDED_VERSION_COUNT = 32;

/** Collects changes to the recordings directory, which are committed together. */
export class LibraryTransaction {
  /** The state before this transaction. */
  readonly index: RecordingIndex;
  /** By file name in the recordings directory. */
  readonly changedFiles: FileChanges = new Map();
  readonly changedEntries = new Map<string, IndexEntry | null>();
  readonly changedSyncRecords = new Map<string, SyncRecord | null>();
  private readonly changedRecordings = new Map<string, Recording | null>();
  private readonly context: StorageContext;

  constructor(context: StorageContext, index: RecordingIndex) {
    this.context = context;
    this.index = index;
  }

  /** Rejects if the file is unreadable, so that it is never replaced. */
  async readRecording(id: string): Promise<Recording | null> {
    const changed = this.changedRecordings.get(id);
    return changed === undefined
      ? readRecordingFile(this.context, id)
      : changed;
  }

  async readLiveRecording(id: string): Promise<Recording> {
    const recording = await this.readRecording(id);
    if (!recording || recording.deleted) {
      throw new LibraryError(LIBRARY_MESSAGES.notFound);
    }
    return recording;
  }

  writeRecording(recording: Recording): void {
    const {id} = recording;
    this.changedFiles.set(
      getRecordingFileName(id),
      serializeRecording(recording),
    );
    this.changedEntries.set(id, createIndexEntry(recording));
    this.changedRecordings.set(id, recording);
  }

  removeRecording(id: string): void {
    this.changedFiles.set(getRecordingFileName(id), null);
    this.changedEntries.set(id, null);
    this.changedRecordings.set(id, null);
  }

  /** Also records that `previous` is no conflict if it appears in the cloud later. */
  replaceRecording(previous: Recording, next: Recording): void {
    this.markSuperseded(previous);
    if (previous.midiNote !== null) {
      // Any device can derive this version without a user's edit.
      this.markSuperseded(createRevokedVersion(previous));
    }
    this.writeRecording(next);
  }

  /** Clears a MIDI pair that another recording has taken. This is no user's edit. */
  async revokeAssignment(id: string): Promise<Recording> {
    const recording = await this.readLiveRecording(id);
    const revoked = createRevokedVersion(recording);
    this.markSuperseded(recording);
    this.writeRecording(revoked);
    const record = this.getSyncRecord(id);
    if (record?.baseVersionId === computeVersionId(recording)) {
      const baseVersionId = computeVersionId(revoked);
      this.writeSyncRecord(id, {...record, baseVersionId, cloud: null});
    }
    return revoked;
  }

  /** Null if no version of the recording has left or reached this device. */
  getSyncRecord(id: string): SyncRecord | null {
    const records = this.changedSyncRecords.has(id)
      ? this.changedSyncRecords
      : this.index.syncRecords;
    return records.get(id) ?? null;
  }

  /** A null `record` removes the file. */
  writeSyncRecord(id: string, record: SyncRecord | null): void {
    this.changedFiles.set(
      getSyncRecordFileName(id),
      record && serializeSyncRecord(record),
    );
    this.changedSyncRecords.set(id, record);
  }

  /** Returns the entry as it will be after this transaction. */
  getEntry(id: string): IndexEntry | null {
    const entries = this.changedEntries.has(id)
      ? this.changedEntries
      : this.index.entries;
    return entries.get(id) ?? null;
  }

  isLive(id: string): boolean {
    return this.getEntry(id)?.isDeleted === false;
  }

  /** Returns the listed recordings that this transaction deletes. */
  getDeletedIds(): string[] {
    const {index} = this;
    return Array.from(this.changedEntries.keys()).filter(
      id =>
        index.findLiveEntry(id) && !index.draftIds.has(id) && !this.isLive(id),
    );
  }

  affectsAssignments(): boolean {
    return Array.from(this.changedEntries).some(
      ([id, entry]) =>
        this.index.assignedEntries.has(id) || (entry && isAssigned(entry)),
    );
  }

  /** Returns the MIDI-assigned recordings after this transaction. */
  getAssignedEntries(): IndexEntry[] {
    const entries = new Map([
      ...this.index.assignedEntries,
      ...this.changedEntries,
    ]);
    return Array.from(entries.values())
      .filter(entry => entry !== null)
      .filter(isAssigned);
  }

  private markSuperseded(recording: Recording): void {
    const record = this.getSyncRecord(recording.id);
    if (record) {
      const supersededVersionIds = [
        ...record.supersededVersionIds,
        computeVersionId(recording),
      ].slice(-MAX_SUPERSEDED_VERSION_COUNT);
      this.writeSyncRecord(recording.id, {...record, supersededVersionIds});
    }
  }
}
