import { useMemo } from 'react';
import {
  useListApplicationPagesInfiniteQuery,
  type ApplicationFilter,
} from '../../api/applications';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useAppSelector } from '../../redux/hooks';
import { selectApplications } from '../../redux/slices/applicationsSlice';
import {
  compareApplications,
  isInLoadedRange,
} from '../../utils/applicationOrder';

/** The pages decide how far the list extends. Its rows come from the store, so they are live. */
export function useApplicationList({ group, batchId }: ApplicationFilter) {
  const filter = useMemo(() => ({ group, batchId }), [group, batchId]);
  const query = useListApplicationPagesInfiniteQuery(filter, {
    pollingInterval: usePollingInterval(),
  });
  const lastPage = query.currentData?.pages.at(-1);
  const knownApplications = useAppSelector(selectApplications);
  const applications = useMemo(
    () =>
      knownApplications
        .filter(application => isInLoadedRange(application, filter, lastPage))
        .sort((first, second) => compareApplications(first, second, filter)),
    [knownApplications, filter, lastPage],
  );

  return {
    applications,
    isLoaded: lastPage !== undefined,
    isFetching: query.isFetching,
    error: query.isFetching ? undefined : query.error,
    hasNextPage: query.hasNextPage,
    fetchNextPage: query.fetchNextPage,
    refetch: () => query.refetch({ refetchCachedPages: false }),
  };
}

export type ApplicationList = ReturnType<typeof useApplicationList>;
