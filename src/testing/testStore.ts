import { cleanup } from '@testing-library/react-native';
import { baseApi } from '../api/baseApi';
import { restoreSession, startSession } from '../redux/session';
import { createAppStore } from '../redux/store';
import type { Services } from '../services/types';
import { FakeServer, type Routes } from './fakeServer';
import { createFakeServices } from './fakeServices';

const openStores: ReturnType<typeof createAppStore>[] = [];

// Cache expiry and persistence timers would keep the Jest process running.
afterEach(async () => {
  cleanup();
  for (const { store, persistor } of openStores.splice(0)) {
    store.dispatch(baseApi.util.resetApiState());
    persistor.pause();
    await persistor.flush();
  }
});

/** Creates a store from what `services` holds, as a cold start does. */
export async function launchStore(services: Services) {
  const { store, persistor } = createAppStore(services);
  openStores.push({ store, persistor });
  await new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  await store.dispatch(restoreSession());
  return { store, persistor };
}

export interface TestStoreOptions {
  routes?: Routes;
  isSignedIn?: boolean;
  isOnline?: boolean;
}

export async function createTestStore({
  routes,
  isSignedIn = true,
  isOnline = true,
}: TestStoreOptions = {}) {
  const server = new FakeServer(routes);
  const services = createFakeServices(server);
  services.network.setOnline(isOnline);
  const { store, persistor } = await launchStore(services);
  if (isSignedIn) {
    await store.dispatch(
      startSession({ token: 'test-token', userId: 'user-1' }),
    );
  }
  return { server, services, store, persistor };
}
