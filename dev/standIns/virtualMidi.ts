import {createStore} from 'zustand/vanilla';
import type {MidiDevice} from '../../src/services/midiInput';
import type {ObservableState} from '../../src/types/observable';

/** What receives the devices: the standalone engine, or the stand-in host. */
export interface MidiDestination {
  connectDevice?(deviceId: string): void;
  disconnectDevice?(deviceId: string): void;
  receiveBytes(deviceId: string, bytes: Uint8Array, timeSeconds: number): void;
}

/** The connected MIDI devices: scripted, on-screen or from Web MIDI. */
export interface VirtualMidi {
  readonly state: ObservableState<{devices: MidiDevice[]}>;
  connectDevice(device: MidiDevice): void;
  disconnectDevice(deviceId: string): void;
  /**
   * Ignores a device that is not connected. `timeSeconds` is on the
   * AudioContext's clock, and defaults to its current time.
   */
  sendBytes(
    deviceId: string,
    bytes: ArrayLike<number>,
    timeSeconds?: number,
  ): void;
}

export function createVirtualMidi(
  context: AudioContext,
  destination: MidiDestination,
): VirtualMidi {
  const state = createStore<{devices: MidiDevice[]}>(() => ({devices: []}));

  function isConnected(deviceId: string): boolean {
    return state.getState().devices.some(({id}) => id === deviceId);
  }

  return {
    state,

    connectDevice(device: MidiDevice): void {
      if (!isConnected(device.id)) {
        destination.connectDevice?.(device.id);
        state.setState(({devices}) => ({devices: [...devices, device]}));
      }
    },

    disconnectDevice(deviceId: string): void {
      if (isConnected(deviceId)) {
        destination.disconnectDevice?.(deviceId);
        state.setState(({devices}) => ({
          devices: devices.filter(({id}) => id !== deviceId),
        }));
      }
    },

    sendBytes(
      deviceId: string,
      bytes: ArrayLike<number>,
      timeSeconds: number = context.currentTime,
    ): void {
      if (isConnected(deviceId)) {
        destination.receiveBytes(deviceId, Uint8Array.from(bytes), timeSeconds);
      }
    },
  };
}
