import {CloudError} from '../services/sync/cloudStore';
import type {Unsubscribe} from '../types/observable';
import type {DriveClient} from './core/request';
import {countChanges, getStartPageToken} from './requests/changes';

export interface DriveChangePoller {
  /** Polling runs while there is at least one listener. */
  addListener(listener: () => void): Unsubscribe;
  /** Discards the position in the change log, which is valid for one account, and notifies. */
  handleAccountChange(): void;
}

function invalidatesPageToken(error: unknown): boolean {
  return (
    error instanceof CloudError &&
    (error.code === 'signedOut' || error.code === 'refused')
  );
}

/** Polls until the returned function is called. */
function startPolling(client: DriveClient, onChange: () => void): Unsubscribe {
  let pageToken: string | null = null;
  let timer = setTimeout(pollChanges, 0);
  let isStopped = false;

  /** Gaining or losing `pageToken` counts as a change, since one may have been missed. */
  async function detectChanges(): Promise<boolean> {
    try {
      if (pageToken === null) {
        pageToken = await getStartPageToken(client);
        return true;
      }
      const summary = await countChanges(client, pageToken);
      pageToken = summary.newStartPageToken;
      return summary.changeCount > 0;
    } catch (error) {
      if (pageToken === null || !invalidatesPageToken(error)) {
        return false;
      }
      pageToken = null;
      return true;
    }
  }

  async function pollChanges(): Promise<void> {
    const hasChanges = await detectChanges();
    if (isStopped) {
      return;
    }
    timer = setTimeout(pollChanges, client.timing.changePollIntervalMs);
    if (hasChanges) {
      onChange();
    }
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** Polls Drive's change log, because push notifications require a server. */
export function createDriveChangePoller(
  client: DriveClient,
): DriveChangePoller {
  const listeners = new Set<() => void>();
  let stopPolling: Unsubscribe | null = null;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function resetPolling(): void {
    stopPolling?.();
    stopPolling =
      listeners.size > 0 ? startPolling(client, notifyListeners) : null;
  }

  return {
    addListener(listener: () => void): Unsubscribe {
      listeners.add(listener);
      if (listeners.size === 1) {
        resetPolling();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          resetPolling();
        }
      };
    },

    handleAccountChange(): void {
      resetPolling();
      notifyListeners();
    },
  };
}
