import { QueryStatus } from '@reduxjs/toolkit/query';

/** Keeps the encrypted value under the 2 MB row limit of Android's storage. */
export const MAX_CACHE_CHARACTERS = 450_000;
const MAX_ENTRY_CHARACTERS = 150_000;

export interface CacheEntry {
  endpointName: string;
  status: QueryStatus;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
}

export type QueryCache = Record<string, CacheEntry>;

interface PagedData {
  pages: unknown[];
  pageParams: unknown[];
}

function countCharacters(value: unknown): number {
  return JSON.stringify(value).length;
}

function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function dropExcessPages({ pages, pageParams }: PagedData): PagedData {
  let characterCount = 0;
  const keptPages = pages.filter(page => {
    characterCount += countCharacters(page);
    return characterCount <= MAX_ENTRY_CHARACTERS;
  });
  const pageCount = Math.max(keptPages.length, 1);
  return {
    pages: pages.slice(0, pageCount),
    pageParams: pageParams.slice(0, pageCount),
  };
}

/** Each endpoint's newest entry comes first, so that many searches cannot evict the profile. */
function sortByPriority(cache: QueryCache) {
  const entryCounts: Record<string, number> = {};
  return Object.entries(cache)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(
      ([, left], [, right]) =>
        (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0),
    )
    .map(([cacheKey, entry]) => {
      const rank = entryCounts[entry.endpointName] ?? 0;
      entryCounts[entry.endpointName] = rank + 1;
      return { cacheKey, entry, rank };
    })
    .sort((left, right) => left.rank - right.rank);
}

/** Returns the entries of `cache` to persist, as fulfilled queries within the size limit. */
export function limitQueryCache(cache: QueryCache): QueryCache {
  const limitedCache: QueryCache = {};
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const { cacheKey, entry } of sortByPriority(cache)) {
    const data = isPagedData(entry.data)
      ? dropExcessPages(entry.data)
      : entry.data;
    const storedEntry = {
      ...entry,
      data,
      status: QueryStatus.fulfilled,
      error: undefined,
    };
    const characterCount = countCharacters([cacheKey, storedEntry]);
    if (characterCount <= remainingCharacters) {
      limitedCache[cacheKey] = storedEntry;
      remainingCharacters -= characterCount;
    }
  }
  return limitedCache;
}
