import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft, DraftContent, RichText } from '@/api/generated/types.gen';
import { isLocalMediaKey } from '@/features/media/localMedia';
import { sessionEnded } from '@/features/session/sessionSlice';

import { isMediaElement } from './elements';
import {
  canReplace,
  type DraftMedia,
  type DraftSnapshot,
  getServerStatus,
  hasUnsyncedChanges,
  isDisposable,
  type LocalDraft,
} from './localDraft';

interface DraftsState {
  isRestored: boolean;
  isStorageFailing: boolean;
  byId: Record<string, LocalDraft>;
  /** The progress of each draft's current upload, from 0 to 1. It is not stored. */
  uploadFractions: Record<string, number>;
}

type DraftAction<Payload = unknown> = PayloadAction<{ draftId: string } & Payload>;

const initialState: DraftsState = { isRestored: false, isStorageFailing: false, byId: {}, uploadFractions: {} };

/** Returns a case reducer that ignores a draft that is gone, as after sign-out or a deletion on another phone. */
function createDraftReducer<Payload = unknown>(changeDraft: (draft: LocalDraft, payload: Payload) => void) {
  return (state: DraftsState, { payload }: DraftAction<Payload>) => {
    const draft = state.byId[payload.draftId];
    if (draft) changeDraft(draft, payload);
  };
}

function recordEdit(draft: LocalDraft, editedAt: string): void {
  draft.editCount += 1;
  draft.updatedAt = editedAt;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored(state, { payload: drafts }: PayloadAction<LocalDraft[]>) {
      for (const draft of drafts) state.byId[draft.id] ??= draft;
      state.isRestored = true;
    },
    storageStatusChanged(state, { payload }: PayloadAction<{ isFailing: boolean }>) {
      state.isStorageFailing = payload.isFailing;
    },
    draftCreated(state, { payload: draft }: PayloadAction<LocalDraft>) {
      state.byId[draft.id] ??= draft;
    },
    draftRemoved(state, { payload }: DraftAction) {
      delete state.byId[payload.draftId];
    },
    draftDeleted: createDraftReducer((draft) => {
      draft.isDeleted = true;
    }),

    contentEdited: createDraftReducer<{ changes: Partial<DraftContent>; editedAt: string }>((draft, payload) => {
      Object.assign(draft.content, payload.changes);
      const usedKeys = draft.content.elements.filter(isMediaElement).map(({ mediaKey }) => mediaKey);
      for (const key of Object.keys(draft.media)) {
        if (!usedKeys.includes(key)) delete draft.media[key];
      }
      recordEdit(draft, payload.editedAt);
    }),
    textEdited: createDraftReducer<{ elementId: string; richText: RichText; editedAt: string }>((draft, payload) => {
      const element = draft.content.elements.find(({ id }) => id === payload.elementId);
      if (element?.kind !== 'text') return;
      element.richText = payload.richText;
      recordEdit(draft, payload.editedAt);
    }),

    mediaAdded: createDraftReducer<{ media: LocalDraft['media'] }>((draft, { media }) => {
      Object.assign(draft.media, media);
    }),

    uploadProgressed(state, { payload }: DraftAction<{ fraction: number }>) {
      state.uploadFractions[payload.draftId] = payload.fraction;
    },
    uploadSettled: createDraftReducer<DraftMedia>((draft, { info, upload, refusal }) => {
      if (info.key in draft.media) draft.media[info.key] = { info, upload, refusal };
    }),
    uploadsExpired: createDraftReducer((draft) => {
      for (const media of Object.values(draft.media)) {
        if (isLocalMediaKey(media.info.key)) media.upload = null;
      }
    }),

    saveStarted: createDraftReducer<{ snapshot: DraftSnapshot }>((draft, { snapshot }) => {
      draft.unconfirmedSave = snapshot;
    }),
    saveConfirmed: createDraftReducer<{ editCount: number; serverDraft: Draft }>((draft, payload) => {
      Object.assign(draft, getServerStatus(payload.serverDraft));
      draft.syncedEditCount = payload.editCount;
      draft.unconfirmedSave = null;
    }),
    saveRefused: createDraftReducer<{ editCount: number }>((draft, { editCount }) => {
      draft.refusedEditCount = editCount;
      draft.unconfirmedSave = null;
    }),
    /** Moves edits that the server cannot take under `draftId` to a new draft, which has no orders. */
    draftForked(state, { payload: { draftId, copyId } }: DraftAction<{ copyId: string }>) {
      const draft = state.byId[draftId];
      if (!draft) return;
      delete state.byId[draftId];
      state.byId[copyId] = {
        ...draft,
        id: copyId,
        serverRevision: 0,
        unconfirmedSave: null,
        isPaymentNeeded: false,
        isUndeliverable: false,
        isConflictCopy: true,
      };
    },

    draftsDownloaded(state, { payload: drafts }: PayloadAction<LocalDraft[]>) {
      for (const draft of drafts) {
        if (canReplace(state.byId[draft.id], draft.serverRevision)) state.byId[draft.id] = draft;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectAreDraftsRestored: (state) => state.isRestored,
    selectIsStorageFailing: (state) => state.isStorageFailing,
    selectDraftsById: (state) => state.byId,
    selectDraft: (state, draftId: string) => state.byId[draftId],
    selectUploadFraction: (state, draftId: string) => state.uploadFractions[draftId] ?? 0,
    selectHasUnsyncedDrafts: (state) => Object.values(state.byId).some(hasUnsyncedChanges),
    selectListedDrafts: createSelector([(state: DraftsState) => state.byId], (byId) =>
      Object.values(byId)
        .filter((draft) => !draft.isDeleted && !isDisposable(draft))
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    ),
  },
});

export const draftActions = draftsSlice.actions;
export const {
  selectAreDraftsRestored,
  selectIsStorageFailing,
  selectDraftsById,
  selectDraft,
  selectUploadFraction,
  selectHasUnsyncedDrafts,
  selectListedDrafts,
} = draftsSlice.selectors;
