import {CloudError, type CloudConsent} from '../../services/sync/cloudStore';
import {mapAuthorizationError} from '../mappers/errors';

/** The platform's OAuth client; src/specs/NativeDriveAuthorization.ts documents it. */
export interface DriveAuthorization {
  requestConsent(): Promise<void>;
  getAccessToken(): Promise<string>;
  clearAccessToken(accessToken: string): Promise<void>;
}

/** The subset of AsyncStorage that holds whether the user connected Drive. */
export interface ConnectionStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Methods reject with `CloudError`. */
export interface TokenSource {
  getToken(): Promise<string>;
  /** Makes the next `getToken` fetch a replacement for a token that Drive rejected. */
  invalidateToken(token: string): Promise<void>;
}

export type DriveSession = TokenSource & CloudConsent;

const IS_CONNECTED_KEY = 'googleDrive.isConnected';

async function runWithErrorMapping<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw mapAuthorizationError(error);
  }
}

/**
 * Supplies tokens between Connect and Disconnect, and holds them only in memory.
 * Disconnect does not revoke the grant, which the user's other devices share.
 */
export function createDriveSession(
  authorization: DriveAuthorization,
  storage: ConnectionStorage,
): DriveSession {
  // Replaced on Connect and Disconnect, so that a pending `getToken` cannot
  // cache a token of the previous account.
  let tokenCache: {token?: string} = {};

  async function getToken(): Promise<string> {
    const cache = tokenCache;
    if ((await storage.getItem(IS_CONNECTED_KEY)) !== 'true') {
      throw new CloudError('signedOut', 'Google Drive is not connected');
    }
    const token = cache.token ?? (await authorization.getAccessToken());
    cache.token = token;
    return token;
  }

  async function invalidateToken(token: string): Promise<void> {
    try {
      await authorization.clearAccessToken(token);
    } finally {
      // Not earlier: until then, a concurrent `getToken` would cache `token` again.
      if (tokenCache.token === token) {
        tokenCache = {};
      }
    }
  }

  async function saveConnectionState(isConnected: boolean): Promise<void> {
    await storage.setItem(IS_CONNECTED_KEY, String(isConnected));
    tokenCache = {};
  }

  async function connectAccount(): Promise<void> {
    await authorization.requestConsent();
    await saveConnectionState(true);
  }

  return {
    getToken: () => runWithErrorMapping(getToken),
    invalidateToken: token => runWithErrorMapping(() => invalidateToken(token)),
    connectAccount: () => runWithErrorMapping(connectAccount),
    disconnectAccount: () =>
      runWithErrorMapping(() => saveConnectionState(false)),
  };
}
