import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {startLibraryServices} from '../../src/services/libraryServices';
import type {Services} from '../../src/services/services';
import {
  createSettingsStorage,
  type KeyValueStorage,
} from '../../src/storage/createSettingsStorage';
import {createBroadcastNotifier} from '../standIns/broadcastNotifier';
import type {CloudConnection} from '../standIns/cloudConnection';
import {
  createIndexedDbFileSystem,
  type IndexedDbFileSystem,
} from '../standIns/indexedDbFileSystem';

/** A simulated phone or tablet: its storage, and the services that its windows share. */
export interface Device {
  rootDirectory: string;
  fileSystem: IndexedDbFileSystem;
  keyValueStorage: KeyValueStorage;
  cloudConnection: CloudConnection;
  services: Pick<Services, 'library' | 'sync' | 'settingsStorage'>;
}

/** Devices with the same `storageName` share their files and settings. */
export function startDevice(
  storageName: string,
  cloudConnection: CloudConnection,
): Device {
  const rootDirectory = '/documents';
  const fileSystem = createIndexedDbFileSystem(`${storageName}-files`);
  const keyValueStorage = createAsyncStorage(`${storageName}-settings`);
  const {library, sync} = startLibraryServices({
    fileSystem,
    rootDirectory,
    changeNotifier: createBroadcastNotifier(storageName),
    cloudProvider: cloudConnection.provider,
  });

  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      sync.requestSync();
    }
  });

  const settingsStorage = createSettingsStorage(keyValueStorage);
  return {
    rootDirectory,
    fileSystem,
    keyValueStorage,
    cloudConnection,
    services: {library, sync, settingsStorage},
  };
}
