import { applicationsApi } from '../api/applications';
import { isApiError, type ApiError } from '../api/errors';
import { selectIsOffline } from './slices/connectionSlice';
import {
  outboxEntryRemoved,
  selectOutboxEntries,
  type OutboxEntry,
  type OutboxJob,
} from './slices/outboxSlice';
import type { AppThunk, RootState } from './store';

export type DeliveryResult =
  { status: 'queued' | 'deferred' } | { status: 'refused'; error: ApiError };

export interface Refusal {
  job: OutboxJob;
  error: ApiError;
}

const RETRYABLE_STATUSES = [401, 429];

const { createApplication } = applicationsApi.endpoints;

function isPermanentError(error: unknown): error is ApiError {
  return (
    isApiError(error) &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

function canSendEntry(state: RootState, entry: OutboxEntry): boolean {
  // The outbox is emptied before another user signs in, so no entry is sent under another account.
  return (
    selectOutboxEntries(state).includes(entry) &&
    state.session.token !== null &&
    !selectIsOffline(state) &&
    !createApplication.select(entry.requestId)(state).isLoading
  );
}

/** A deferred entry stays in the outbox. */
export function sendOutboxEntry(
  entry: OutboxEntry,
): AppThunk<Promise<DeliveryResult>> {
  return async (dispatch, getState) => {
    if (!canSendEntry(getState(), entry)) {
      return { status: 'deferred' };
    }
    const { job, requestId } = entry;
    const request = dispatch(
      createApplication.initiate(
        { jobId: job.id, requestId },
        { fixedCacheKey: requestId },
      ),
    );
    const { error } = await request;
    request.reset();
    if (error && !isPermanentError(error)) {
      return { status: 'deferred' };
    }
    dispatch(outboxEntryRemoved(requestId));
    return error ? { status: 'refused', error } : { status: 'queued' };
  };
}

/** Sends the entries in order, and returns those that the server refused. */
export function flushOutbox(): AppThunk<Promise<Refusal[]>> {
  return async (dispatch, getState) => {
    const refusals: Refusal[] = [];
    for (const entry of selectOutboxEntries(getState())) {
      const result = await dispatch(sendOutboxEntry(entry));
      if (result.status === 'refused') {
        refusals.push({ job: entry.job, error: result.error });
      }
    }
    return refusals;
  };
}
