import type {CloudProvider} from '../services/sync/cloudStore';
import {
  createDriveSession,
  type ConnectionStorage,
  type DriveAuthorization,
} from './core/session';
import {DEFAULT_DRIVE_TIMING, type DriveTiming} from './core/timing';
import {createDriveChangePoller} from './driveChangePoller';
import {createDriveStore} from './driveStore';

export interface DriveProviderOptions {
  baseUrl: string;
  authorization: DriveAuthorization;
  storage: ConnectionStorage;
  timing?: DriveTiming;
}

/** Sends no request until the user has connected an account. */
export function createDriveProvider({
  baseUrl,
  authorization,
  storage,
  timing = DEFAULT_DRIVE_TIMING,
}: DriveProviderOptions): CloudProvider {
  const session = createDriveSession(authorization, storage);
  const client = {baseUrl, tokenSource: session, timing};
  const changePoller = createDriveChangePoller(client);
  return {
    name: 'Google Drive',
    store: createDriveStore(client, changePoller),
    consent: {
      async connectAccount(): Promise<void> {
        await session.connectAccount();
        changePoller.handleAccountChange();
      },
      async disconnectAccount(): Promise<void> {
        await session.disconnectAccount();
        changePoller.handleAccountChange();
      },
    },
  };
}
