import { MAX_CACHE_CHARACTERS, limitQueryCache } from './queryCacheLimit';

function buildEntry(endpointName, data, fulfilledTimeStamp = 0) {
  return { endpointName, status: 'fulfilled', data, fulfilledTimeStamp };
}

function buildLargeSearches() {
  return Object.fromEntries(
    Array.from({ length: 50 }, (_, index) => [
      `search${index}`,
      buildEntry('listJobs', 'x'.repeat(44_000), index + 1),
    ]),
  );
}

test('the stored cache stays within the size limit', () => {
  const cache = limitQueryCache(buildLargeSearches());

  expect(JSON.stringify(cache).length).toBeLessThanOrEqual(
    MAX_CACHE_CHARACTERS,
  );
});

test('the oldest entries are dropped first', () => {
  const cacheKeys = Object.keys(limitQueryCache(buildLargeSearches()));

  expect(cacheKeys).toContain('search49');
  expect(cacheKeys).not.toContain('search0');
});

test('newer searches do not evict the profile', () => {
  const profile = buildEntry('getProfile', 'x'.repeat(40_000));

  expect(
    Object.keys(limitQueryCache({ profile, ...buildLargeSearches() })),
  ).toContain('profile');
});

test('a refetch in progress is stored as fulfilled, so that it can start again', () => {
  const profile = { ...buildEntry('getProfile', {}), status: 'pending' };

  expect(limitQueryCache({ profile }).profile.status).toBe('fulfilled');
});

test('a long list keeps its first pages', () => {
  const pages = Array(4).fill('x'.repeat(60_000));

  const cache = limitQueryCache({
    jobs: buildEntry('listJobs', { pages, pageParams: [0, 1, 2, 3] }),
  });

  expect(cache.jobs.data.pageParams).toEqual([0, 1]);
});
