import { t } from 'i18next';

import { UserFacingError } from '@/api/errors';
import type { DraftContent, MediaInfo, RichText } from '@/api/generated/types.gen';
import { deleteLocalMedia, deleteUserMedia } from '@/features/media/mediaThunks';
import type { AppThunk } from '@/store';

import { draftActions, selectDraft } from './draftsSlice';
import { deleteDrafts } from './draftStorage';
import { type DraftElement, insertElements } from './elements';
import { getElementLimitError } from './letterLimits';
import { createLocalDraft, isDisposable, mayExistOnServer } from './localDraft';

const DEFAULT_CONTENT: DraftContent = {
  recipient: null,
  trigger: 'tapSeal',
  paper: 'cream',
  stamp: 'sunset',
  sendAt: null,
  elements: [],
};

export const createDraft =
  (draftId: string, content: Partial<DraftContent> = {}): AppThunk<void> =>
  (dispatch, _getState, { adapters }) => {
    const draft = createLocalDraft(draftId, { ...DEFAULT_CONTENT, ...content }, adapters.clock.now().toISOString());
    dispatch(draftActions.draftCreated(draft));
  };

export const updateDraft =
  (draftId: string, changes: Partial<DraftContent>): AppThunk<void> =>
  (dispatch, _getState, { adapters }) => {
    dispatch(draftActions.contentEdited({ draftId, changes, editedAt: adapters.clock.now().toISOString() }));
  };

export const updateText =
  (draftId: string, elementId: string, richText: RichText): AppThunk<void> =>
  (dispatch, _getState, { adapters }) => {
    dispatch(draftActions.textEdited({ draftId, elementId, richText, editedAt: adapters.clock.now().toISOString() }));
  };

export const updateElements =
  (draftId: string, transformElements: (elements: DraftElement[]) => DraftElement[]): AppThunk<void> =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) dispatch(updateDraft(draftId, { elements: transformElements(draft.content.elements) }));
  };

/** Inserts elements after `anchorId`. If the letter would exceed a limit, deletes their files and throws the reason. */
export const addElements =
  (draftId: string, newElements: DraftElement[], newMedia: MediaInfo[], anchorId: string | null): AppThunk =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    const elements = insertElements(draft?.content.elements ?? [], newElements, anchorId);
    const media = Object.fromEntries(newMedia.map((info) => [info.key, { info, upload: null }]));
    const refusal = draft ? getElementLimitError(elements, { ...draft.media, ...media }) : t('drafts.gone');
    if (refusal) {
      await Promise.all(newMedia.map(({ key }) => dispatch(deleteLocalMedia(key))));
      throw new UserFacingError(refusal);
    }
    dispatch(draftActions.mediaAdded({ draftId, media }));
    dispatch(updateDraft(draftId, { elements }));
  };

export const removeDisposableDraft =
  (draftId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft && isDisposable(draft)) dispatch(draftActions.draftRemoved({ draftId }));
  };

/** Deletes a draft at once on this phone, and on the server at the next sync. */
export const discardDraft =
  (draftId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    const isOnServer = draft !== undefined && mayExistOnServer(draft);
    dispatch(isOnServer ? draftActions.draftDeleted({ draftId }) : draftActions.draftRemoved({ draftId }));
  };

/** Deletes the drafts and media files of `userId` from this phone. Call it after the session has ended. */
export const clearLocalDrafts =
  (userId: string): AppThunk =>
  async (dispatch) => {
    await deleteDrafts(userId);
    await dispatch(deleteUserMedia(userId));
  };
