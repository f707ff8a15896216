import { focusManager, MutationCache, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Connectivity } from '@/services/connectivity';

import { isTransientError } from './errors';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result on the phone, for a cold start without a network. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The OpenAPI tags of the queries to refetch after success. */
      invalidates?: string[];
      /** The screen shows the error itself. Otherwise a toast does. */
      isErrorInline?: boolean;
    };
  }
}

/** Spread into the options of a query that must be readable offline. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread after a generated `…InfiniteOptions()` of a route that returns a `Page`. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would adopt a first fetch in flight, whose response can predate the change.
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

export async function invalidateTags(queryClient: QueryClient, tags: string[]): Promise<void> {
  await Promise.all(tags.map((tag) => refetchQueries(queryClient, [{ tags: [tag] }])));
}

/** Invalidates the generated queries of every tag. */
export function invalidateAllTags(queryClient: QueryClient): Promise<void> {
  return refetchQueries(queryClient, [{ tags: [] }]);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // Offline, a mutation fails at once with a message. The default would run it later, unannounced.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) =>
        void invalidateTags(queryClient, mutation.meta?.invalidates ?? []),
    }),
  });
  return queryClient;
}

export function connectQueryManagers(connectivity: Connectivity): void {
  connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
}
