import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LetterDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { useCancelScheduledLetter } from '@/features/letters/useCancelScheduledLetter';
import { useIsOnline } from '@/hooks/useIsOnline';

import { getReplyRecipient } from './replyRecipient';

export function LetterBottomBar({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancelLetter = useCancelScheduledLetter();
  const recipient = getReplyRecipient(letter);

  if (letter.state === 'scheduled') {
    const cancelAndEdit = async () => {
      if (await cancelLetter(letter.id)) router.replace(`/compose?draftId=${letter.id}`);
    };
    return (
      <BottomBar>
        <Button
          label={t('letter.cancel.action')}
          variant="outlined"
          isDisabled={!isOnline}
          onPress={() => void cancelAndEdit()}
        />
      </BottomBar>
    );
  }

  if (!recipient) return null;
  const params = {
    recipientKind: recipient.kind,
    recipientId: recipient.id ?? undefined,
    recipientName: recipient.name,
  };
  return (
    <BottomBar>
      <Button
        label={letter.isReceived ? t('letter.reply') : t('letter.writeAgain')}
        icon={letter.isReceived ? 'arrow-undo-outline' : 'create-outline'}
        variant={letter.isReceived ? 'filled' : 'tonal'}
        onPress={() => router.push({ pathname: '/compose', params })}
      />
    </BottomBar>
  );
}
