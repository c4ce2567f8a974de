import {
  createListenerMiddleware,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { isApiError } from '../api/errors';
import { navigationRef } from '../navigation/navigationRef';
import { sessionEnded } from './slices/sessionSlice';
import type { ThunkServices } from './store';

export function createAppListeners({
  encryptedStorage,
  keychain,
  notifications,
  webView,
}: ThunkServices) {
  const listeners = createListenerMiddleware();

  listeners.startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        keychain.deleteSecret('sessionToken'),
        encryptedStorage.deleteKeyAndItems(),
        notifications.clearNotifications(),
        webView.clearCookies(),
      ]);
    },
  });

  // Queries are excluded: a background refetch must not interrupt the user with the Paywall.
  listeners.startListening({
    type: `${baseApi.reducerPath}/executeMutation/rejected`,
    effect: (action, { dispatch }) => {
      if (
        isRejectedWithValue(action) &&
        isApiError(action.payload) &&
        action.payload.status === 402
      ) {
        dispatch(baseApi.util.invalidateTags(['Plan']));
        navigationRef.navigate('Paywall');
      }
    },
  });

  return listeners;
}
