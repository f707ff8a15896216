import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IntimateAccountSummary } from '@/api/generated/types.gen';
import { Envelope } from '@/components/artwork/Envelope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ListRow } from '@/components/ListRow';
import { PaginatedList, usePageItems } from '@/components/PaginatedList';
import { AccountAvatar } from '@/features/intimateAccounts/AccountAvatar';
import { describeKind, getAccountName } from '@/features/intimateAccounts/labels';
import { useIntimateAccounts } from '@/features/intimateAccounts/queries';

const openNewAccount = () => router.push('/intimate-accounts/new');
const openActivate = () => router.push('/activate');

export function AccountListScreen() {
  const { t } = useTranslation();
  const accounts = useIntimateAccounts();
  const hasAccounts = usePageItems(accounts.data).length > 0;
  return (
    <Screen>
      <TopBar actions={<IconButton icon="add" label={t('intimate.create')} onPress={openNewAccount} />} />
      <PaginatedList
        query={accounts}
        header={<PageTitle title={t('intimate.title')} subtitle={t('intimate.subtitle')} />}
        renderItem={(account) => <AccountRow account={account} />}
        emptyState={
          <EmptyState
            picture={<Envelope width={168} />}
            title={t('intimate.emptyTitle')}
            message={t('intimate.emptyMessage')}
            action={{ label: t('intimate.createFirst'), onPress: openNewAccount }}
            secondaryAction={{ label: t('intimate.haveCode'), onPress: openActivate }}
          />
        }
      />
      {hasAccounts && (
        <BottomBar>
          <Button variant="tonal" icon="key-outline" label={t('intimate.haveCode')} onPress={openActivate} />
        </BottomBar>
      )}
    </Screen>
  );
}

function AccountRow({ account }: { account: IntimateAccountSummary }) {
  const { t } = useTranslation();
  const openStatus = account.otherParty ? t('intimate.shared') : t('intimate.notActivated');
  const details = [
    describeKind(account),
    t('intimate.entryCount', { count: account.entryCount }),
    account.isClosed ? t('intimate.closed') : openStatus,
  ];
  return (
    <ListRow
      leading={<AccountAvatar account={account} size={52} />}
      title={getAccountName(account)}
      subtitle={details.join(' · ')}
      onPress={() => router.push(`/intimate-accounts/${account.id}`)}
    />
  );
}
