import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createWithdrawalMutation,
  getPayoutAccountOptions,
  getWalletOptions,
  listWalletEntriesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, PERSISTED } from '@/api/queryClient';

export function useWallet() {
  return useQuery({ ...getWalletOptions(), ...PERSISTED });
}

export function useWalletEntries() {
  return useInfiniteQuery({ ...listWalletEntriesInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function usePayoutAccount() {
  return useQuery(getPayoutAccountOptions());
}

export function useCreateWithdrawal() {
  return useMutation({ ...createWithdrawalMutation(), meta: { invalidates: ['wallet'], isErrorInline: true } });
}
