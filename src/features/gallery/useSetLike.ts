import { type InfiniteData, type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';

import { getPostQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { likePost, unlikePost } from '@/api/generated/sdk.gen';
import type { PagePostSummary, PostDetail, PostSummary } from '@/api/generated/types.gen';

import { GALLERY_TAGS } from './queries';

const POST_LIST_QUERY_IDS = ['listPosts', 'listAuthorPosts'];

interface LikeChange {
  postId: string;
  isLiked: boolean;
}

function applyLike<Post extends PostSummary>(post: Post, { postId, isLiked }: LikeChange): Post {
  if (post.id !== postId || post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

function updateCachedPosts(queryClient: QueryClient, change: LikeChange): void {
  const postKey = getPostQueryKey({ path: { post_id: change.postId } });
  queryClient.setQueryData<PostDetail>(postKey, (post) => post && applyLike(post, change));
  for (const queryId of POST_LIST_QUERY_IDS) {
    queryClient.setQueriesData<InfiniteData<PagePostSummary>>(
      { queryKey: [{ _id: queryId }] },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.map((post) => applyLike(post, change)) })),
        },
    );
  }
}

/** Shows a like at once wherever the post is cached, and rolls it back if the request fails. */
export function useSetLike() {
  const queryClient = useQueryClient();
  return useMutation({
    // One scope keeps rapid taps in order.
    scope: { id: 'postLikes' },
    mutationFn: async ({ postId, isLiked }: LikeChange) => {
      await (isLiked ? likePost : unlikePost)({ path: { post_id: postId } });
    },
    onMutate: (change) => updateCachedPosts(queryClient, change),
    onError: (_error, change) => updateCachedPosts(queryClient, { ...change, isLiked: !change.isLiked }),
    // A fetch that started before the like would overwrite it.
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: [{ tags: GALLERY_TAGS }], fetchStatus: 'fetching' }),
  });
}
