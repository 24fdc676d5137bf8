import {WasmEngine} from '../engine/wasmEngine';
import {getHostPosition, type Transport} from '../shells/transport';

/** The engine plus the state that a native shell keeps on its side of the interface. */
export class WorkletEngine extends WasmEngine {
  private readonly portsByDeviceId = new Map<string, number>();
  private readonly pendingHostMidi: Uint8Array[] = [];
  private transport: Transport | null = null;

  /** Until this is called, the instance runs standalone. */
  setTransport(transport: Transport): void {
    this.transport = transport;
  }

  queueHostMidi(bytes: Uint8Array): void {
    this.pendingHostMidi.push(bytes);
  }

  openMidiPort(deviceId: string): void {
    this.portsByDeviceId.set(deviceId, this.connectMidiDevice(deviceId));
  }

  closeMidiPort(deviceId: string): void {
    this.disconnectMidiDevice(this.getMidiPort(deviceId));
    this.portsByDeviceId.delete(deviceId);
  }

  receiveDeviceMidi(
    deviceId: string,
    bytes: Uint8Array,
    timeSeconds: number,
  ): void {
    this.receiveMidiBytes(this.getMidiPort(deviceId), bytes, timeSeconds);
  }

  renderQuantum(
    inputs: Float32Array[],
    outputs: Float32Array[],
    timeSeconds: number,
  ): void {
    const host = this.transport && getHostPosition(this.transport, timeSeconds);
    this.setBlockTime(timeSeconds);
    this.beginBlock(inputs, outputs[0].length, host);
    for (const bytes of this.pendingHostMidi) {
      this.applyMidiBytes(0, bytes);
    }
    this.pendingHostMidi.length = 0;
    this.endBlock(outputs);
  }

  private getMidiPort(deviceId: string): number {
    const port = this.portsByDeviceId.get(deviceId);
    if (port === undefined) {
      throw new Error(`No MIDI port is open for deviceId "${deviceId}".`);
    }
    return port;
  }
}
