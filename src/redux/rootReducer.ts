import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  type PersistConfig,
  type Storage,
} from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { limitQueryCache } from './queryCacheLimit';
import {
  applicationsPersistOptions,
  applicationsSlice,
} from './slices/applicationsSlice';
import { batchesSlice } from './slices/batchesSlice';
import { connectionSlice } from './slices/connectionSlice';
import { onboardingSlice } from './slices/onboardingSlice';
import { outboxSlice } from './slices/outboxSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { searchSlice } from './slices/searchSlice';
import {
  sessionEnded,
  sessionSlice,
  userDataDeleted,
} from './slices/sessionSlice';

const QUERY_CACHE_THROTTLE_MS = 250;

function persistState<State>(
  reducer: Reducer<State>,
  config: PersistConfig<State>,
): Reducer<State> {
  // With the default timeout, a slow read rehydrates empty state and then overwrites the stored one.
  return persistReducer({ ...config, timeout: 0 }, reducer) as Reducer;
}

export function createRootReducer(
  plainStorage: Storage,
  encryptedStorage: Storage,
) {
  /** User data is stored encrypted and is reset by `resetActionType`. */
  function persistUserData<State>(
    { name, reducer }: { name: string; reducer: Reducer<State> },
    {
      resetActionType = sessionEnded.type,
      ...options
    }: Partial<PersistConfig<State>> & { resetActionType?: string } = {},
  ) {
    return persistState<State>(
      (state, action) =>
        reducer(action.type === resetActionType ? undefined : state, action),
      {
        ...options,
        key: name,
        storage: encryptedStorage,
      },
    );
  }

  return combineReducers({
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    preferences: persistState(preferencesSlice.reducer, {
      key: preferencesSlice.name,
      storage: plainStorage,
    }),
    applications: persistUserData(
      applicationsSlice,
      applicationsPersistOptions,
    ),
    batches: persistUserData(batchesSlice),
    onboarding: persistUserData(onboardingSlice),
    // After an expired session, these jobs wait for the same user to sign in again.
    outbox: persistUserData(outboxSlice, {
      resetActionType: userDataDeleted.type,
    }),
    search: persistUserData(searchSlice),
    api: persistUserData(
      { name: baseApi.reducerPath, reducer: baseApi.reducer },
      {
        whitelist: ['queries'],
        transforms: [createTransform(limitQueryCache, null)],
        throttle: QUERY_CACHE_THROTTLE_MS,
      },
    ),
  });
}
