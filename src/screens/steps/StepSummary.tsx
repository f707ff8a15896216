import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { useStepUploadError } from '@/features/steps/queries';
import { getTodayStepCount, type GrantedStepReading } from '@/features/steps/stepReading';
import { formatDate, formatNumber } from '@/i18n/format';
import { sumBy } from '@/lib/numbers';
import { spacing } from '@/theme';

import { StepChart } from './StepChart';

export function StepSummary({ reading, onRetry }: { reading: GrantedStepReading; onRetry(): void }) {
  const { t } = useTranslation();
  const uploadError = useStepUploadError();
  const average = Math.round(sumBy(reading.days, (day) => day.stepCount) / reading.days.length);

  return (
    <View style={styles.summary}>
      <SectionHeading title={t('common.today')} />
      <Text variant="numeral" color="primary" style={styles.count}>
        {formatNumber(getTodayStepCount(reading))}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {t('steps.summary', { time: formatDate(reading.readAt, 'time'), average })}
      </Text>
      {uploadError && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={`${t('steps.syncFailed')}\n${describeError(uploadError)}`}
          action={{ label: t('common.retry'), onPress: onRetry }}
          style={styles.banner}
        />
      )}
      <StepChart days={reading.days} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.md },
  count: { fontSize: 64, lineHeight: 72, marginTop: spacing.xs, marginBottom: -spacing.xs },
  banner: { marginTop: spacing.md },
});
