import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ENVELOPE_TTL_HOURS } from '@/api/generated/limits';
import type { WorryDetail } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PaginatedList } from '@/components/PaginatedList';
import { useServerConfig } from '@/features/profile/queries';
import { RedEnvelopeSheet } from '@/features/redEnvelopes/RedEnvelopeSheet';
import { PerchedBird } from '@/features/worries/PerchedBird';
import { useAnswers, useWorryRewards } from '@/features/worries/queries';
import { useNow } from '@/services/clock';

import { AnswerRow } from './AnswerRow';
import { useAnswerMenu } from './useAnswerMenu';
import { WorryHeader } from './WorryHeader';

export function WorryThread({ worry, onRefresh }: { worry: WorryDetail; onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const now = useNow();
  const answers = useAnswers(worry.id);
  const rewards = useWorryRewards(worry.id);
  const isRewardable = useServerConfig().data?.areRewardsEnabled && worry.isMine;
  const { openMenu, menuSheets } = useAnswerMenu(worry.id);
  // An answerId of null stands for everyone who answered.
  const [rewardTarget, setRewardTarget] = useState<{ answerId: string | null } | null>(null);

  const listEnvelopeIds = (answerId: string | null) =>
    (rewards.data ?? []).filter((reward) => reward.answerId === answerId).map((reward) => reward.envelopeId);

  return (
    <>
      <PaginatedList
        query={{ ...answers, refetch: () => Promise.all([onRefresh(), answers.refetch(), rewards.refetch()]) }}
        header={
          <WorryHeader
            worry={worry}
            envelopeIds={listEnvelopeIds(null)}
            now={now}
            onReward={isRewardable && worry.answererCount > 1 ? () => setRewardTarget({ answerId: null }) : undefined}
          />
        }
        renderItem={(answer) => (
          <AnswerRow
            worry={worry}
            answer={answer}
            envelopeIds={listEnvelopeIds(answer.id)}
            now={now}
            onOpenMenu={() => openMenu(answer)}
            onReward={isRewardable ? () => setRewardTarget({ answerId: answer.id }) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            picture={<PerchedBird />}
            title={t('worries.noAnswers')}
            message={worry.isResolved ? undefined : t(`worries.noAnswersFor${worry.isMine ? 'Author' : 'Reader'}`)}
          />
        }
      />
      {menuSheets}
      {rewardTarget && (
        <RedEnvelopeSheet
          isReward
          hint={t(`worries.${rewardTarget.answerId ? 'answerRewardHint' : 'sharedRewardHint'}`, {
            hours: ENVELOPE_TTL_HOURS,
          })}
          claimantCount={rewardTarget.answerId ? 1 : worry.answererCount}
          createItem={(terms) => ({ kind: 'reward', worryId: worry.id, answerId: rewardTarget.answerId, ...terms })}
          onClose={() => setRewardTarget(null)}
        />
      )}
    </>
  );
}
