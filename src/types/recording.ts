import type {BeatMode} from './settings';

export const BEATS_PER_RECORDING_BAR = 4;
export const MAX_RECORDING_BEATS = 64;
export const MAX_NAME_CODE_POINTS = 40;
export const MAX_RECORDING_POINTS = 12_000;
export const MAX_RECORDING_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_RECORDING_COUNT = 2_000;
export const MAX_BANK_POINTS = 250_000;

export type SyncState = 'local' | 'syncing' | 'synced' | 'conflict' | 'error';

export interface RecordingPoint {
  tBeats: number;
  x: number;
  y: number;
  touching: boolean;
}

/** The part of a recording that determines its sound. */
export interface Gesture {
  lengthBeats: number;
  beatMode: BeatMode;
  points: RecordingPoint[];
}

/** A finished gesture that the engine holds until the app saves or discards it. */
export interface Take extends Gesture {
  takeId: number;
}

export interface MidiAssignment {
  /** 0 to 127. */
  note: number;
  /** 1 to 16. */
  channel: number;
}

/** The fields of a recording that the engine stores in the bank and in host state. */
export interface EngineRecording extends Gesture {
  id: string;
  name: string;
  midiNote: number | null;
  midiChannel: number | null;
}

/** The content of a recording's JSON file, locally and in the cloud. */
export interface Recording extends EngineRecording {
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  syncState: SyncState;
}

/** A list entry. Full point arrays stay on disk until they are requested. */
export interface RecordingSummary
  extends Omit<Recording, 'points' | 'deleted'> {
  /** A few dozen points, enough to draw a thumbnail. */
  previewPoints: RecordingPoint[];
  /** User-facing reason when `syncState` is "error". */
  syncError: string | null;
}
