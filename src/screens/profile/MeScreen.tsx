import { useQueryClient } from '@tanstack/react-query';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { DraftsRow } from '@/features/drafts/DraftsRow';
import { FriendsRow } from '@/features/friends/FriendsRow';
import { IntimateAccountsRow } from '@/features/intimateAccounts/IntimateAccountsRow';
import { SuspensionNotice } from '@/features/moderation/SuspensionNotice';
import { OrdersRow } from '@/features/orders/OrdersRow';
import { useProfile } from '@/features/profile/queries';
import { StepsRow } from '@/features/steps/StepsRow';
import { WalletCard } from '@/features/wallet/WalletCard';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { ProfileHeader } from './ProfileHeader';
import { ProfileStatistics } from './ProfileStatistics';

export function MeScreen() {
  const queryClient = useQueryClient();
  const { data: profile } = useProfile();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));

  return (
    <Screen>
      <ScrollBody refreshControl={refreshControl}>
        {profile && <ProfileHeader profile={profile} />}
        <SuspensionNotice />
        <ProfileStatistics />
        <WalletCard opensWallet />
        <IntimateAccountsRow />
        <FriendsRow />
        <DraftsRow />
        <OrdersRow />
        <StepsRow />
      </ScrollBody>
    </Screen>
  );
}
