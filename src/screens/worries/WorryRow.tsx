import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorryView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UnderReviewNotice } from '@/features/moderation/UnderReviewNotice';
import { createThemedStyles, spacing } from '@/theme';

import { formatAnswerStatus, formatByline } from './worryText';

interface WorryRowProps {
  worry: WorryView;
  now: Date;
  onOpenMenu(): void;
}

export function WorryRow({ worry, now, onOpenMenu }: WorryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAnswerable = !worry.isMine && !worry.isResolved;
  const openWorry = () => router.push(`/blue-bird/${worry.id}`);

  return (
    <View style={styles.row}>
      <View style={[styles.line, styles.byline]}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {formatByline(worry, now)}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="onSurfaceVariant"
          label={t('worries.worryOptions')}
          onPress={onOpenMenu}
        />
      </View>
      <Touchable onPress={openWorry}>
        <Text variant="letter" numberOfLines={6} style={styles.text}>
          {worry.text}
        </Text>
      </Touchable>
      {worry.isUnderReview && <UnderReviewNotice style={styles.section} />}
      <View style={[styles.line, styles.section]}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {formatAnswerStatus(worry)}
        </Text>
        <Button
          isCompact
          variant="outlined"
          label={isAnswerable ? t('worries.answer') : t('worries.read')}
          onPress={openWorry}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: spacing.xs, paddingBottom: 14, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  line: { flexDirection: 'row', alignItems: 'center' },
  byline: { marginRight: -spacing.md, marginBottom: -spacing.xs },
  caption: { flex: 1 },
  text: { lineHeight: 27 },
  section: { marginTop: spacing.sm },
}));
