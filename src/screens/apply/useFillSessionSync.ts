import { useEffect, useMemo } from 'react';
import { getFillSessionClient } from '../../api/fillSessions';
import { useAppDispatch } from '../../redux/hooks';
import { useHeartbeat } from './useHeartbeat';

/** Delivers the presses and confirmations that were still unsent when their screen or the app closed. */
export function useFillSessionSync(): void {
  const dispatch = useAppDispatch();
  const { outbox } = useMemo(
    () => dispatch(getFillSessionClient()),
    [dispatch],
  );
  useEffect(() => {
    outbox.sendEntries();
  }, [outbox]);
  useHeartbeat(() => outbox.sendEntries());
}
