import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import { usePageItems } from '@/components/PaginatedList';
import { SectionHeading } from '@/components/SectionHeading';
import type { RecipientSectionProps } from '@/features/composer/recipientSection';
import { useFriends } from '@/features/friends/queries';
import { UserAvatar } from '@/features/profile/UserAvatar';

/** Beyond this, friends are found by search, so that the sections below stay within reach. */
const MAX_LISTED_FRIENDS = 8;

export function FriendRecipients({ selected, onSelect, onClose }: RecipientSectionProps) {
  const { t } = useTranslation();
  const query = useFriends();
  const friends = usePageItems(query.data);
  const [searchText, setSearchText] = useState('');
  const matches = friends.filter(({ nickname }) => nickname.toLowerCase().includes(searchText.trim().toLowerCase()));

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching]);

  const openFriends = () => {
    onClose();
    router.push('/friends');
  };

  return (
    <>
      <SectionHeading title={t('composer.recipient.friends')} />
      {!query.data && <QueryFallback query={query} />}
      {friends.length > MAX_LISTED_FRIENDS && (
        <TextField
          label={t('composer.recipient.search')}
          isLabelHidden
          placeholder={t('composer.recipient.search')}
          hint={matches.length === 0 ? t('composer.recipient.noMatches') : undefined}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
      )}
      {matches.slice(0, MAX_LISTED_FRIENDS).map((friend) => (
        <ChoiceRow
          key={friend.id}
          leading={<UserAvatar user={friend} size={34} />}
          title={friend.nickname}
          isSelected={selected?.id === friend.id}
          onPress={() => onSelect({ kind: 'friend', id: friend.id, name: friend.nickname })}
        />
      ))}
      {query.data && friends.length === 0 && (
        <ListRow
          icon="person-add-outline"
          title={t('composer.recipient.addFriend')}
          subtitle={t('composer.recipient.addFriendHint')}
          onPress={openFriends}
        />
      )}
    </>
  );
}
