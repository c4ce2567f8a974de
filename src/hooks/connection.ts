import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { baseApi } from '../api/baseApi';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  selectIsOffline,
  serverEventReceived,
} from '../redux/slices/connectionSlice';

/** True when the device has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

export function useIsSocketConnected(): boolean {
  return useAppSelector(state => state.connection.isSocketConnected);
}

export function useServerEvent<Payload>(
  name: 'applicationChanged' | 'batchChanged',
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const onEvent = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: serverEventReceived,
          effect: ({ payload: event }) => {
            if (event.name === name) {
              onEvent(event.payload as Payload);
            }
          },
        }),
      ),
    [dispatch, name],
  );
}

/** Calls `listener` when events may have been missed: after a reconnect or a return to the foreground. */
export function useResync(listener: () => void): void {
  const dispatch = useAppDispatch();
  const onResync = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: baseApi.internalActions.onOnline,
          effect: () => onResync(),
        }),
      ),
    [dispatch],
  );
}
