import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetBatchQuery } from '../../api/batches';
import type { Application, Batch } from '../../api/generated';
import {
  Card,
  CardList,
  Column,
  Notice,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { useApplicationList } from '../queue/useApplicationList';
import { BatchApplicationRow } from './BatchApplicationRow';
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
  const { batchId } = route.params;
  const { data: batch } = useGetBatchQuery(batchId, {
    pollingInterval: usePollingInterval(),
  });
  const list = useApplicationList({ batchId });
  return (
    <Screen header={<StackHeader title={t('applyForMe.batchTitle')} />}>
      <CardList
        query={list}
        items={list.isLoaded ? list.applications : undefined}
        renderItem={renderRow}
        header={batch && <BatchHeader batch={batch} />}
        emptyState={
          <Notice tone="neutral" message={t('applyForMe.noApplications')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  row: { paddingVertical: 2 },
});
