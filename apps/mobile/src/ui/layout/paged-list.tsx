import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { QueryContent } from '../status/query-content';
import { layoutStyles } from '../theme';
import { ListVisibility } from './list-visibility';
import { useRefreshControl } from './use-refresh-control';
import { useColumnStyle } from '../wide-layout';

interface PagedListProps<Row> {
  /** An infinite query whose `select` flattens the pages. */
  query: UseInfiniteQueryResult<Row[]>;
  /** A new function renders every mounted row again. */
  renderRow: (row: Row) => ReactElement;
  emptyState: ReactNode;
  header?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that loads the next page near its end. Place it in a ScreenFrame. */
export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
  onRefresh,
}: PagedListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  // Without cancelRefetch: false, this would discard a refetch of the loaded pages.
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Row>) => renderRow(item),
    [renderRow],
  );
  return (
    <View style={[layoutStyles.fill, useColumnStyle()]}>
      <ListVisibility>
        <FlashList
          data={query.data}
          keyExtractor={(row) => row.id}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
          onEndReached={query.hasNextPage ? loadNextPage : undefined}
          onEndReachedThreshold={2}
          // The default keeps the first visible row in place, which hides a new row above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // The keyboard covers the last rows. On the web, any scroll would blur a search field.
          keyboardDismissMode={Platform.select({ native: 'on-drag' })}
          refreshControl={refreshControl}
        />
      </ListVisibility>
    </View>
  );
}
