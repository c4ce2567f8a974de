import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import type { Services } from '../services/types';
import {
  createEncryptedStorage,
  type EncryptedStorage,
} from './encryptedStorage';
import { createAppListeners } from './listeners';
import { createRootReducer } from './rootReducer';

export type ThunkServices = Services & { encryptedStorage: EncryptedStorage };

export function createAppStore(services: Services) {
  const encryptedStorage = createEncryptedStorage(services);
  const thunkServices: ThunkServices = { ...services, encryptedStorage };
  const store = configureStore({
    reducer: createRootReducer(services.storage, encryptedStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // redux-persist's actions and the resume upload carry functions.
        serializableCheck: false,
        // Immer already freezes the state of every slice.
        immutableCheck: false,
      })
        .prepend(createAppListeners(thunkServices).middleware)
        .concat(baseApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
