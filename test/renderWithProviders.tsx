import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { createQueryClient } from '@/api/queryClient';
import { FeedbackProviders } from '@/components/feedback/FeedbackProviders';
import { sessionStarted } from '@/features/session/sessionSlice';
import { DeviceAdaptersContext } from '@/services/DeviceAdaptersContext';
import { createStore } from '@/store';
import { lightTheme } from '@/theme';

import { createFakeMediaFiles } from './fakeMediaFiles';

export const TEST_NOW = new Date('2027-01-10T09:30:00');
export const TEST_SESSION = { token: 'test-token', userId: 'test-user' };

/** Returns a signed-in store and a provider wrapper. A test passes only the adapters that its subject uses. */
export function createTestContext(adapterOverrides = {}) {
  const adapters = { clock: { now: () => TEST_NOW }, mediaFiles: createFakeMediaFiles(), ...adapterOverrides };
  const queryClient = createQueryClient();
  queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  const store = createStore({ adapters, queryClient });
  store.dispatch(sessionStarted(TEST_SESSION));

  function Wrapper({ children }) {
    return (
      <DeviceAdaptersContext value={adapters}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <FeedbackProviders theme={lightTheme}>{children}</FeedbackProviders>
          </QueryClientProvider>
        </StoreProvider>
      </DeviceAdaptersContext>
    );
  }

  return { store, queryClient, wrapper: Wrapper };
}

export function renderWithProviders(element, adapterOverrides = {}) {
  const context = createTestContext(adapterOverrides);
  render(element, { wrapper: context.wrapper });
  return context;
}
