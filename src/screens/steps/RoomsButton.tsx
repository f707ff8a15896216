import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatBadgeCount } from '@/api/badgeCount';
import { Chip } from '@/components/Chip';
import { useRoomUnreadCount } from '@/features/rooms/queries';
import { UnreadBadge } from '@/features/rooms/UnreadBadge';

export function RoomsButton() {
  const { t } = useTranslation();
  const unreadCount = useRoomUnreadCount();
  const hasUnread = unreadCount > 0;
  return (
    <View>
      <Chip
        isSelected
        icon="chatbubbles-outline"
        label={t('rooms.open')}
        accessibilityLabel={
          hasUnread ? t('rooms.openWithUnread', { unread: formatBadgeCount(unreadCount) }) : undefined
        }
        onPress={() => router.push('/rooms')}
      />
      {hasUnread && (
        <View aria-hidden style={styles.badge}>
          <UnreadBadge count={unreadCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -3, right: -4, pointerEvents: 'none' } });
