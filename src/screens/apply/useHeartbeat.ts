import { useEffect, useEffectEvent } from 'react';
import { HEARTBEAT_INTERVAL_MS } from '../../fillSession/driver';
import { useResync } from '../../hooks/connection';

/** Calls `listener` periodically, and at once after a reconnect or a return to the foreground. */
export function useHeartbeat(listener: () => void): void {
  const onHeartbeat = useEffectEvent(listener);
  useResync(listener);
  useEffect(() => {
    const timer = setInterval(() => onHeartbeat(), HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
