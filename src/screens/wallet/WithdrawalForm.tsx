import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { describeError } from '@/api/errors';
import { MAX_PAYOUT_ACCOUNT_CHARACTERS, MAX_WITHDRAWAL_CENTS } from '@/api/generated/limits';
import type { PayoutAccount } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/textSchema';
import { useFormExit } from '@/components/form/useFormExit';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { formatAmountInput } from '@/features/wallet/amount';
import { AmountField } from '@/features/wallet/AmountField';
import { createAmountSchema } from '@/features/wallet/amountSchema';
import { useCreateWithdrawal } from '@/features/wallet/queries';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

interface WithdrawalFormProps {
  balanceCents: number;
  lastAccount: PayoutAccount | null;
}

export function WithdrawalForm({ balanceCents, lastAccount }: WithdrawalFormProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const formatMoney = useFormatMoney();
  const { getId } = useIdempotencyKey();
  const { mutate, isPending, isSuccess, error } = useCreateWithdrawal();

  const maxCents = Math.min(balanceCents, MAX_WITHDRAWAL_CENTS);
  const schema = z.object({
    amount: createAmountSchema(maxCents, t('money.withdraw.tooLarge', { amount: formatMoney(maxCents) })),
    accountName: createTextSchema(MAX_PAYOUT_ACCOUNT_CHARACTERS),
    accountNumber: createTextSchema(MAX_PAYOUT_ACCOUNT_CHARACTERS),
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', accountName: '', accountNumber: '', ...lastAccount },
  });

  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  const submitWithdrawal = handleSubmit(async ({ amount: amountCents, ...account }) => {
    const amount = formatMoney(amountCents);
    const isConfirmed = await confirm({
      title: t('money.withdraw.confirmTitle', { amount }),
      message: t('money.withdraw.confirmMessage', account),
      confirmLabel: t('money.withdraw.confirm', { amount }),
    });
    if (!isConfirmed) return;
    const request = { amountCents, ...account };
    mutate(
      { body: { id: getId(request), ...request } },
      { onSuccess: () => showToast(t('money.withdraw.started', { amount })) },
    );
  });

  return (
    <>
      <ScrollBody contentContainerStyle={styles.fields}>
        <View style={styles.amount}>
          <AmountField control={control} name="amount" />
          <View style={styles.chips}>
            <Chip
              label={t('money.withdraw.all', { amount: formatMoney(maxCents) })}
              onPress={() => setValue('amount', formatAmountInput(maxCents), { shouldValidate: true })}
            />
          </View>
        </View>
        <FormTextField
          control={control}
          name="accountName"
          label={t('money.withdraw.accountName')}
          autoComplete="name"
        />
        <FormTextField
          control={control}
          name="accountNumber"
          label={t('money.withdraw.accountNumber')}
          hint={t('money.withdraw.accountHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollBody>
      <BottomBar>
        <FieldMessage error={error ? describeError(error) : undefined} />
        <Button
          label={t('money.withdraw.review')}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={submitWithdrawal}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  amount: { gap: spacing.xs },
  chips: { flexDirection: 'row' },
});
