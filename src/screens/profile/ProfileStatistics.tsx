import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useProfileStatistics } from '@/features/profile/queries';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatNumber } from '@/i18n/format';
import { createThemedStyles } from '@/theme';

const STATISTIC_NAMES = ['writtenCount', 'receivedCount', 'friendCount'] as const;

export function ProfileStatistics() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: statistics, refetch } = useProfileStatistics();
  useRefetchOnFocus(refetch);

  return (
    <View style={styles.row}>
      {STATISTIC_NAMES.map((name, index) => (
        <View key={name} accessible style={[styles.cell, index > 0 && styles.dividedCell]}>
          <Text variant="title">{statistics ? formatNumber(statistics[name]) : '–'}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`profile.${name}`, { count: statistics?.[name] ?? 0 })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: 14,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  cell: { flex: 1, alignItems: 'center' },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
}));
