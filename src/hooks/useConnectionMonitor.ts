import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import { generatedApi } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  deviceConnectivityChanged,
  serverEventReceived,
  socketConnectionChanged,
} from '../redux/slices/connectionSlice';
import { useIsOffline } from './connection';

const HEALTH_POLL_INTERVAL_MS = 3000;

/** Refetches every subscribed query and notifies `useResync` listeners. */
const requestResync = baseApi.internalActions.onOnline;

function useReachability(): void {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const { isDeviceOnline, isServerReachable } = useAppSelector(
    state => state.connection,
  );

  useEffect(
    () =>
      network.watchConnectivity(isOnline =>
        dispatch(deviceConnectivityChanged(isOnline)),
      ),
    [dispatch, network],
  );

  generatedApi.endpoints.getHealth.useQuerySubscription(undefined, {
    skip: isServerReachable || !isDeviceOnline,
    pollingInterval: HEALTH_POLL_INTERVAL_MS,
  });
}

function useSocket(): void {
  const dispatch = useAppDispatch();
  const { realtime } = useServices();
  const token = useAppSelector(state => state.session.token);
  const isDeviceOnline = useAppSelector(
    state => state.connection.isDeviceOnline,
  );

  useEffect(() => {
    if (!token || !isDeviceOnline) {
      return;
    }
    return realtime.openConnection(token, {
      onEvent: (name, payload) =>
        dispatch(serverEventReceived({ name, payload })),
      onConnectionChange(isConnected) {
        dispatch(socketConnectionChanged(isConnected));
        // After a disconnect, refetching the account detects a revoked session or a server outage.
        dispatch(
          isConnected
            ? requestResync()
            : baseApi.util.invalidateTags(['Account']),
        );
      },
    });
  }, [dispatch, realtime, token, isDeviceOnline]);
}

function useResyncTriggers(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      dispatch(requestResync());
    }
    wasOffline.current = isOffline;
  }, [dispatch, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(requestResync());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}

/** Keeps the `connection` slice current. Mounted once, by the root navigator. */
export function useConnectionMonitor(): void {
  useReachability();
  useSocket();
  useResyncTriggers();
}
