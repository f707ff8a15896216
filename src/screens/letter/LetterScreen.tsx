import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { LetterDetail } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { formatArrival, getRecipientLabel, getRecipientName, getSenderName } from '@/features/letters/letterLabels';
import { LetterReader } from '@/features/letters/LetterReader';
import { recordLetterOpened } from '@/features/letters/openedLetters';
import { useLetter } from '@/features/letters/queries';
import { useUserId } from '@/features/session/useUserId';
import { useNow } from '@/services/clock';

import { LetterAttachments } from './LetterAttachments';
import { LetterBottomBar } from './LetterBottomBar';
import { LetterMenu } from './LetterMenu';
import { LetterStatus } from './LetterStatus';

export function LetterScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const letter = useLetter(id);

  // A stored copy can outlive a letter that was deleted or cancelled on another phone.
  if (!letter.data || getErrorCode(letter.error) === 'not_found') {
    return (
      <Screen>
        <TopBar />
        <QueryFallback query={letter} />
      </Screen>
    );
  }
  // A scheduled letter to "Future me" that arrives while it is on screen starts again, sealed.
  return <LetterView key={`${id}-${letter.data.isReceived}`} letter={letter.data} />;
}

function LetterView({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const [wasUnread] = useState(letter.isUnread);
  const [isUnsealed, setIsUnsealed] = useState(letter.trigger === 'none');
  const [replayCount, setReplayCount] = useState(0);
  const senderName = getSenderName(letter);

  useEffect(() => {
    if (wasUnread && isUnsealed) void recordLetterOpened(queryClient, userId, letter.id);
  }, [isUnsealed, letter.id, queryClient, userId, wasUnread]);

  return (
    <LetterReader
      key={replayCount}
      body={letter.body}
      trigger={letter.trigger}
      isFirstView={wasUnread || replayCount > 0}
      senderName={senderName}
      recipientName={getRecipientName(letter)}
      title={letter.isReceived ? t('letter.from', { name: senderName }) : getRecipientLabel(letter)}
      arrivalLabel={letter.deliveredAt ? formatArrival(letter.deliveredAt, now) : undefined}
      postmarkDate={letter.deliveredAt}
      onOpened={() => setIsUnsealed(true)}
      actions={<LetterMenu letter={letter} onReplay={() => setReplayCount(replayCount + 1)} />}
      footer={
        <>
          <LetterAttachments letter={letter} />
          <LetterStatus letter={letter} now={now} />
        </>
      }
      bottomBar={<LetterBottomBar letter={letter} />}
    />
  );
}
