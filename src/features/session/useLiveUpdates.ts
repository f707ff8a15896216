import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connectLiveEvents, READY_TOPIC } from '@/api/liveEvents';
import { invalidateAllTags, invalidateTags } from '@/api/queryClient';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsAppFocused } from '@/hooks/useIsAppFocused';
import { useIsOnline } from '@/hooks/useIsOnline';

import { selectSession } from './sessionSlice';
import { expireSession } from './sessionThunks';

/** Refetches queries as the server reports changes, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const token = useAppSelector(selectSession)?.token;
  const isOnline = useIsOnline();
  const isFocused = useIsAppFocused();

  useEffect(() => {
    if (!token || !isOnline || !isFocused) return;
    return connectLiveEvents(token, {
      onTopic: (topic) =>
        void (topic === READY_TOPIC ? invalidateAllTags(queryClient) : invalidateTags(queryClient, [topic])),
      onUnauthorized: () => void dispatch(expireSession()),
    });
  }, [dispatch, isFocused, isOnline, queryClient, token]);
}
