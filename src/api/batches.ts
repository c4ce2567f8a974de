import {
  generatedApi,
  type ApplyPrefsInput,
  type BatchPage,
  type BatchPreview,
} from './generated';
import { cursorPagingOptions } from './paging';

export const batchesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getApplyPrefs: { providesTags: ['ApplyPrefs'] },
      updateApplyPrefs: { invalidatesTags: ['ApplyPrefs'] },
      listScreeningQuestions: { providesTags: ['Answer'] },
      getBatch: { providesTags: ['Batch'] },
      startBatch: { invalidatesTags: ['Batch'] },
      pauseBatch: { invalidatesTags: ['Batch'] },
      resumeBatch: { invalidatesTags: ['Batch'] },
      stopBatch: { invalidatesTags: ['Batch', 'Application'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listBatchPages: build.infiniteQuery<BatchPage, void, string | null>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ pageParam }) => ({
          url: '/batches',
          params: { cursor: pageParam },
        }),
        providesTags: ['Batch'],
      }),
      // The route is a POST that changes nothing, so it is a query that follows its argument.
      getBatchPreview: build.query<BatchPreview, ApplyPrefsInput>({
        query: prefs => ({
          url: '/batches/preview',
          method: 'POST',
          body: { prefs },
        }),
        providesTags: ['Profile'],
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useGetApplyPrefsQuery,
  useGetBatchPreviewQuery,
  useGetBatchQuery,
  useListBatchPagesInfiniteQuery,
  useListScreeningQuestionsQuery,
  usePauseBatchMutation,
  useResumeBatchMutation,
  useStopBatchMutation,
} = batchesApi;
