import { useEffect } from 'react';
import { batchesApi } from '../../api/batches';
import type { Batch } from '../../api/generated';
import { useServerEvent } from '../../hooks/connection';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useThrottledInvalidation } from '../../hooks/useThrottledInvalidation';
import { i18n } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  batchEndAnnounced,
  batchReceived,
} from '../../redux/slices/batchesSlice';
import type { AppThunk } from '../../redux/store';
import { getBatchStatus, summarizeBatch } from './batchSummary';

/** Shows one notification when a running batch ends or pauses, unless the user asked for that. */
function announceBatchEnd(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    const { latestBatch: batch, watchedBatchId } = getState().batches;
    if (batch?.id !== watchedBatchId || batch.state === 'running') {
      return;
    }
    dispatch(batchEndAnnounced());
    const status = getBatchStatus(batch);
    if (status !== 'user' && status !== 'stopped') {
      await notifications.showNotification({
        id: batch.id,
        title: i18n.t('applyForMe.notification', {
          status: i18n.t(`applyForMe.status.${status}.title`),
        }),
        body: summarizeBatch(batch),
      });
    }
  };
}

/** A suspended app receives no event. The list's refetch in the foreground then reveals the batch's end. */
export function useBatchSync(): void {
  const dispatch = useAppDispatch();
  const invalidateTags = useThrottledInvalidation();
  const latestBatch = useAppSelector(state => state.batches.latestBatch);
  const pollingInterval = usePollingInterval();

  batchesApi.endpoints.listBatchPages.useInfiniteQuerySubscription(undefined, {
    pollingInterval: latestBatch?.state === 'running' ? pollingInterval : 0,
  });
  useServerEvent<Batch>('batchChanged', batch => {
    dispatch(batchReceived(batch));
    invalidateTags('Batch');
    if (batch.pauseReason === 'plan_lapsed') {
      invalidateTags('Plan');
    }
  });
  useEffect(() => {
    dispatch(announceBatchEnd());
  }, [dispatch, latestBatch]);
}
