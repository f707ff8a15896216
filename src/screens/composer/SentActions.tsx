import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { GetLinkButton } from '@/features/letterLinks/GetLinkButton';
import { useOfferNotifications } from '@/features/notifications/useOfferNotifications';
import { goBack } from '@/lib/navigation';

import type { SendAttempt } from './useSendDraft';

/** The buttons below a letter that has been sent or scheduled. `attempt.draftId` is the letter's id. */
export function SentActions({ attempt }: { attempt: SendAttempt }) {
  const { t } = useTranslation();
  const offerNotifications = useOfferNotifications();

  const closeComposer = () => {
    goBack();
    void offerNotifications('letterSent');
  };

  const needsLink = attempt.content.recipient?.kind === 'link';
  return (
    <>
      {needsLink && <GetLinkButton letterId={attempt.draftId} />}
      <Button variant={needsLink ? 'text' : 'filled'} label={t('common.done')} onPress={closeComposer} />
    </>
  );
}
