import React from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeProvider} from './src/design/theme';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/services/services';
import {StoresProvider} from './src/stores/StoresProvider';
import {RootSizeProvider} from './src/ui/RootSize';
import {ToastProvider, useToast} from './src/ui/Toast';

interface AppProps {
  /** Must keep its identity: a new object creates new stores. */
  services: Services;
}

function AppContent({services}: AppProps): React.JSX.Element {
  const showToast = useToast();
  return (
    <StoresProvider services={services} showMessage={showToast}>
      <RootNavigator />
    </StoresProvider>
  );
}

/** One window of Gatefold: the standalone app, or the view of one plugin instance. */
export default function App({services}: AppProps): React.JSX.Element {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider
          isTablet={services.isTablet}
          isExtension={services.standalone === null}>
          <RootSizeProvider>
            <ToastProvider>
              <AppContent services={services} />
            </ToastProvider>
          </RootSizeProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
