import {LIBRARY_MESSAGES, toLibraryError} from '../library/libraryError';
import {CloudError, type CloudErrorCode} from './cloudStore';
import type {SyncFailure} from './syncService';

function describeCloudError(
  code: CloudErrorCode,
  providerName: string,
): string {
  const messages: Record<CloudErrorCode, string> = {
    offline:
      'You’re offline. Recordings stay on this device and sync when you reconnect.',
    signedOut: `${providerName} isn’t connected. Recordings stay on this device until it is.`,
    refused: `${providerName} refused the request. Check that Gatefold is allowed to use it.`,
    quotaExceeded: `${providerName} is full. Free up some space there to sync again.`,
    rateLimited: `${providerName} is busy. Gatefold will try again shortly.`,
    timeout: `${providerName} took too long to answer. Gatefold will try again shortly.`,
  };
  return messages[code];
}

/** Treats any error other than a `CloudError` as a failure of local storage. */
export function toSyncFailure(
  error: unknown,
  providerName: string,
): SyncFailure {
  if (error instanceof CloudError) {
    const {code} = error;
    return {code, message: describeCloudError(code, providerName)};
  }
  const {message} = toLibraryError(error, LIBRARY_MESSAGES.writeFailed);
  return {code: 'localStorage', message};
}

export function isDisconnected({code}: Pick<SyncFailure, 'code'>): boolean {
  return code === 'offline' || code === 'signedOut';
}
