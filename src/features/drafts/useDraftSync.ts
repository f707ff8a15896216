import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useUserId } from '@/features/session/useUserId';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';

import { restoreDrafts } from './draftPersistence';
import { selectDraftsById } from './draftsSlice';
import { useDraftPull } from './hooks';
import { hasUnsyncedChanges, type LocalDraft } from './localDraft';
import { pushDrafts } from './pushDrafts';

const PUSH_DELAY_MS = 1500;
const MAX_PUSH_DELAY_MS = 20_000;
const RETRY_INTERVAL_MS = 60_000;

/** Returns a value that changes with each edit, but not with a failed push, which would then repeat in a loop. */
function getEditSignature(draftsById: Record<string, LocalDraft>): string {
  const drafts = Object.values(draftsById).filter(hasUnsyncedChanges);
  return drafts.map(({ id, editCount, isDeleted }) => `${id}:${editCount}:${isDeleted}`).join();
}

/** Restores the user's drafts, and syncs them after each pause in editing, on reconnecting and on leaving the app. */
export function useDraftSync(): void {
  const store = useAppStore();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const schedulePush = useDebouncedCallback(() => void store.dispatch(pushDrafts()), PUSH_DELAY_MS, {
    maxWait: MAX_PUSH_DELAY_MS,
  });
  useDraftPull();

  useEffect(() => void store.dispatch(restoreDrafts(userId)), [store, userId]);

  useEffect(() => {
    if (!isOnline) return;
    let signature = '';
    const unsubscribe = store.subscribe(() => {
      const previousSignature = signature;
      signature = getEditSignature(selectDraftsById(store.getState()));
      if (signature && signature !== previousSignature) schedulePush();
    });
    const appStateSubscription = AppState.addEventListener('change', () => schedulePush.flush());
    const retryTimer = setInterval(schedulePush, RETRY_INTERVAL_MS);
    void store.dispatch(pushDrafts());

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      clearInterval(retryTimer);
      schedulePush.cancel();
    };
  }, [isOnline, schedulePush, store]);
}
