import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useConfirmDiscard } from '@/components/feedback/useConfirmDiscard';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useMarkRoomRead, useRoom, useRoomMessages } from '@/features/rooms/queries';

import { Chat } from './Chat';
import { MemberStrip } from './MemberStrip';

export function RoomScreen() {
  const { t } = useTranslation();
  const { id: roomId } = useLocalSearchParams<{ id: string }>();
  const { data: room } = useRoom(roomId);
  const history = useRoomMessages(roomId);
  const { mutate: markRead } = useMarkRoomRead();
  const isFocused = useIsFocused();
  const [isDirty, setIsDirty] = useState(false);
  const isReadable = history.data !== undefined && getErrorCode(history.error) !== 'not_found';
  const newestSequence = history.data?.pages[0]?.items[0]?.sequence;

  useConfirmDiscard(isDirty && isFocused && isReadable);

  useEffect(() => {
    if (isFocused && newestSequence) markRead({ path: { room_id: roomId }, body: { sequence: newestSequence } });
  }, [isFocused, markRead, newestSequence, roomId]);

  if (!isReadable) {
    return (
      <Screen>
        <TopBar title={room?.name} />
        <QueryFallback query={history} />
      </Screen>
    );
  }
  const openDetails = () => router.push(`/rooms/${roomId}/details`);
  return (
    <Screen>
      <TopBar
        title={room?.name}
        actions={<IconButton icon="people-outline" label={t('rooms.details')} onPress={openDetails} />}
      />
      {room && <MemberStrip members={room.members} />}
      <Chat roomId={roomId} history={history} onDirtyChange={setIsDirty} />
    </Screen>
  );
}
