import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NativeInputDevice = {id: string; name: string};

export type NativeAudioState = {
  /** "undetermined", "granted" or "denied". */
  permission: string;
  devices: NativeInputDevice[];
  /** Empty while capture is off. */
  activeDeviceId: string;
  isFeedbackBlocked: boolean;
  /** "running", "stopped", "interrupted" or "failed". */
  streamState: string;
};

/** iOS and Android; standalone only. */
export interface Spec extends TurboModule {
  readState(): Promise<NativeAudioState>;
  /** Resolves when the user has answered, or at once if the system does not ask. */
  requestPermission(): Promise<void>;
  /**
   * Starts or restarts output, with capture if `isInputEnabled` and permission
   * is granted. An empty or unknown `deviceId` selects the default input.
   */
  startAudio(isInputEnabled: boolean, deviceId: string): Promise<void>;
  /** Fires when `readState` would return another value. */
  readonly onStateChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeAudioDevice');
