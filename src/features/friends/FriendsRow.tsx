import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

import { useFriendRequests } from './queries';

export function FriendsRow() {
  const { t } = useTranslation();
  const requestCount = useFriendRequests().data?.incoming.length ?? 0;
  return (
    <ListRow
      icon="people-outline"
      title={t('friends.title')}
      subtitle={requestCount > 0 ? t('friends.newRequests', { count: requestCount }) : t('friends.rowHint')}
      onPress={() => router.push('/friends')}
    />
  );
}
