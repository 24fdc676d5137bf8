import type {Unsubscribe} from '../types/observable';

export type InputPermission = 'undetermined' | 'granted' | 'denied';

export interface AudioInputDevice {
  id: string;
  name: string;
}

export interface AudioInputState {
  permission: InputPermission;
  devices: AudioInputDevice[];
  /** The device that is being captured, or null while capture is off. */
  activeDeviceId: string | null;
  /** Input is muted because the built-in microphone would feed the built-in speaker. */
  isFeedbackBlocked: boolean;
  /** User-facing reason why audio is not running, such as an interruption. */
  errorMessage: string | null;
}

/** The standalone app's audio device. Output runs whether or not input is captured. */
export interface AudioInput {
  readState(): Promise<AudioInputState>;
  onStateChange(listener: (state: AudioInputState) => void): Unsubscribe;
  /**
   * Starts or restarts audio with input from `deviceId` (null: the system
   * default), requesting permission if it is undetermined. Failures are
   * reported through the state.
   */
  startWithInput(deviceId: string | null): Promise<void>;
  /** Starts or restarts audio with capture off, for the demo loop. */
  startWithoutInput(): Promise<void>;
  openSystemSettings(): void;
}
