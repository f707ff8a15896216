import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { invalidateTags } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { IconButton } from '@/components/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { getAccountName } from '@/features/intimateAccounts/labels';
import { useIntimateAccount, useTimeline } from '@/features/intimateAccounts/queries';
import { StampImage } from '@/features/stationery/StampImage';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useNow } from '@/services/clock';

import { AccountHeader } from './AccountHeader';
import { AccountMenu } from './AccountMenu';
import { AccountNotices } from './AccountNotices';
import { ActivationCodeSheet } from './ActivationCodeSheet';
import { AddEntrySheet } from './AddEntrySheet';
import { PartnerCard } from './PartnerCard';
import { TimelineRow } from './TimelineRow';

export function AccountScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useIntimateAccount(id);
  const timeline = useTimeline(id);
  const [openSheet, setOpenSheet] = useState<'code' | 'addEntry' | null>(null);
  const account = query.data;

  // Opening, scheduling or deleting a letter on another screen changes this one without invalidating its tag.
  const queryClient = useQueryClient();
  const refetchAccount = () => invalidateTags(queryClient, ['intimateAccounts']);
  useRefetchOnFocus(refetchAccount);

  // An undone activation ends the holder's access while the account is still cached.
  if (!account || getErrorCode(query.error) === 'not_found') {
    return (
      <Screen>
        <TopBar />
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const openCodeSheet = () => setOpenSheet('code');
  const closeSheet = () => setOpenSheet(null);
  const isActivated = account.otherParty !== null;
  // The sheet closes when the other phone uses its code.
  if (isActivated && openSheet === 'code') closeSheet();

  return (
    <Screen>
      <TopBar
        actions={
          <>
            {!isActivated && (
              <IconButton icon="qr-code-outline" label={t('intimate.code.title')} onPress={openCodeSheet} />
            )}
            <AccountMenu account={account} />
          </>
        }
      />
      <PaginatedList
        query={{ ...timeline, refetch: refetchAccount }}
        getItemType={(entry) => entry.kind}
        renderItem={(entry) => <TimelineRow account={account} entry={entry} now={now} />}
        header={
          <>
            {account.kind === 'partner' ? (
              <PartnerCard account={account} onInvite={openCodeSheet} />
            ) : (
              <AccountHeader account={account} now={now} />
            )}
            <AccountNotices account={account} />
          </>
        }
        emptyState={
          <EmptyState
            picture={<StampImage stamp="kite" width={72} />}
            title={t('intimate.detail.emptyTitle')}
            message={
              account.isClosed ? undefined : t('intimate.detail.emptyMessage', { name: getAccountName(account) })
            }
          />
        }
      />
      {!account.isClosed && (
        <BottomBar>
          <Button icon="add" label={t('intimate.entry.add')} onPress={() => setOpenSheet('addEntry')} />
        </BottomBar>
      )}
      {openSheet === 'code' && <ActivationCodeSheet account={account} onClose={closeSheet} />}
      {openSheet === 'addEntry' && <AddEntrySheet account={account} onClose={closeSheet} />}
    </Screen>
  );
}
