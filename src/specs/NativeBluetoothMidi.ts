import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** iOS only; standalone only. */
export interface Spec extends TurboModule {
  /** Presents the system's pairing view. A paired device appears as a MIDI input. */
  openPairing(): void;
}

export default TurboModuleRegistry.get<Spec>('NativeBluetoothMidi');
