import { waitFor } from '@testing-library/react-native';
import { profileApi } from '../api/profile';
import { buildProfile } from '../testing/factories';
import { ErrorResponse } from '../testing/fakeServer';
import { createTestStore, launchStore } from '../testing/testStore';
import { startSession } from './session';
import { sessionEnded } from './slices/sessionSlice';

const PROFILE = buildProfile({ firstName: 'Zoë 李 🌱' });
const UNAUTHORIZED = new ErrorResponse(401, {
  code: 'unauthorized',
  message: 'Sign in again.',
});

const { getProfile } = profileApi.endpoints;
const selectProfile = getProfile.select();

async function createStoreWithCachedProfile() {
  const context = await createTestStore({
    routes: { 'GET /profile': PROFILE },
  });
  await context.store.dispatch(getProfile.initiate());
  await context.persistor.flush();
  return context;
}

test('cached data is readable after a cold start', async () => {
  const { services } = await createStoreWithCachedProfile();

  const { store } = await launchStore(services);

  expect(selectProfile(store.getState()).data).toEqual(PROFILE);
});

test('storage holds neither the token nor readable profile data', async () => {
  const { services } = await createStoreWithCachedProfile();

  const storedText = [...services.storage.items.values()]
    .map(value => value + Buffer.from(value, 'base64'))
    .join();

  expect(storedText).not.toMatch(/Okafor|test-token/);
});

test('sign-out leaves only the preferences on the device', async () => {
  const { services, store, persistor } = await createStoreWithCachedProfile();

  store.dispatch(sessionEnded({ wasRevoked: false }));
  await persistor.flush();

  await waitFor(() =>
    expect([...services.storage.items.keys()]).toEqual(['persist:preferences']),
  );
  expect(await services.keychain.getSecret('sessionToken')).toBeNull();
  expect(await services.keychain.getSecret('storageKey')).toBeNull();
});

test('a cold start completes an interrupted sign-out', async () => {
  const { services } = await createStoreWithCachedProfile();
  await services.keychain.deleteSecret('sessionToken');

  const { store } = await launchStore(services);

  expect(selectProfile(store.getState()).data).toBeUndefined();
});

test('a damaged cache is ignored and the session continues', async () => {
  const { services } = await createStoreWithCachedProfile();
  await services.storage.setItem('encrypted:api', 'damaged');

  const { store } = await launchStore(services);

  expect(store.getState().session.token).toBe('test-token');
});

test('a late 401 for the previous session does not end the new one', async () => {
  const { server, store } = await createTestStore();
  server.routes['GET /profile'] = async () => {
    await store.dispatch(
      startSession({ token: 'new-token', userId: 'user-1' }),
    );
    return UNAUTHORIZED;
  };

  await store.dispatch(getProfile.initiate());

  expect(store.getState().session.token).toBe('new-token');
});

test('a response that arrives after sign-out is discarded', async () => {
  const { server, store } = await createTestStore();
  server.routes['PUT /profile'] = () => {
    store.dispatch(sessionEnded({ wasRevoked: false }));
    return PROFILE;
  };

  const result = await store.dispatch(
    profileApi.endpoints.updateProfile.initiate({ version: 1 }),
  );

  expect(result.data).toBeUndefined();
});
