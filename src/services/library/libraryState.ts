import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {ObservableState} from '../../types/observable';
import {
  createErrorBadge,
  getSyncBadge,
  type SyncActivity,
} from '../sync/syncBadge';
import {LIBRARY_MESSAGES} from './libraryError';
import type {LibraryState} from './recordingLibrary';
import type {RecordingRepository} from './recordingRepository';
import {SummaryList} from './summaryList';
import {toUnreadableFiles} from './unreadableFiles';

/** Derives the state that the screens observe from the repository and from sync. */
export function createLibraryState(
  repository: RecordingRepository,
  syncActivity: ObservableState<SyncActivity>,
): ObservableState<LibraryState> {
  const {index, bank} = repository;
  const list = new SummaryList();
  const store = createStore<LibraryState>(() => ({
    isLoaded: false,
    loadError: null,
    recordings: list.getSummaries(),
    unreadableFiles: [],
    bank: null,
  }));
  let overLimitIds = bank.overLimitIds;

  function updateRow(id: string): void {
    const entry = index.findLiveEntry(id);
    if (!entry || index.draftIds.has(id)) {
      list.removeRow(id);
    } else if (bank.overLimitIds.includes(id)) {
      list.setRow(entry, createErrorBadge(LIBRARY_MESSAGES.bankFull));
    } else {
      const record = index.syncRecords.get(id);
      list.setRow(entry, getSyncBadge(entry, record, syncActivity.getState()));
    }
  }

  function publishState(changedIds: Iterable<string>): void {
    const previousState = store.getState();
    const isLoaded = repository.loadStatus === 'loaded';
    if (isLoaded) {
      const ids = previousState.isLoaded ? changedIds : index.entries.keys();
      [...ids, ...overLimitIds, ...bank.overLimitIds].forEach(updateRow);
      overLimitIds = bank.overLimitIds;
    }
    const nextState: LibraryState = {
      isLoaded,
      loadError:
        repository.loadStatus === 'failed' ? LIBRARY_MESSAGES.readFailed : null,
      recordings: list.getSummaries(),
      unreadableFiles: toUnreadableFiles(
        index.unreadableFiles,
        previousState.unreadableFiles,
      ),
      bank: bank.bytes,
    };
    if (!shallow(previousState, nextState)) {
      store.setState(nextState);
    }
  }

  repository.subscribe(publishState);
  syncActivity.subscribe(() => publishState(index.entries.keys()));
  return store;
}
