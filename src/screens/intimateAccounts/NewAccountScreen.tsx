import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useCreateIntimateAccount } from '@/features/intimateAccounts/queries';
import { useSuggestSecondContact } from '@/features/intimateAccounts/useSuggestSecondContact';

import { AccountForm } from './AccountForm';

export function NewAccountScreen() {
  const { t } = useTranslation();
  const createAccount = useCreateIntimateAccount();
  const suggestSecondContact = useSuggestSecondContact();

  return (
    <Screen>
      <TopBar title={t('intimate.create')} />
      <AccountForm
        defaultValues={{ kind: 'partner', name: '', dueDate: null }}
        submitLabel={t('intimate.form.submit')}
        mutation={createAccount}
        nextPath={createAccount.data && `/intimate-accounts/${createAccount.data.id}`}
        onSubmit={(body) => createAccount.mutate({ body }, { onSuccess: ({ kind }) => suggestSecondContact(kind) })}
      />
    </Screen>
  );
}
