export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) =>
    lastPage.nextCursor,
};

/** The result of a query hook. A query with a single page has no paging members. */
export interface PagedQuery {
  error?: unknown;
  isFetching: boolean;
  refetch: () => { unwrap: () => Promise<unknown> };
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage?.();
  }
}
