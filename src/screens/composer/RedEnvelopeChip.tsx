import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ENVELOPE_TTL_HOURS } from '@/api/generated/limits';
import { useToast } from '@/components/feedback/ToastProvider';
import { useDraftField } from '@/features/drafts/hooks';
import { OrderChip } from '@/features/payments/OrderChip';
import { RedEnvelopeSheet } from '@/features/redEnvelopes/RedEnvelopeSheet';

export function RedEnvelopeChip({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const recipient = useDraftField(draftId, 'recipient');
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    if (recipient?.kind === 'friend' || recipient?.kind === 'intimateAccount') {
      setIsOpen(true);
    } else {
      showToast(recipient ? t('errors.envelope_recipient_invalid') : t('money.envelope.chooseRecipient'), 'error');
    }
  };

  return (
    <>
      <OrderChip draftId={draftId} kind="envelope" onAdd={openSheet} />
      {isOpen && recipient && (
        <RedEnvelopeSheet
          hint={t('money.envelope.letterHint', { name: recipient.name, hours: ENVELOPE_TTL_HOURS })}
          createItem={({ amountCents, greeting }) => ({ kind: 'envelope', letterId: draftId, amountCents, greeting })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
