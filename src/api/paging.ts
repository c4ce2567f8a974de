export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) =>
    lastPage.nextCursor,
};
