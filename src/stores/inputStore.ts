import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AudioInputState} from '../services/audioInput';
import type {EffectEngine} from '../services/engine/effectEngine';
import type {StandaloneServices} from '../services/services';

/** The standalone app's input source and the state of its audio device. */
export interface InputState extends AudioInputState {
  source: StandaloneServices['initialSource'];
  /** The device that the user chose, or null for the system default. */
  preferredDeviceId: string | null;

  /** Starts or restarts audio from the current source. */
  startAudio(): Promise<void>;
  selectDevice(deviceId: string | null): Promise<void>;
  selectDemoLoop(): Promise<void>;
  applyDeviceState(deviceState: AudioInputState): void;
  refreshDeviceState(): Promise<void>;
  openSystemSettings(): void;
}

export type InputStore = StoreApi<InputState>;

export function createInputStore(
  engine: EffectEngine,
  {audioInput, initialSource}: StandaloneServices,
): InputStore {
  return createStore<InputState>((set, get) => ({
    permission: 'undetermined',
    devices: [],
    activeDeviceId: null,
    isFeedbackBlocked: false,
    errorMessage: null,
    source: initialSource,
    preferredDeviceId: null,

    async startAudio(): Promise<void> {
      const {source, devices, preferredDeviceId} = get();
      engine.setDemoLoopEnabled(source === 'demoLoop');
      if (source === 'demoLoop') {
        await audioInput.startWithoutInput();
      } else {
        const isConnected = devices.some(({id}) => id === preferredDeviceId);
        await audioInput.startWithInput(isConnected ? preferredDeviceId : null);
      }
      await get().refreshDeviceState();
    },

    selectDevice(deviceId: string | null): Promise<void> {
      set({source: 'device', preferredDeviceId: deviceId});
      return get().startAudio();
    },

    selectDemoLoop(): Promise<void> {
      set({source: 'demoLoop'});
      return get().startAudio();
    },

    applyDeviceState(deviceState: AudioInputState): void {
      const isNewlyGranted =
        get().permission === 'denied' && deviceState.permission === 'granted';
      set(deviceState);
      if (isNewlyGranted && get().source === 'device') {
        get().startAudio();
      }
    },

    async refreshDeviceState(): Promise<void> {
      get().applyDeviceState(await audioInput.readState());
    },

    openSystemSettings(): void {
      audioInput.openSystemSettings();
    },
  }));
}
