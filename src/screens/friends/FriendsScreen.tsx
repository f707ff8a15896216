import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList, usePageItems } from '@/components/PaginatedList';
import { SectionHeading } from '@/components/SectionHeading';
import { useFriends } from '@/features/friends/queries';
import { UserRow } from '@/features/friends/UserRow';

import { FriendMenu } from './FriendMenu';
import { FriendRequests } from './FriendRequests';

const openAddFriend = () => router.push('/friends/add');

export function FriendsScreen() {
  const { t } = useTranslation();
  const friends = useFriends();
  const hasFriends = usePageItems(friends.data).length > 0;
  const [selectedFriend, setSelectedFriend] = useState<UserSummary | null>(null);

  return (
    <Screen>
      <TopBar
        actions={<IconButton icon="person-add-outline" size={22} label={t('friends.add')} onPress={openAddFriend} />}
      />
      <PaginatedList
        query={friends}
        header={
          <>
            <PageTitle title={t('friends.title')} subtitle={t('friends.subtitle')} />
            <FriendRequests />
            {hasFriends && <SectionHeading title={t('friends.yourFriends')} />}
          </>
        }
        renderItem={(friend) => <UserRow user={friend} onPress={() => setSelectedFriend(friend)} />}
        emptyState={
          <EmptyState
            picture={<Bird size={112} />}
            title={t('friends.emptyTitle')}
            message={t('friends.emptyMessage')}
            action={{ label: t('friends.showMyId'), onPress: openAddFriend }}
          />
        }
      />
      <FriendMenu friend={selectedFriend} onClose={() => setSelectedFriend(null)} />
    </Screen>
  );
}
