import type {Services} from '../../src/services/services';
import type {ObservableState} from '../../src/types/observable';
import type {AudioFile} from '../audio/audioSource';
import type {VirtualMidi} from '../standIns/virtualMidi';

export interface AppWindow {
  /** A new id mounts a new `<App>`. */
  id: string;
  title: string;
  isOpen: boolean;
  /** `isTablet` follows the size of the frame. */
  services: Omit<Services, 'isTablet'>;
}

/** The browser's counterpart of a native shell: it runs engines and provides their windows. */
export interface Shell {
  readonly state: ObservableState<{windows: readonly AppWindow[]}>;
  readonly midi: VirtualMidi;
  /** Plays `file` through the effect; null returns to the demo loop. */
  setAudioFile(file: AudioFile | null): void;
}
