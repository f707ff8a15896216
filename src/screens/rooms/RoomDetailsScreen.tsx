import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomDetail, RoomMemberView } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useLeaveRoom, useRoom } from '@/features/rooms/queries';
import { useUserId } from '@/features/session/useUserId';
import { StepCountText } from '@/features/steps/StepCountText';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { sumBy } from '@/lib/numbers';

import { AddMembersSheet } from './AddMembersSheet';
import { RenameRoomSheet } from './RenameRoomSheet';

export function RoomDetailsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const room = useRoom(id);
  const refreshControl = useRefreshControl(room.refetch);
  return (
    <Screen>
      <TopBar title={t('rooms.details')} />
      <ScrollBody refreshControl={refreshControl}>
        {room.data ? <RoomDetails room={room.data} /> : <QueryFallback query={room} />}
      </ScrollBody>
    </Screen>
  );
}

function RoomDetails({ room }: { room: RoomDetail }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const leaveRoom = useLeaveRoom();
  const [openSheet, setOpenSheet] = useState<'addMembers' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const totalSteps = t('rooms.totalSteps', { count: sumBy(room.members, (member) => member.stepCount ?? 0) });

  const confirmLeave = async () => {
    const isConfirmed = await confirm({
      title: t('rooms.leaveTitle', { name: room.name }),
      message: t('rooms.leaveMessage'),
      confirmLabel: t('rooms.leaveAction'),
      isDestructive: true,
    });
    if (isConfirmed) leaveRoom.mutate({ path: { room_id: room.id } }, { onSuccess: () => router.dismissTo('/rooms') });
  };

  return (
    <>
      <PageTitle
        title={room.name}
        subtitle={`${t('rooms.memberCount', { count: room.members.length })} · ${totalSteps}`}
      />
      <SectionHeading title={t('rooms.membersToday')} />
      {room.members.map((member) => (
        <MemberRow key={member.user.id} member={member} />
      ))}
      <SectionHeading title={t('rooms.manage')} />
      <ListRow icon="person-add-outline" title={t('rooms.addFriends')} onPress={() => setOpenSheet('addMembers')} />
      <ListRow icon="pencil-outline" title={t('rooms.rename')} onPress={() => setOpenSheet('rename')} />
      <ListRow icon="exit-outline" color="error" title={t('rooms.leave')} trailing={null} onPress={confirmLeave} />
      {openSheet === 'addMembers' && <AddMembersSheet room={room} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameRoomSheet room={room} onClose={closeSheet} />}
    </>
  );
}

function MemberRow({ member: { user, stepCount } }: { member: RoomMemberView }) {
  const { t } = useTranslation();
  const isOwn = user.id === useUserId();
  return (
    <ListRow
      title={isOwn ? t('common.you') : getDisplayName(user)}
      leading={<UserAvatar user={user} size={36} />}
      trailing={
        stepCount === null ? (
          <Text variant="caption" color="onSurfaceVariant">
            {t('rooms.noSteps')}
          </Text>
        ) : (
          <StepCountText stepCount={stepCount} isOwn={isOwn} />
        )
      }
    />
  );
}
