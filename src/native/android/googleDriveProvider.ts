import AsyncStorage from '@react-native-async-storage/async-storage';

import {createDriveProvider} from '../../apis/driveProvider';
import type {CloudProvider} from '../../services/sync/cloudStore';
import NativeDriveAuthorization from '../../specs/NativeDriveAuthorization';

/** Google Drive, authorized through Google Play services. Call once per process. */
export function createGoogleDriveProvider(): CloudProvider {
  if (!NativeDriveAuthorization) {
    throw new Error('NativeDriveAuthorization is registered only on Android');
  }
  return createDriveProvider({
    baseUrl: 'https://www.googleapis.com',
    authorization: NativeDriveAuthorization,
    storage: AsyncStorage,
  });
}
