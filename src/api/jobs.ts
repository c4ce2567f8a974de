import type { RootState } from '../redux/store';
import {
  generatedApi,
  type Job,
  type JobPage,
  type ListJobsApiArg,
  type SearchQueryInput,
} from './generated';
import { cursorPagingOptions } from './paging';

/** A keyword search, or the queries of AI Mode, which the server merges. */
export type JobSearch = ListJobsApiArg | { queries: SearchQueryInput[] };

const jobsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getJob: { providesTags: ['Job'] },
      getLatestMatches: { providesTags: ['Match'] },
      findMatches: { invalidatesTags: ['Match'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      searchJobs: build.infiniteQuery<JobPage, JobSearch, string | null>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: search, pageParam: cursor }) =>
          'queries' in search
            ? { url: '/ai/search', method: 'POST', body: { ...search, cursor } }
            : { url: '/jobs', params: { ...search, cursor } },
        providesTags: ['Job'],
      }),
    }),
  });

/** Finds a job in the cached lists, so that its detail opens at once and offline. */
export function selectListedJob(
  state: RootState,
  jobId: string,
): Job | undefined {
  const { searchJobs, getLatestMatches } = jobsApi.endpoints;
  const searchResults = jobsApi.util
    .selectCachedArgsForQuery(state, 'searchJobs')
    .flatMap(search => searchJobs.select(search)(state).data?.pages ?? [])
    .flatMap(page => page.items);
  const matches = getLatestMatches.select()(state).data?.items ?? [];
  return [...searchResults, ...matches.map(match => match.job)].find(
    job => job.id === jobId,
  );
}

export const {
  useAddJobLinkMutation,
  useFindMatchesMutation,
  useGetJobQuery,
  useGetLatestMatchesQuery,
  usePlanQueriesMutation,
  useSearchJobsInfiniteQuery,
} = jobsApi;
