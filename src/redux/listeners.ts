import {
  createListenerMiddleware,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { requiresPremium } from '../api/errors';
import { navigationRef } from '../navigation/navigationRef';
import { deleteUserData } from './session';
import { sessionEnded } from './slices/sessionSlice';
import type { AppThunk, RootState, ThunkServices } from './store';

export function createAppListeners({
  keychain,
  notifications,
  webView,
}: ThunkServices) {
  const listeners = createListenerMiddleware<
    RootState,
    Parameters<AppThunk>[0]
  >();

  listeners.startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { wasRevoked } }, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        !wasRevoked && dispatch(deleteUserData()),
        keychain.deleteSecret('sessionToken'),
        notifications.clearNotifications(),
        webView.clearCookies(),
      ]);
    },
  });

  // Queries are excluded: a background refetch must not interrupt the user with the Paywall.
  listeners.startListening({
    type: `${baseApi.reducerPath}/executeMutation/rejected`,
    effect: (action, { dispatch }) => {
      if (isRejectedWithValue(action) && requiresPremium(action.payload)) {
        dispatch(baseApi.util.invalidateTags(['Plan']));
        navigationRef.navigate('Paywall');
      }
    },
  });

  return listeners;
}
