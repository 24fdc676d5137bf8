import type {InstanceSettings} from '../types/settings';

/** Settings that survive a restart. */
export interface SettingsStorage {
  /** Never rejects: a missing or damaged field takes its default. */
  loadSettings(): Promise<InstanceSettings>;
  saveSettings(settings: InstanceSettings): Promise<void>;
}
