import { startQueryPersistence } from '@/api/queryPersistence';
import type { Session } from '@/lib/session';
import type { AppThunk } from '@/store';

import { sessionEnded, sessionStarted } from './sessionSlice';

let stopQueryPersistence: (() => Promise<void>) | undefined;

const activateSession =
  (session: Session): AppThunk =>
  async (dispatch, _getState, { adapters, queryClient }) => {
    queryClient.clear();
    stopQueryPersistence = await startQueryPersistence(queryClient, adapters.cacheStorage, session.userId);
    dispatch(sessionStarted(session));
  };

export const restoreSession =
  (): AppThunk =>
  async (dispatch, _getState, { adapters }) => {
    // An unreadable keychain entry means signing in again, and must not hold the splash screen.
    const session = await adapters.tokenStorage.loadSession().catch(() => null);
    if (session) {
      await dispatch(activateSession(session));
    } else {
      dispatch(sessionEnded());
    }
  };

export const startSession =
  (session: Session): AppThunk =>
  async (dispatch, _getState, { adapters }) => {
    await adapters.tokenStorage.saveSession(session);
    await dispatch(activateSession(session));
  };

/** Ends the session on this phone and deletes its cached server data. Drafts stay, keyed by user id. */
export const expireSession =
  (): AppThunk =>
  async (dispatch, _getState, { adapters, queryClient }) => {
    dispatch(sessionEnded());
    await stopQueryPersistence?.();
    queryClient.clear();
    await adapters.tokenStorage.deleteSession();
    adapters.fileSharing.deleteDownloads();
  };
