import { useGetApplicationCountsQuery } from '../../api/applications';

export function useQueueBadgeCount(): number {
  return useGetApplicationCountsQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.needsInput ?? 0 }),
  }).count;
}
