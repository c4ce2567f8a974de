import { useIsOffline, useIsSocketConnected } from './connection';

export const POLLING_INTERVAL_MS = 10_000;

/** Returns a query's `pollingInterval`: 0 unless the app is online without a socket. */
export function usePollingInterval(): number {
  const isSocketConnected = useIsSocketConnected();
  const isOffline = useIsOffline();
  return isSocketConnected || isOffline ? 0 : POLLING_INTERVAL_MS;
}
