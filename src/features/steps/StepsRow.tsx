import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useRoomUnreadCount } from '@/features/rooms/queries';
import { UnreadBadge } from '@/features/rooms/UnreadBadge';

import { useStepReading } from './queries';
import { getTodayStepCount } from './stepReading';

export function StepsRow() {
  const { t } = useTranslation();
  const { data: reading } = useStepReading();
  const unreadCount = useRoomUnreadCount();
  return (
    <ListRow
      icon="footsteps-outline"
      title={t('steps.title')}
      subtitle={
        reading?.status === 'granted' ? t('steps.rowToday', { count: getTodayStepCount(reading) }) : t('steps.rowHint')
      }
      trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} /> : undefined}
      onPress={() => router.push('/steps')}
    />
  );
}
