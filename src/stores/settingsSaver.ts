import type {SettingsStorage} from '../services/settingsStorage';
import type {InstanceSettings} from '../types/settings';
import type {ShowMessage} from './errorMessage';

const DEBOUNCE_MS = 150;

/** Fields that a drag, a MIDI controller or host automation changes many times a second. */
const CONTINUOUS_FIELDS = [
  'riseFall',
  'curve',
  'intensity',
  'mix',
  'minHz',
  'maxHz',
] as const;

export interface SettingsSaver {
  /** Debounces a change of a continuous field, and saves any other change at once. */
  saveChange(settings: InstanceSettings, previous: InstanceSettings): void;
  /** Saves a debounced change now. */
  flushChange(): void;
}

export function createSettingsSaver(
  storage: SettingsStorage,
  showMessage: ShowMessage,
): SettingsSaver {
  let unsavedSettings: InstanceSettings | null = null;
  let debounceTimer: ReturnType<typeof setTimeout> | null = null;

  function cancelTimer(): void {
    if (debounceTimer !== null) {
      clearTimeout(debounceTimer);
      debounceTimer = null;
    }
  }

  function flushChange(): void {
    cancelTimer();
    if (unsavedSettings !== null) {
      storage
        .saveSettings(unsavedSettings)
        .catch(() => showMessage('Settings could not be saved for next time.'));
      unsavedSettings = null;
    }
  }

  function saveChange(
    {effect, midi}: InstanceSettings,
    previous: InstanceSettings,
  ): void {
    if (effect === previous.effect && midi === previous.midi) {
      return;
    }
    unsavedSettings = {effect, midi};
    if (CONTINUOUS_FIELDS.some(key => effect[key] !== previous.effect[key])) {
      cancelTimer();
      debounceTimer = setTimeout(flushChange, DEBOUNCE_MS);
    } else {
      flushChange();
    }
  }

  return {saveChange, flushChange};
}
