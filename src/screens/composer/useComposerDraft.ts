import { addListener } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/ToastProvider';
import { parseComposerParams } from '@/features/composer/routeParams';
import { draftActions } from '@/features/drafts/draftsSlice';
import { createDraft, removeDisposableDraft } from '@/features/drafts/draftThunks';
import { useAppDispatch } from '@/hooks/useAppStore';

/** Returns the id of the draft on screen: the route's, a new one, or the copy that a conflict moved the edits to. */
export function useComposerDraft(): string {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const params = useLocalSearchParams();
  const [route] = useState(() => parseComposerParams(params));
  const [initialId] = useState(() => route.draftId ?? randomUUID());
  const [draftId, setDraftId] = useState(initialId);

  useLayoutEffect(() => {
    if (!route.draftId) dispatch(createDraft(initialId, route.content));
    return () => dispatch(removeDisposableDraft(initialId));
  }, [dispatch, initialId, route]);

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: draftActions.draftForked,
          effect: ({ payload }) => {
            if (payload.draftId !== draftId) return;
            setDraftId(payload.copyId);
            showToast(t('drafts.keptAsCopy'), 'error');
          },
        }),
      ),
    [dispatch, draftId, showToast, t],
  );

  return draftId;
}
