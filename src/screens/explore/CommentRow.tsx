import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostComment } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openAuthor } from '@/features/gallery/routes';
import { UnderReviewNotice } from '@/features/moderation/UnderReviewNotice';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { formatRelativeTime } from '@/i18n/format';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

const AVATAR_SIZE = 28;

interface CommentRowProps {
  comment: PostComment;
  now: Date;
  onOpenMenu(comment: PostComment): void;
}

export function CommentRow({ comment, now, onOpenMenu }: CommentRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getDisplayName(comment.author);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Touchable role="link" onPress={() => openAuthor(comment.author.id)} style={styles.author}>
          <UserAvatar user={comment.author} size={AVATAR_SIZE} />
          <Text variant="caption" color="onSurfaceVariant" style={styles.name}>
            <Text variant="control">{name}</Text> · {formatRelativeTime(comment.createdAt, now)}
          </Text>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="onSurfaceVariant"
          label={t('gallery.commentActions', { name })}
          onPress={() => onOpenMenu(comment)}
        />
      </View>
      <View style={styles.body}>
        <Text>{comment.text}</Text>
        {comment.isUnderReview && <UnderReviewNotice />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: spacing.xs, paddingBottom: 14, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  heading: { flexDirection: 'row', marginRight: -spacing.md },
  author: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  body: { gap: spacing.sm, marginTop: -spacing.xs, paddingLeft: AVATAR_SIZE + spacing.md },
}));
