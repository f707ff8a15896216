import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AuthorProfile } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { MenuButton } from '@/components/layout/MenuButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { useUnblockUser } from '@/features/friends/queries';
import { PostCard } from '@/features/gallery/PostCard';
import { useAuthor, useAuthorPosts } from '@/features/gallery/queries';
import { composeOpenLetter } from '@/features/gallery/routes';
import { StampFan } from '@/features/gallery/StampFan';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useUserId } from '@/features/session/useUserId';
import { useNow } from '@/services/clock';

import { AuthorHeader } from './AuthorHeader';

export function AuthorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const isCaller = useUserId() === id;
  const query = useAuthor(id);
  const posts = useAuthorPosts(id);
  const author = query.data;

  return (
    <Screen>
      <TopBar actions={author && !isCaller && <AuthorMenu author={author} />} />
      {author ? (
        <PaginatedList
          query={posts}
          header={<AuthorHeader author={author} canFollow={!isCaller && !author.isBlockedByCaller} />}
          renderItem={(post) => <PostCard post={post} now={now} isAuthorHidden />}
          emptyState={<AuthorEmptyState author={author} isCaller={isCaller} />}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function AuthorMenu({ author: { user, isBlockedByCaller } }: { author: AuthorProfile }) {
  const { createReportAction, createBlockAction, reportSheet } = useSafetyActions();
  const actions = [createReportAction({ targetType: 'user', targetId: user.id })];
  if (!isBlockedByCaller) actions.push(createBlockAction(user));
  return (
    <>
      <MenuButton title={user.nickname} actions={actions} />
      {reportSheet}
    </>
  );
}

function AuthorEmptyState({ author, isCaller }: { author: AuthorProfile; isCaller: boolean }) {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  const { id, nickname: name } = author.user;

  if (author.isBlockedByCaller) {
    return (
      <EmptyState
        picture="ban-outline"
        title={t('gallery.blockedTitle', { name })}
        message={t('gallery.blockedMessage')}
        action={{ label: t('gallery.unblock'), onPress: () => unblockUser.mutate({ path: { user_id: id } }) }}
      />
    );
  }
  return (
    <EmptyState
      picture={<StampFan />}
      title={t('gallery.authorEmptyTitle')}
      message={isCaller ? t('gallery.ownEmptyMessage') : t('gallery.authorEmptyMessage', { name })}
      action={isCaller ? { label: t('gallery.writeOpenLetter'), onPress: composeOpenLetter } : undefined}
    />
  );
}
