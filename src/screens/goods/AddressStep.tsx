import { addYears } from 'date-fns/addYears';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { MAX_GOODS_SCHEDULE_YEARS } from '@/api/generated/limits';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useDraftField } from '@/features/drafts/hooks';
import { formatDate } from '@/i18n/format';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { AddressFields } from './AddressFields';
import type { AddressForm } from './useAddressForm';

// Keeps the focused field and its error above the bottom bar, which sits on the keyboard.
const KEYBOARD_CLEARANCE = 130;

interface AddressStepProps {
  draftId: string;
  form: AddressForm;
  picture: ReactNode;
  title: string;
  priceLabel: string;
}

/** What is being ordered and when it is posted, above the address fields. */
export function AddressStep({ draftId, form, picture, title, priceLabel }: AddressStepProps) {
  const { t } = useTranslation();
  const sendAt = useDraftField(draftId, 'sendAt');
  const latestSendAt = addYears(useNow(), MAX_GOODS_SCHEDULE_YEARS);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      <View style={styles.item}>
        {picture}
        <View style={styles.labels}>
          <Text variant="heading">{title}</Text>
          <Text variant="control" color="primary">
            {priceLabel}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {sendAt ? t('goods.postedOn', { date: formatDate(sendAt, 'date') }) : t('goods.postedOnSend')}
          </Text>
        </View>
      </View>
      {sendAt && new Date(sendAt) > latestSendAt && (
        <Banner icon="time-outline" tone="warning" message={t('errors.goods_schedule_too_late')} />
      )}
      <AddressFields form={form} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1, gap: 2 },
});
