import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

import { getAccountName } from './labels';
import { useOpenIntimateAccounts } from './queries';

const MAX_LISTED_NAMES = 3;

export function IntimateAccountsRow() {
  const { t } = useTranslation();
  const names = useOpenIntimateAccounts().slice(0, MAX_LISTED_NAMES).map(getAccountName);
  return (
    <ListRow
      icon="heart-circle-outline"
      title={t('intimate.title')}
      subtitle={names.join(t('intimate.listSeparator')) || t('intimate.rowHint')}
      onPress={() => router.push('/intimate-accounts')}
    />
  );
}
