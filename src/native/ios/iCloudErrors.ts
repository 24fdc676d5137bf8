import type {CloudErrorCode} from '../../services/sync/cloudStore';
import {CloudError} from '../../services/sync/cloudStore';

/** Keyed by the error codes of NativeICloudDrive. Any other code is a refusal. */
const CLOUD_ERROR_CODES = new Map<string, CloudErrorCode>([
  ['noAccount', 'signedOut'],
  // iCloud Drive is switched off for the app, which the user fixes in the same system settings.
  ['noContainer', 'signedOut'],
  ['serverUnavailable', 'offline'],
  ['quotaExceeded', 'quotaExceeded'],
  ['timeout', 'timeout'],
  // The device that wrote the file has not finished uploading it.
  ['fileUnavailable', 'timeout'],
]);

function getNativeErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function toCloudErrorCode(nativeErrorCode: string): CloudErrorCode {
  return CLOUD_ERROR_CODES.get(nativeErrorCode) ?? 'refused';
}

/** Rejection handler that converts a native rejection to a `CloudError`. */
export function throwCloudError(error: unknown): never {
  throw new CloudError(
    toCloudErrorCode(getNativeErrorCode(error)),
    String(error),
  );
}

/** Like `throwCloudError`, but returns null if the file is not on this device. */
export function ignoreNotFound(error: unknown): null {
  return getNativeErrorCode(error) === 'notFound'
    ? null
    : throwCloudError(error);
}
