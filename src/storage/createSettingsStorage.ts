import pLimit from 'p-limit';
import type {SettingsStorage} from '../services/settingsStorage';
import {parseJson} from './jsonText';
import {parseStoredSettings} from './settingsSchema';

const SETTINGS_KEY = 'gatefold.settings';
const SETTINGS_VERSION = 1;

/** The subset of async-storage that holds the settings. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export function createSettingsStorage(
  storage: KeyValueStorage,
): SettingsStorage {
  const runInOrder = pLimit(1);

  return {
    async loadSettings() {
      const text = await runInOrder(() => storage.getItem(SETTINGS_KEY)).catch(
        () => null,
      );
      return parseStoredSettings(parseJson(text ?? ''));
    },
    saveSettings({effect, midi}) {
      const text = JSON.stringify({version: SETTINGS_VERSION, effect, midi});
      return runInOrder(() => storage.setItem(SETTINGS_KEY, text));
    },
  };
}
