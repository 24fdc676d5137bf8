import {AppState, Linking} from 'react-native';
import type {
  AudioInput,
  AudioInputState,
  InputPermission,
} from '../services/audioInput';
import type {NativeAudioState, Spec} from '../specs/NativeAudioDevice';
import type {Unsubscribe} from '../types/observable';

/** User-facing; keyed by `NativeAudioState.streamState`. */
const STREAM_MESSAGES: Partial<Record<string, string>> = {
  stopped: 'Audio is stopped.',
  interrupted: 'Audio was interrupted by a call or another app.',
  failed: 'Audio could not start. Check the audio device and try again.',
};

/** The `AudioInput` of the iOS and Android apps. */
export class NativeAudioInput implements AudioInput {
  private readonly device: Spec;
  private latestRequestId = 0;
  /** The stream is "stopped" before its first start, which is not an error. */
  private hasStarted = false;

  constructor(device: Spec) {
    this.device = device;
  }

  async readState(): Promise<AudioInputState> {
    return this.convertState(await this.device.readState());
  }

  onStateChange(listener: (state: AudioInputState) => void): Unsubscribe {
    const publishState = async (): Promise<void> =>
      listener(await this.readState());
    const subscriptions = [
      this.device.onStateChange(publishState),
      // Neither platform sends an event when permission changes in the system settings.
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          publishState();
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }

  async startWithInput(deviceId: string | null): Promise<void> {
    const requestId = ++this.latestRequestId;
    const {permission} = await this.device.readState();
    if (permission === 'undetermined') {
      await this.device.requestPermission();
    }
    if (requestId === this.latestRequestId) {
      await this.startAudio(true, deviceId ?? '');
    }
  }

  startWithoutInput(): Promise<void> {
    ++this.latestRequestId;
    return this.startAudio(false, '');
  }

  openSystemSettings(): void {
    Linking.openSettings();
  }

  private async startAudio(
    isInputEnabled: boolean,
    deviceId: string,
  ): Promise<void> {
    await this.device.startAudio(isInputEnabled, deviceId);
    this.hasStarted = true;
  }

  private convertState(state: NativeAudioState): AudioInputState {
    const errorMessage = STREAM_MESSAGES[state.streamState] ?? null;
    return {
      permission: state.permission as InputPermission,
      devices: state.devices,
      activeDeviceId: state.activeDeviceId === '' ? null : state.activeDeviceId,
      isFeedbackBlocked: state.isFeedbackBlocked,
      errorMessage: this.hasStarted ? errorMessage : null,
    };
  }
}
