import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import type { PostComment, PostDetail } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useConfirmDiscard } from '@/components/feedback/useConfirmDiscard';
import { MessageBar } from '@/components/form/MessageBar';
import { usePageItems, usePaginationProps } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import { PostArticle } from '@/features/gallery/PostArticle';
import { PostCounts } from '@/features/gallery/PostCounts';
import { useComments, useCreateComment } from '@/features/gallery/queries';
import { openAuthor } from '@/features/gallery/routes';
import { UnderReviewNotice } from '@/features/moderation/UnderReviewNotice';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useNow } from '@/services/clock';
import { createThemedStyles, spacing } from '@/theme';

import { CommentRow } from './CommentRow';
import { useCommentMenu } from './useCommentMenu';

interface PostThreadProps {
  post: PostDetail;
  refetchPost(): Promise<unknown>;
}

/** The letter above its comments. PaginatedList would remount the letter, and stop its media, at the first comment. */
export function PostThread({ post, refetchPost }: PostThreadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const query = useComments(post.id);
  const comments = usePageItems(query.data);
  const paginationProps = usePaginationProps(query);
  const createComment = useCreateComment();
  const { getId, resetId } = useIdempotencyKey();
  const { openMenu, menuSheets } = useCommentMenu();
  const refreshControl = useRefreshControl(() => Promise.all([refetchPost(), query.refetch()]));
  const [isDirty, setIsDirty] = useState(false);
  useConfirmDiscard(isDirty);

  const isPostedCommentFirst = createComment.isSuccess && comments[0]?.id === createComment.data.id;
  useEffect(() => {
    if (isPostedCommentFirst) void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
  }, [isPostedCommentFirst]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} now={now} onOpenMenu={openMenu} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {post.isUnderReview && <UnderReviewNotice style={styles.notice} />}
            <PostArticle post={post} onPressAuthor={openAuthor} />
            <View style={styles.commentsHeading}>
              <Text role="heading" variant="heading">
                {t('gallery.comments')}
              </Text>
              <PostCounts post={post} onPressComments={() => inputRef.current?.focus()} />
            </View>
          </>
        }
        ListEmptyComponent={
          query.data ? (
            <Text color="onSurfaceVariant" align="center" style={styles.emptyMessage}>
              {t('gallery.noComments')}
            </Text>
          ) : (
            <QueryFallback query={query} />
          )
        }
        {...paginationProps}
      />
      <MessageBar
        label={t('gallery.commentField')}
        sendLabel={t('gallery.sendComment')}
        inputRef={inputRef}
        onDirtyChange={setIsDirty}
        onSend={(text) =>
          createComment.mutateAsync({ path: { post_id: post.id }, body: { id: getId(text), text } }).then(resetId)
        }
      />
      {menuSheets}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  notice: { marginBottom: spacing.lg },
  commentsHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  emptyMessage: { paddingVertical: spacing.xl },
}));
