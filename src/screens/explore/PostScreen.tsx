import { useLocalSearchParams } from 'expo-router';

import { getErrorCode } from '@/api/errors';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { usePost } from '@/features/gallery/queries';

import { PostMenu } from './PostMenu';
import { PostThread } from './PostThread';

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  // The cached copy of a post that has been withdrawn or hidden must not stay on screen.
  const post = getErrorCode(query.error) === 'not_found' ? undefined : query.data;

  return (
    <Screen>
      <TopBar actions={post && <PostMenu post={post} />} />
      {post ? <PostThread post={post} refetchPost={query.refetch} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
