let lastOperation: Promise<unknown> = Promise.resolve();
let pendingCount = 0;

export function isFilling(): boolean {
  return pendingCount > 0;
}

/** Makes calls of `operation` wait their turn: a page has one open dropdown at most. */
export function serializeCalls<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  return (...args) => {
    pendingCount += 1;
    const result = lastOperation
      .then(() => operation(...args))
      .finally(() => {
        pendingCount -= 1;
      });
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
