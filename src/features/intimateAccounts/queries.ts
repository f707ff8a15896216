import { useInfiniteQuery, useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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
  getIntimateAccountQueryKey,
  listIntimateAccountsInfiniteOptions,
  listIntimateEntriesInfiniteOptions,
  restoreIntimateLetterMutation,
  sendHeartMutation,
  undoActivationMutation,
  updateIntimateAccountMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { IntimateAccountDetail, IntimateAccountSummary } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION, PERSISTED } from '@/api/queryClient';
import { usePageItems } from '@/components/PaginatedList';

const ACCOUNT_TAGS = ['intimateAccounts'];
// A day shows the name of its account, and drops it once the account is closed or deleted.
const ACCOUNT_AND_DAY_TAGS = [...ACCOUNT_TAGS, 'importantDays'];
const ACCOUNT_AND_LETTER_TAGS = [...ACCOUNT_TAGS, 'letters'];
const HEART_MUTATION_KEY = ['sendHeart'];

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

export function useIntimateAccount(accountId: string) {
  // A refetch during a burst of hearts would overwrite those that are still in flight.
  const enabled = useIsMutating({ mutationKey: HEART_MUTATION_KEY }) === 0;
  return useQuery({ ...getIntimateAccountOptions({ path: { account_id: accountId } }), enabled });
}

export function useTimeline(accountId: string) {
  const path = { account_id: accountId };
  return useInfiniteQuery({
    ...listIntimateEntriesInfiniteOptions({ path }),
    ...CURSOR_PAGINATION,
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

/** Shows the heart at once, and takes it back if the server refuses it. */
export function useSendHeart(accountId: string) {
  const queryClient = useQueryClient();
  const queryKey = getIntimateAccountQueryKey({ path: { account_id: accountId } });
  const addHearts = (count: number) =>
    queryClient.setQueryData<IntimateAccountDetail>(
      queryKey,
      (account) =>
        account && {
          ...account,
          intimacy: account.intimacy + count,
          remainingHeartCount: account.remainingHeartCount - count,
        },
    );
  return useMutation({
    ...sendHeartMutation(),
    mutationKey: HEART_MUTATION_KEY,
    onMutate: async () => {
      await queryClient.cancelQueries({ queryKey });
      addHearts(1);
    },
    onError: () => void addHearts(-1),
    onSettled: () => queryClient.invalidateQueries({ queryKey, refetchType: 'none' }),
  });
}
