import type { Page } from '@fruit-auction/contract';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemsOf } from '@/api/queries';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { OfflineBar } from './OfflineBar';
import { QueryFallback } from './QueryView';

type ListOptions<Row> = Omit<FlashListProps<Row>, 'data' | 'renderItem' | 'onRefresh'>;

interface PagedListProps<Item, Row> extends ListOptions<Row> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>>;
  /** Rows are recycled: a row must keep no state that belongs to its item. */
  renderItem: (row: Row, index: number) => ReactElement | null;
  empty: EmptyStateProps;
  /** Scrolls with the list, and stays through loading, empty and error. */
  header?: ReactElement;
  skeleton?: ReactNode;
  /** Turns the items into rows, to add headings for instance. Keep its identity stable. */
  toRows?: (items: Item[]) => Row[];
  /** What else a pull should refetch. */
  onRefresh?: () => unknown;
  offlineBar?: boolean;
}

const NO_ANCHORING = { disabled: true };

/** An endless list with every state built in. It goes in a `Screen` with `layout="fixed"`. */
export function PagedList<Item, Row extends { id: string } = Item & { id: string }>(
  props: PagedListProps<Item, Row>,
) {
  const { query, renderItem, empty, header, skeleton, toRows, onRefresh, offlineBar, ...list } =
    props;
  const { t, i18n } = useTranslation();
  const pull = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const rows = useMemo(() => {
    const items = itemsOf(query.data);
    return toRows ? toRows(items) : (items as unknown as Row[]);
  }, [query.data, toRows]);

  // A new function would redraw every row in view each time that a page arrives.
  const renderRow = useCallback(
    ({ item, index }: { item: Row; index: number }) => renderItem(item, index),
    [renderItem],
  );

  const readNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  return (
    <View className="flex-1">
      {offlineBar !== false && <OfflineBar query={query} />}
      <FlashList
        data={rows}
        renderItem={renderRow}
        extraData={i18n.language}
        keyExtractor={(row) => row.id}
        keyboardShouldPersistTaps="handled"
        // Anchoring would keep a new first row out of sight above the old one.
        maintainVisibleContentPosition={NO_ANCHORING}
        onEndReached={readNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? (
            <EmptyState {...empty} />
          ) : (
            <QueryFallback query={query} skeleton={skeleton ?? <RowsSkeleton />} />
          )
        }
        ListFooterComponent={
          <View className="pb-8">
            {query.isFetchingNextPage && <RowsSkeleton rows={2} />}
            {query.isFetchNextPageError && (
              <Button label={t('tryAgain')} variant="ghost" size="small" onPress={readNextPage} />
            )}
          </View>
        }
        {...pull}
        {...list}
      />
    </View>
  );
}
