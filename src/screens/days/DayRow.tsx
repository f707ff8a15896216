import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { describeRule } from '@/features/days/labels';
import type { Occurrence } from '@/features/days/occurrences';
import { formatDate, formatNumber } from '@/i18n/format';
import { createThemedStyles, radii } from '@/theme';

export function DayRow({ occurrence, onPress }: { occurrence: Occurrence; onPress(): void }) {
  const { day, date, dayCount } = occurrence;
  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={day.title}
      subtitle={dayCount < 0 ? formatDate(date, 'date') : describeRule(day)}
      trailing={<DayCount dayCount={dayCount} />}
      onPress={onPress}
    />
  );
}

function DateTile({ date }: { date: Date }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="overline" color="tertiary" maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'month')}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.2} style={styles.tileDay}>
        {date.getDate()}
      </Text>
    </View>
  );
}

function DayCount({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  if (dayCount === 0) {
    return (
      <Text variant="heading" color="tertiary">
        {t('common.today')}
      </Text>
    );
  }
  const count = Math.abs(dayCount);
  return (
    <View>
      <Text variant="title" align="right" maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="right" maxFontSizeMultiplier={1.3}>
        {dayCount > 0 ? t('days.unit', { count }) : t('days.unitAgo', { count })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 48,
    alignItems: 'center',
    paddingTop: 6,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  tileDay: { fontSize: 22 },
}));
