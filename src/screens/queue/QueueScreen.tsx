import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import {
  COUNTS_TAG,
  applicationsApi,
  useGetApplicationCountsQuery,
  type ApplicationGroup,
} from '../../api/applications';
import { loadNextPage } from '../../api/paging';
import {
  CardSeparator,
  EmptyState,
  ErrorState,
  NextPageButton,
  Screen,
  SectionHeader,
  SkeletonCards,
  TabHeader,
  showErrorToast,
  useContentPadding,
  useRefreshControl,
} from '../../components';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOutboxEntries } from '../../redux/slices/outboxSlice';
import { spacing } from '../../theme';
import { ApplicationCard } from './ApplicationCard';
import { OpenQuestionsNotice } from './OpenQuestionsNotice';
import { OutboxCard } from './OutboxCard';
import { QueueCounters } from './QueueCounters';
import { buildQueueRows, type QueueRow } from './queueRows';
import { useApplicationActions } from './useApplicationActions';
import { useApplicationList, type ApplicationList } from './useApplicationList';

interface PlaceholderProps {
  list: ApplicationList;
  group: ApplicationGroup | undefined;
  onShowAll: () => void;
}

function QueuePlaceholder({ list, group, onShowAll }: PlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!list.isLoaded || list.hasNextPage) {
    return list.error ? (
      <ErrorState error={list.error} onRetry={list.refetch} />
    ) : (
      <SkeletonCards />
    );
  }
  if (group) {
    return (
      <EmptyState
        illustration="queue"
        title={t(`queue.emptyGroups.${group}`)}
        action={{
          label: t('queue.showAll'),
          variant: 'tinted',
          onPress: onShowAll,
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="queue"
      title={t('queue.empty.title')}
      message={t('queue.empty.message')}
      action={{
        label: t('queue.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }),
      }}
    />
  );
}

export function QueueScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const padding = useContentPadding();
  const listRef = useRef<FlatList<QueueRow>>(null);
  useScrollToTop(listRef);
  const [group, setGroup] = useState<ApplicationGroup>();
  const list = useApplicationList({ group });
  const { data: counts, isLoading } = useGetApplicationCountsQuery();
  const outboxEntries = useAppSelector(selectOutboxEntries);
  const { runAction, sheets } = useApplicationActions();
  const refreshControl = useRefreshControl(() => {
    dispatch(applicationsApi.util.invalidateTags([COUNTS_TAG, 'OpenQuestion']));
    return list.refetch().unwrap().catch(showErrorToast);
  });

  const rows = useMemo(
    () => buildQueueRows(group ? [] : outboxEntries, list.applications),
    [group, outboxEntries, list.applications],
  );
  const hasCounters = isLoading || !!group || list.applications.length > 0;

  const renderRow = useCallback(
    ({ item: row }: { item: QueueRow }) => {
      switch (row.type) {
        case 'heading':
          return <SectionHeader title={t(`queue.groups.${row.section}`)} />;
        case 'outbox':
          return <OutboxCard entry={row.entry} />;
        case 'application':
          return (
            <ApplicationCard
              application={row.application}
              onAction={runAction}
            />
          );
      }
    },
    [runAction, t],
  );

  return (
    <Screen
      offlineMessage={t('queue.offline')}
      header={
        <TabHeader title={t('queue.title')}>
          {hasCounters && (
            <QueueCounters
              counts={counts}
              selectedGroup={group}
              onSelect={setGroup}
            />
          )}
        </TabHeader>
      }
    >
      <Animated.FlatList
        key={group}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        itemLayoutAnimation={LinearTransition}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<OpenQuestionsNotice style={styles.notice} />}
        ListEmptyComponent={
          <QueuePlaceholder
            list={list}
            group={group}
            onShowAll={() => setGroup(undefined)}
          />
        }
        ListFooterComponent={<NextPageButton query={list} />}
        onEndReached={() => loadNextPage(list)}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, padding]}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { marginBottom: spacing.md },
});
