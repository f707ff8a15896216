import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { BottomBar } from '@/components/layout/BottomBar';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';

interface PaymentBarProps extends Pick<ButtonProps, 'isLoading' | 'isDisabled' | 'onPress'> {
  amountCents: number;
  errorMessage?: string;
}

export function PaymentBar({ amountCents, errorMessage, ...buttonProps }: PaymentBarProps) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <BottomBar>
      <FieldMessage error={errorMessage} />
      <Button label={`${t('money.payment.continue')} · ${formatMoney(amountCents)}`} {...buttonProps} />
    </BottomBar>
  );
}
