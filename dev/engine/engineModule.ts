/** This file and its imports also run in an AudioWorkletGlobalScope: use no Node or DOM API. */

import {Buffer} from 'buffer';
import type {MidiNoteEvent} from '../../src/services/midiInput';
import type {EngineExports, Pointer} from './engineExports';

/** Indexed by the engine's `GesturePhase`. */
const GESTURE_PHASES = ['begin', 'change', 'end'] as const;

export interface ParameterInfo {
  key: string;
  min: number;
  max: number;
  defaultValue: number;
  isAutomatable: boolean;
}

/** A change made in the app, which a host would record as automation. */
export interface ParameterReport {
  key: string;
  value: number;
  phase: (typeof GESTURE_PHASES)[number];
}

export interface EngineListeners {
  onParameter?(report: ParameterReport): void;
  onNote?(event: MidiNoteEvent): void;
}

interface StatusField {
  name: string;
  isBoolean: boolean;
}

/** libc++ links these only to print a message before it aborts. */
function throwAbortError(): never {
  throw new Error('The engine aborted');
}

const WASI_IMPORTS = {
  fd_close: throwAbortError,
  fd_seek: throwAbortError,
  fd_write: throwAbortError,
};

/** An instantiation of gatefold.wasm. Any number of `WasmEngine`s can share one. */
export class EngineModule {
  readonly exports: EngineExports;
  /** The engine's parameter table, indexed by address. */
  readonly parameters: readonly ParameterInfo[];
  readonly statusFields: readonly StatusField[];
  readonly listenersByInstance = new Map<Pointer, EngineListeners>();

  constructor(compiledModule: WebAssembly.Module) {
    const instance = new WebAssembly.Instance(compiledModule, {
      env: {
        reportParameter: this.reportParameter.bind(this),
        reportNote: this.reportNote.bind(this),
      },
      wasi_snapshot_preview1: WASI_IMPORTS,
    });
    this.exports = instance.exports as unknown as EngineExports;
    this.exports._initialize();
    this.parameters = this.readParameterTable();
    this.statusFields = this.readStatusFields();
  }

  getParameterAddress(key: string): number {
    const address = this.parameters.findIndex(info => info.key === key);
    if (address < 0) {
      throw new Error(`Unknown parameter key "${key}"`);
    }
    return address;
  }

  allocateMemory(size: number): Pointer {
    const pointer = this.exports.allocateMemory(size);
    if (pointer <= 0) {
      throw new RangeError(`The engine module cannot allocate ${size} bytes`);
    }
    return pointer;
  }

  /** Copies `bytes` into the module's memory for the duration of `callback`. */
  callWithBytes<Result>(
    bytes: ArrayLike<number>,
    callback: (pointer: Pointer, length: number) => Result,
  ): Result {
    const pointer = this.allocateMemory(bytes.length);
    try {
      new Uint8Array(this.exports.memory.buffer).set(bytes, pointer);
      return callback(pointer, bytes.length);
    } finally {
      this.exports.freeMemory(pointer);
    }
  }

  /** Returns the `count` doubles that `writeValues` stores at its argument. */
  readDoubles(
    count: number,
    writeValues: (pointer: Pointer) => void,
  ): Float64Array {
    const size = count * Float64Array.BYTES_PER_ELEMENT;
    const pointer = this.allocateMemory(size);
    writeValues(pointer);
    const values = new Float64Array(this.copyBytes(pointer, size));
    this.exports.freeMemory(pointer);
    return values;
  }

  copyBytes(pointer: Pointer, length: number): ArrayBuffer {
    return this.exports.memory.buffer.slice(pointer, pointer + length);
  }

  private readCString(pointer: Pointer): string {
    const bytes = new Uint8Array(this.exports.memory.buffer, pointer);
    return Buffer.from(bytes.subarray(0, bytes.indexOf(0))).toString('utf8');
  }

  private readParameterTable(): ParameterInfo[] {
    const length = this.exports.getParameterCount();
    return Array.from({length}, (_, index) => ({
      key: this.readCString(this.exports.getParameterKey(index)),
      min: this.exports.getParameterMinimum(index),
      max: this.exports.getParameterMaximum(index),
      defaultValue: this.exports.getParameterDefault(index),
      isAutomatable: Boolean(this.exports.isParameterAutomatable(index)),
    }));
  }

  private readStatusFields(): StatusField[] {
    const length = this.exports.getStatusFieldCount();
    return Array.from({length}, (_, index) => ({
      name: this.readCString(this.exports.getStatusFieldName(index)),
      isBoolean: Boolean(this.exports.isStatusFieldBoolean(index)),
    }));
  }

  private reportParameter(
    instance: Pointer,
    address: number,
    value: number,
    phaseIndex: number,
  ): void {
    this.listenersByInstance.get(instance)?.onParameter?.({
      key: this.parameters[address].key,
      value,
      phase: GESTURE_PHASES[phaseIndex],
    });
  }

  private reportNote(
    instance: Pointer,
    deviceId: Pointer,
    isNoteOn: number,
    channel: number,
    note: number,
    velocity: number,
  ): void {
    this.listenersByInstance.get(instance)?.onNote?.({
      deviceId: this.readCString(deviceId),
      isNoteOn: Boolean(isNoteOn),
      channel,
      note,
      velocity,
    });
  }
}
