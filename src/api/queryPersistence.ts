import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { CacheStorage } from '@/services/cacheStorage';

const MAX_PERSISTED_QUERIES = 100;

function serializeNewestQueries(persistedClient: PersistedClient): string {
  const queries = [...persistedClient.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERIES)
    // A failed refetch leaves usable data behind, which the next start should treat as stale rather than failed.
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** Restores the persisted queries of `userId` and keeps saving them. Returns a function that stops and deletes them. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: CacheStorage,
  userId: string,
): Promise<() => Promise<void>> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: `queries-${userId}`,
    serialize: serializeNewestQueries,
    storage: {
      ...storage,
      // Writes are throttled, so one can be pending when the user signs out.
      setItem: async (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library deletes an unreadable cache and then rethrows. The server has all that it held.
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });

  return async () => {
    isStopped = true;
    unsubscribe();
    await persister.removeClient();
  };
}
