import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostSummary } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { StampImage } from '@/features/stationery/StampImage';
import { formatRelativeTime } from '@/i18n/format';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '@/theme';

import { PostCounts } from './PostCounts';
import { getPostAuthorName, getPostOverline } from './postLabels';
import { openAuthor } from './routes';

interface PostCardProps {
  post: PostSummary;
  now: Date;
  /** Set on an author's own page, where the name would repeat on every card. */
  isAuthorHidden?: boolean;
}

export function PostCard({ post, now, isAuthorHidden }: PostCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPost = () => router.push(`/posts/${post.id}`);
  const linkedAuthor = isAuthorHidden ? null : post.author;
  const byline = [
    !isAuthorHidden && getPostAuthorName(post),
    !post.attribution && formatRelativeTime(post.publishedAt, now),
  ];
  const excerpt = post.excerpt || (post.title ? '' : t('gallery.wordlessExcerpt'));

  return (
    <View style={styles.card}>
      <Touchable onPress={openPost} style={styles.summary}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="overline" color={post.isUnderReview ? 'tertiary' : 'onSurfaceVariant'} numberOfLines={2}>
              {post.isUnderReview ? t('moderation.underReview') : getPostOverline(post)}
            </Text>
            {post.title ? (
              <Text variant="title" numberOfLines={3} style={styles.title}>
                {post.title}
              </Text>
            ) : null}
          </View>
          <StampImage stamp={post.stamp} width={44} />
        </View>
        {excerpt ? (
          <Text variant="excerpt" numberOfLines={3}>
            {excerpt}
          </Text>
        ) : null}
      </Touchable>
      <View style={styles.footer}>
        <Touchable
          role="link"
          onPress={linkedAuthor ? () => openAuthor(linkedAuthor.id) : openPost}
          style={styles.byline}
        >
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {byline.filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        <PostCounts post={post} onPressComments={openPost} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: spacing.lg, borderRadius: radii.paper, backgroundColor: colors.surface, boxShadow: shadows.paper },
  summary: { gap: 6, paddingTop: 18, paddingHorizontal: spacing.gutter },
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  title: { fontSize: 22, lineHeight: 28 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  byline: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
