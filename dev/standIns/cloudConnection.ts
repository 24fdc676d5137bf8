import {createStore} from 'zustand/vanilla';
import {
  CloudError,
  type CloudConsent,
  type CloudProvider,
} from '../../src/services/sync/cloudStore';
import type {ObservableState} from '../../src/types/observable';
import {
  NORMAL_CONDITIONS,
  type CloudConditions,
  type MemoryCloud,
} from './memoryCloud';

export const CLOUD_PRESETS = {
  online: {},
  offline: {failure: 'offline'},
  signedOut: {failure: 'signedOut'},
  slow: {latencyMs: 3000},
  failing: {failure: 'refused'},
  full: {failure: 'quotaExceeded'},
} satisfies Record<string, Partial<CloudConditions>>;

export type CloudPreset = keyof typeof CLOUD_PRESETS;

/** One device's connection to the stand-in cloud. */
export interface CloudConnection {
  readonly provider: CloudProvider;
  readonly state: ObservableState<{preset: CloudPreset}>;
  setPreset(preset: CloudPreset): void;
}

export interface CloudConnectionOptions {
  initialPreset: CloudPreset;
  /** Like Google Drive: the app offers Connect, which signs in, and Disconnect. */
  needsConsent: boolean;
}

export function createCloudConnection(
  cloud: MemoryCloud,
  {initialPreset, needsConsent}: CloudConnectionOptions,
): CloudConnection {
  const store = cloud.connectDevice();
  const state = createStore(() => ({preset: initialPreset}));

  function setPreset(preset: CloudPreset): void {
    store.setConditions({...NORMAL_CONDITIONS, ...CLOUD_PRESETS[preset]});
    state.setState({preset});
  }

  const consent: CloudConsent = {
    async connectAccount(): Promise<void> {
      if (state.getState().preset === 'offline') {
        throw new CloudError('offline', 'connectAccount requires a network.');
      }
      setPreset('online');
    },
    disconnectAccount: async () => setPreset('signedOut'),
  };

  setPreset(initialPreset);
  return {
    provider: needsConsent
      ? {name: 'Google Drive', store, consent}
      : {name: 'iCloud Drive', store, consent: null},
    state,
    setPreset,
  };
}
