import type {ObservableState} from '../../types/observable';
import type {UnreadableFile} from '../library/recordingLibrary';
import type {CloudConsent, CloudErrorCode} from './cloudStore';

export interface SyncFailure {
  code: CloudErrorCode | 'localStorage';
  /** User-facing: what is wrong and what to do. */
  message: string;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** False if the latest cloud request found no account. A failed `consent` call does not change it. */
  isConnected: boolean;
  /** ISO time of the last complete pass. */
  lastSyncedAt: string | null;
  failure: SyncFailure | null;
  /** Damaged or foreign cloud files, which are left as they are. */
  skippedFiles: readonly UnreadableFile[];
}

/** Keeps the library and the cloud equal in the background; one per process. */
export interface SyncService {
  readonly providerName: string;
  readonly state: ObservableState<SyncStatus>;
  /** Null if the provider needs no consent. Failures are reported through `state`. */
  readonly consent: CloudConsent | null;
  /** Starts a pass now. The entry point calls it on launch, reconnect and foreground. */
  requestSync(): void;
}
