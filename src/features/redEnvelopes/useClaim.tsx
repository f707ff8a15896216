import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ClaimCelebration } from './ClaimCelebration';
import { getGreeting } from './envelopeStatus';
import { useClaimRedEnvelope } from './queries';

/** Returns the props of a Claim button, and the celebration to render after a claim succeeds. */
export function useClaim(envelopeId: string) {
  const isOnline = useIsOnline();
  const formatMoney = useFormatMoney();
  const { mutate, reset, isPending, data: envelope } = useClaimRedEnvelope();
  return {
    buttonProps: {
      isLoading: isPending,
      isDisabled: !isOnline,
      onPress: () => mutate({ path: { envelope_id: envelopeId } }),
    },
    celebration: envelope?.ownClaimCents ? (
      <ClaimCelebration amount={formatMoney(envelope.ownClaimCents)} greeting={getGreeting(envelope)} onClose={reset} />
    ) : null,
  };
}
