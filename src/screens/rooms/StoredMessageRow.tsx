import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomMessageView } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UnderReviewNotice } from '@/features/moderation/UnderReviewNotice';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useUserId } from '@/features/session/useUserId';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';

import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 30;

interface StoredMessageRowProps {
  message: RoomMessageView;
  dayHeading?: string;
  isFirstOfGroup: boolean;
  onOpenMenu(): void;
}

export function StoredMessageRow({ message, dayHeading, isFirstOfGroup, onOpenMenu }: StoredMessageRowProps) {
  const { t } = useTranslation();
  const isOwn = message.author.id === useUserId();
  const time = formatDate(message.createdAt, 'time');

  return (
    <View>
      {dayHeading && (
        <Text role="heading" variant="overline" color="onSurfaceVariant" align="center" style={styles.day}>
          {dayHeading}
        </Text>
      )}
      {isFirstOfGroup && (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          align={isOwn ? 'right' : 'left'}
          style={styles.byline}
        >
          {isOwn ? time : `${getDisplayName(message.author)} · ${time}`}
        </Text>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        <View style={styles.avatar}>
          {isFirstOfGroup && !isOwn && <UserAvatar user={message.author} size={AVATAR_SIZE} />}
        </View>
        <Touchable
          accessibilityHint={t('rooms.messageOptions')}
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
          style={styles.bubble}
        >
          <MessageBubble text={message.text} isOwn={isOwn} />
        </Touchable>
      </View>
      {message.isUnderReview && <UnderReviewNotice style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: spacing.gutter },
  byline: { marginTop: spacing.md, marginLeft: AVATAR_SIZE + spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: { maxWidth: '80%' },
  notice: { marginTop: spacing.xs },
});
