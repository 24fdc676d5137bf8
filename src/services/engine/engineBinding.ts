import type {ReadStatus, SendTouch} from './effectEngine';

/** JSI returns values directly; an engine in an AudioWorklet returns promises. */
export type Awaitable<Value> = Value | Promise<Value>;

/**
 * The app-facing methods of engine/host/Engine.h, bound to one instance, under
 * the same names. Buffers use the layouts in docs/formats.md. An empty string
 * means "no recording".
 */
export interface EngineBinding {
  sendTouch: SendTouch;
  readStatus: ReadStatus;

  /** `key` is a key of the table in engine/control/Parameters.h. */
  setParameter(key: string, value: number): void;
  readParameters(): Awaitable<Record<string, number>>;
  isPristine(): Awaitable<boolean>;
  setMidiInputEnabled(deviceId: string, isEnabled: boolean): void;
  /** Returns a MIDI input list. */
  readMidiInputs(): Awaitable<ArrayBuffer>;

  setRecording(isOn: boolean): void;
  keepLastPhrase(): Awaitable<boolean>;
  /** Returns a take list. */
  readTakes(): Awaitable<ArrayBuffer>;
  removeTake(takeId: number): void;

  selectRecording(id: string): void;
  recallRecording(id: string): void;
  readSelectedRecordingId(): Awaitable<string>;
  readPlayingRecordingId(): Awaitable<string>;

  setBank(bank: ArrayBuffer): Awaitable<boolean>;
  loadRecording(recording: ArrayBuffer): Awaitable<boolean>;
  /** Returns a recording list. */
  readInstanceRecordings(): Awaitable<ArrayBuffer>;
  releaseInstanceRecording(id: string): void;
  removeRecording(id: string): void;

  setLearnMode(modeIndex: number): void;
  setDemoLoopEnabled(isEnabled: boolean): void;
  tapTempo(timeSeconds: number): void;
  setDownbeat(): void;
  nudgeClock(offsetSeconds: number): void;
}
