import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createCommentMutation,
  deleteCommentMutation,
  getAuthorOptions,
  getPostOptions,
  getPublicationOptions,
  listAuthorPostsInfiniteOptions,
  listCommentsInfiniteOptions,
  listPostsInfiniteOptions,
  publishLetterMutation,
  withdrawPostMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { GalleryFeed } from '@/api/generated/types.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';

export const GALLERY_TAGS = ['gallery'];

export function usePosts(feed: GalleryFeed) {
  return useInfiniteQuery({ ...listPostsInfiniteOptions({ query: { feed } }), ...CURSOR_PAGINATION });
}

export function usePost(postId: string) {
  return useQuery(getPostOptions({ path: { post_id: postId } }));
}

export function useComments(postId: string) {
  const request = { path: { post_id: postId } };
  return useInfiniteQuery({ ...listCommentsInfiniteOptions(request), ...CURSOR_PAGINATION });
}

export function useAuthor(authorId: string) {
  return useQuery(getAuthorOptions({ path: { author_id: authorId } }));
}

export function useAuthorPosts(authorId: string) {
  const request = { path: { author_id: authorId } };
  return useInfiniteQuery({
    ...listAuthorPostsInfiniteOptions(request),
    ...CURSOR_PAGINATION,
  });
}

export function usePublication(letterId: string, isDelivered: boolean) {
  return useQuery({ ...getPublicationOptions({ path: { letter_id: letterId } }), enabled: isDelivered });
}

export function usePublishLetter() {
  return useMutation({ ...publishLetterMutation(), meta: { invalidates: GALLERY_TAGS } });
}

export function useWithdrawPost() {
  return useMutation({ ...withdrawPostMutation(), meta: { invalidates: GALLERY_TAGS } });
}

export function useCreateComment() {
  return useMutation({ ...createCommentMutation(), meta: { invalidates: GALLERY_TAGS, isErrorInline: true } });
}

export function useDeleteComment() {
  return useMutation({ ...deleteCommentMutation(), meta: { invalidates: GALLERY_TAGS } });
}
