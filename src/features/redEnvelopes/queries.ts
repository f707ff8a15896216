import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  claimRedEnvelopeMutation,
  getRedEnvelopeOptions,
  getRedEnvelopeQueryKey,
  listClaimableRewardsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTags, PERSISTED } from '@/api/queryClient';

export function useRedEnvelope(envelopeId: string) {
  return useQuery({ ...getRedEnvelopeOptions({ path: { envelope_id: envelopeId } }), ...PERSISTED });
}

export function useClaimableRewards() {
  return useQuery({ ...listClaimableRewardsOptions(), staleTime: 0 });
}

export function useClaimRedEnvelope() {
  const queryClient = useQueryClient();
  return useMutation({
    ...claimRedEnvelopeMutation(),
    onSuccess: (envelope, { path }) => queryClient.setQueryData(getRedEnvelopeQueryKey({ path }), envelope),
    // A refusal or a lost response means that the cached envelope is out of date.
    onError: () => invalidateTags(queryClient, ['redEnvelopes', 'wallet']),
    meta: { invalidates: ['redEnvelopes', 'wallet'] },
  });
}
