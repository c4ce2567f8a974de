import type { RootState } from '../redux/store';
import { generatedApi, type Answer, type AnswerPage } from './generated';
import { cursorPagingOptions } from './paging';

const invalidatesTags = ['Answer', 'OpenQuestion'] as const;

const answersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createAnswer: { invalidatesTags },
      updateAnswer: { invalidatesTags },
      deleteAnswer: { invalidatesTags },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      searchAnswers: build.infiniteQuery<AnswerPage, string, string | null>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/answers',
          params: { q: queryArg, cursor: pageParam },
        }),
        providesTags: ['Answer'],
      }),
    }),
  });

/** Returns the newest cached copy of an answer. */
export function selectListedAnswer(
  state: RootState,
  answerId: string | undefined,
): Answer | undefined {
  const { searchAnswers } = answersApi.endpoints;
  return answersApi.util
    .selectCachedArgsForQuery(state, 'searchAnswers')
    .flatMap(text => searchAnswers.select(text)(state).data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(answer => answer.id === answerId)
    .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt))[0];
}

export const {
  useCreateAnswerMutation,
  useDeleteAnswerMutation,
  useSearchAnswersInfiniteQuery,
  useUpdateAnswerMutation,
} = answersApi;
