import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomSummary } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDisplayName } from '@/features/profile/displayName';
import { UnreadBadge } from '@/features/rooms/UnreadBadge';
import { useUserId } from '@/features/session/useUserId';
import { formatListDate } from '@/i18n/format';
import { createThemedStyles, radii, spacing } from '@/theme';

export function RoomRow({ room, now }: { room: RoomSummary; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useUserId();
  const { lastMessage, unreadCount } = room;
  const preview = lastMessage
    ? t('rooms.lastMessage', {
        name: lastMessage.author.id === userId ? t('common.you') : getDisplayName(lastMessage.author),
        text: lastMessage.text,
      })
    : t('rooms.memberCount', { count: room.memberCount });

  return (
    <Touchable onPress={() => router.push(`/rooms/${room.id}`)} style={styles.row}>
      <View style={styles.disc}>
        <Icon name="footsteps-outline" color="primary" />
      </View>
      <View style={styles.labels}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.mainText}>
            {room.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatListDate(lastMessage?.createdAt ?? room.lastActivityAt, now)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={unreadCount > 0 ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={1} style={styles.mainText}>
            {preview}
          </Text>
          {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  labels: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainText: { flex: 1 },
}));
