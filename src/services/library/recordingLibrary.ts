import type {ObservableState} from '../../types/observable';
import type {
  EngineRecording,
  Gesture,
  MidiAssignment,
  Recording,
  RecordingSummary,
} from '../../types/recording';

export interface UnreadableFile {
  fileName: string;
  /** User-facing. */
  reason: string;
}

export interface LibraryState {
  isLoaded: boolean;
  /** User-facing reason why the directory could not be read. */
  loadError: string | null;
  /** Newest first, without tombstones or drafts. Unchanged entries keep their identity. */
  recordings: readonly RecordingSummary[];
  unreadableFiles: readonly UnreadableFile[];
  /** The bank file's bytes, for `EffectEngine.setBank`; null until they are read. */
  bank: Uint8Array | null;
}

/**
 * The recordings on this device; one per process. A method that fails changes
 * nothing and rejects with an Error whose `message` is user-facing.
 */
export interface RecordingLibrary {
  readonly state: ObservableState<LibraryState>;
  /**
   * Reads the directory. Never rejects: a failure sets `loadError`, and the app
   * calls it again to retry.
   */
  loadRecordings(): Promise<void>;
  readRecording(id: string): Promise<Recording>;
  /**
   * Writes a take to disk as "Recording N", so that it survives a crash. This
   * process neither lists nor syncs it until `publishDraft`.
   */
  saveDraft(gesture: Gesture): Promise<Recording>;
  publishDraft(id: string, name: string): Promise<Recording>;
  /** Adds a host-state copy under its own id; it keeps its MIDI assignment if that is free. */
  importRecording(recording: EngineRecording): Promise<void>;
  renameRecording(id: string, name: string): Promise<void>;
  /** Assigns the pair and clears it from any other recording; null clears it. */
  assignMidi(id: string, assignment: MidiAssignment | null): Promise<void>;
  /** Deletes a recording or a draft. */
  deleteRecording(id: string): Promise<void>;
  /** Clears the "conflict" badge, if `id` has it. The app calls it on selection. */
  acknowledgeConflict(id: string): Promise<void>;
}
