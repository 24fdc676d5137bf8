import type {LibraryState} from '../services/library/recordingLibrary';
import type {Services} from '../services/services';
import type {Unsubscribe} from '../types/observable';
import {getErrorMessage, type ShowMessage} from './errorMessage';
import {findRecording} from './recordingList';
import type {RecordingsStore} from './recordingsStore';
import type {SettingsStore} from './settingsStore';

interface LibraryLinkOptions extends Pick<Services, 'engine' | 'library'> {
  settings: SettingsStore;
  recordings: RecordingsStore;
  showMessage: ShowMessage;
}

/** Applies the library's bank, deletions and selected recording to the engine. */
export function linkLibraryToEngine({
  engine,
  library,
  settings,
  recordings,
  showMessage,
}: LibraryLinkOptions): Unsubscribe {
  function getSelectedId(): string | null {
    return settings.getState().effect.selectedRecordingId;
  }

  async function sendBank({bank}: LibraryState): Promise<void> {
    if (bank !== null && !(await engine.setBank(bank))) {
      showMessage('MIDI assignments could not be loaded.');
    }
  }

  async function handleUnreadableSelection(
    id: string,
    libraryState: LibraryState,
    error: unknown,
  ): Promise<void> {
    const instanceCopies = await engine.readInstanceRecordings();
    if (findRecording(instanceCopies, id) || id !== getSelectedId()) {
      return;
    }
    if (findRecording(libraryState.recordings, id)) {
      showMessage(getErrorMessage(error));
    } else if (libraryState.isLoaded && libraryState.loadError === null) {
      settings.getState().updateEffect({selectedRecordingId: null});
    }
  }

  async function loadSelectedRecording(): Promise<void> {
    const id = getSelectedId();
    if (id === null) {
      return;
    }
    const libraryState = library.state.getState();
    try {
      const recording = await library.readRecording(id);
      if (id === getSelectedId()) {
        engine.loadRecording(recording);
      }
    } catch (error) {
      await handleUnreadableSelection(id, libraryState, error);
    }
  }

  function removeDeletedRecordings(
    state: LibraryState,
    previous: LibraryState,
  ): void {
    const {instanceCopies, playingRecordingId} = recordings.getState();
    const idsInEngine = new Set([
      getSelectedId(),
      playingRecordingId,
      ...instanceCopies.map(copy => copy.id),
    ]);
    previous.recordings
      .filter(({id}) => idsInEngine.has(id))
      .filter(({id}) => !findRecording(state.recordings, id))
      .forEach(({id}) => engine.removeRecording(id));
  }

  function handleLibraryChange(
    state: LibraryState,
    previous: LibraryState,
  ): void {
    if (state.bank !== previous.bank) {
      sendBank(state);
    }
    if (state.recordings !== previous.recordings) {
      removeDeletedRecordings(state, previous);
      recordings.getState().refreshFromLibrary();
    }
    const hasSelectedVersionChanged =
      findRecording(state.recordings, getSelectedId())?.updatedAt !==
      findRecording(previous.recordings, getSelectedId())?.updatedAt;
    const hasLoadResultChanged =
      state.isLoaded !== previous.isLoaded ||
      state.loadError !== previous.loadError;
    if (hasSelectedVersionChanged || hasLoadResultChanged) {
      loadSelectedRecording();
    }
  }

  sendBank(library.state.getState());
  loadSelectedRecording();
  const unsubscribeFromLibrary = library.state.subscribe(handleLibraryChange);
  const unsubscribeFromSettings = settings.subscribe(({effect}, previous) => {
    if (effect.selectedRecordingId !== previous.effect.selectedRecordingId) {
      loadSelectedRecording();
    }
  });

  return () => {
    unsubscribeFromLibrary();
    unsubscribeFromSettings();
  };
}
