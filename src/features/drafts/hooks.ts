import { useQuery } from '@tanstack/react-query';

import { listDraftRevisionsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { DraftContent } from '@/api/generated/types.gen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';

import { selectAreDraftsRestored, selectDraft } from './draftsSlice';
import { pullDrafts } from './pullDrafts';

/** Returns one field of a draft, and re-renders only when that field changes. */
export function useDraftField<Field extends keyof DraftContent>(
  draftId: string,
  field: Field,
): DraftContent[Field] | undefined {
  return useAppSelector((state) => selectDraft(state, draftId)?.content[field]);
}

/** Keeps the slice up to date with the server. As a query with the `drafts` tag, it also follows live updates. */
export function useDraftPull() {
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(selectAreDraftsRestored);
  return useQuery({
    queryKey: listDraftRevisionsQueryKey(),
    queryFn: () => dispatch(pullDrafts()).then(() => null),
    enabled: isRestored,
    staleTime: 0,
  });
}
