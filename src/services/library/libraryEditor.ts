import {validateRecording} from '../../storage/recordingFile';
import {
  MAX_BANK_POINTS,
  type EngineRecording,
  type Gesture,
  type MidiAssignment,
  type Recording,
} from '../../types/recording';
import type {IndexEntry} from './indexEntry';
import {LIBRARY_MESSAGES, LibraryError} from './libraryError';
import type {LibraryTransaction} from './libraryTransaction';
import {createDefaultName, validateRecordingName} from './recordingName';
import {editRecording} from './recordingVersion';

const NO_ASSIGNMENT = {midiNote: null, midiChannel: null};

type MidiFields = Pick<Recording, 'midiNote' | 'midiChannel'>;

function hasSamePair(first: MidiFields, second: MidiFields): boolean {
  return (
    first.midiNote === second.midiNote &&
    first.midiChannel === second.midiChannel
  );
}

function fitsInBank({points}: Gesture, otherEntries: IndexEntry[]): boolean {
  const pointCount = otherEntries.reduce(
    (total, entry) => total + entry.pointCount,
    points.length,
  );
  return pointCount <= MAX_BANK_POINTS;
}

/** The edits that a user makes, each within one transaction at `timeMs`. */
export class LibraryEditor {
  private readonly transaction: LibraryTransaction;
  private readonly timeMs: number;

  constructor(transaction: LibraryTransaction, timeMs: number) {
    this.transaction = transaction;
    this.timeMs = timeMs;
  }

  addGesture(id: string, gesture: Gesture): Recording {
    const {index} = this.transaction;
    const name = createDefaultName(candidate => index.isNameInUse(candidate));
    const recording = this.createRecording({
      ...gesture,
      ...NO_ASSIGNMENT,
      id,
      name,
    });
    this.transaction.writeRecording(recording);
    return recording;
  }

  async importRecording(source: EngineRecording): Promise<void> {
    const {transaction} = this;
    const stored = await transaction.readRecording(source.id);
    if (stored && !stored.deleted) {
      return;
    }
    const assignedEntries = transaction.getAssignedEntries();
    const canKeepPair =
      !assignedEntries.some(entry => hasSamePair(entry.summary, source)) &&
      fitsInBank(source, assignedEntries);
    const recording = this.createRecording(
      canKeepPair ? source : {...source, ...NO_ASSIGNMENT},
    );
    const tombstone = stored ?? transaction.getSyncRecord(source.id)?.tombstone;
    if (tombstone) {
      this.applyEdit(tombstone, recording);
    } else {
      transaction.writeRecording(recording);
    }
  }

  async renameRecording(id: string, text: string): Promise<Recording> {
    const validation = validateRecordingName(text);
    if (!validation.isValid) {
      throw new LibraryError(validation.error);
    }
    const recording = await this.transaction.readLiveRecording(id);
    return validation.name === recording.name
      ? this.clearConflictBadge(recording)
      : this.applyEdit(recording, {name: validation.name, syncState: 'local'});
  }

  async acknowledgeConflict(id: string): Promise<void> {
    const recording = await this.transaction.readRecording(id);
    if (recording) {
      this.clearConflictBadge(recording);
    }
  }

  async assignMidi(id: string, {note, channel}: MidiAssignment): Promise<void> {
    const {transaction} = this;
    const pair = {midiNote: note, midiChannel: channel};
    const recording = await transaction.readLiveRecording(id);
    const getOtherEntries = (): IndexEntry[] =>
      transaction.getAssignedEntries().filter(entry => entry.id !== id);

    let {timeMs} = this;
    for (const entry of getOtherEntries()) {
      if (hasSamePair(entry.summary, pair)) {
        const revoked = await transaction.revokeAssignment(entry.id);
        // A device that receives only this recording must find it to be the newer.
        timeMs = Math.max(timeMs, Date.parse(revoked.updatedAt));
      }
    }
    if (!fitsInBank(recording, getOtherEntries())) {
      throw new LibraryError(LIBRARY_MESSAGES.bankFull);
    }
    if (!hasSamePair(recording, pair)) {
      this.applyEdit(recording, pair, timeMs);
    }
  }

  async clearMidi(id: string): Promise<void> {
    const recording = await this.transaction.readLiveRecording(id);
    if (recording.midiNote !== null) {
      this.applyEdit(recording, NO_ASSIGNMENT);
    }
  }

  async deleteRecording(id: string): Promise<void> {
    const {transaction} = this;
    const recording = await transaction.readRecording(id);
    const isUnsyncedDraft =
      transaction.index.draftIds.has(id) && !transaction.getSyncRecord(id);
    if (!recording || isUnsyncedDraft) {
      transaction.removeRecording(id);
    } else if (!recording.deleted) {
      this.applyEdit(recording, {
        ...NO_ASSIGNMENT,
        points: [],
        deleted: true,
        syncState: 'local',
      });
    }
  }

  private createRecording(source: EngineRecording): Recording {
    if (this.transaction.index.isFull()) {
      throw new LibraryError(LIBRARY_MESSAGES.libraryFull);
    }
    const timestamp = new Date(this.timeMs).toISOString();
    return validateRecording({
      id: source.id,
      name: source.name,
      lengthBeats: source.lengthBeats,
      points: source.points,
      midiNote: source.midiNote,
      midiChannel: source.midiChannel,
      beatMode: source.beatMode,
      createdAt: timestamp,
      updatedAt: timestamp,
      deleted: false,
      syncState: 'local',
    });
  }

  private applyEdit(
    recording: Recording,
    changes: Partial<Recording>,
    timeMs = this.timeMs,
  ): Recording {
    const edited = validateRecording(editRecording(recording, changes, timeMs));
    this.transaction.replaceRecording(recording, edited);
    return edited;
  }

  /** Keeps `updatedAt`, because the badge is not synced. */
  private clearConflictBadge(recording: Recording): Recording {
    if (recording.syncState !== 'conflict') {
      return recording;
    }
    const cleared: Recording = {...recording, syncState: 'local'};
    this.transaction.writeRecording(cleared);
    return cleared;
  }
}
