import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addRoomMembersMutation,
  createRoomMutation,
  getRoomOptions,
  getRoomUnreadCountOptions,
  getRoomUnreadCountQueryKey,
  leaveRoomMutation,
  listRoomMessagesInfiniteOptions,
  listRoomsInfiniteOptions,
  listRoomsInfiniteQueryKey,
  markRoomReadMutation,
  renameRoomMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION } from '@/api/queryClient';

const MESSAGE_PAGE_SIZE = 50;
const ROOM_META = { invalidates: ['rooms'] };

export function useRooms() {
  return useInfiniteQuery({ ...listRoomsInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useRoom(roomId: string) {
  // Step syncs send no room event, so each screen that shows the members refetches them.
  return useQuery({ ...getRoomOptions({ path: { room_id: roomId } }), staleTime: 0 });
}

export function useRoomUnreadCount(): number {
  return useQuery(getRoomUnreadCountOptions()).data?.unreadCount ?? 0;
}

export function getRoomMessagesOptions(roomId: string) {
  return listRoomMessagesInfiniteOptions({ path: { room_id: roomId }, query: { limit: MESSAGE_PAGE_SIZE } });
}

/** Newest first. A refetch follows the cursors again from the newest message, so it leaves no gap and no duplicate. */
export function useRoomMessages(roomId: string) {
  return useInfiniteQuery({ ...getRoomMessagesOptions(roomId), ...CURSOR_PAGINATION });
}

export function useCreateRoom() {
  return useMutation({ ...createRoomMutation(), meta: ROOM_META });
}

export function useRenameRoom() {
  return useMutation({ ...renameRoomMutation(), meta: ROOM_META });
}

export function useAddRoomMembers() {
  return useMutation({ ...addRoomMembersMutation(), meta: ROOM_META });
}

export function useLeaveRoom() {
  return useMutation({ ...leaveRoomMutation(), meta: ROOM_META });
}

export function useMarkRoomRead() {
  const queryClient = useQueryClient();
  return useMutation({
    ...markRoomReadMutation(),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: listRoomsInfiniteQueryKey() });
      void queryClient.invalidateQueries({ queryKey: getRoomUnreadCountQueryKey() });
    },
    meta: { isErrorInline: true },
  });
}
