import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  getPrintPreviewInfiniteQueryKey,
  listGiftsInfiniteOptions,
  listRecentAddressesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { getPrintPreview } from '@/api/generated/sdk.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';
import { syncDraft } from '@/features/drafts/pushDrafts';
import { useAppDispatch } from '@/hooks/useAppStore';

export function useGifts() {
  return useInfiniteQuery({ ...listGiftsInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useRecentAddresses() {
  return useQuery(listRecentAddressesOptions());
}

/** Saves the draft, then loads its pages. They are dropped at unmount, since the draft can then be edited. */
export function usePrintPreview(draftId: string) {
  const dispatch = useAppDispatch();
  const path = { letter_id: draftId };
  return useInfiniteQuery({
    queryKey: getPrintPreviewInfiniteQueryKey({ path }),
    queryFn: async ({ pageParam }) => {
      await dispatch(syncDraft(draftId));
      const { data } = await getPrintPreview({ path, query: { cursor: pageParam } });
      return { ...data, items: data.items.map((page) => ({ ...page, id: String(page.pageNumber) })) };
    },
    initialPageParam: '',
    getNextPageParam: (batch) => batch.nextCursor,
    staleTime: Infinity,
    gcTime: 0,
  });
}
