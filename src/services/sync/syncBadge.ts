import type {SyncRecord} from '../../storage/syncRecordFile';
import type {RecordingSummary, SyncState} from '../../types/recording';
import type {IndexEntry} from '../library/indexEntry';
import {isDisconnected} from './syncFailure';
import type {SyncFailure} from './syncService';

export type SyncBadge = Pick<RecordingSummary, 'syncState' | 'syncError'>;

/** What the sync service reports to the library, which derives the badges from it. */
export interface SyncActivity {
  /** True from a successful listing until its transfers have ended. */
  isTransferring: boolean;
  /** Null until the first listing. */
  accountKey: string | null;
  failure: SyncFailure | null;
  /** User-facing reasons why single recordings cannot sync, by recording id. */
  recordingErrors: ReadonlyMap<string, string>;
}

export const INITIAL_SYNC_ACTIVITY: SyncActivity = {
  isTransferring: false,
  accountKey: null,
  failure: null,
  recordingErrors: new Map(),
};

function createBadge(syncState: SyncState): SyncBadge {
  return {syncState, syncError: null};
}

export function createErrorBadge(reason: string): SyncBadge {
  return {syncState: 'error', syncError: reason};
}

function isUploaded(
  entry: IndexEntry,
  record: SyncRecord | undefined,
  accountKey: string | null,
): boolean {
  return (
    record?.baseVersionId === entry.versionId &&
    record.cloud?.isUploaded === true &&
    (accountKey === null || record.cloud.accountKey === accountKey)
  );
}

export function getSyncBadge(
  entry: IndexEntry,
  record: SyncRecord | undefined,
  {isTransferring, accountKey, failure, recordingErrors}: SyncActivity,
): SyncBadge {
  if (entry.hasConflictBadge) {
    return createBadge('conflict');
  }
  if (failure?.code === 'signedOut') {
    return createBadge('local');
  }
  const recordingError = recordingErrors.get(entry.id);
  if (recordingError) {
    return createErrorBadge(recordingError);
  }
  if (isUploaded(entry, record, accountKey)) {
    return createBadge('synced');
  }
  if (isTransferring) {
    return createBadge('syncing');
  }
  return failure && !isDisconnected(failure)
    ? createErrorBadge(failure.message)
    : createBadge('local');
}
