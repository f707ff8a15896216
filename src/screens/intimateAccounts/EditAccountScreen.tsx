import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IntimateAccountDetail, IntimateAccountKind } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useIntimateAccount, useUpdateIntimateAccount } from '@/features/intimateAccounts/queries';

import { AccountForm } from './AccountForm';

/** After activation, the only change of kind is from future child to child. */
function listKindsAfterActivation({ kind }: IntimateAccountDetail): IntimateAccountKind[] {
  return kind === 'futureChild' ? ['child', 'futureChild'] : [];
}

export function EditAccountScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useIntimateAccount(id);
  const updateAccount = useUpdateIntimateAccount();
  const account = query.data;

  return (
    <Screen>
      <TopBar title={t('intimate.form.editTitle')} />
      {account ? (
        <AccountForm
          defaultValues={{ kind: account.kind, name: account.name, dueDate: account.dueDate }}
          kinds={account.otherParty ? listKindsAfterActivation(account) : undefined}
          submitLabel={t('common.save')}
          mutation={updateAccount}
          onSubmit={(body) => updateAccount.mutate({ path: { account_id: id }, body })}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
