/** The functions that engine/bindings/c exports. Booleans return as 0 or 1. */

/** A byte offset in the module's memory. */
export type Pointer = number;

interface ModuleExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  allocateMemory(size: number): Pointer;
  freeMemory(address: Pointer): void;
  getParameterCount(): number;
  getParameterKey(index: number): Pointer;
  getParameterMinimum(index: number): number;
  getParameterMaximum(index: number): number;
  getParameterDefault(index: number): number;
  isParameterAutomatable(index: number): number;
  getStatusFieldCount(): number;
  getStatusFieldName(index: number): Pointer;
  isStatusFieldBoolean(index: number): number;
}

/** A function with a string or buffer result returns its length; see `getResultData`. */
interface AppExports {
  getResultData(instance: Pointer): Pointer;
  sendTouch(instance: Pointer, x: number, y: number, isDown: boolean): void;
  readStatus(instance: Pointer, values: Pointer): void;
  setParameter(instance: Pointer, address: number, value: number): void;
  readParameters(instance: Pointer, values: Pointer): void;
  isPristine(instance: Pointer): number;
  setMidiInputEnabled(
    instance: Pointer,
    deviceId: Pointer,
    length: number,
    isEnabled: boolean,
  ): void;
  readMidiInputs(instance: Pointer): number;
  setRecording(instance: Pointer, isOn: boolean): void;
  keepLastPhrase(instance: Pointer): number;
  readTakes(instance: Pointer): number;
  removeTake(instance: Pointer, takeId: number): void;
  selectRecording(instance: Pointer, id: Pointer, length: number): void;
  recallRecording(instance: Pointer, id: Pointer, length: number): void;
  readSelectedRecordingId(instance: Pointer): number;
  readPlayingRecordingId(instance: Pointer): number;
  setBank(instance: Pointer, bank: Pointer, length: number): number;
  loadRecording(instance: Pointer, recording: Pointer, length: number): number;
  readInstanceRecordings(instance: Pointer): number;
  releaseInstanceRecording(
    instance: Pointer,
    id: Pointer,
    length: number,
  ): void;
  removeRecording(instance: Pointer, id: Pointer, length: number): void;
  setLearnMode(instance: Pointer, modeIndex: number): void;
  setDemoLoopEnabled(instance: Pointer, isEnabled: boolean): void;
  tapTempo(instance: Pointer, timeSeconds: number): void;
  setDownbeat(instance: Pointer): void;
  nudgeClock(instance: Pointer, offsetSeconds: number): void;
}

interface ShellExports {
  createInstance(): Pointer;
  destroyInstance(instance: Pointer): void;
  prepare(instance: Pointer, sampleRate: number, channelCount: number): number;
  reset(instance: Pointer): void;
  setBypassed(instance: Pointer, isBypassed: boolean): void;
  isBypassed(instance: Pointer): number;
  beginBlock(
    instance: Pointer,
    left: Pointer,
    right: Pointer,
    frameCount: number,
    hasHost: boolean,
    isPlaying: boolean,
    bpm: number,
    beat: number,
    beatsPerBar: number,
    barStartBeat: number,
  ): void;
  applyMidiBytes(
    instance: Pointer,
    frameOffset: number,
    bytes: Pointer,
    length: number,
  ): void;
  applyMidiWords(
    instance: Pointer,
    frameOffset: number,
    words: Pointer,
    wordCount: number,
  ): void;
  applyParameter(
    instance: Pointer,
    frameOffset: number,
    address: number,
    value: number,
  ): void;
  endBlock(instance: Pointer): void;
  setHostParameter(instance: Pointer, address: number, value: number): void;
  getHostParameter(instance: Pointer, address: number): number;
  saveState(instance: Pointer): number;
  restoreState(instance: Pointer, state: Pointer, length: number): number;
  handleWindowClosed(instance: Pointer): void;
  connectMidiDevice(
    instance: Pointer,
    deviceId: Pointer,
    length: number,
  ): number;
  disconnectMidiDevice(instance: Pointer, port: number): void;
  receiveMidiBytes(
    instance: Pointer,
    port: number,
    bytes: Pointer,
    length: number,
    timeSeconds: number,
  ): void;
  receiveMidiWords(
    instance: Pointer,
    port: number,
    words: Pointer,
    wordCount: number,
    timeSeconds: number,
  ): void;
  setBlockTime(instance: Pointer, timeSeconds: number): void;
  setInputMuted(instance: Pointer, isMuted: boolean): void;
}

export type EngineExports = ModuleExports & AppExports & ShellExports;
