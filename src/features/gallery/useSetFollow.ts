import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getAuthorQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { followAuthor, unfollowAuthor } from '@/api/generated/sdk.gen';
import type { AuthorProfile } from '@/api/generated/types.gen';

import { GALLERY_TAGS } from './queries';

/** Shows a follow at once on the author's page, and rolls it back if the request fails. */
export function useSetFollow(authorId: string) {
  const queryClient = useQueryClient();
  const path = { author_id: authorId };

  const updateCachedAuthor = (isFollowed: boolean) =>
    queryClient.setQueryData<AuthorProfile>(
      getAuthorQueryKey({ path }),
      (author) => author && { ...author, isFollowed, followerCount: author.followerCount + (isFollowed ? 1 : -1) },
    );

  return useMutation({
    scope: { id: 'follows' },
    mutationFn: async (isFollowed: boolean) => {
      await (isFollowed ? followAuthor : unfollowAuthor)({ path });
    },
    onMutate: updateCachedAuthor,
    onError: (_error, isFollowed) => updateCachedAuthor(!isFollowed),
    meta: { invalidates: GALLERY_TAGS },
  });
}
