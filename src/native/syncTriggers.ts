import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {SyncService} from '../services/sync/syncService';

/** Requests a sync on each reconnection and return to the foreground, until the process ends. */
export function installSyncTriggers(
  sync: Pick<SyncService, 'requestSync'>,
): void {
  // NetInfo polls a Google URL by default, and only the cloud copy may leave the device.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let previousNetworkType: string | undefined;
  NetInfo.addEventListener(({type, isConnected}) => {
    const networkType = isConnected ? type : 'none';
    // The first event reports the state at launch, when the library starts a sync by itself.
    const hasChanged =
      previousNetworkType !== undefined && networkType !== previousNetworkType;
    previousNetworkType = networkType;
    if (isConnected && hasChanged) {
      sync.requestSync();
    }
  });

  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      sync.requestSync();
    }
  });
}
