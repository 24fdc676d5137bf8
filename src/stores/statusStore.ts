import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {ReadStatus} from '../services/engine/effectEngine';
import type {EngineStatus} from '../types/engineStatus';

/** The status fields that change rarely enough for React to render them. */
export type CoarseStatus = Pick<
  EngineStatus,
  | 'isMidiClockLocked'
  | 'isRecordArmed'
  | 'isRecording'
  | 'shortTakeCount'
  | 'isPlayWaiting'
  | 'isPlaying'
  | 'settingsRevision'
  | 'takesRevision'
  | 'recordingsRevision'
  | 'learnRevision'
  | 'learnedChannel'
  | 'learnedNumber'
>;

export interface StatusState extends CoarseStatus {
  /** Reads the engine's snapshot; notifies subscribers only if a coarse field changed. */
  pollStatus(): void;
}

export type StatusStore = StoreApi<StatusState>;

function selectCoarseStatus(status: CoarseStatus): CoarseStatus {
  return {
    isMidiClockLocked: status.isMidiClockLocked,
    isRecordArmed: status.isRecordArmed,
    isRecording: status.isRecording,
    shortTakeCount: status.shortTakeCount,
    isPlayWaiting: status.isPlayWaiting,
    isPlaying: status.isPlaying,
    settingsRevision: status.settingsRevision,
    takesRevision: status.takesRevision,
    recordingsRevision: status.recordingsRevision,
    learnRevision: status.learnRevision,
    learnedChannel: status.learnedChannel,
    learnedNumber: status.learnedNumber,
  };
}

export function createStatusStore(readStatus: ReadStatus): StatusStore {
  return createStore<StatusState>((set, get) => ({
    ...selectCoarseStatus(readStatus()),

    pollStatus(): void {
      const status = selectCoarseStatus(readStatus());
      if (!shallow(status, selectCoarseStatus(get()))) {
        set(status);
      }
    },
  }));
}
