import NativeBluetoothMidi from '../../specs/NativeBluetoothMidi';

/** Opens the system's Bluetooth MIDI pairing view. */
export function openBluetoothPairing(): void {
  if (!NativeBluetoothMidi) {
    throw new Error('NativeBluetoothMidi is registered only in the iOS app');
  }
  NativeBluetoothMidi.openPairing();
}
