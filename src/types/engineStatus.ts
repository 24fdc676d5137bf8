/** Indexed by `EngineStatus.sourceIndex`. Host automation and learned CCs report "midi". */
export const PAD_SOURCES = ['touch', 'midi', 'playback'] as const;

export type PadSource = (typeof PAD_SOURCES)[number];

/** The engine's snapshot. Field names equal those in engine/control/Status.h. */
export interface EngineStatus {
  /** Position of the source that drives the pad, or the last such position. */
  x: number;
  y: number;
  isEngaged: boolean;
  isLatched: boolean;
  /** A press or a division change is waiting for its grid line. */
  isWaiting: boolean;
  isReversed: boolean;
  sourceIndex: number;
  phase: number;
  /** Zone index of the sounding division, after the 2 s cap; -1 in Free Hz. */
  divisionIndex: number;
  /** Sounding cycle frequency, in both beat modes. */
  hz: number;
  depth: number;

  bpm: number;
  beatInBar: number;
  beatsPerBar: number;
  /** Follow MIDI clock is on and clock messages are arriving. */
  isMidiClockLocked: boolean;

  isRecordArmed: boolean;
  isRecording: boolean;
  recordedBeats: number;
  /** Increments each time a take shorter than one beat is discarded. */
  shortTakeCount: number;

  /** The selected recording waits for the next bar. Another may still be playing. */
  isPlayWaiting: boolean;
  isPlaying: boolean;
  playbackBeat: number;

  /** Linear input peak with a decay, for the level meter. */
  inputLevel: number;
  /** Stops increasing while no audio runs; all fields above are then stale. */
  renderedFrameCount: number;

  /** Changes when `readSettings` would return another value. */
  settingsRevision: number;
  /** Changes when `readTakes` would return another value. */
  takesRevision: number;
  /** Changes when `readInstanceRecordings` or `readPlayingRecordingId` would. */
  recordingsRevision: number;
  /** Increments when Learn captures `learnedChannel` and `learnedNumber`. */
  learnRevision: number;
  learnedChannel: number;
  /** A note number or a controller number, according to the Learn mode. */
  learnedNumber: number;
}
