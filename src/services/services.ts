import type {AudioInput} from './audioInput';
import type {EffectEngine} from './engine/effectEngine';
import type {RecordingLibrary} from './library/recordingLibrary';
import type {MidiInput} from './midiInput';
import type {SettingsStorage} from './settingsStorage';
import type {SyncService} from './sync/syncService';

/** Devices that the standalone app opens itself. A plugin gets them from its host. */
export interface StandaloneServices {
  audioInput: AudioInput;
  midiInput: MidiInput;
  initialSource: 'device' | 'demoLoop';
}

/** Everything that an entry point passes to `<App>`. */
export interface Services {
  /** The instance that this window controls. */
  engine: EffectEngine;
  /** Shared by all windows of the process. */
  library: RecordingLibrary;
  /** Shared by all windows of the process. */
  sync: SyncService;
  settingsStorage: SettingsStorage;
  isTablet: boolean;
  /** Null in a plugin. */
  standalone: StandaloneServices | null;
}
