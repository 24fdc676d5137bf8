/** The scene format, which docs/scenes.md describes. */

import type {EngineRecording} from '../../src/types/recording';
import type {EffectSettings, MidiSettings} from '../../src/types/settings';
import type {WasmEngine} from '../engine/wasmEngine';

export interface SceneHost {
  /** Null: the host reports no tempo. */
  bpm: number | null;
  playing: boolean;
  beat: number;
  beatsPerBar: number;
  barStart: number;
}

export type SceneRecording = EngineRecording & {deleted?: boolean};

export interface SceneActions {
  touch: {x: number; y: number} | null;
  midi: number[];
  settings: Partial<EffectSettings>;
  midiSettings: Partial<MidiSettings>;
  host: Partial<SceneHost>;
  record: boolean;
  play: boolean;
  /** In-process only, for engine methods that the file format lacks. */
  call: (engine: WasmEngine) => void;
}

export interface SceneEvent extends Partial<SceneActions> {
  frame: number;
  probe?: boolean;
}

export interface Scene {
  block?: number[];
  state?: string;
  settings?: Partial<EffectSettings>;
  midiSettings?: Partial<MidiSettings>;
  recordings?: SceneRecording[];
  host?: Partial<SceneHost>;
  events?: SceneEvent[];
}

/** Returns the recordings that form the bank. */
export function listAssignedRecordings(
  recordings: readonly SceneRecording[],
): SceneRecording[] {
  return recordings.filter(
    ({deleted, midiNote}) => !deleted && midiNote !== null,
  );
}
