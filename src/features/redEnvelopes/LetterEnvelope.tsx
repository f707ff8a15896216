import { useLetterAttachments } from '@/features/payments/queries';

import { RedEnvelopeCard } from './RedEnvelopeCard';

/** The paid red envelope of a letter or draft, if it has one. */
export function LetterEnvelope({ letterId }: { letterId: string }) {
  const envelopeId = useLetterAttachments(letterId).data?.redEnvelopeId;
  return envelopeId ? <RedEnvelopeCard envelopeId={envelopeId} /> : null;
}
