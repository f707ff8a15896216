import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ROOM_MEMBERS } from '@/api/generated/limits';
import type { RoomDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { useAddRoomMembers } from '@/features/rooms/queries';

import { FriendChecklist } from './FriendChecklist';

export function AddMembersSheet({ room, onClose }: { room: RoomDetail; onClose(): void }) {
  const { t } = useTranslation();
  const [friendIds, setFriendIds] = useState<string[]>([]);
  const addMembers = useAddRoomMembers();
  const isOverLimit = room.members.length + friendIds.length > MAX_ROOM_MEMBERS;

  const footer = (
    <>
      <FieldMessage
        hint={t('rooms.historyHint')}
        error={isOverLimit ? t('errors.room_full', { limit: MAX_ROOM_MEMBERS }) : undefined}
      />
      <Button
        label={t('rooms.addSelected')}
        isDisabled={friendIds.length === 0 || isOverLimit}
        isLoading={addMembers.isPending}
        onPress={() => addMembers.mutate({ path: { room_id: room.id }, body: { friendIds } }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <BottomSheet title={t('rooms.addFriends')} onClose={onClose} footer={footer}>
      <FriendChecklist
        selectedIds={friendIds}
        excludedIds={room.members.map(({ user }) => user.id)}
        onChange={setFriendIds}
        onNavigate={onClose}
      />
    </BottomSheet>
  );
}
