import { CanceledError } from 'axios';

import { sendLetter } from '@/api/generated/sdk.gen';
import type { SendResult } from '@/api/generated/types.gen';
import type { AppThunk } from '@/store';

import { draftActions } from './draftsSlice';
import { flushDraftWrites } from './draftStorage';
import { requireDraft, syncDraft } from './pushDrafts';

/** Saves and sends a draft. The server accepts each revision once, so a repeat after a lost response is safe. */
export const sendDraft =
  (draftId: string, signal?: AbortSignal): AppThunk<Promise<SendResult>> =>
  async (dispatch, getState) => {
    await dispatch(syncDraft(draftId));
    // After a restart, a stored draft that still looked unsynced would come back as a second letter.
    // A full disk must not block Send, which is then the only way to keep the letter.
    await flushDraftWrites().catch(() => undefined);
    if (signal?.aborted) throw new CanceledError(`the send of draftId=${draftId} was cancelled`);

    const { serverRevision } = requireDraft(getState(), draftId);
    const { data } = await sendLetter({ path: { letter_id: draftId }, body: { revision: serverRevision } });
    dispatch(draftActions.draftRemoved({ draftId }));
    return data;
  };
