let activeCaches: Map<unknown, Map<unknown, unknown>> | null = null;

/** Runs `read`, which must not change the layout, with `memoizeRead` caches active. */
export function withReadCache<Result>(read: () => Result): Result {
  const outerCaches = activeCaches;
  activeCaches ??= new Map();
  try {
    return read();
  } finally {
    activeCaches = outerCaches;
  }
}

/** Memoizes `read` inside `withReadCache`. Elsewhere nothing is cached. */
export function memoizeRead<Key, Result>(
  read: (key: Key) => Result,
): (key: Key) => Result {
  return key => {
    if (!activeCaches) {
      return read(key);
    }
    let cache = activeCaches.get(read);
    if (!cache) {
      cache = new Map();
      activeCaches.set(read, cache);
    }
    if (!cache.has(key)) {
      cache.set(key, read(key));
    }
    return cache.get(key) as Result;
  };
}
