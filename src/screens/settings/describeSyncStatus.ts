import {formatRelative} from 'date-fns/formatRelative';
import type {SyncStatus} from '../../services/sync/syncService';

export interface SyncDescription {
  kind: 'active' | 'unavailable' | 'failed';
  /** Where recordings go. */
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
  const detail = `${failure.message} ${lastSync}`;
  return failure.code === 'offline' || failure.code === 'signedOut'
    ? {kind: 'unavailable', title: 'Recordings stay on this device', detail}
    : {kind: 'failed', title: `Can’t sync with ${providerName}`, detail};
}
