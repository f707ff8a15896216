import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getTimelineSteps, type TimelineStep } from '@/features/orders/timeline';
import { formatDate } from '@/i18n/format';
import { createThemedStyles, radii, spacing } from '@/theme';

const MARKER_SIZE = 22;
const FAILURE_STEPS: TimelineStep['name'][] = ['declined', 'timedOut', 'cancelled'];
const REFUND_STEPS: TimelineStep['name'][] = ['refunding', 'refunded'];

export function OrderTimeline({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = getTimelineSteps(order);

  const getTitle = ({ name }: TimelineStep) => {
    if (name === 'preparing') return order.gift ? t('goods.orders.sentToPack') : t('goods.orders.sentToPrint');
    if (name === 'refunded') return t(`goods.orders.refundedTo.${order.refundDestination ?? 'card'}`);
    return t(`goods.orders.steps.${name}`);
  };
  const getNote = ({ name, time }: TimelineStep) => {
    if (name === 'preparing' && !time) return t('goods.orders.whenLetterIsSent');
    return REFUND_STEPS.includes(name) && order.refundReason && t(`goods.orders.refundReasons.${order.refundReason}`);
  };

  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        const note = getNote(step);
        return (
          <View key={step.name} role="listitem" accessible style={styles.step}>
            <View style={styles.rail}>
              <StepMarker step={step} />
              {nextStep && <View style={[styles.line, nextStep.time !== null && styles.completedLine]} />}
            </View>
            <View style={[styles.labels, nextStep && styles.spacedLabels]}>
              <Text variant="label" color={step.time ? 'onSurface' : 'onSurfaceVariant'}>
                {getTitle(step)}
              </Text>
              {step.time && (
                <Text variant="caption" color="onSurfaceVariant">
                  {formatDate(step.time, 'dateAndTime')}
                </Text>
              )}
              {note && (
                <Text variant="caption" color="onSurfaceVariant">
                  {note}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

function StepMarker({ step: { name, time } }: { step: TimelineStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!time) return <View role="img" aria-label={t('goods.orders.notYet')} style={[styles.marker, styles.ahead]} />;
  if (FAILURE_STEPS.includes(name)) {
    return (
      <View style={[styles.marker, styles.failed]}>
        <Icon name="close" size={14} color="onTertiary" />
      </View>
    );
  }
  return (
    <View style={[styles.marker, styles.completed]}>
      <Icon name={REFUND_STEPS.includes(name) ? 'arrow-undo' : 'checkmark'} size={14} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingTop: spacing.sm },
  step: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  completed: { backgroundColor: colors.primary },
  failed: { backgroundColor: colors.tertiary },
  ahead: { borderWidth: 1.5, borderColor: colors.outline },
  line: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  completedLine: { backgroundColor: colors.primary },
  labels: { flex: 1 },
  spacedLabels: { paddingBottom: spacing.lg },
}));
