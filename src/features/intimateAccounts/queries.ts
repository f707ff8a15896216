import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  activateIntimateAccountMutation,
  addIntimateEntryMutation,
  closeIntimateAccountMutation,
  createActivationCodeMutation,
  createIntimateAccountMutation,
  deleteIntimateAccountMutation,
  deleteIntimateEntryMutation,
  dismissChildOfferMutation,
  getIntimateAccountOptions,
  listIntimateAccountsInfiniteOptions,
  listIntimateEntriesInfiniteOptions,
  restoreIntimateLetterMutation,
  undoActivationMutation,
  updateIntimateAccountMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { IntimateAccountSummary } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION, PERSISTED } from '@/api/queryClient';
import { usePageItems } from '@/components/PaginatedList';

const ACCOUNT_TAGS = ['intimateAccounts'];
// A day shows the name of its account, and drops it once the account is closed or deleted.
const ACCOUNT_AND_DAY_TAGS = [...ACCOUNT_TAGS, 'importantDays'];
const ACCOUNT_AND_LETTER_TAGS = [...ACCOUNT_TAGS, 'letters'];

export function useIntimateAccounts() {
  return useInfiniteQuery({
    ...listIntimateAccountsInfiniteOptions({ query: { limit: 100 } }),
    ...CURSOR_PAGINATION,
    ...PERSISTED,
  });
}

export function useOpenIntimateAccounts(): IntimateAccountSummary[] {
  return usePageItems(useIntimateAccounts().data).filter((account) => !account.isClosed);
}

// Sending, opening or deleting a letter changes these two queries without invalidating their tag, hence staleTime.
export function useIntimateAccount(accountId: string) {
  return useQuery({ ...getIntimateAccountOptions({ path: { account_id: accountId } }), staleTime: 0 });
}

export function useTimeline(accountId: string) {
  const path = { account_id: accountId };
  return useInfiniteQuery({
    ...listIntimateEntriesInfiniteOptions({ path }),
    ...CURSOR_PAGINATION,
    initialPageParam: { path },
    staleTime: 0,
  });
}

export function useCreateIntimateAccount() {
  return useMutation({ ...createIntimateAccountMutation(), meta: { invalidates: ACCOUNT_TAGS } });
}

export function useUpdateIntimateAccount() {
  return useMutation({ ...updateIntimateAccountMutation(), meta: { invalidates: ACCOUNT_AND_DAY_TAGS } });
}

export function useCloseIntimateAccount() {
  return useMutation({ ...closeIntimateAccountMutation(), meta: { invalidates: ACCOUNT_AND_DAY_TAGS } });
}

export function useDeleteIntimateAccount() {
  return useMutation({ ...deleteIntimateAccountMutation(), meta: { invalidates: ACCOUNT_AND_DAY_TAGS } });
}

export function useDismissChildOffer() {
  return useMutation({ ...dismissChildOfferMutation(), meta: { invalidates: ACCOUNT_TAGS } });
}

export function useCreateActivationCode() {
  return useMutation({ ...createActivationCodeMutation(), meta: { invalidates: ACCOUNT_TAGS } });
}

export function useActivateIntimateAccount() {
  return useMutation({
    ...activateIntimateAccountMutation(),
    meta: { invalidates: ACCOUNT_AND_LETTER_TAGS, isErrorInline: true },
  });
}

export function useUndoActivation() {
  return useMutation({ ...undoActivationMutation(), meta: { invalidates: ACCOUNT_AND_LETTER_TAGS } });
}

export function useAddEntry() {
  return useMutation({ ...addIntimateEntryMutation(), meta: { invalidates: ACCOUNT_TAGS } });
}

export function useDeleteEntry() {
  return useMutation({ ...deleteIntimateEntryMutation(), meta: { invalidates: ACCOUNT_TAGS } });
}

export function useRestoreLetter() {
  return useMutation({ ...restoreIntimateLetterMutation(), meta: { invalidates: ACCOUNT_AND_LETTER_TAGS } });
}
