import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  acceptFriendRequestMutation,
  blockUserMutation,
  deleteFriendRequestMutation,
  listBlockedUsersInfiniteOptions,
  listFriendRequestsOptions,
  listFriendsInfiniteOptions,
  removeFriendMutation,
  sendFriendRequestMutation,
  unblockUserMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, PERSISTED } from '@/api/queryClient';

const FRIENDSHIP_TAGS = ['friends', 'profile', 'steps'];
const BLOCK_TAGS = [...FRIENDSHIP_TAGS, 'gallery', 'rooms', 'worries', 'intimateAccounts'];

export function useFriends() {
  return useInfiniteQuery({
    ...listFriendsInfiniteOptions({ query: { limit: 100 } }),
    ...CURSOR_PAGINATION,
    ...PERSISTED,
  });
}

export function useFriendRequests() {
  return useQuery(listFriendRequestsOptions());
}

export function useBlockedUsers() {
  return useInfiniteQuery({ ...listBlockedUsersInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useSendFriendRequest() {
  return useMutation({ ...sendFriendRequestMutation(), meta: { invalidates: FRIENDSHIP_TAGS, isErrorInline: true } });
}

export function useAcceptFriendRequest() {
  return useMutation({ ...acceptFriendRequestMutation(), meta: { invalidates: FRIENDSHIP_TAGS } });
}

export function useDeleteFriendRequest() {
  return useMutation({ ...deleteFriendRequestMutation(), meta: { invalidates: FRIENDSHIP_TAGS } });
}

export function useRemoveFriend() {
  return useMutation({ ...removeFriendMutation(), meta: { invalidates: FRIENDSHIP_TAGS } });
}

export function useBlockUser() {
  return useMutation({ ...blockUserMutation(), meta: { invalidates: BLOCK_TAGS } });
}

export function useUnblockUser() {
  return useMutation({ ...unblockUserMutation(), meta: { invalidates: BLOCK_TAGS } });
}
