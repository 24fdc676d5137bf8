import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '../services/services';
import {
  DEFAULT_EFFECT_SETTINGS,
  DEFAULT_MIDI_SETTINGS,
  type EffectSettings,
  type InstanceSettings,
  type MidiSettings,
} from '../types/settings';

/** A mirror of the engine's settings. The engine owns them. */
export interface SettingsState extends InstanceSettings {
  isLoaded: boolean;
  /**
   * Sends the stored settings to the engine, then reads the engine's. A plugin
   * seeds only a pristine engine, so opening its window never changes the sound.
   */
  loadSettings(): Promise<void>;
  refreshSettings(): Promise<void>;
  updateEffect(changes: Partial<EffectSettings>): void;
  updateMidi(changes: Partial<MidiSettings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Preserves the identity of an unchanged group, so that its subscribers do not render. */
function reuseIfEqual<Group>(current: Group, next: Group): Group {
  return JSON.stringify(current) === JSON.stringify(next) ? current : next;
}

export function createSettingsStore({
  engine,
  settingsStorage,
  standalone,
}: Services): SettingsStore {
  let latestReadId = 0;

  return createStore<SettingsState>((set, get) => ({
    effect: DEFAULT_EFFECT_SETTINGS,
    midi: DEFAULT_MIDI_SETTINGS,
    isLoaded: false,

    async loadSettings(): Promise<void> {
      const storedSettings = await settingsStorage.loadSettings();
      if (standalone !== null || (await engine.isPristine())) {
        engine.updateEffectSettings(storedSettings.effect);
        engine.updateMidiSettings(storedSettings.midi);
      }
      set({...(await engine.readSettings()), isLoaded: true});
    },

    // Every local write starts a read, so only the latest read reflects all writes.
    async refreshSettings(): Promise<void> {
      const readId = ++latestReadId;
      const {effect, midi} = await engine.readSettings();
      if (readId === latestReadId) {
        set(state => ({
          effect: reuseIfEqual(state.effect, effect),
          midi: reuseIfEqual(state.midi, midi),
        }));
      }
    },

    updateEffect(changes: Partial<EffectSettings>): void {
      engine.updateEffectSettings(changes);
      set(state => ({effect: {...state.effect, ...changes}}));
      get().refreshSettings();
    },

    updateMidi(changes: Partial<MidiSettings>): void {
      engine.updateMidiSettings(changes);
      set(state => ({midi: {...state.midi, ...changes}}));
      get().refreshSettings();
    },
  }));
}
