import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { LetterDetail } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { formatArrival, getLetterHeading, getRecipientName } from '@/features/letters/letterLabels';
import { LetterReader } from '@/features/letters/LetterReader';
import { recordLetterOpened } from '@/features/letters/openedLetters';
import { useLetter } from '@/features/letters/queries';
import { getDisplayName } from '@/features/profile/displayName';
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
  const [unreadLetter] = useState(letter.isUnread ? letter : null);
  const [isUnsealed, setIsUnsealed] = useState(letter.trigger === 'none');
  const [replayCount, setReplayCount] = useState(0);

  useEffect(() => {
    if (unreadLetter && isUnsealed) void recordLetterOpened(queryClient, userId, unreadLetter);
  }, [isUnsealed, queryClient, unreadLetter, userId]);

  return (
    <LetterReader
      key={replayCount}
      body={letter.body}
      trigger={letter.trigger}
      isFirstView={unreadLetter !== null || replayCount > 0}
      senderName={letter.recipientKind === 'self' ? t('letter.opening.pastSelf') : getDisplayName(letter.sender)}
      recipientName={getRecipientName(letter)}
      title={getLetterHeading(letter)}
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
