import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage, type PagedQuery } from '../api/paging';
import { spacing } from '../theme';
import { ErrorState } from './EmptyState';
import { NextPageButton } from './NextPageButton';
import { ScrollContent, useContentPadding, useRefreshControl } from './Screen';
import { SkeletonCards } from './Skeleton';
import { showErrorToast } from './Toast';

interface Props<Item> {
  query: PagedQuery;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

export function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A paged list of cards with its loading, error and empty states, and pull to refresh. */
export function CardList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  emptyState,
  skeleton = <SkeletonCards />,
}: Props<Item>) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() =>
    query.refetch().unwrap().catch(showErrorToast),
  );
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const hasFailed = !!query.error && !query.isFetching;

  if (!items?.length) {
    return (
      <ScrollContent gap="none" onRefresh={query.refetch}>
        {header}
        {items && emptyState}
        {!items && hasFailed && (
          <ErrorState error={query.error} onRetry={query.refetch} />
        )}
        {!items && !hasFailed && skeleton}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageButton query={query} />}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({ separator: { paddingTop: spacing.md } });
