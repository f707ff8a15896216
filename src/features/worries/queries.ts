import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createAnswerMutation,
  createWorryMutation,
  deleteAnswerMutation,
  deleteWorryMutation,
  getUnansweredWorryCountOptions,
  getWorryOptions,
  hideWorryMutation,
  listAnswersInfiniteOptions,
  listWorriesInfiniteOptions,
  listWorryRewardsOptions,
  thankAnswerMutation,
  updateWorryResolutionMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { PageWorryView, WorryFeed } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';

const WORRY_META = { invalidates: ['worries'] };
const INLINE_ERROR_META = { ...WORRY_META, isErrorInline: true };

/** A worry that gains an answer moves down the Needs an answer feed, so a later page can hold it again. */
function removeRepeatedWorries(data: InfiniteData<PageWorryView>): InfiniteData<PageWorryView> {
  const seenIds = new Set<string>();
  const pages = data.pages.map((page) => {
    const items = page.items.filter(({ id }) => !seenIds.has(id));
    items.forEach(({ id }) => seenIds.add(id));
    return { ...page, items };
  });
  return { ...data, pages };
}

export function useWorries(feed: WorryFeed) {
  return useInfiniteQuery({
    ...listWorriesInfiniteOptions({ query: { feed } }),
    ...CURSOR_PAGINATION,
    select: removeRepeatedWorries,
  });
}

export function useUnansweredWorryCount(): number {
  return useQuery(getUnansweredWorryCountOptions()).data?.worryCount ?? 0;
}

export function useWorry(worryId: string) {
  return useQuery(getWorryOptions({ path: { worry_id: worryId } }));
}

export function useAnswers(worryId: string) {
  return useInfiniteQuery({
    ...listAnswersInfiniteOptions({ path: { worry_id: worryId } }),
    ...CURSOR_PAGINATION,
  });
}

export function useWorryRewards(worryId: string) {
  return useQuery({ ...listWorryRewardsOptions({ path: { worry_id: worryId } }), staleTime: 0 });
}

export function useCreateWorry() {
  return useMutation({ ...createWorryMutation(), meta: INLINE_ERROR_META });
}

export function useDeleteWorry() {
  return useMutation({ ...deleteWorryMutation(), meta: WORRY_META });
}

export function useHideWorry() {
  return useMutation({ ...hideWorryMutation(), meta: WORRY_META });
}

export function useUpdateWorryResolution() {
  return useMutation({ ...updateWorryResolutionMutation(), meta: WORRY_META });
}

export function useCreateAnswer() {
  return useMutation({ ...createAnswerMutation(), meta: INLINE_ERROR_META });
}

export function useDeleteAnswer() {
  return useMutation({ ...deleteAnswerMutation(), meta: WORRY_META });
}

export function useThankAnswer() {
  return useMutation({ ...thankAnswerMutation(), meta: WORRY_META });
}
