import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AirmailStripe } from '@/components/artwork/AirmailStripe';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { createComposerLink } from '@/features/days/composerLink';
import { describeDate } from '@/features/days/labels';
import type { Occurrence } from '@/features/days/occurrences';
import { formatNumber } from '@/i18n/format';
import { createThemedStyles, fonts, radii, shadows, spacing } from '@/theme';

interface NextDayCardProps {
  occurrence: Occurrence;
  now: Date;
  onOpenMenu(): void;
}

export function NextDayCard({ occurrence: { day, date, dayCount }, now, onOpenMenu }: NextDayCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AirmailStripe />
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="overline" color="onSurfaceVariant">
            {t('days.nextUp')}
          </Text>
          <Text role="heading" variant="title">
            {day.title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describeDate(date, now, day.isLunar)}
          </Text>
        </View>
        {dayCount === 0 ? (
          <Text variant="display" color="tertiary" maxFontSizeMultiplier={1.2} style={styles.count}>
            {t('common.today')}
          </Text>
        ) : (
          <View accessible>
            <Text variant="numeral" color="tertiary" align="center" style={styles.count}>
              {formatNumber(dayCount)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.unit}>
              {t('days.unit', { count: dayCount })}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('days.writeLetter')}
          onPress={() => router.push(createComposerLink(day, date, now))}
          style={styles.writeButton}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('days.optionsFor', { title: day.title })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: spacing.xs, borderRadius: radii.paper, backgroundColor: colors.surface, boxShadow: shadows.paper },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  labels: { flex: 1, gap: spacing.xs },
  count: { fontFamily: fonts.serifItalic, paddingHorizontal: spacing.xs },
  unit: { marginTop: -spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingBottom: spacing.gutter,
  },
  writeButton: { flex: 1 },
}));
