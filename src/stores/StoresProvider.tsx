import {createContext, useEffect, useMemo, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import type {Services} from '../services/services';
import {createAppStores, type AppStores} from './appStores';
import type {ShowMessage} from './errorMessage';

export const StoresContext = createContext<AppStores | null>(null);

interface StoresProviderProps {
  services: Services;
  /** Must keep its identity: a new function creates new stores. */
  showMessage: ShowMessage;
  children: ReactNode;
}

/** Creates one window's stores. Children mount once settings are read, so defaults never flash. */
export function StoresProvider({
  services,
  showMessage,
  children,
}: StoresProviderProps): ReactNode {
  const stores = useMemo(
    () => createAppStores(services, showMessage),
    [services, showMessage],
  );
  const isLoaded = useStore(stores.settings, state => state.isLoaded);

  useEffect(() => stores.connectServices(), [stores]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        stores.handleForeground();
      } else {
        stores.handleBackground();
      }
    });
    return () => subscription.remove();
  }, [stores]);

  return <StoresContext value={stores}>{isLoaded && children}</StoresContext>;
}
