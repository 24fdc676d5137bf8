import {BlockBuffer} from './blockBuffer';
import type {EngineListeners, EngineModule} from './engineModule';
import {WasmBinding} from './wasmBinding';

/** The fields of engine/control/HostPosition.h. A `bpm` or `beatsPerBar` of 0 is not reported. */
export interface HostPosition {
  isPlaying: boolean;
  bpm: number;
  beat: number;
  beatsPerBar: number;
  barStartBeat: number;
}

function convertWordsToBytes(words: readonly number[]): Uint8Array {
  return new Uint8Array(Uint32Array.from(words).buffer);
}

/**
 * One instance of the engine. engine/host/Engine.h documents the methods, which
 * take a parameter's key here in place of its address.
 */
export class WasmEngine extends WasmBinding {
  private readonly blockBuffer: BlockBuffer;

  constructor(engineModule: EngineModule, listeners: EngineListeners = {}) {
    super(engineModule);
    this.blockBuffer = new BlockBuffer(engineModule);
    engineModule.listenersByInstance.set(this.instance, listeners);
  }

  /** Frees the instance in a module that outlives it. Call no method afterwards. */
  dispose(): void {
    this.module.listenersByInstance.delete(this.instance);
    this.blockBuffer.freeMemory();
    this.exports.destroyInstance(this.instance);
  }

  prepare(sampleRate: number, channelCount: number): boolean {
    return Boolean(
      this.exports.prepare(this.instance, sampleRate, channelCount),
    );
  }

  reset(): void {
    this.exports.reset(this.instance);
  }

  setBypassed(isBypassed: boolean): void {
    this.exports.setBypassed(this.instance, isBypassed);
  }

  isBypassed(): boolean {
    return Boolean(this.exports.isBypassed(this.instance));
  }

  /** Renders a block that has no host events. With no `outputs` it has 0 frames. */
  renderBlock(
    inputs: readonly Float32Array[],
    outputs: readonly Float32Array[],
    host: HostPosition | null = null,
  ): void {
    this.beginBlock(inputs, outputs[0]?.length ?? 0, host);
    this.endBlock(outputs);
  }

  /** Each input has `frameCount` samples. One input feeds both channels, and none is silence. */
  beginBlock(
    inputs: readonly Float32Array[],
    frameCount: number,
    host: HostPosition | null,
  ): void {
    this.blockBuffer.writeChannels(inputs, frameCount);
    this.exports.beginBlock(
      this.instance,
      this.blockBuffer.getChannelPointer(0),
      this.blockBuffer.getChannelPointer(1),
      frameCount,
      host !== null,
      host?.isPlaying ?? false,
      host?.bpm ?? 0,
      host?.beat ?? 0,
      host?.beatsPerBar ?? 0,
      host?.barStartBeat ?? 0,
    );
  }

  applyMidiBytes(frameOffset: number, bytes: ArrayLike<number>): void {
    this.module.callWithBytes(bytes, (data, length) =>
      this.exports.applyMidiBytes(this.instance, frameOffset, data, length),
    );
  }

  applyMidiWords(frameOffset: number, words: readonly number[]): void {
    this.module.callWithBytes(convertWordsToBytes(words), data =>
      this.exports.applyMidiWords(
        this.instance,
        frameOffset,
        data,
        words.length,
      ),
    );
  }

  applyParameter(frameOffset: number, key: string, value: number): void {
    const address = this.module.getParameterAddress(key);
    this.exports.applyParameter(this.instance, frameOffset, address, value);
  }

  /** `outputs` has one array of `frameCount` samples per prepared channel. */
  endBlock(outputs: readonly Float32Array[]): void {
    this.exports.endBlock(this.instance);
    this.blockBuffer.readChannels(outputs);
  }

  setHostParameter(key: string, value: number): void {
    const address = this.module.getParameterAddress(key);
    this.exports.setHostParameter(this.instance, address, value);
  }

  getHostParameter(key: string): number {
    const address = this.module.getParameterAddress(key);
    return this.exports.getHostParameter(this.instance, address);
  }

  saveState(): Uint8Array {
    return new Uint8Array(this.readBuffer(this.exports.saveState));
  }

  restoreState(state: Uint8Array): boolean {
    return Boolean(this.passBytes(this.exports.restoreState, state));
  }

  handleWindowClosed(): void {
    this.exports.handleWindowClosed(this.instance);
  }

  connectMidiDevice(deviceId: string): number {
    return this.passString(this.exports.connectMidiDevice, deviceId);
  }

  disconnectMidiDevice(port: number): void {
    this.exports.disconnectMidiDevice(this.instance, port);
  }

  receiveMidiBytes(
    port: number,
    bytes: ArrayLike<number>,
    timeSeconds: number,
  ): void {
    this.module.callWithBytes(bytes, (data, length) =>
      this.exports.receiveMidiBytes(
        this.instance,
        port,
        data,
        length,
        timeSeconds,
      ),
    );
  }

  receiveMidiWords(
    port: number,
    words: readonly number[],
    timeSeconds: number,
  ): void {
    this.module.callWithBytes(convertWordsToBytes(words), data =>
      this.exports.receiveMidiWords(
        this.instance,
        port,
        data,
        words.length,
        timeSeconds,
      ),
    );
  }

  setBlockTime(timeSeconds: number): void {
    this.exports.setBlockTime(this.instance, timeSeconds);
  }

  setInputMuted(isMuted: boolean): void {
    this.exports.setInputMuted(this.instance, isMuted);
  }
}
