import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostSummary } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { useSetLike } from './useSetLike';

interface PostCountsProps {
  post: PostSummary;
  onPressComments(): void;
}

/** The like button and the comment button, each with its count. */
export function PostCounts({ post, onPressComments }: PostCountsProps) {
  const { t } = useTranslation();
  const setLike = useSetLike();

  const toggleLike = () => {
    playHaptic('selection');
    setLike.mutate({ postId: post.id, isLiked: !post.isLiked });
  };

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={post.isLiked}
        aria-label={t('gallery.likeLabel', { count: post.likeCount })}
        onPress={toggleLike}
        style={styles.button}
      >
        <Icon
          name={post.isLiked ? 'heart' : 'heart-outline'}
          size={20}
          color={post.isLiked ? 'tertiary' : 'onSurfaceVariant'}
        />
        <Text variant="caption" color="onSurfaceVariant">
          {formatNumber(post.likeCount)}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('gallery.commentCount', { count: post.commentCount })}
        onPress={onPressComments}
        style={styles.button}
      >
        <Icon name="chatbubble-outline" size={18} color="onSurfaceVariant" />
        <Text variant="caption" color="onSurfaceVariant">
          {formatNumber(post.commentCount)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
