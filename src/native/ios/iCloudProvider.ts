import NetInfo from '@react-native-community/netinfo';

import type {CloudProvider} from '../../services/sync/cloudStore';
import NativeICloudDrive from '../../specs/NativeICloudDrive';
import {ICloudStore} from './iCloudStore';

async function isOnline(): Promise<boolean> {
  const {isConnected} = await NetInfo.fetch();
  // `isConnected` is null while the state is unknown.
  return isConnected !== false;
}

/** iCloud Drive, under the device's Apple Account. Call once per process. */
export function createICloudProvider(): CloudProvider {
  if (!NativeICloudDrive) {
    throw new Error('NativeICloudDrive is registered only on iOS');
  }
  return {
    name: 'iCloud Drive',
    store: new ICloudStore(NativeICloudDrive, isOnline),
    consent: null,
  };
}
