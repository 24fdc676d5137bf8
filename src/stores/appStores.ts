import type {Services} from '../services/services';
import type {Unsubscribe} from '../types/observable';
import type {ShowMessage} from './errorMessage';
import {createInputStore, type InputStore} from './inputStore';
import {linkLibraryToEngine} from './libraryLink';
import {createRecordingsStore, type RecordingsStore} from './recordingsStore';
import {createSettingsSaver} from './settingsSaver';
import {createSettingsStore, type SettingsStore} from './settingsStore';
import {
  createStatusStore,
  type CoarseStatus,
  type StatusStore,
} from './statusStore';
import {createTakesStore, type TakesStore} from './takesStore';

const STATUS_POLL_INTERVAL_MS = 33;

/** The state of one `<App>`. One JavaScript runtime can serve several plugin windows. */
export interface AppStores {
  services: Services;
  settings: SettingsStore;
  status: StatusStore;
  recordings: RecordingsStore;
  takes: TakesStore;
  /** Null in a plugin. */
  input: InputStore | null;

  /** Starts following the services. The returned function saves what is unsaved, and stops. */
  connectServices(): Unsubscribe;
  handleBackground(): void;
  handleForeground(): void;
}

export function createAppStores(
  services: Services,
  showMessage: ShowMessage,
): AppStores {
  const {engine, library, settingsStorage, standalone} = services;
  const settings = createSettingsStore(services);
  const settingsSaver = createSettingsSaver(settingsStorage, showMessage);
  const status = createStatusStore(engine.readStatus);
  const recordings = createRecordingsStore(services, settings);
  const takes = createTakesStore(services, recordings, showMessage);
  const input = standalone && createInputStore(engine, standalone);

  function handleStatusChange(
    current: CoarseStatus,
    previous: CoarseStatus,
  ): void {
    if (current.settingsRevision !== previous.settingsRevision) {
      settings.getState().refreshSettings();
    }
    if (current.recordingsRevision !== previous.recordingsRevision) {
      recordings.getState().refreshFromEngine();
    }
    if (current.takesRevision !== previous.takesRevision) {
      takes.getState().collectTakes();
    }
    if (current.shortTakeCount > previous.shortTakeCount) {
      showMessage('Too short to keep. Record at least one beat.');
    }
  }

  function connectAudioInput(): Unsubscribe | null {
    if (standalone === null || input === null) {
      return null;
    }
    const {applyDeviceState, startAudio} = input.getState();
    const unsubscribe = standalone.audioInput.onStateChange(applyDeviceState);
    startAudio();
    return unsubscribe;
  }

  function connectServices(): Unsubscribe {
    const subscriptions = [
      status.subscribe(handleStatusChange),
      settings.subscribe((current, previous) => {
        if (previous.isLoaded) {
          settingsSaver.saveChange(current, previous);
        }
      }),
      linkLibraryToEngine({engine, library, settings, recordings, showMessage}),
      connectAudioInput(),
    ];
    const pollTimer = setInterval(
      status.getState().pollStatus,
      STATUS_POLL_INTERVAL_MS,
    );
    settings.getState().loadSettings();
    recordings.getState().refreshFromEngine();
    takes.getState().collectTakes();

    return () => {
      clearInterval(pollTimer);
      subscriptions.forEach(unsubscribe => unsubscribe?.());
      settingsSaver.flushChange();
      // The standalone app has no host state to keep a take after its process ends.
      if (standalone !== null) {
        engine.setRecording(false);
        takes.getState().collectTakes();
      }
      takes.getState().publishAllTakes();
    };
  }

  return {
    services,
    settings,
    status,
    recordings,
    takes,
    input,
    connectServices,
    handleBackground: settingsSaver.flushChange,
    // The user may have granted input access in the system settings.
    handleForeground: () => input?.getState().refreshDeviceState(),
  };
}
