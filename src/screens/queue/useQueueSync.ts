import { useEffect } from 'react';
import { COUNTS_TAG, applicationsApi } from '../../api/applications';
import type { Application } from '../../api/generated';
import { showToast } from '../../components';
import { useIsOffline, useServerEvent } from '../../hooks/connection';
import {
  POLLING_INTERVAL_MS,
  usePollingInterval,
} from '../../hooks/usePollingInterval';
import { useThrottledInvalidation } from '../../hooks/useThrottledInvalidation';
import { i18n } from '../../i18n';
import { useAppDispatch } from '../../redux/hooks';
import { flushOutbox } from '../../redux/outbox';
import { applicationReceived } from '../../redux/slices/applicationsSlice';

const { getApplicationCounts, listApplicationPages } =
  applicationsApi.endpoints;

function useApplicationEvents(): void {
  const dispatch = useAppDispatch();
  const invalidateTags = useThrottledInvalidation();

  useServerEvent<Application>('applicationChanged', application => {
    dispatch(applicationReceived(application));
    invalidateTags(COUNTS_TAG, { type: 'Application', id: application.id });
    if (application.state === 'submitted') {
      invalidateTags('Plan');
    }
    // Neither state can follow `needs_input`, so neither changes the open questions.
    if (application.state !== 'filling' && application.state !== 'submitting') {
      invalidateTags('OpenQuestion');
    }
  });
}

function useOutboxDelivery(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    async function deliverEntries() {
      for (const { job, error } of await dispatch(flushOutbox())) {
        const values = { title: job.title, message: error.message };
        showToast(i18n.t('queue.toasts.refused', values), { tone: 'warning' });
      }
    }
    deliverEntries();
    const timer = setInterval(deliverEntries, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline]);
}

/** Keeps the queue current on every screen, and cached for offline use. */
export function useQueueSync(): void {
  const pollingInterval = usePollingInterval();
  listApplicationPages.useInfiniteQuerySubscription({}, { pollingInterval });
  getApplicationCounts.useQuerySubscription(undefined, { pollingInterval });
  useApplicationEvents();
  useOutboxDelivery();
}
