import * as v from 'valibot';

import {CloudError, type CloudErrorCode} from '../../services/sync/cloudStore';
import {readErrorReason, type DriveResponse} from '../core/response';

const CODES_BY_HTTP_STATUS = new Map<number, CloudErrorCode>([
  [401, 'signedOut'],
  [408, 'timeout'],
  [429, 'rateLimited'],
  [504, 'timeout'],
]);

/** Drive reports all of these with status 403. */
const CODES_BY_REASON = new Map<string, CloudErrorCode>([
  ['dailyLimitExceeded', 'rateLimited'],
  ['insufficientPermissions', 'signedOut'],
  ['rateLimitExceeded', 'rateLimited'],
  ['storageQuotaExceeded', 'quotaExceeded'],
  ['userRateLimitExceeded', 'rateLimited'],
]);

const CODES_BY_PLAY_SERVICES_STATUS = new Map<string, CloudErrorCode>([
  ['CANCELED', 'signedOut'],
  ['INVALID_ACCOUNT', 'signedOut'],
  ['NETWORK_ERROR', 'offline'],
  ['SIGN_IN_REQUIRED', 'signedOut'],
  ['TIMEOUT', 'timeout'],
]);

const NativeErrorSchema = v.object({code: v.string()});

export function mapErrorResponse(response: DriveResponse): CloudError {
  const reason = readErrorReason(response);
  const code =
    CODES_BY_HTTP_STATUS.get(response.status) ??
    CODES_BY_REASON.get(reason) ??
    'refused';
  return new CloudError(
    code,
    `Drive responded with status ${response.status}, reason ${reason}`,
  );
}

export function mapAuthorizationError(error: unknown): CloudError {
  if (error instanceof CloudError) {
    return error;
  }
  const status = v.is(NativeErrorSchema, error) ? error.code : 'ERROR';
  return new CloudError(
    CODES_BY_PLAY_SERVICES_STATUS.get(status) ?? 'refused',
    `Drive authorization failed with status ${status}`,
  );
}
