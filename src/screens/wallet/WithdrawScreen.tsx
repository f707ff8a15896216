import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { usePayoutAccount, useWallet } from '@/features/wallet/queries';

import { WithdrawalForm } from './WithdrawalForm';

export function WithdrawScreen() {
  const { t } = useTranslation();
  const wallet = useWallet();
  const payoutAccount = usePayoutAccount();

  return (
    <Screen>
      <TopBar title={t('money.withdraw.title')} />
      {wallet.data && payoutAccount.data !== undefined ? (
        <WithdrawalForm balanceCents={wallet.data.balanceCents} lastAccount={payoutAccount.data} />
      ) : (
        <QueryFallback query={wallet.data ? payoutAccount : wallet} />
      )}
    </Screen>
  );
}
