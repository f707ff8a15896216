import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { RoomMessageView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { MessageBar } from '@/components/form/MessageBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { type PaginatedQuery, usePageItems } from '@/components/PaginatedList';
import { type ChatRow, createChatRows } from '@/features/rooms/chatRows';
import { useOutbox } from '@/features/rooms/useOutbox';
import { WalkArtwork } from '@/features/steps/WalkArtwork';
import { formatDayHeading } from '@/i18n/format';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { OutboxMessageRow } from './OutboxMessageRow';
import { StoredMessageRow } from './StoredMessageRow';
import { useMessageMenu } from './useMessageMenu';

// A new message scrolls into view only for a reader who is near the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface ChatProps {
  roomId: string;
  history: PaginatedQuery<RoomMessageView>;
  onDirtyChange?(isDirty: boolean): void;
}

export function Chat({ roomId, history, onDirtyChange }: ChatProps) {
  const { t } = useTranslation();
  const now = useNow();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const outbox = useOutbox(roomId);
  const { openMenu, menuSheets } = useMessageMenu();
  const rows = createChatRows(usePageItems(history.data), outbox.messages);

  const sendText = async (text: string) => {
    outbox.sendText(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  };
  // fetchNextPage would cancel a refetch in flight, and its new messages with it.
  const loadOlderMessages = () => {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  };

  const renderRow = (row: ChatRow) =>
    row.kind === 'stored' ? (
      <StoredMessageRow
        message={row.message}
        dayHeading={row.isFirstOfDay ? formatDayHeading(row.message.createdAt, now) : undefined}
        isFirstOfGroup={row.isFirstOfGroup}
        onOpenMenu={() => openMenu(row.message)}
      />
    ) : (
      <OutboxMessageRow
        text={row.message.text}
        isSending={outbox.isSending(row.message)}
        onRetry={() => outbox.retryMessage(row.message)}
        onDiscard={() => void outbox.discardMessage(row.message)}
      />
    );
  const olderMessagesButton = history.hasNextPage ? (
    <Button variant="text" label={t('rooms.olderMessages')} onPress={loadOlderMessages} />
  ) : null;

  return (
    <>
      {rows.length === 0 ? (
        <ScrollBody>
          <EmptyState
            picture={<WalkArtwork />}
            title={t('rooms.chatEmptyTitle')}
            message={t('rooms.chatEmptyMessage')}
          />
        </ScrollBody>
      ) : (
        <FlatList
          ref={listRef}
          inverted
          data={rows}
          keyExtractor={(row) => row.message.id}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={loadOlderMessages}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListFooterComponent={history.isFetchingNextPage ? <LoadingState /> : olderMessagesButton}
        />
      )}
      <MessageBar
        label={t('rooms.message')}
        sendLabel={t('rooms.send')}
        onSend={sendText}
        onDirtyChange={onDirtyChange}
      />
      {menuSheets}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md } });
