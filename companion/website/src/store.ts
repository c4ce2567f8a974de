import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { baseApi } from '../../../src/api/baseApi';
import { createHttpClient } from '../../../src/api/httpClient';
import {
  sessionEnded,
  sessionSlice,
  sessionStarted,
} from '../../../src/redux/slices/sessionSlice';

const TOKEN_KEY = 'sessionToken';

const httpClient = createHttpClient(import.meta.env.API_URL);
const listeners = createListenerMiddleware();

listeners.startListening({
  actionCreator: sessionStarted,
  effect: ({ payload }) => localStorage.setItem(TOKEN_KEY, payload.token),
});

listeners.startListening({
  actionCreator: sessionEnded,
  effect(_action, { dispatch }) {
    localStorage.removeItem(TOKEN_KEY);
    dispatch(baseApi.util.resetApiState());
  },
});

export const store = configureStore({
  reducer: combineSlices(sessionSlice, baseApi),
  middleware: getDefaultMiddleware =>
    getDefaultMiddleware({
      thunk: { extraArgument: { httpClient } },
      // The resume upload carries a file and a function.
      serializableCheck: false,
      // Immer already freezes the state.
      immutableCheck: false,
    })
      .prepend(listeners.middleware)
      .concat(baseApi.middleware),
});

export function useSession() {
  return useSelector(sessionSlice.selectSlice);
}

function loadStoredSession() {
  const token = localStorage.getItem(TOKEN_KEY);
  if (token !== store.getState().session.token) {
    store.dispatch(
      token ? sessionStarted({ token }) : sessionEnded({ wasRevoked: false }),
    );
  }
}

loadStoredSession();
// Another tab signed in or out.
window.addEventListener('storage', loadStoredSession);
setupListeners(store.dispatch);
