import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StepRankingEntry } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useUserId } from '@/features/session/useUserId';
import { StepCountText } from '@/features/steps/StepCountText';
import { createThemedStyles, fonts, spacing } from '@/theme';

export function RankingRow({ entry: { user, stepCount }, rank }: { entry: StepRankingEntry; rank: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = user.id === useUserId();
  const name = isOwn ? t('common.you') : getDisplayName(user);

  return (
    <View accessible aria-label={t('steps.rankingEntry', { rank, name, count: stepCount })} style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant" style={[styles.rank, isOwn && styles.ownText]}>
        {rank}
      </Text>
      <UserAvatar user={user} size={36} />
      <Text variant="input" numberOfLines={1} style={[styles.name, isOwn && styles.ownText]}>
        {name}
      </Text>
      {rank === 1 && stepCount > 0 && <Icon name="ribbon-outline" size={20} color="gold" />}
      <StepCountText stepCount={stepCount} isOwn={isOwn} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  rank: { minWidth: 16 },
  name: { flex: 1 },
  ownText: { fontFamily: fonts.sansSemiBold, color: colors.primary },
}));
