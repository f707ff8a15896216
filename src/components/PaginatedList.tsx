import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/theme';

import { Button } from './Button';
import { ListSkeleton } from './feedback/ListSkeleton';
import { LoadingState } from './feedback/LoadingState';
import { QueryFallback, type QueryStatus } from './feedback/QueryFallback';
import { ScrollBody } from './layout/ScrollBody';

export interface PaginatedQuery<Item> extends QueryStatus {
  data: InfiniteData<{ items: Item[] }> | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): Promise<unknown>;
}

interface PaginatedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'numColumns'> {
  query: PaginatedQuery<Item>;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the rows and shows in every state. It remounts when the first row arrives, so keep inputs outside it. */
  header?: ReactElement;
}

export function usePageItems<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
}

/** Returns the list props that load the next page and show its progress or failure. */
export function usePaginationProps<Item>(query: PaginatedQuery<Item>) {
  const { t } = useTranslation();
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const retryButton = query.isFetchNextPageError ? (
    <Button label={t('common.retryMore')} variant="text" onPress={loadNextPage} />
  ) : null;
  return { onEndReached: loadNextPage, ListFooterComponent: query.isFetchingNextPage ? <LoadingState /> : retryButton };
}

/** A list between the gutters, with pagination, pull to refresh, and loading, empty, error and offline states. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  ...listProps
}: PaginatedListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const items = usePageItems(query.data);
  const paginationProps = usePaginationProps(query);
  const refreshControl = useRefreshControl(query.refetch);

  if (items.length === 0) {
    return (
      <ScrollBody refreshControl={refreshControl}>
        {header}
        {query.data ? emptyState : <QueryFallback query={query} loadingState={<ListSkeleton />} />}
      </ScrollBody>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // The default would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom + spacing.gutter }}
      ListHeaderComponent={header}
      {...paginationProps}
      {...listProps}
    />
  );
}
