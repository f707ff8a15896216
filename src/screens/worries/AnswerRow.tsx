import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AnswerView, WorryView } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { UnderReviewNotice } from '@/features/moderation/UnderReviewNotice';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { RedEnvelopeCard } from '@/features/redEnvelopes/RedEnvelopeCard';
import { useThankAnswer } from '@/features/worries/queries';
import { formatRelativeTime } from '@/i18n/format';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const AVATAR_SIZE = 32;

interface AnswerRowProps {
  worry: WorryView;
  answer: AnswerView;
  envelopeIds: string[];
  now: Date;
  onOpenMenu(): void;
  /** Absent unless the viewer may send a reward. */
  onReward?(): void;
}

export function AnswerRow({ worry, answer, envelopeIds, now, onOpenMenu, onReward }: AnswerRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutate: thankAnswer, variables, isError } = useThankAnswer();
  // The list recycles rows, so the mutation may belong to another answer.
  const isThanked = answer.isThanked || (variables?.path.answer_id === answer.id && !isError);
  const isThankable = worry.isMine && answer.author !== null;
  const anonymousName = answer.isMine ? t('worries.authorYou') : t('worries.author');

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {answer.author ? (
          <UserAvatar user={answer.author} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.authorAvatar}>
            <Bird size={24} plumage="blue" />
          </View>
        )}
        <View style={styles.labels}>
          <Text variant="control" color={answer.author ? 'onSurface' : 'primary'} numberOfLines={1}>
            {answer.author ? getDisplayName(answer.author) : anonymousName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatRelativeTime(answer.createdAt, now)}
          </Text>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="onSurfaceVariant"
          label={t('worries.answerOptions')}
          onPress={onOpenMenu}
        />
      </View>
      <Text variant="excerpt" selectable>
        {answer.text}
      </Text>
      {answer.isUnderReview && <UnderReviewNotice />}
      {(isThanked || isThankable) && (
        <View style={styles.actions}>
          {isThanked ? (
            <View style={[styles.thanks, isThankable && styles.thanksBesideChip]}>
              <Icon name="heart" size={16} color="tertiary" />
              <Text variant="caption" color="tertiary">
                {worry.isMine ? t('worries.thankedByYou') : t('worries.thanked')}
              </Text>
            </View>
          ) : (
            <Chip
              icon="heart-outline"
              label={t('worries.thank')}
              onPress={() => thankAnswer({ path: { worry_id: worry.id, answer_id: answer.id } })}
            />
          )}
          {isThankable && onReward && <Chip icon="wallet-outline" label={t('worries.reward')} onPress={onReward} />}
        </View>
      )}
      {envelopeIds.map((envelopeId) => (
        <RedEnvelopeCard key={envelopeId} envelopeId={envelopeId} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 6, paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -spacing.md },
  labels: { flex: 1 },
  authorAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  thanks: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  thanksBesideChip: { minHeight: MIN_TOUCH_SIZE, marginRight: spacing.sm },
}));
