import type {MidiInput} from '../services/midiInput';
import type {Spec} from '../specs/NativeMidiInput';

export function createNativeMidiInput(
  nativeModule: Spec,
  openBluetoothPairing: MidiInput['openBluetoothPairing'],
): MidiInput {
  return {
    listDevices: () => nativeModule.listDevices(),
    onDevicesChange: listener => {
      const subscription = nativeModule.onDevicesChange(async () =>
        listener(await nativeModule.listDevices()),
      );
      return () => subscription.remove();
    },
    onNote: listener => {
      const subscription = nativeModule.onNote(listener);
      return () => subscription.remove();
    },
    openBluetoothPairing,
  };
}
