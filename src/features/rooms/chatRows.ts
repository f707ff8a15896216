import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { RoomMessageView } from '@/api/generated/types.gen';

import type { OutboxMessage } from './useOutbox';

const GROUP_GAP_MINUTES = 5;

export type ChatRow =
  | { kind: 'stored'; message: RoomMessageView; isFirstOfDay: boolean; isFirstOfGroup: boolean }
  | { kind: 'outbox'; message: OutboxMessage };

function createStoredRow(message: RoomMessageView, previous: RoomMessageView | undefined): ChatRow {
  const isFirstOfDay = !previous || !isSameDay(message.createdAt, previous.createdAt);
  const isFirstOfGroup =
    isFirstOfDay ||
    previous.author.id !== message.author.id ||
    differenceInMinutes(message.createdAt, previous.createdAt) >= GROUP_GAP_MINUTES;
  return { kind: 'stored', message, isFirstOfDay, isFirstOfGroup };
}

/** Returns rows newest first, from `storedMessages` (newest first) and `outboxMessages` (oldest first). */
export function createChatRows(storedMessages: RoomMessageView[], outboxMessages: OutboxMessage[]): ChatRow[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const outboxRows = outboxMessages
    .filter(({ id }) => !storedIds.has(id))
    .map((message): ChatRow => ({ kind: 'outbox', message }))
    .reverse();
  return [
    ...outboxRows,
    ...storedMessages.map((message, index) => createStoredRow(message, storedMessages[index + 1])),
  ];
}
