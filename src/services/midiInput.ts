import type {Unsubscribe} from '../types/observable';

export interface MidiDevice {
  /** Stable across reconnection. */
  id: string;
  name: string;
}

export interface MidiNoteEvent {
  deviceId: string;
  isNoteOn: boolean;
  /** 1 to 16. */
  channel: number;
  note: number;
  velocity: number;
}

/** The standalone app's MIDI devices. The implementation feeds the engine directly. */
export interface MidiInput {
  listDevices(): Promise<MidiDevice[]>;
  onDevicesChange(listener: (devices: MidiDevice[]) => void): Unsubscribe;
  /** For display only: the app never forwards notes to the engine. */
  onNote(listener: (event: MidiNoteEvent) => void): Unsubscribe;
  /** Opens the system's Bluetooth MIDI pairing view; null where there is none. */
  openBluetoothPairing: (() => void) | null;
}
