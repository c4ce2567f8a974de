import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { batchesApi } from '../../api/batches';
import type { Batch } from '../../api/generated';

interface BatchesState {
  /** The newest known version of the most recently started batch. */
  latestBatch: Batch | null;
  /** The batch that was last seen running, until its end has been announced. */
  watchedBatchId: string | null;
}

const initialState: BatchesState = { latestBatch: null, watchedBatchId: null };

function isNewer(batch: Batch, storedBatch: Batch): boolean {
  return batch.id === storedBatch.id
    ? batch.version > storedBatch.version
    : batch.startedAt > storedBatch.startedAt;
}

function storeIfNewer(state: BatchesState, batch: Batch): void {
  if (state.latestBatch && !isNewer(batch, state.latestBatch)) {
    return;
  }
  state.latestBatch = batch;
  if (batch.state === 'running') {
    state.watchedBatchId = batch.id;
  }
}

const { endpoints } = batchesApi;

export const batchesSlice = createSlice({
  name: 'batches',
  initialState,
  reducers: {
    batchReceived(state, { payload }: PayloadAction<Batch>) {
      storeIfNewer(state, payload);
    },
    batchEndAnnounced(state) {
      state.watchedBatchId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(endpoints.listBatchPages.matchFulfilled, (state, action) =>
        action.payload.pages[0].items.forEach(batch =>
          storeIfNewer(state, batch),
        ),
      )
      .addMatcher(
        isAnyOf(
          endpoints.startBatch.matchFulfilled,
          endpoints.pauseBatch.matchFulfilled,
          endpoints.resumeBatch.matchFulfilled,
          endpoints.stopBatch.matchFulfilled,
        ),
        (state, { payload }) => storeIfNewer(state, payload),
      ),
});

export const { batchReceived, batchEndAnnounced } = batchesSlice.actions;
