import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { useRooms } from '@/features/rooms/queries';
import { WalkArtwork } from '@/features/steps/WalkArtwork';
import { useNow } from '@/services/clock';

import { RoomRow } from './RoomRow';

const openNewRoom = () => router.push('/rooms/new');

export function RoomsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const rooms = useRooms();
  return (
    <Screen>
      <TopBar actions={<IconButton icon="add" label={t('rooms.create')} onPress={openNewRoom} />} />
      <PaginatedList
        query={rooms}
        header={<PageTitle title={t('rooms.title')} subtitle={t('rooms.subtitle')} />}
        renderItem={(room) => <RoomRow room={room} now={now} />}
        emptyState={
          <EmptyState
            picture={<WalkArtwork />}
            title={t('rooms.emptyTitle')}
            message={t('rooms.emptyMessage')}
            action={{ label: t('rooms.createFirst'), onPress: openNewRoom }}
          />
        }
      />
    </Screen>
  );
}
