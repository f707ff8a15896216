import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { useBlockedUsers, useUnblockUser } from '@/features/friends/queries';
import { UserRow } from '@/features/friends/UserRow';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const unblockUser = useUnblockUser();
  return (
    <Screen>
      <TopBar />
      <PaginatedList
        query={blockedUsers}
        header={<PageTitle title={t('friends.blockedTitle')} subtitle={t('friends.blockedSubtitle')} />}
        emptyState={
          <EmptyState
            picture="shield-checkmark-outline"
            title={t('friends.noBlocked')}
            message={t('friends.noBlockedMessage')}
          />
        }
        renderItem={(user) => (
          <UserRow
            user={user}
            trailing={
              <Button
                variant="outlined"
                isCompact
                label={t('friends.unblock')}
                onPress={() => unblockUser.mutate({ path: { user_id: user.id } })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
