import {useContext} from 'react';
import {useStore} from 'zustand';
import type {Services} from '../services/services';
import type {AppStores} from '../stores/appStores';
import type {InputState} from '../stores/inputStore';
import type {RecordingsState} from '../stores/recordingsStore';
import type {SettingsState} from '../stores/settingsStore';
import type {StatusState} from '../stores/statusStore';
import {StoresContext} from '../stores/StoresProvider';
import type {TakesState} from '../stores/takesStore';

function useAppStores(): AppStores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('Store hooks require a <StoresProvider> ancestor.');
  }
  return stores;
}

export function useServices(): Services {
  return useAppStores().services;
}

export function useSettings<Slice>(
  selector: (state: SettingsState) => Slice,
): Slice {
  return useStore(useAppStores().settings, selector);
}

export function useEngineStatus<Slice>(
  selector: (state: StatusState) => Slice,
): Slice {
  return useStore(useAppStores().status, selector);
}

export function useRecordings<Slice>(
  selector: (state: RecordingsState) => Slice,
): Slice {
  return useStore(useAppStores().recordings, selector);
}

export function useTakes<Slice>(selector: (state: TakesState) => Slice): Slice {
  return useStore(useAppStores().takes, selector);
}

export function useInput<Slice>(selector: (state: InputState) => Slice): Slice {
  const {input} = useAppStores();
  if (input === null) {
    throw new Error('useInput requires services.standalone, which is null.');
  }
  return useStore(input, selector);
}
