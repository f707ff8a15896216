import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorryView } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { UnderReviewNotice } from '@/features/moderation/UnderReviewNotice';
import { RedEnvelopeCard } from '@/features/redEnvelopes/RedEnvelopeCard';
import { createThemedStyles, radii, spacing } from '@/theme';

import { formatAnswerStatus, formatByline } from './worryText';

interface WorryHeaderProps {
  worry: WorryView;
  envelopeIds: string[];
  now: Date;
  /** Absent unless the viewer may send a shared reward. */
  onReward?(): void;
}

export function WorryHeader({ worry, envelopeIds, now, onReward }: WorryHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.panels}>
        <View style={styles.worry}>
          <View style={styles.byline}>
            <Bird size={28} plumage="blue" />
            <Text variant="caption" color="onSurfaceVariant">
              {formatByline(worry, now)}
            </Text>
          </View>
          <Text variant="letter" selectable style={styles.text}>
            {worry.text}
          </Text>
        </View>
        {worry.isUnderReview && <UnderReviewNotice />}
        {envelopeIds.map((envelopeId) => (
          <RedEnvelopeCard key={envelopeId} envelopeId={envelopeId} />
        ))}
      </View>
      {onReward && (
        <ListRow
          icon="wallet-outline"
          title={t('worries.rewardAll')}
          subtitle={t('worries.rewardAllHint')}
          onPress={onReward}
        />
      )}
      {worry.answerCount > 0 && <SectionHeading title={formatAnswerStatus(worry)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panels: { gap: spacing.md },
  worry: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.panel,
    backgroundColor: colors.primaryContainer,
  },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { fontSize: 20, lineHeight: 30 },
}));
