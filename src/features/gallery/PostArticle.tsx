import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LetterBody, PostDetail } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBlockText } from '@/features/drafts/elements';
import { LetterSheet } from '@/features/letters/LetterSheet';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { formatDate } from '@/i18n/format';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { getPostAuthorName, getPostOverline } from './postLabels';

interface PostArticleProps {
  post: Pick<PostDetail, 'kind' | 'author' | 'attribution' | 'title' | 'note' | 'body' | 'publishedAt'>;
  onPressAuthor?(authorId: string): void;
}

function getFirstLine({ elements: [element] }: LetterBody): string | undefined {
  const block = element?.kind === 'text' ? element.richText.blocks[0] : undefined;
  return block && getBlockText(block).trim();
}

/** All that is public of a post. The post view and the previews before publishing share it. */
export function PostArticle({ post, onPressAuthor }: PostArticleProps) {
  // Re-renders the labels when the language changes.
  useTranslation();
  const { author } = post;
  const byline = (
    <>
      {author && <UserAvatar user={author} size={36} />}
      <View style={styles.names}>
        <Text variant="control">{getPostAuthorName(post)}</Text>
        {!post.attribution && (
          <Text variant="caption" color="onSurfaceVariant">
            {formatDate(post.publishedAt, 'date')}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.article}>
      <View style={styles.titles}>
        <Text variant="overline" color="onSurfaceVariant">
          {getPostOverline(post)}
        </Text>
        {post.title && post.title !== getFirstLine(post.body) ? (
          <Text role="heading" variant="title">
            {post.title}
          </Text>
        ) : null}
      </View>
      {author && onPressAuthor ? (
        <Touchable role="link" onPress={() => onPressAuthor(author.id)} style={styles.byline}>
          {byline}
          <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
        </Touchable>
      ) : (
        <View style={author && styles.byline}>{byline}</View>
      )}
      {post.note ? <Text color="onSurfaceVariant">{post.note}</Text> : null}
      <LetterSheet body={post.body} postmarkDate={post.attribution ? undefined : post.publishedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.md },
  titles: { gap: spacing.xs },
  byline: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flexGrow: 1, flexShrink: 1 },
});
