import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Batch } from '../../api/generated';
import { ListRow, RowGroup, SectionHeader } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { summarizeBatch } from './batchSummary';

export function PastBatches({ batches }: { batches: Batch[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (batches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('applyForMe.pastBatches')} />
      <RowGroup>
        {batches.map(batch => (
          <ListRow
            key={batch.id}
            icon={
              batch.stopped ? 'stop-circle-outline' : 'rocket-launch-outline'
            }
            tone={batch.sent > 0 ? 'success' : 'neutral'}
            title={formatDateTime(batch.startedAt)}
            subtitle={summarizeBatch(batch)}
            onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
