import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, JobHeading, Row, showToast } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useAppDispatch } from '../../redux/hooks';
import {
  outboxEntryAdded,
  outboxEntryRemoved,
  type OutboxEntry,
} from '../../redux/slices/outboxSlice';
import { RemovableCard } from './RemovableCard';

export function OutboxCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { job, requestId } = entry;

  function removeEntry() {
    dispatch(outboxEntryRemoved(requestId));
    showToast(t('queue.toasts.removed'), {
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(outboxEntryAdded(job)),
      },
    });
  }

  return (
    <RemovableCard
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      onRemove={removeEntry}
    >
      <JobHeading showsChevron job={job} />
      <Row>
        <Badge
          icon="clock-outline"
          label={t(isOffline ? 'queue.card.waiting' : 'queue.card.joining')}
        />
      </Row>
    </RemovableCard>
  );
}
