import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailySteps } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { getCurrentLanguage } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { createThemedStyles, spacing } from '@/theme';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 3;

function formatCompactCount(stepCount: number): string {
  const [unit, suffix] = getCurrentLanguage() === 'zh' ? [10_000, '万'] : [1000, 'k'];
  return stepCount < unit ? String(stepCount) : `${(stepCount / unit).toFixed(1)}${suffix}`;
}

/** One bar for each of `days`. The last, today's, is emphasised. */
export function StepChart({ days }: { days: DailySteps[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxStepCount = Math.max(1, ...days.map((day) => day.stepCount));

  return (
    <View style={styles.chart}>
      {days.map(({ date, stepCount }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (stepCount / maxStepCount) * MAX_BAR_HEIGHT);
        const label = t('steps.chartDay', { day: formatDate(parseISO(date), 'weekdayAndDay'), count: stepCount });
        return (
          <View key={date} accessible role="img" aria-label={label} style={styles.column}>
            <ChartLabel text={formatCompactCount(stepCount)} />
            <View style={[styles.bar, index < days.length - 1 && styles.pastBar, { height }]} />
            <ChartLabel text={formatDate(parseISO(date), 'weekday')} />
          </View>
        );
      })}
    </View>
  );
}

function ChartLabel({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.1} style={styles.label}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, marginTop: spacing.gutter },
  column: { flex: 1, gap: 6 },
  bar: { borderRadius: 8, backgroundColor: colors.primary },
  pastBar: { backgroundColor: colors.primaryMuted },
  label: { marginHorizontal: -6, fontSize: 12 },
}));
