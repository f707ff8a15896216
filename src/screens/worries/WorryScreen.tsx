import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { WorryView } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useToast } from '@/components/feedback/ToastProvider';
import { useConfirmDiscard } from '@/components/feedback/useConfirmDiscard';
import { MessageBar } from '@/components/form/MessageBar';
import { IconButton } from '@/components/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/Text';
import { useCreateAnswer, useWorry } from '@/features/worries/queries';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { goBack } from '@/lib/navigation';

import { useWorryMenu } from './useWorryMenu';
import { WorryThread } from './WorryThread';

export function WorryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWorry(id);
  const { openMenu, menuSheets } = useWorryMenu(goBack);
  const worry = getErrorCode(query.error) === 'not_found' ? undefined : query.data;

  if (!worry) {
    return (
      <Screen>
        <TopBar title={t('worries.title')} />
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar
        title={t('worries.title')}
        actions={
          <IconButton icon="ellipsis-horizontal" label={t('worries.worryOptions')} onPress={() => openMenu(worry)} />
        }
      />
      <WorryThread worry={worry} onRefresh={query.refetch} />
      <AnswerBar worry={worry} />
      {menuSheets}
    </Screen>
  );
}

function AnswerBar({ worry }: { worry: WorryView }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const createAnswer = useCreateAnswer();
  const { getId, resetId } = useIdempotencyKey();
  const [isDirty, setIsDirty] = useState(false);

  useConfirmDiscard(isDirty);

  const sendAnswer = async (text: string) => {
    await createAnswer.mutateAsync({ path: { worry_id: worry.id }, body: { id: getId(text), text } });
    resetId();
    showToast(t('worries.answerSent'));
  };

  // Text typed before the worry was resolved stays on screen.
  if (worry.isResolved && !worry.isMine && !isDirty) {
    return (
      <BottomBar>
        <Text color="onSurfaceVariant" align="center">
          {t('worries.resolvedNotice')}
        </Text>
      </BottomBar>
    );
  }
  return (
    <MessageBar
      label={worry.isMine ? t('worries.replyLabel') : t('worries.answerLabel')}
      sendLabel={t('worries.sendAnswer')}
      onSend={sendAnswer}
      onDirtyChange={setIsDirty}
    />
  );
}
