import { useCallback } from 'react';
import { showToast } from '../components';
import { i18n } from '../i18n';
import { useAppDispatch } from '../redux/hooks';
import { sendOutboxEntry, type DeliveryResult } from '../redux/outbox';
import { outboxEntryAdded, type OutboxJob } from '../redux/slices/outboxSlice';
import type { AppThunk } from '../redux/store';
import { selectQueueStatus, type ListedJob } from './useQueueStatus';

type QueueableJob = OutboxJob & ListedJob;

function showDeliveryToast(result: DeliveryResult): void {
  if (result.status === 'refused') {
    showToast(result.error.message, { tone: 'warning' });
  } else if (result.status === 'deferred') {
    showToast(i18n.t('queue.toasts.deferred'), { tone: 'primary' });
  } else {
    showToast(i18n.t('queue.toasts.queued'));
  }
}

function queueJob(job: QueueableJob): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = selectQueueStatus(getState(), job);
    if (status) {
      const message = i18n.t(
        status.state === 'submitted'
          ? 'queue.toasts.alreadySubmitted'
          : 'queue.toasts.alreadyQueued',
      );
      showToast(message, { tone: 'primary' });
      return;
    }
    const { payload: entry } = dispatch(outboxEntryAdded(job));
    showDeliveryToast(await dispatch(sendOutboxEntry(entry)));
  };
}

/** Returns a function that queues a job through the outbox and reports the result in a toast. */
export function useOneClickApply() {
  const dispatch = useAppDispatch();
  return useCallback(
    (job: QueueableJob) => dispatch(queueJob(job)),
    [dispatch],
  );
}
