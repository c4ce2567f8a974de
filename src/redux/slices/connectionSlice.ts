import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isDeviceOnline: true,
    isServerReachable: true,
    isSocketConnected: false,
  },
  reducers: {
    deviceConnectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDeviceOnline = payload;
    },
    serverReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    socketConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSocketConnected = payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isDeviceOnline || !state.isServerReachable,
  },
});

export const {
  deviceConnectivityChanged,
  serverReachabilityChanged,
  socketConnectionChanged,
} = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;

export const serverEventReceived = createAction<{
  name: string;
  payload: unknown;
}>('connection/serverEventReceived');
