import {Buffer} from 'buffer';
import type {
  ReadStatus,
  SendTouch,
} from '../../src/services/engine/effectEngine';
import type {EngineBinding} from '../../src/services/engine/engineBinding';
import type {EngineStatus} from '../../src/types/engineStatus';
import type {EngineExports, Pointer} from './engineExports';
import type {EngineModule} from './engineModule';

type BytesExport<Result> = (
  instance: Pointer,
  data: Pointer,
  length: number,
) => Result;

/** The app-facing half of `WasmEngine`. Results are copies, never views of the module's memory. */
export class WasmBinding implements EngineBinding {
  readonly module: EngineModule;
  protected readonly exports: EngineExports;
  protected readonly instance: Pointer;

  protected constructor(engineModule: EngineModule) {
    this.module = engineModule;
    this.exports = engineModule.exports;
    this.instance = this.exports.createInstance();
  }

  readonly sendTouch: SendTouch = (x, y, isDown) => {
    this.exports.sendTouch(this.instance, x, y, isDown);
  };

  readonly readStatus: ReadStatus = () => {
    const {statusFields} = this.module;
    const values = this.module.readDoubles(statusFields.length, pointer =>
      this.exports.readStatus(this.instance, pointer),
    );
    return Object.fromEntries(
      statusFields.map(({name, isBoolean}, index) => [
        name,
        isBoolean ? Boolean(values[index]) : values[index],
      ]),
    ) as unknown as EngineStatus;
  };

  setParameter(key: string, value: number): void {
    const address = this.module.getParameterAddress(key);
    this.exports.setParameter(this.instance, address, value);
  }

  readParameters(): Record<string, number> {
    const {parameters} = this.module;
    const values = this.module.readDoubles(parameters.length, pointer =>
      this.exports.readParameters(this.instance, pointer),
    );
    return Object.fromEntries(
      parameters.map(({key}, index) => [key, values[index]]),
    );
  }

  isPristine(): boolean {
    return Boolean(this.exports.isPristine(this.instance));
  }

  setMidiInputEnabled(deviceId: string, isEnabled: boolean): void {
    this.module.callWithBytes(Buffer.from(deviceId), (data, length) =>
      this.exports.setMidiInputEnabled(this.instance, data, length, isEnabled),
    );
  }

  readMidiInputs(): ArrayBuffer {
    return this.readBuffer(this.exports.readMidiInputs);
  }

  setRecording(isOn: boolean): void {
    this.exports.setRecording(this.instance, isOn);
  }

  keepLastPhrase(): boolean {
    return Boolean(this.exports.keepLastPhrase(this.instance));
  }

  readTakes(): ArrayBuffer {
    return this.readBuffer(this.exports.readTakes);
  }

  removeTake(takeId: number): void {
    this.exports.removeTake(this.instance, takeId);
  }

  selectRecording(id: string): void {
    this.passString(this.exports.selectRecording, id);
  }

  recallRecording(id: string): void {
    this.passString(this.exports.recallRecording, id);
  }

  readSelectedRecordingId(): string {
    return this.readString(this.exports.readSelectedRecordingId);
  }

  readPlayingRecordingId(): string {
    return this.readString(this.exports.readPlayingRecordingId);
  }

  setBank(bank: ArrayBuffer): boolean {
    return Boolean(this.passBytes(this.exports.setBank, new Uint8Array(bank)));
  }

  loadRecording(recording: ArrayBuffer): boolean {
    return Boolean(
      this.passBytes(this.exports.loadRecording, new Uint8Array(recording)),
    );
  }

  readInstanceRecordings(): ArrayBuffer {
    return this.readBuffer(this.exports.readInstanceRecordings);
  }

  releaseInstanceRecording(id: string): void {
    this.passString(this.exports.releaseInstanceRecording, id);
  }

  removeRecording(id: string): void {
    this.passString(this.exports.removeRecording, id);
  }

  setLearnMode(modeIndex: number): void {
    this.exports.setLearnMode(this.instance, modeIndex);
  }

  setDemoLoopEnabled(isEnabled: boolean): void {
    this.exports.setDemoLoopEnabled(this.instance, isEnabled);
  }

  tapTempo(timeSeconds: number): void {
    this.exports.tapTempo(this.instance, timeSeconds);
  }

  setDownbeat(): void {
    this.exports.setDownbeat(this.instance);
  }

  nudgeClock(offsetSeconds: number): void {
    this.exports.nudgeClock(this.instance, offsetSeconds);
  }

  protected passBytes<Result>(
    callExport: BytesExport<Result>,
    bytes: Uint8Array,
  ): Result {
    return this.module.callWithBytes(bytes, (data, length) =>
      callExport(this.instance, data, length),
    );
  }

  protected passString<Result>(
    callExport: BytesExport<Result>,
    text: string,
  ): Result {
    return this.passBytes(callExport, Buffer.from(text));
  }

  protected readBuffer(callExport: (instance: Pointer) => number): ArrayBuffer {
    const length = callExport(this.instance);
    const data = this.exports.getResultData(this.instance);
    return this.module.copyBytes(data, length);
  }

  private readString(callExport: (instance: Pointer) => number): string {
    return Buffer.from(this.readBuffer(callExport)).toString('utf8');
  }
}
