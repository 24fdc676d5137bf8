import {createStore, type StoreApi} from 'zustand/vanilla';
import {parseFileId, RECORDING_EXTENSION} from '../../storage/recordingFile';
import {
  readSyncStatus,
  writeSyncStatus,
  type SkippedFile,
} from '../../storage/syncStatusFile';
import {getTimestamp} from '../clock';
import type {RecordingRepository} from '../library/recordingRepository';
import {toUnreadableFiles} from '../library/unreadableFiles';
import {createTaskScheduler} from '../taskScheduler';
import {CloudError, type CloudProvider} from './cloudStore';
import {addRequestTimeout} from './requestTimeout';
import type {SyncActivity} from './syncBadge';
import {isDisconnected, toSyncFailure} from './syncFailure';
import {SyncPass, type PassResult} from './syncPass';
import type {SyncFailure, SyncService, SyncStatus} from './syncService';

export interface StoppableSyncService extends SyncService {
  /** Cancels scheduled passes and ignores later requests. A running pass finishes. */
  stopSync(): void;
}

function toRecordingErrors(files: SkippedFile[]): Map<string, string> {
  const errors = new Map<string, string>();
  for (const {fileName, reason} of files) {
    const id = parseFileId(fileName, RECORDING_EXTENSION);
    if (id) {
      errors.set(id, `The cloud copy can’t be used. ${reason}`);
    }
  }
  return errors;
}

function throwFirstError({errors, pendingEntries}: PassResult): void {
  if (errors.length > 0) {
    throw errors[0];
  }
  for (const {fileName, uploadErrorCode} of pendingEntries) {
    if (uploadErrorCode) {
      throw new CloudError(uploadErrorCode, `The upload of ${fileName} failed`);
    }
  }
}

export function createSyncService(
  repository: RecordingRepository,
  activity: StoreApi<SyncActivity>,
  provider: CloudProvider,
): StoppableSyncService {
  const {context} = repository;
  const {consent} = provider;
  const store = addRequestTimeout(provider.store, context.clock);
  const scheduler = createTaskScheduler(context.clock, runPass);
  const state = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isConnected: true,
    lastSyncedAt: null,
    failure: null,
    skippedFiles: [],
  }));
  let skippedFiles: SkippedFile[] = [];
  const statusRestored = readSyncStatus(context).then(status => {
    skippedFiles = status.skippedFiles;
    state.setState({lastSyncedAt: status.lastSyncedAt});
  });

  function publishResult(
    failure: SyncFailure | null,
    isSyncing: boolean,
  ): void {
    activity.setState({failure, isTransferring: isSyncing});
    state.setState({failure, isSyncing});
  }

  function publishSkippedFiles(): void {
    const reasons = new Map(
      skippedFiles.map(file => [file.fileName, file.reason]),
    );
    const previous = state.getState().skippedFiles;
    const next = toUnreadableFiles(reasons, previous);
    if (next !== previous) {
      activity.setState({recordingErrors: toRecordingErrors(skippedFiles)});
      state.setState({skippedFiles: next});
    }
  }

  async function syncLibrary(): Promise<PassResult> {
    await statusRestored;
    await repository.refreshIndex();
    const listing = await store.list();
    const {accountKey} = listing;
    activity.setState({accountKey, isTransferring: true, failure: null});
    state.setState({isConnected: true});
    const {failure} = state.getState();
    if (failure && isDisconnected(failure)) {
      state.setState({failure: null});
    }
    const pass = new SyncPass({repository, store, listing, skippedFiles});
    const result = await pass.syncRecordings();
    skippedFiles = result.skippedFiles;
    publishSkippedFiles();
    await repository.reconcileAssignments();
    return result;
  }

  /** Resolves to true if nothing is left to transfer. */
  async function runPass(): Promise<boolean> {
    state.setState({isSyncing: true});
    try {
      const result = await syncLibrary();
      throwFirstError(result);
      const isComplete = result.pendingEntries.length === 0;
      if (isComplete) {
        const lastSyncedAt = getTimestamp(context.clock);
        await writeSyncStatus(context, {lastSyncedAt, skippedFiles});
        state.setState({lastSyncedAt});
      }
      publishResult(null, !isComplete);
      return isComplete;
    } catch (error) {
      if (error instanceof CloudError) {
        state.setState({isConnected: error.code !== 'signedOut'});
      }
      publishResult(toSyncFailure(error, provider.name), false);
      return false;
    }
  }

  async function changeConsent(change: () => Promise<void>): Promise<void> {
    try {
      await change();
      scheduler.requestRun();
    } catch (error) {
      state.setState({failure: toSyncFailure(error, provider.name)});
    }
  }

  const unsubscribeCloud = store.onChange(scheduler.requestRun);
  const unsubscribeLibrary = repository.subscribe(changedIds => {
    if (Array.from(changedIds).some(id => !repository.index.draftIds.has(id))) {
      scheduler.requestRun();
    }
  });

  return {
    providerName: provider.name,
    state,
    consent: consent && {
      connectAccount: () => changeConsent(() => consent.connectAccount()),
      disconnectAccount: () => changeConsent(() => consent.disconnectAccount()),
    },
    requestSync: scheduler.requestRun,
    stopSync() {
      scheduler.stopRuns();
      unsubscribeCloud();
      unsubscribeLibrary();
    },
  };
}
