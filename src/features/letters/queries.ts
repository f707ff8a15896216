import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelLetterMutation,
  deleteLetterMutation,
  getLetterOptions,
  getUnreadCountOptions,
  listMailboxInfiniteOptions,
  listScheduledLettersInfiniteOptions,
  searchMailboxInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { MailboxFilter } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION, PERSISTED } from '@/api/queryClient';

export function getMailboxQueryOptions(filter: MailboxFilter) {
  return { ...listMailboxInfiniteOptions({ query: { filter } }), ...CURSOR_PAGINATION, ...PERSISTED };
}

export function getLetterQueryOptions(letterId: string) {
  return { ...getLetterOptions({ path: { letter_id: letterId } }), ...PERSISTED };
}

export function useMailbox(filter: MailboxFilter) {
  return useInfiniteQuery(getMailboxQueryOptions(filter));
}

export function useScheduledLetters() {
  return useInfiniteQuery({ ...listScheduledLettersInfiniteOptions(), ...CURSOR_PAGINATION, ...PERSISTED });
}

export function useMailboxSearch(query: string) {
  return useInfiniteQuery({
    ...searchMailboxInfiniteOptions({ query: { query } }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });
}

export function useUnreadCount(): number {
  return useQuery({ ...getUnreadCountOptions(), ...PERSISTED }).data?.unreadCount ?? 0;
}

export function useLetter(letterId: string) {
  return useQuery(getLetterQueryOptions(letterId));
}

export function useDeleteLetter(onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteLetterMutation(),
    meta: { invalidates: ['letters', 'profile'] },
    onSuccess: (_data, { path }) => {
      onDeleted();
      queryClient.removeQueries({ queryKey: getLetterQueryOptions(path.letter_id).queryKey });
    },
  });
}

export function useCancelLetter() {
  const queryClient = useQueryClient();
  return useMutation({
    ...cancelLetterMutation(),
    meta: { invalidates: ['letters', 'drafts'] },
    onSuccess: (draft) => queryClient.removeQueries({ queryKey: getLetterQueryOptions(draft.id).queryKey }),
  });
}
