import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NativeMidiDevice = {id: string; name: string};

export type NativeNoteEvent = {
  deviceId: string;
  isNoteOn: boolean;
  channel: number;
  note: number;
  velocity: number;
};

/** iOS and Android; standalone only. Devices feed the engine without JavaScript. */
export interface Spec extends TurboModule {
  listDevices(): Promise<NativeMidiDevice[]>;
  readonly onDevicesChange: CodegenTypes.EventEmitter<void>;
  readonly onNote: CodegenTypes.EventEmitter<NativeNoteEvent>;
}

export default TurboModuleRegistry.get<Spec>('NativeMidiInput');
