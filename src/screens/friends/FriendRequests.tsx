import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/layout/ActionSheet';
import { SectionHeading } from '@/components/SectionHeading';
import { useAcceptFriendRequest, useDeleteFriendRequest, useFriendRequests } from '@/features/friends/queries';
import { useConfirmBlock } from '@/features/friends/useConfirmBlock';
import { UserRow } from '@/features/friends/UserRow';

export function FriendRequests() {
  const { t } = useTranslation();
  const { incoming = [], outgoing = [] } = useFriendRequests().data ?? {};
  const deleteRequest = useDeleteFriendRequest();

  return (
    <>
      {incoming.length > 0 && <SectionHeading title={t('friends.requests')} />}
      {incoming.map((user) => (
        <IncomingRequestRow key={user.id} user={user} />
      ))}
      {outgoing.length > 0 && <SectionHeading title={t('friends.sentRequests')} />}
      {outgoing.map((user) => (
        <UserRow
          key={user.id}
          user={user}
          subtitle={t('friends.pending')}
          trailing={
            <Button
              variant="outlined"
              isCompact
              label={t('friends.withdraw')}
              onPress={() => deleteRequest.mutate({ path: { user_id: user.id } })}
            />
          }
        />
      ))}
    </>
  );
}

function IncomingRequestRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const acceptRequest = useAcceptFriendRequest();
  const deleteRequest = useDeleteFriendRequest();
  const confirmBlock = useConfirmBlock();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const path = { user_id: user.id };

  return (
    <>
      <UserRow
        user={user}
        trailing={
          <View style={styles.actions}>
            <Button
              isCompact
              label={t('friends.accept')}
              isLoading={acceptRequest.isPending}
              onPress={() => acceptRequest.mutate({ path })}
            />
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('friends.declineOrBlock')}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={user.nickname}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t('friends.decline'),
              icon: 'close-circle-outline',
              onPress: () => deleteRequest.mutate({ path }),
            },
            { label: t('friends.block'), icon: 'ban-outline', isDestructive: true, onPress: () => confirmBlock(user) },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', alignItems: 'center', marginRight: -12 } });
