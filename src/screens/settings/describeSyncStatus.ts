import {formatRelative} from 'date-fns/formatRelative';
import {isDisconnected} from '../../services/sync/syncFailure';
import type {SyncStatus} from '../../services/sync/syncService';

export interface SyncDescription {
  kind: 'active' | 'unavailable' | 'failed';
  /** Where recordings go, or that they cannot go there. */
  title: string;
  /** What is wrong, if anything, and when the last sync was. */
  detail: string;
}

export function describeSyncStatus(
  {failure, isSyncing, lastSyncedAt}: SyncStatus,
  providerName: string,
  now: Date,
): SyncDescription {
  const lastSync =
    lastSyncedAt === null
      ? 'Not synced yet.'
      : `Last synced ${formatRelative(lastSyncedAt, now)}.`;
  if (failure === null) {
    return {
      kind: 'active',
      title: `Recordings go to ${providerName}`,
      detail: isSyncing ? 'Syncing now…' : lastSync,
    };
  }
  const detail =
    lastSyncedAt === null ? failure.message : `${failure.message} ${lastSync}`;
  return isDisconnected(failure)
    ? {kind: 'unavailable', title: 'Sync is paused', detail}
    : {kind: 'failed', title: `Can’t sync with ${providerName}`, detail};
}
