import { createListenerMiddleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { deleteLocalMedia } from '@/features/media/mediaThunks';
import { selectSession } from '@/features/session/sessionSlice';
import type { AppThunk, RootState, ThunkDependencies } from '@/store';

import { draftActions, selectDraftsById, selectIsStorageFailing } from './draftsSlice';
import { flushDraftWrites, readDrafts, stageDraftWrite } from './draftStorage';
import { isDisposable, type LocalDraft } from './localDraft';

function listMediaKeys(draftsById: Record<string, LocalDraft>): string[] {
  return Object.values(draftsById).flatMap((draft) => Object.keys(draft.media));
}

/** Writes each changed draft to the phone's storage, and then deletes the files that no draft uses any more. */
export const draftListener = createListenerMiddleware<
  RootState,
  ThunkDispatch<RootState, ThunkDependencies, UnknownAction>
>();

draftListener.startListening({
  predicate: (action, state, previousState) =>
    selectDraftsById(state) !== selectDraftsById(previousState) && !draftActions.draftsRestored.match(action),
  effect: async (_action, { dispatch, getState, getOriginalState }) => {
    // The end of a session empties the slice, and must leave the stored drafts alone.
    const session = selectSession(getState());
    if (!session) return;

    const [previousDrafts, drafts] = [selectDraftsById(getOriginalState()), selectDraftsById(getState())];
    for (const draftId of Object.keys({ ...previousDrafts, ...drafts })) {
      const draft = drafts[draftId];
      if (draft === previousDrafts[draftId]) continue;
      stageDraftWrite(session.userId, draftId, draft && !isDisposable(draft) ? draft : null);
    }
    const isFailing = await flushDraftWrites().then(
      () => false,
      () => true,
    );
    if (isFailing !== selectIsStorageFailing(getState())) dispatch(draftActions.storageStatusChanged({ isFailing }));
    if (isFailing) return;

    const usedKeys = new Set(listMediaKeys(drafts));
    const unusedKeys = listMediaKeys(previousDrafts).filter((key) => !usedKeys.has(key));
    await Promise.all(unusedKeys.map((key) => dispatch(deleteLocalMedia(key))));
  },
});

export const restoreDrafts =
  (userId: string): AppThunk =>
  async (dispatch, getState) => {
    const drafts = await readDrafts(userId);
    if (selectSession(getState())?.userId === userId) dispatch(draftActions.draftsRestored(drafts));
  };
