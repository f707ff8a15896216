import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { Text } from '@/components/Text';
import { fonts, spacing } from '@/theme';

import { useFormatMoney } from './useFormatMoney';

const MAX_FONT_SCALE = 1.4;

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

export function AmountField<Values extends FieldValues, Output>(props: AmountFieldProps<Values, Output>) {
  const { t } = useTranslation();
  // Hermes on iOS has no NumberFormat.formatToParts.
  const currencySymbol = useFormatMoney()(0).replace(/[\d.,\s]/g, '');
  return (
    <FormTextField
      {...props}
      label={t('money.amount.label')}
      placeholder="0.00"
      inputMode="decimal"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      leading={
        <Text
          aria-hidden
          variant="title"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.symbol}
        >
          {currencySymbol}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  symbol: { paddingLeft: spacing.lg },
  input: { minHeight: 58, paddingLeft: 6, fontFamily: fonts.serif, fontSize: 30 },
});
