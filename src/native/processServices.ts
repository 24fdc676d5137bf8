import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {startLibraryServices} from '../services/libraryServices';
import type {Services} from '../services/services';
import {createGoogleDriveProvider} from './android/googleDriveProvider';
import {createICloudProvider} from './ios/iCloudProvider';
import {
  createLibraryChangeNotifier,
  getLibraryRootDirectory,
  moveEntry,
} from './ios/libraryDirectory';
import {nativeFileSystem} from './nativeFileSystem';
import {installSyncTriggers} from './syncTriggers';

/** The services that all windows of a process share. */
export type ProcessServices = Pick<Services, 'library' | 'sync'>;

function startIosServices(): ProcessServices {
  return startLibraryServices({
    fileSystem: {...nativeFileSystem, moveEntry},
    rootDirectory: getLibraryRootDirectory(),
    changeNotifier: createLibraryChangeNotifier(),
    cloudProvider: createICloudProvider(),
  });
}

function startAndroidServices(): ProcessServices {
  return startLibraryServices({
    fileSystem: nativeFileSystem,
    rootDirectory: DocumentDirectoryPath,
    changeNotifier: null,
    cloudProvider: createGoogleDriveProvider(),
  });
}

/** Starts loading and syncing the library. Call it once per process. */
export function startProcessServices(): ProcessServices {
  const {library, sync} =
    Platform.OS === 'ios' ? startIosServices() : startAndroidServices();
  installSyncTriggers(sync);
  return {library, sync};
}
