import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useGetBatchQuery } from '../../api/batches';
import type { Application, Batch } from '../../api/generated';
import {
  Card,
  Column,
  Screen,
  SectionHeader,
  StackHeader,
  useContentPadding,
  useRefreshControl,
} from '../../components';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { NextPageButton } from '../queue/NextPageButton';
import { useApplicationList } from '../queue/useApplicationList';
import {
  BatchApplicationRow,
  BatchListPlaceholder,
} from './BatchApplicationRow';
import { BatchProgress } from './BatchProgress';

function BatchHeader({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const time = formatDateTime(batch.startedAt);
  return (
    <Column gap="md" style={styles.header}>
      <Card>
        <BatchProgress batch={batch} />
      </Card>
      <SectionHeader title={t('applyForMe.startedAt', { time })} />
    </Column>
  );
}

function renderRow({ item }: { item: Application }) {
  return (
    <Card style={styles.row}>
      <BatchApplicationRow application={item} />
    </Card>
  );
}

export function BatchScreen({ route }: ScreenProps<'Batch'>) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const { batchId } = route.params;
  const { data: batch, refetch } = useGetBatchQuery(batchId, {
    pollingInterval: usePollingInterval(),
  });
  const list = useApplicationList({ batchId });
  const refreshControl = useRefreshControl(() =>
    Promise.all([refetch(), list.reloadList()]),
  );
  return (
    <Screen header={<StackHeader title={t('applyForMe.batchTitle')} />}>
      <FlatList
        data={list.applications}
        renderItem={renderRow}
        ListHeaderComponent={batch && <BatchHeader batch={batch} />}
        ListEmptyComponent={<BatchListPlaceholder list={list} />}
        ListFooterComponent={<NextPageButton list={list} />}
        onEndReached={list.loadNextPage}
        refreshControl={refreshControl}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  row: { marginBottom: spacing.sm, paddingVertical: 2 },
});
