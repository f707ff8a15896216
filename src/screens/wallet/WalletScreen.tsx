import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { SectionHeading } from '@/components/SectionHeading';
import { RedEnvelopeArtwork } from '@/features/redEnvelopes/RedEnvelopeArtwork';
import { useWallet, useWalletEntries } from '@/features/wallet/queries';
import { WalletCard } from '@/features/wallet/WalletCard';
import { useNow } from '@/services/clock';

import { ClaimableRewards } from './ClaimableRewards';
import { WalletEntryRow } from './WalletEntryRow';

export function WalletScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const wallet = useWallet();
  const entries = useWalletEntries();
  const hasEntries = Boolean(entries.data?.pages[0]?.items.length);

  return (
    <Screen>
      <TopBar />
      <PaginatedList
        query={{ ...entries, refetch: () => Promise.all([wallet.refetch(), entries.refetch()]) }}
        renderItem={(entry) => <WalletEntryRow entry={entry} now={now} />}
        header={
          <>
            <PageTitle title={t('money.wallet.title')} subtitle={t('money.wallet.subtitle')} />
            <WalletCard />
            <ClaimableRewards />
            {hasEntries && <SectionHeading title={t('money.wallet.history')} />}
          </>
        }
        emptyState={
          <EmptyState
            picture={<RedEnvelopeArtwork width={92} />}
            title={t('money.wallet.emptyTitle')}
            message={t('money.wallet.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
