import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { IntimateAccountDetail } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { AccountAvatar } from '@/features/intimateAccounts/AccountAvatar';
import { getCountdown } from '@/features/intimateAccounts/dueDate';
import { describeKind } from '@/features/intimateAccounts/labels';
import { getDisplayName } from '@/features/profile/displayName';
import { formatDate } from '@/i18n/format';
import { createThemedStyles, spacing, useAppTheme } from '@/theme';

const RING_SIZE = 104;
const RING_STROKE_WIDTH = 5;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_STROKE_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** The heading of every kind of account except a partner's. */
export function AccountHeader({ account, now }: { account: IntimateAccountDetail; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dueDate, otherParty } = account;
  const countdown = dueDate ? getCountdown(dueDate, now) : null;
  const details = [
    dueDate && countdown && t('intimate.detail.dueOn', { date: formatDate(parseISO(dueDate), 'day') }),
    otherParty && t('intimate.detail.sharedWith', { nickname: getDisplayName(otherParty) }),
    t('intimate.entryCount', { count: account.entryCount }),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text variant="overline" color="onSurfaceVariant">
          {describeKind(account)}
        </Text>
        <Text role="heading" variant="display" color="primary">
          {account.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {countdown ? <CountdownRing {...countdown} /> : <AccountAvatar account={account} size={64} />}
    </View>
  );
}

function CountdownRing({ dayCount, progress }: { dayCount: number; progress: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_STROKE_WIDTH, fill: 'none' };
  return (
    <View accessible style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.outlineVariant} />
        <Circle
          {...circle}
          stroke={colors.tertiary}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={1.1}>
        {dayCount}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.1} style={styles.unit}>
        {t('intimate.detail.daysToGo', { count: dayCount })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  labels: { flex: 1, gap: 2 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -spacing.sm },
}));
