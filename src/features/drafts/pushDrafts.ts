import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { describeError, type ErrorCode, getErrorCode, isTransientError, UserFacingError } from '@/api/errors';
import { deleteDraft, saveDraft } from '@/api/generated/sdk.gen';
import type { MediaInfo } from '@/api/generated/types.gen';
import { invalidateTags } from '@/api/queryClient';
import { uploadLocalMedia } from '@/features/media/mediaThunks';
import { createKeyedQueue } from '@/lib/keyedQueue';
import type { AppThunk, RootState } from '@/store';

import { draftActions, selectDraft, selectDraftsById } from './draftsSlice';
import { checkLetterLimits } from './letterLimits';
import {
  type DraftSnapshot,
  getServerContent,
  hasUnsyncedChanges,
  isRefused,
  listPendingUploads,
  type LocalDraft,
} from './localDraft';

const GONE_CODES: (ErrorCode | undefined)[] = ['not_found', 'letter_already_sent'];
const CONFLICT_CODES: (ErrorCode | undefined)[] = [...GONE_CODES, 'draft_conflict'];

const enqueueTask = createKeyedQueue();

export function requireDraft(state: RootState, draftId: string): LocalDraft {
  const draft = selectDraft(state, draftId);
  if (!draft) throw new UserFacingError(t('drafts.gone'));
  return draft;
}

/** Returns true if the same request would fail again. */
function isRefusal(error: unknown): boolean {
  if (error instanceof UserFacingError) return true;
  const code = getErrorCode(error);
  return code !== undefined && code !== 'rate_limited' && code !== 'unauthorized' && !isTransientError(error);
}

const saveSnapshot =
  (draftId: string, snapshot: DraftSnapshot): AppThunk =>
  async (dispatch, getState, { queryClient }) => {
    const { serverRevision } = requireDraft(getState(), draftId);
    dispatch(draftActions.saveStarted({ draftId, snapshot }));
    try {
      const body = { baseRevision: serverRevision, content: snapshot.content };
      const { data: serverDraft } = await saveDraft({ path: { letter_id: draftId }, body });
      dispatch(draftActions.saveConfirmed({ draftId, editCount: snapshot.editCount, serverDraft }));
    } catch (error) {
      if (CONFLICT_CODES.includes(getErrorCode(error)) && !selectDraft(getState(), draftId)?.isDeleted) {
        dispatch(draftActions.draftForked({ draftId, copyId: randomUUID() }));
        void invalidateTags(queryClient, ['drafts']);
        throw new UserFacingError(t('drafts.keptAsCopy'));
      }
      if (isRefusal(error)) dispatch(draftActions.saveRefused({ draftId, editCount: snapshot.editCount }));
      throw error;
    }
  };

const uploadMedia =
  (draftId: string, info: MediaInfo): AppThunk =>
  async (dispatch) => {
    const onProgress = (fraction: number) => void dispatch(draftActions.uploadProgressed({ draftId, fraction }));
    try {
      const upload = await dispatch(uploadLocalMedia(info, { onProgress }));
      dispatch(draftActions.uploadSettled({ draftId, info, upload }));
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(draftActions.uploadSettled({ draftId, info, upload: null, refusal: describeError(error) }));
      }
      throw error;
    } finally {
      onProgress(0);
    }
  };

/** Uploads one file at a time and reads the draft again after each, since the user keeps editing meanwhile. */
const uploadAndSave =
  (draftId: string): AppThunk =>
  async (dispatch, getState) => {
    const draft = requireDraft(getState(), draftId);
    if (draft.isDeleted || (draft.serverRevision > 0 && !hasUnsyncedChanges(draft))) return;
    checkLetterLimits(draft);

    const [pendingUpload] = listPendingUploads(draft);
    if (pendingUpload) {
      await dispatch(uploadMedia(draftId, pendingUpload));
      await dispatch(uploadAndSave(draftId));
    } else {
      await dispatch(saveSnapshot(draftId, { content: getServerContent(draft), editCount: draft.editCount }));
    }
  };

const pushEdits =
  (draftId: string): AppThunk =>
  async (dispatch, getState) => {
    const { unconfirmedSave } = requireDraft(getState(), draftId);
    try {
      if (unconfirmedSave) await dispatch(saveSnapshot(draftId, unconfirmedSave));
      await dispatch(uploadAndSave(draftId));
    } catch (error) {
      if (getErrorCode(error) !== 'unknown_media') throw error;
      // The server deletes an upload that no saved draft has used for a week.
      dispatch(draftActions.uploadsExpired({ draftId }));
      await dispatch(uploadAndSave(draftId));
    }
  };

const pushDeletion =
  (draftId: string): AppThunk =>
  async (dispatch) => {
    try {
      await deleteDraft({ path: { letter_id: draftId } });
    } catch (error) {
      if (!GONE_CODES.includes(getErrorCode(error))) throw error;
    }
    dispatch(draftActions.draftRemoved({ draftId }));
  };

/** Saves one draft now, even a blank one, and resolves when the server has it. */
export const syncDraft =
  (draftId: string): AppThunk =>
  (dispatch) =>
    enqueueTask(draftId, () => dispatch(pushEdits(draftId)));

const pushIfUnsynced =
  (draftId: string): AppThunk =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft?.isDeleted) {
      await dispatch(pushDeletion(draftId));
    } else if (draft && hasUnsyncedChanges(draft) && !isRefused(draft)) {
      await dispatch(pushEdits(draftId));
    }
  };

/** Pushes every unsynced draft. A failure leaves its draft unsynced, and Send reports the cause. */
export const pushDrafts = (): AppThunk => async (dispatch, getState) => {
  const drafts = Object.values(selectDraftsById(getState())).filter(hasUnsyncedChanges);
  await Promise.allSettled(drafts.map(({ id }) => enqueueTask(id, () => dispatch(pushIfUnsynced(id)))));
};
