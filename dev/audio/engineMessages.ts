import type {SendTouch} from '../../src/services/engine/effectEngine';
import type {MidiNoteEvent} from '../../src/services/midiInput';
import type {EngineStatus} from '../../src/types/engineStatus';
import type {WorkletEngine} from './workletEngine';

export const ENGINE_PROCESSOR_NAME = 'gatefold-engine';
export const CHANNEL_COUNT = 2;

export interface EngineProcessorOptions {
  compiledModule: WebAssembly.Module;
}

export type EngineMethod = Exclude<keyof WorkletEngine, 'module'>;

/** Sent to the processor, which answers each call, in order, with one "result" or "error". */
export interface EngineCall {
  method: EngineMethod;
  args: unknown[];
}

/** A touch gets no answer, since each message costs the main thread part of a frame. */
export type EngineRequest = EngineCall | Parameters<SendTouch> | 'stop';

/** Sent by the processor. */
export type EngineMessage =
  | {type: 'result'; result: unknown; status: EngineStatus}
  | {type: 'error'; error: unknown}
  | {type: 'status'; status: EngineStatus}
  | {type: 'note'; event: MidiNoteEvent};
