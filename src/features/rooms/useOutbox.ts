import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { sendRoomMessage } from '@/api/generated/sdk.gen';
import { getAccountStorageKey } from '@/features/session/accountStorage';
import { useUserId } from '@/features/session/useUserId';

import { getRoomMessagesOptions } from './queries';

/** A message that the server has not confirmed. A retry reuses its id, so it is never stored twice. */
export interface OutboxMessage {
  id: string;
  text: string;
}

function getOutboxOptions(storageKey: string) {
  return queryOptions({
    queryKey: [storageKey],
    queryFn: async (): Promise<OutboxMessage[]> => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]'),
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Sends a room's messages in order, and keeps each on the phone until it is stored or discarded. */
export function useOutbox(roomId: string) {
  const queryClient = useQueryClient();
  const storageKey = getAccountStorageKey(useUserId(), `roomOutbox/${roomId}`);
  const outboxOptions = getOutboxOptions(storageKey);
  const { data: messages = [] } = useQuery(outboxOptions);
  const mutationKey = ['sendRoomMessage', roomId];

  const updateOutbox = async (getNewMessages: (messages: OutboxMessage[]) => OutboxMessage[]) => {
    await queryClient.ensureQueryData(outboxOptions);
    const newMessages = queryClient.setQueryData(outboxOptions.queryKey, (current = []) => getNewMessages(current));
    await AsyncStorage.setItem(storageKey, JSON.stringify(newMessages));
  };
  const discardMessage = ({ id }: OutboxMessage) =>
    updateOutbox((current) => current.filter((message) => message.id !== id));

  const { mutate: sendMessage } = useMutation({
    mutationKey,
    scope: { id: storageKey },
    onMutate: (message: OutboxMessage) =>
      updateOutbox((current) => [...current.filter(({ id }) => id !== message.id), message]),
    mutationFn: ({ id, text }: OutboxMessage) =>
      sendRoomMessage({ path: { room_id: roomId, message_id: id }, body: { text } }),
    onSuccess: async (_response, message) => {
      await queryClient.invalidateQueries({ queryKey: getRoomMessagesOptions(roomId).queryKey });
      await discardMessage(message);
    },
  });
  const pendingVariables = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return {
    messages,
    isSending: ({ id }: OutboxMessage) =>
      pendingVariables.some((variables) => variables instanceof Object && 'id' in variables && variables.id === id),
    sendText: (text: string) => sendMessage({ id: randomUUID(), text }),
    retryMessage: (message: OutboxMessage) => sendMessage(message),
    discardMessage,
  };
}
