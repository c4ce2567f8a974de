import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { useIsOffline } from '../hooks/connection';
import { spacing } from '../theme';
import { ErrorState } from './EmptyState';
import { Notice } from './Notice';
import { ScrollContent, useContentPadding, useRefreshControl } from './Screen';
import { SkeletonCards, Spinner } from './Skeleton';

interface ListQuery {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> {
  query: ListQuery;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

function Separator() {
  return <View style={styles.separator} />;
}

function ListFooter({ query }: { query: ListQuery }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <View style={styles.separator}>
      {query.isFetching && query.hasNextPage && <Spinner />}
      {!query.isFetching && !!query.error && !isOffline && (
        <Notice
          tone="error"
          title={t('common.retry')}
          message={getErrorMessage(query.error)}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  );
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
  const refreshControl = useRefreshControl(query.refetch);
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
      ListFooterComponent={<ListFooter query={query} />}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
    />
  );
}

const styles = StyleSheet.create({ separator: { paddingTop: spacing.md } });
