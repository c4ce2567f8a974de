import { withReadCache } from './cache';

const MAXIMUM_POLL_INTERVAL_MS = 50;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Lets the page run the renders and zero-delay timers that it has queued. */
export function waitForPendingTasks(): Promise<void> {
  return waitForDelay(0);
}

/** Polls `read` until it returns a truthy value; undefined after `timeoutMs`. */
export async function waitUntil<Result>(
  read: () => Result | false | undefined,
  timeoutMs: number,
): Promise<Result | undefined> {
  const startTime = performance.now();
  // Frameworks render the effect of an event in a microtask.
  await Promise.resolve();
  for (;;) {
    const elapsedMs = performance.now() - startTime;
    const result = withReadCache(read);
    if (result || elapsedMs >= timeoutMs) {
      return result || undefined;
    }
    await waitForDelay(Math.min(elapsedMs / 2, MAXIMUM_POLL_INTERVAL_MS));
  }
}

/** Returns a function that reports for how many ms, at `readTime`, `signature` has not changed. */
export function createStabilityTimer(): (
  signature: string,
  readTime?: number,
) => number {
  let lastSignature: string | undefined;
  let changeTime = 0;
  return (signature, readTime = performance.now()) => {
    if (signature !== lastSignature) {
      lastSignature = signature;
      changeTime = readTime;
    }
    return readTime - changeTime;
  };
}
