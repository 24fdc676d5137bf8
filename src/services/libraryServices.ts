import {v4 as createRandomUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {StorageContext} from '../storage/storageContext';
import {systemClock} from './clock';
import {createRecordingLibrary} from './library/createRecordingLibrary';
import type {RecordingLibrary} from './library/recordingLibrary';
import {RecordingRepository} from './library/recordingRepository';
import type {CloudProvider} from './sync/cloudStore';
import {createSyncService} from './sync/createSyncService';
import {INITIAL_SYNC_ACTIVITY} from './sync/syncBadge';
import type {SyncService} from './sync/syncService';
import {createTaskScheduler} from './taskScheduler';

export interface LibraryServicesOptions
  extends Pick<
      StorageContext,
      'fileSystem' | 'rootDirectory' | 'changeNotifier'
    >,
    Partial<Pick<StorageContext, 'clock' | 'createUuid'>> {
  cloudProvider: CloudProvider;
}

export interface LibraryServices {
  library: RecordingLibrary;
  sync: SyncService;
  /** Ends subscriptions and cancels scheduled sync passes. */
  stopServices(): void;
}

/** Builds a process's library and sync service, and starts loading and syncing. */
export function startLibraryServices({
  fileSystem,
  rootDirectory,
  changeNotifier,
  cloudProvider,
  clock = systemClock,
  createUuid = createRandomUuid,
}: LibraryServicesOptions): LibraryServices {
  const repository = new RecordingRepository({
    fileSystem,
    rootDirectory,
    changeNotifier,
    clock,
    createUuid,
  });
  const syncActivity = createStore(() => INITIAL_SYNC_ACTIVITY);
  const library = createRecordingLibrary(repository, syncActivity);
  const sync = createSyncService(repository, syncActivity, cloudProvider);
  const refreshScheduler = createTaskScheduler(clock, () =>
    repository.refreshIndex().then(
      () => true,
      () => false,
    ),
  );
  const unsubscribeNotifier = changeNotifier?.subscribe(
    refreshScheduler.requestRun,
  );

  library.loadRecordings();
  sync.requestSync();
  return {
    library,
    sync,
    stopServices() {
      unsubscribeNotifier?.();
      refreshScheduler.stopRuns();
      sync.stopSync();
    },
  };
}
