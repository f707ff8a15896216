import { router } from 'expo-router';
import { useEffect } from 'react';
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
  const createdId = createAccount.data?.id;

  // An effect runs after the form has stopped guarding against leaving.
  useEffect(() => {
    if (createdId) router.replace(`/intimate-accounts/${createdId}`);
  }, [createdId]);

  return (
    <Screen>
      <TopBar title={t('intimate.create')} />
      <AccountForm
        defaultValues={{ kind: 'partner', name: '', dueDate: null }}
        submitLabel={t('intimate.form.submit')}
        mutation={createAccount}
        onSubmit={(body) => createAccount.mutate({ body }, { onSuccess: ({ kind }) => suggestSecondContact(kind) })}
      />
    </Screen>
  );
}
