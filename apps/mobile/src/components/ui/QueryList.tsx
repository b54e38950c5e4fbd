import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { QueryState } from '../../hooks/query-state';
import { colors, spacing } from '../../theme/theme';
import { EmptyState, ErrorState, type EmptyStateProps } from './EmptyState';
import { QueryContent } from './QueryContent';
import { ScrollBody } from './ScrollBody';
import { SectionTitle } from './SectionTitle';
import { useRefreshControl } from './use-refresh-control';

/** The result of `useQuery` or `usePagedQuery` whose data is an array. */
export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQueryState<Item>;
  renderItem(item: Item): ReactNode;
  empty: EmptyStateProps;
  /** Adds a title above each run of items that have the same one. */
  getSectionTitle?(item: Item): string;
  header?: ReactNode;
}

/** A virtualized list with loading, empty and error states, pull-to-refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  getSectionTitle,
  header,
}: QueryListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);

  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  };
  const renderRow = (item: Item, previousItem: Item | undefined): ReactNode => {
    const title = getSectionTitle?.(item);
    const startsSection = title !== undefined && (!previousItem || getSectionTitle?.(previousItem) !== title);
    return (
      <>
        {startsSection && <SectionTitle title={title} />}
        {renderItem(item)}
      </>
    );
  };
  const footer = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={fetchNextPage} />
  ) : (
    <ActivityIndicator color={colors.accent} />
  );

  return (
    <QueryContent query={query}>
      {(items) =>
        items.length === 0 ? (
          <ScrollBody onRefresh={query.refetch}>
            {header}
            <EmptyState {...empty} />
          </ScrollBody>
        ) : (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, items[index - 1])}</View>}
            ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
            ListFooterComponent={query.hasNextPage ? footer : null}
            onEndReached={fetchNextPage}
            refreshControl={refreshControl}
            // Otherwise an item that is added at the top stays above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { paddingBottom: spacing.md, gap: spacing.md },
});
