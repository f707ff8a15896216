import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { connectLiveEvents, READY_TOPIC } from '@/api/liveEvents';
import { invalidateAllTags, invalidateTags } from '@/api/queryClient';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';

import { selectSession } from './sessionSlice';
import { expireSession } from './sessionThunks';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Refetches queries as the server reports changes, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const token = useAppSelector(selectSession)?.token;
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isOnline || !isFocused) return;
    return connectLiveEvents(token, {
      onTopic: (topic) =>
        void (topic === READY_TOPIC ? invalidateAllTags(queryClient) : invalidateTags(queryClient, [topic])),
      onUnauthorized: () => void dispatch(expireSession()),
    });
  }, [dispatch, isFocused, isOnline, queryClient, token]);
}
