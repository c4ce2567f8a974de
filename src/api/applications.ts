import {
  generatedApi,
  type Application,
  type ApplicationCounts,
  type ApplicationPage,
} from './generated';
import { cursorPagingOptions } from './paging';

export type ApplicationGroup = Application['group'];

export interface ApplicationFilter {
  group?: ApplicationGroup;
  batchId?: string;
}

/** `requestedAt` separates the changes that a page can know from later ones. */
export type TimestampedPage = ApplicationPage & { requestedAt: number };

export const COUNTS_TAG = { type: 'Application', id: 'COUNTS' } as const;

function listChangedTags(applicationId: string) {
  return [
    { type: 'Application', id: applicationId },
    COUNTS_TAG,
    'OpenQuestion',
  ] as const;
}

export const applicationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createApplication: { invalidatesTags: [COUNTS_TAG] },
      getApplication: {
        providesTags: (_result, _error, id) => [{ type: 'Application', id }],
      },
      removeApplication: { invalidatesTags: [COUNTS_TAG, 'OpenQuestion'] },
      submitApplication: {
        invalidatesTags: (_result, _error, id) => listChangedTags(id),
      },
      retryApplication: {
        invalidatesTags: (_result, _error, { applicationId }) =>
          listChangedTags(applicationId),
      },
      markApplicationSent: {
        invalidatesTags: (_result, _error, id) => [
          ...listChangedTags(id),
          'Plan',
        ],
      },
      updateApplicationFields: {
        invalidatesTags: (_result, _error, { applicationId }) => [
          ...listChangedTags(applicationId),
          'Answer',
        ],
      },
      getConfirmationScreenshot: { keepUnusedDataFor: 0 },
      getApplicationFile: { keepUnusedDataFor: 0 },
      listOpenQuestions: { providesTags: ['OpenQuestion'] },
      answerOpenQuestion: {
        invalidatesTags: ['Answer', 'Application', 'OpenQuestion'],
        // The answered question leaves the list at once, so it cannot be saved twice.
        async onQueryStarted(_answer, { dispatch, queryFulfilled }) {
          const response = await queryFulfilled.catch(() => null);
          if (response) {
            dispatch(
              generatedApi.util.updateQueryData(
                'listOpenQuestions',
                undefined,
                () => response.data,
              ),
            );
          }
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listApplicationPages: build.infiniteQuery<
        TimestampedPage,
        ApplicationFilter,
        string | null
      >({
        infiniteQueryOptions: cursorPagingOptions,
        async queryFn({ queryArg, pageParam }, _api, _options, sendRequest) {
          const requestedAt = Date.now();
          const { data, error } = await sendRequest({
            url: '/applications',
            params: { ...queryArg, cursor: pageParam },
          });
          return error
            ? { error }
            : { data: { ...(data as ApplicationPage), requestedAt } };
        },
        providesTags: ['Application'],
      }),
      getApplicationCounts: build.query<ApplicationCounts, void>({
        // Every page has the counts of all groups, and this group's page is usually the smallest.
        query: () => ({ url: '/applications', params: { group: 'filling' } }),
        transformResponse: (page: ApplicationPage) => page.counts,
        providesTags: [COUNTS_TAG],
      }),
    }),
  });

export const {
  useAnswerOpenQuestionMutation,
  useGetApplicationCountsQuery,
  useGetApplicationQuery,
  useGetConfirmationScreenshotQuery,
  useLazyGetApplicationFileQuery,
  useListApplicationPagesInfiniteQuery,
  useListOpenQuestionsQuery,
} = applicationsApi;
