import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MAX_ENVELOPE_CENTS, MAX_ENVELOPE_SHARES, MAX_GREETING_CHARACTERS } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormTextField } from '@/components/form/FormTextField';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { type OrderItem, usePlaceOrder } from '@/features/payments/usePlaceOrder';
import { formatAmountInput, parseAmount } from '@/features/wallet/amount';
import { AmountField } from '@/features/wallet/AmountField';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { spacing } from '@/theme';

import { createEnvelopeSchema, type EnvelopeTerms } from './envelopeForm';
import { getGreeting } from './envelopeStatus';
import { RedEnvelopeArtwork } from './RedEnvelopeArtwork';
import { ShareCountField } from './ShareCountField';

const PRESET_CENTS = [520, 888, 1314, 6600, MAX_ENVELOPE_CENTS];
const MIN_WINDOW_HEIGHT_FOR_ARTWORK = 700;

interface RedEnvelopeSheetProps {
  /** Says who may claim the envelope, and for how long. */
  hint: string;
  isReward?: boolean;
  /** The number of users who may claim. Above 1, the sheet offers random shares. */
  claimantCount?: number;
  createItem(terms: EnvelopeTerms): OrderItem;
  onClose(): void;
}

export function RedEnvelopeSheet({
  hint,
  isReward = false,
  claimantCount = 1,
  createItem,
  onClose,
}: RedEnvelopeSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { placeOrder, isPending, isDisabled, errorMessage } = usePlaceOrder({ onCreated: onClose });
  const maxShareCount = Math.min(claimantCount, MAX_ENVELOPE_SHARES);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createEnvelopeSchema(formatMoney)),
    defaultValues: { amount: '', greeting: '', shareCount: maxShareCount },
  });
  const [amount, greeting, shareCount] = useWatch({ control, name: ['amount', 'greeting', 'shareCount'] });
  const { cents } = parseAmount(amount, MAX_ENVELOPE_CENTS);
  const continueLabel = t('money.payment.continue');

  return (
    <BottomSheet
      title={t('money.kinds.envelope')}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={isDisabled ? t('common.offlineError') : errorMessage} />
          <Button
            label={cents ? `${continueLabel} · ${formatMoney(cents)}` : continueLabel}
            isLoading={isPending}
            isDisabled={isDisabled}
            onPress={handleSubmit((terms) => placeOrder(createItem(terms)))}
          />
        </>
      }
    >
      {height >= MIN_WINDOW_HEIGHT_FOR_ARTWORK && !isKeyboardVisible && (
        <RedEnvelopeArtwork width={140} greeting={getGreeting({ greeting: greeting.trim(), isReward })} />
      )}
      <View>
        <AmountField control={control} name="amount" />
        <View role="radiogroup" style={styles.presets}>
          {PRESET_CENTS.map((presetCents) => (
            <Chip
              key={presetCents}
              role="radio"
              label={formatMoney(presetCents).replace(/\.00$/, '')}
              isSelected={presetCents === cents}
              onPress={() => setValue('amount', formatAmountInput(presetCents), { shouldValidate: true })}
            />
          ))}
        </View>
      </View>
      {maxShareCount > 1 && (
        <ShareCountField
          value={shareCount}
          maxValue={maxShareCount}
          onChange={(value) => setValue('shareCount', value)}
        />
      )}
      <FormTextField
        control={control}
        name="greeting"
        label={t('money.envelope.greeting')}
        placeholder={getGreeting({ greeting: '', isReward })}
        characterLimit={MAX_GREETING_CHARACTERS}
      />
      <FieldMessage hint={hint} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: spacing.xs },
});
