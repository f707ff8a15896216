import { listDraftRevisions, listDrafts } from '@/api/generated/sdk.gen';
import type { DraftRevision, PageDraftRevision } from '@/api/generated/types.gen';
import type { AppThunk } from '@/store';

import { draftActions, selectDraft, selectDraftsById } from './draftsSlice';
import { canReplace, convertServerDraft, hasUnsyncedChanges } from './localDraft';

const REVISION_PAGE_SIZE = 100;
const DOWNLOAD_BATCH_SIZE = 10;

async function fetchRevisions(): Promise<DraftRevision[]> {
  const revisions: DraftRevision[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: PageDraftRevision = (await listDraftRevisions({ query: { cursor, limit: REVISION_PAGE_SIZE } })).data;
    revisions.push(...page.items);
    cursor = page.nextCursor;
  }
  return revisions;
}

/** Downloads the drafts that changed elsewhere, and removes unchanged copies of those sent or deleted there. */
export const pullDrafts = (): AppThunk => async (dispatch, getState) => {
  // A draft first saved during the request is absent from the response, so only earlier ones can count as gone.
  const savedDrafts = Object.values(selectDraftsById(getState())).filter((draft) => draft.serverRevision > 0);
  const revisions = await fetchRevisions();

  const serverIds = new Set(revisions.map(({ id }) => id));
  for (const draft of savedDrafts) {
    const isUnchanged = selectDraft(getState(), draft.id) === draft && !hasUnsyncedChanges(draft);
    if (isUnchanged && !serverIds.has(draft.id)) dispatch(draftActions.draftRemoved({ draftId: draft.id }));
  }

  const changedIds = revisions
    .filter(({ id, revision }) => canReplace(selectDraft(getState(), id), revision))
    .map(({ id }) => id);
  for (let start = 0; start < changedIds.length; start += DOWNLOAD_BATCH_SIZE) {
    const { data } = await listDrafts({ query: { ids: changedIds.slice(start, start + DOWNLOAD_BATCH_SIZE) } });
    const drafts = data.items.map((draft) => convertServerDraft(draft, selectDraft(getState(), draft.id)));
    dispatch(draftActions.draftsDownloaded(drafts));
  }
};
