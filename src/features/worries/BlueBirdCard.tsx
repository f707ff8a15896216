import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatBadgeCount } from '@/api/badgeCount';
import { Bird } from '@/components/artwork/Bird';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useUnansweredWorryCount } from './queries';

export function BlueBirdCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useUnansweredWorryCount();
  return (
    <Touchable onPress={() => router.push('/blue-bird')} style={styles.card}>
      <Bird size={42} plumage="blue" />
      <View style={styles.labels}>
        <Text variant="button">{t('worries.title')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {count > 0 ? t('worries.unanswered', { count, number: formatBadgeCount(count) }) : t('worries.cardHint')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.panel,
    backgroundColor: colors.primaryContainer,
  },
  labels: { flex: 1 },
}));
