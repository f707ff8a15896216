import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { configureApiClient } from '@/api/client';
import { connectQueryManagers, createQueryClient } from '@/api/queryClient';
import { restorePreferences } from '@/features/preferences/preferencesSlice';
import { selectSession } from '@/features/session/sessionSlice';
import { expireSession, restoreSession } from '@/features/session/sessionThunks';
import { initializeI18n } from '@/i18n';
import { reportError } from '@/services/crashReporting';
import { type DeviceAdapters, DeviceAdaptersContext } from '@/services/DeviceAdaptersContext';
import { createStore } from '@/store';

const routes = require.context('../app');

/** Returns the root component. The entry point chooses `apiUrl` and the implementations in `adapters`. */
export function createApp(apiUrl: string, adapters: DeviceAdapters): ComponentType {
  const queryClient = createQueryClient();
  const store = createStore({ adapters, queryClient });

  initializeI18n();
  connectQueryManagers(adapters.connectivity);
  configureApiClient({
    apiUrl,
    getAccessToken: () => selectSession(store.getState())?.token,
    onUnauthorized: () => void store.dispatch(expireSession()),
  });
  void SplashScreen.preventAutoHideAsync();
  // Unreadable preferences must not hold the splash screen.
  void store
    .dispatch(restorePreferences())
    .catch(reportError)
    .then(() => store.dispatch(restoreSession()));

  return function App() {
    return (
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <KeyboardProvider>
          <DeviceAdaptersContext value={adapters}>
            <StoreProvider store={store}>
              <QueryClientProvider client={queryClient}>
                <ExpoRoot context={routes} />
              </QueryClientProvider>
            </StoreProvider>
          </DeviceAdaptersContext>
        </KeyboardProvider>
      </GestureHandlerRootView>
    );
  };
}
