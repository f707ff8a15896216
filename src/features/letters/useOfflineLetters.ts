import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserId } from '@/features/session/useUserId';
import { useIsOnline } from '@/hooks/useIsOnline';

import { reportOpenedLetters } from './openedLetters';
import { getLetterQueryOptions, useMailbox } from './queries';

/** Downloads the unread letters on the Mailbox's first page, and reports the letters that were opened offline. */
export function useOfflineLetters(): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt } = useMailbox('all');
  const newestLetters = data?.pages[0]?.items;

  // A refreshed Mailbox shows that the server is reachable again, so dataUpdatedAt also triggers a retry.
  useEffect(() => {
    if (isOnline) void reportOpenedLetters(queryClient, userId);
  }, [dataUpdatedAt, isOnline, queryClient, userId]);

  useEffect(() => {
    for (const { id, isUnread } of newestLetters ?? []) {
      if (isUnread) void queryClient.prefetchQuery(getLetterQueryOptions(id));
    }
  }, [newestLetters, queryClient]);
}
