import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { JobSummary } from '../../api/generated';

export type OutboxJob = Pick<JobSummary, 'id' | 'title' | 'company'>;

export interface OutboxEntry {
  /** The idempotency key: the server creates one application however often it is sent. */
  requestId: string;
  job: OutboxJob;
}

/** Jobs that the user queued and the server has not yet acknowledged. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [] as OutboxEntry[] },
  reducers: {
    outboxEntryAdded: {
      prepare: ({ id, title, company }: OutboxJob) => ({
        payload: { requestId: nanoid(), job: { id, title, company } },
      }),
      reducer(state, { payload }: PayloadAction<OutboxEntry>) {
        state.entries.push(payload);
      },
    },
    outboxEntryRemoved(state, { payload: requestId }: PayloadAction<string>) {
      state.entries = state.entries.filter(
        entry => entry.requestId !== requestId,
      );
    },
  },
  selectors: { selectOutboxEntries: state => state.entries },
});

export const { outboxEntryAdded, outboxEntryRemoved } = outboxSlice.actions;
export const { selectOutboxEntries } = outboxSlice.selectors;
