import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { ListRow } from '@/components/ListRow';
import { usePageItems } from '@/components/PaginatedList';
import { useFriends } from '@/features/friends/queries';
import { UserAvatar } from '@/features/profile/UserAvatar';

interface FriendChecklistProps {
  selectedIds: string[];
  excludedIds?: string[];
  onChange(selectedIds: string[]): void;
  /** Runs before the Add a friend screen opens, so that a sheet can close. */
  onNavigate?(): void;
}

export function FriendChecklist({ selectedIds, excludedIds = [], onChange, onNavigate }: FriendChecklistProps) {
  const { t } = useTranslation();
  const friendsQuery = useFriends();
  const friends = usePageItems(friendsQuery.data).filter(({ id }) => !excludedIds.includes(id));
  if (!friendsQuery.data) return <QueryFallback query={friendsQuery} />;

  const toggleFriend = (friendId: string) =>
    onChange(selectedIds.includes(friendId) ? selectedIds.filter((id) => id !== friendId) : [...selectedIds, friendId]);

  const openAddFriend = () => {
    onNavigate?.();
    router.push('/friends/add');
  };

  return (
    <View>
      {friends.length === 0 && (
        <ListRow
          icon="person-add-outline"
          title={t('friends.add')}
          subtitle={t('rooms.noFriendsToAdd')}
          onPress={openAddFriend}
        />
      )}
      {friends.map((friend) => (
        <ChoiceRow
          key={friend.id}
          role="checkbox"
          title={friend.nickname}
          leading={<UserAvatar user={friend} size={36} />}
          isSelected={selectedIds.includes(friend.id)}
          onPress={() => toggleFriend(friend.id)}
        />
      ))}
      {friendsQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('rooms.moreFriends')}
          isLoading={friendsQuery.isFetchingNextPage}
          onPress={() => void friendsQuery.fetchNextPage()}
        />
      )}
    </View>
  );
}
