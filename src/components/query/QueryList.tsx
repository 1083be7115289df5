import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { hasQueryFailed, type ListQueryState } from '../../hooks/queryState';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { NextPageFooter, useScrollContentStyle } from '../ui';
import { QueryView } from './QueryView';

/** About one screen of rows. FlatList's default of 10 delays the first frame. */
const INITIAL_ROW_COUNT = 5;

interface QueryListProps<Item> extends Pick<FlatListProps<Item>, 'testID'> {
  query: ListQueryState<Item>;
  /** Completes "We couldn’t load …", such as "jobs" or "your feed". */
  contentName: string;
  offlineMessage?: string;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the items. */
  header?: ReactElement;
  /** The list returns to its top when this changes, such as for a new search. */
  scrollResetKey?: string;
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A `QueryView` for lists, which adds the empty state, pull-to-refresh and infinite scroll. */
export function QueryList<Item>({
  query,
  contentName,
  offlineMessage,
  skeleton,
  emptyState,
  header,
  scrollResetKey,
  renderItem,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const refreshControl = useRefreshControl(query.refetch);
  const { nextPage } = query;
  const contentStyle = [useScrollContentStyle(), styles.content];

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function fetchNextPage(): void {
    // After a failure only Retry fetches, or the footer's layout change would repeat the request.
    if (!query.isFetching && !hasQueryFailed(query) && !nextPage?.hasError) nextPage?.fetch();
  }

  return (
    <QueryView
      query={query}
      contentName={contentName}
      offlineMessage={offlineMessage}
      skeleton={
        <View style={[contentStyle, styles.skeleton]}>
          {header}
          {skeleton}
        </View>
      }
    >
      {(items) => (
        <FlatList
          {...listProps}
          ref={listRef}
          data={items}
          initialNumToRender={INITIAL_ROW_COUNT}
          renderItem={({ item, index }) => renderItem(item, index)}
          contentContainerStyle={contentStyle}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onEndReached={fetchNextPage}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            nextPage && (
              <NextPageFooter
                isLoading={nextPage.isFetching}
                hasError={nextPage.hasError}
                onRetry={nextPage.fetch}
              />
            )
          }
          refreshControl={refreshControl}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  skeleton: { flex: 1, overflow: 'hidden' },
});
