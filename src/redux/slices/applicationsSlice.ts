import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import {
  applicationsApi,
  type ApplicationFilter,
  type TimestampedPage,
} from '../../api/applications';
import type { Application } from '../../api/generated';
import {
  compareApplications,
  isInLoadedRange,
} from '../../utils/applicationOrder';

const MAX_PERSISTED_COUNT = 150;

interface Entry {
  application: Application;
  receivedAt: number;
}

/** Keyed by application ID. A removed application stays, so that a late event cannot restore it. */
type Entries = Record<string, Entry>;

function storeIfNewer(
  entries: Entries,
  application: Application,
  receivedAt: number,
): void {
  const storedVersion = entries[application.id]?.application.version ?? -1;
  if (application.version > storedVersion) {
    entries[application.id] = { application, receivedAt };
  }
}

/** An entry that belongs on `pages` but is absent from them has missed an event. */
function deleteStaleEntries(
  entries: Entries,
  pages: TimestampedPage[],
  filter: ApplicationFilter,
): void {
  const listedIds = new Set(
    pages.flatMap(page => page.items.map(({ id }) => id)),
  );
  for (const { application, receivedAt } of Object.values(entries)) {
    if (
      !listedIds.has(application.id) &&
      receivedAt < pages[0].requestedAt &&
      isInLoadedRange(application, filter, pages.at(-1))
    ) {
      delete entries[application.id];
    }
  }
}

const { endpoints } = applicationsApi;

/** The newest known version of each application, from pages, responses and socket events. */
export const applicationsSlice = createSlice({
  name: 'applications',
  initialState: { entries: {} as Entries },
  reducers: {
    applicationReceived: {
      prepare: (application: Application) => ({
        payload: { application, receivedAt: Date.now() },
      }),
      reducer({ entries }, { payload }: PayloadAction<Entry>) {
        storeIfNewer(entries, payload.application, payload.receivedAt);
      },
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        endpoints.listApplicationPages.matchFulfilled,
        ({ entries }, { payload: { pages }, meta }) => {
          deleteStaleEntries(entries, pages, meta.arg.originalArgs);
          for (const { items, requestedAt } of pages) {
            items.forEach(item => storeIfNewer(entries, item, requestedAt));
          }
        },
      )
      .addMatcher(
        isAnyOf(
          endpoints.createApplication.matchFulfilled,
          endpoints.submitApplication.matchFulfilled,
          endpoints.retryApplication.matchFulfilled,
          endpoints.markApplicationSent.matchFulfilled,
          endpoints.removeApplication.matchFulfilled,
          endpoints.recordSessionEvent.matchFulfilled,
        ),
        ({ entries }, { payload, meta }) =>
          storeIfNewer(entries, payload, meta.fulfilledTimeStamp),
      ),
  selectors: {
    selectApplication: ({ entries }, id: string): Application | undefined =>
      entries[id]?.application,
    selectApplications: createSelector(
      (state: { entries: Entries }) => state.entries,
      entries => Object.values(entries).map(entry => entry.application),
    ),
  },
});

export const { applicationReceived } = applicationsSlice.actions;
export const { selectApplication, selectApplications } =
  applicationsSlice.selectors;

export const selectApplicationsByJobId = createSelector(
  selectApplications,
  applications =>
    new Map(
      applications
        .filter(application => !application.removed)
        .map(application => [application.jobId, application]),
    ),
);

function limitEntries(entries: Entries): Entries {
  return Object.fromEntries(
    Object.values(entries)
      .filter(entry => !entry.application.removed)
      .sort((first, second) =>
        compareApplications(first.application, second.application),
      )
      .slice(0, MAX_PERSISTED_COUNT)
      .map(entry => [entry.application.id, entry]),
  );
}

export const applicationsPersistOptions = {
  throttle: 250,
  transforms: [createTransform(limitEntries, null, { whitelist: ['entries'] })],
};
