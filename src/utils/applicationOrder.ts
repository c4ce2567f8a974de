import type { ApplicationFilter, ApplicationGroup } from '../api/applications';
import type { Application, ApplicationPage } from '../api/generated';

export const APPLICATION_GROUPS: readonly ApplicationGroup[] = [
  'filling',
  'ready',
  'needs_input',
  'submitted',
  'failed',
];

function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

/** The order of `GET /applications`: by group, except within a batch, then newest first. */
export function compareApplications(
  first: Application,
  second: Application,
  { batchId }: ApplicationFilter = {},
): number {
  const groupDifference = batchId
    ? 0
    : APPLICATION_GROUPS.indexOf(first.group) -
      APPLICATION_GROUPS.indexOf(second.group);
  return (
    groupDifference ||
    compareDescending(first.createdAt, second.createdAt) ||
    compareDescending(first.id, second.id)
  );
}

/** True when `application` matches `filter` and does not sort after `lastPage`. */
export function isInLoadedRange(
  application: Application,
  filter: ApplicationFilter,
  lastPage: ApplicationPage | undefined,
): boolean {
  const boundary = lastPage?.nextCursor ? lastPage.items.at(-1) : undefined;
  return (
    !application.removed &&
    (!filter.group || application.group === filter.group) &&
    (!filter.batchId || application.batchId === filter.batchId) &&
    (!boundary || compareApplications(application, boundary, filter) <= 0)
  );
}
