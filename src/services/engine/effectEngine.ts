import type {EngineStatus} from '../../types/engineStatus';
import type {EngineRecording, Take} from '../../types/recording';
import type {
  EffectSettings,
  InstanceSettings,
  MidiSettings,
} from '../../types/settings';

/** The index of a mode is its value in the engine's `LearnMode` enum. */
export const LEARN_MODES = ['off', 'note', 'controller'] as const;

export type LearnMode = (typeof LEARN_MODES)[number];

/** Reports a finger down or moved (`isDown`), or lifted. Callable from a worklet. */
export type SendTouch = (x: number, y: number, isDown: boolean) => void;

/** Returns the latest snapshot without blocking. Callable from a worklet. */
export type ReadStatus = () => EngineStatus;

/** One engine instance. Calls apply in order, so a read reflects every earlier write. */
export interface EffectEngine {
  /** Free-standing: destructure it, and capture only the function in a worklet. */
  readonly sendTouch: SendTouch;
  /** Free-standing: destructure it, and capture only the function in a worklet. */
  readonly readStatus: ReadStatus;

  /** Sends only the given fields. `minHz` and `maxHz` push each other. */
  updateEffectSettings(changes: Partial<EffectSettings>): void;
  /** Sends only the given fields. The two highlight notes push each other. */
  updateMidiSettings(changes: Partial<MidiSettings>): void;
  readSettings(): Promise<InstanceSettings>;
  /** True until a setting is changed, the pad is played or host state is restored. */
  isPristine(): Promise<boolean>;

  setRecording(isOn: boolean): void;
  /** Turns the last played phrase into a take. Resolves to false if there is none. */
  keepLastPhrase(): Promise<boolean>;
  readTakes(): Promise<Take[]>;
  removeTake(takeId: number): void;

  setPlaying(isOn: boolean): void;
  /** Selects and starts a recording, as its MIDI note does. */
  recallRecording(id: string): void;
  readPlayingRecordingId(): Promise<string | null>;

  /** Passes the bank file's bytes. Resolves to false if they are invalid. */
  setBank(bank: Uint8Array): Promise<boolean>;
  /**
   * Supplies a library recording before it is selected or recalled. A copy
   * restored from host state takes precedence, so this never changes the sound.
   */
  loadRecording(recording: EngineRecording): void;
  /**
   * Returns the copies restored from host state, with the MIDI assignment that
   * each has in this instance.
   */
  readInstanceRecordings(): Promise<EngineRecording[]>;
  /** Lets the library's version of `id` supersede the restored copy. */
  releaseInstanceRecording(id: string): void;
  /** Forgets `id`; stops it and clears the selection if it is selected. */
  removeRecording(id: string): void;

  /** The captured message triggers nothing, and the mode returns to "off". */
  setLearnMode(mode: LearnMode): void;

  /** Standalone: replaces the input with the demo loop. */
  setDemoLoopEnabled(isEnabled: boolean): void;
  /** Standalone: sets `standaloneBpm` from taps. `timeSeconds` is any monotonic clock. */
  tapTempo(timeSeconds: number): void;
  /** Standalone: makes the present instant the start of a bar. */
  setDownbeat(): void;
  /** Standalone: moves the clock ahead (positive) or back (negative). */
  nudgeClock(offsetSeconds: number): void;
}
