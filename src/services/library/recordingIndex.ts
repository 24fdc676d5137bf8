import {getRecordingFileName} from '../../storage/recordingFile';
import {
  getSyncRecordFileName,
  type SyncRecord,
} from '../../storage/syncRecordFile';
import {MAX_RECORDING_COUNT} from '../../types/recording';
import {isAssigned, type IndexEntry} from './indexEntry';

/** The recordings directory in memory, with the lookups that a save needs. */
export class RecordingIndex {
  /** By recording id, tombstones and drafts included. */
  readonly entries = new Map<string, IndexEntry>();
  readonly assignedEntries = new Map<string, IndexEntry>();
  readonly syncRecords = new Map<string, SyncRecord>();
  /** User-facing reasons by file name. */
  readonly unreadableFiles = new Map<string, string>();
  /** Recordings that this process neither lists nor syncs. */
  readonly draftIds = new Set<string>();
  /** Increments whenever `assignedEntries` changes. */
  assignmentRevision = 0;
  private readonly nameCounts = new Map<string, number>();
  private liveCount = 0;

  /** Returns the entry unless it is missing or a tombstone. */
  findLiveEntry(id: string): IndexEntry | undefined {
    const entry = this.entries.get(id);
    return entry?.isDeleted ? undefined : entry;
  }

  isFull(): boolean {
    return this.liveCount >= MAX_RECORDING_COUNT;
  }

  isNameInUse(name: string): boolean {
    return this.nameCounts.has(name);
  }

  isUnreadable(id: string): boolean {
    return (
      this.unreadableFiles.has(getRecordingFileName(id)) ||
      this.unreadableFiles.has(getSyncRecordFileName(id))
    );
  }

  setEntry(id: string, entry: IndexEntry | null): void {
    this.adjustCounts(id, -1);
    setOrDelete(this.entries, id, entry);
    this.adjustCounts(id, 1);
    const assignedEntry = entry && isAssigned(entry) ? entry : null;
    if (assignedEntry || this.assignedEntries.has(id)) {
      setOrDelete(this.assignedEntries, id, assignedEntry);
      this.assignmentRevision += 1;
    }
  }

  setSyncRecord(id: string, record: SyncRecord | null): void {
    setOrDelete(this.syncRecords, id, record);
  }

  private adjustCounts(id: string, delta: number): void {
    const entry = this.findLiveEntry(id);
    if (!entry) {
      return;
    }
    const {name} = entry.summary;
    const nameCount = (this.nameCounts.get(name) ?? 0) + delta;
    setOrDelete(this.nameCounts, name, nameCount > 0 ? nameCount : null);
    this.liveCount += delta;
  }
}

function setOrDelete<Value>(
  map: Map<string, Value>,
  key: string,
  value: Value | null,
): void {
  if (value === null) {
    map.delete(key);
  } else {
    map.set(key, value);
  }
}
