import { applicationsApi } from '../../api/applications';
import type { ApplicationPage } from '../../api/generated';
import {
  buildApplication,
  buildApplicationPage,
} from '../../testing/queueFactories';
import { createTestStore, launchStore } from '../../testing/testStore';
import { applicationReceived, selectApplications } from './applicationsSlice';

const filling = buildApplication({ state: 'filling', version: 2 });
const ready = buildApplication({ state: 'ready', version: 3 });

async function createQueueStore() {
  const context = await createTestStore();
  const { store, server } = context;

  async function fetchPage(buildPage: () => ApplicationPage) {
    // The request starts strictly after the events that the test has dispatched.
    const requestTime = Date.now() + 1;
    jest.spyOn(Date, 'now').mockReturnValue(requestTime);
    server.routes['GET /applications'] = buildPage;
    await store.dispatch(
      applicationsApi.endpoints.listApplicationPages.initiate({}),
    );
  }

  return {
    ...context,
    fetchPage,
    listApplications: () => selectApplications(store.getState()),
  };
}

afterEach(() => jest.restoreAllMocks());

test('a late event does not move a state backward', async () => {
  const { store, listApplications } = await createQueueStore();

  store.dispatch(applicationReceived(ready));
  store.dispatch(applicationReceived(filling));

  expect(listApplications()).toEqual([ready]);
});

test('a late page does not move a state backward', async () => {
  const { store, fetchPage, listApplications } = await createQueueStore();
  store.dispatch(applicationReceived(ready));

  await fetchPage(() => buildApplicationPage([filling]));

  expect(listApplications()).toEqual([ready]);
});

test('a refetch drops an application that was removed on another device', async () => {
  const { store, fetchPage, listApplications } = await createQueueStore();
  store.dispatch(applicationReceived(ready));

  await fetchPage(() => buildApplicationPage([]));

  expect(listApplications()).toEqual([]);
});

test('a refetch keeps an application that was created during the request', async () => {
  const { store, fetchPage, listApplications } = await createQueueStore();

  await fetchPage(() => {
    store.dispatch(applicationReceived(filling));
    return buildApplicationPage([]);
  });

  expect(listApplications()).toEqual([filling]);
});

test('a refetch keeps an application that belongs on a later page', async () => {
  const { store, fetchPage, listApplications } = await createQueueStore();
  const failed = buildApplication({ id: 'application-2', state: 'failed' });
  store.dispatch(applicationReceived(failed));

  await fetchPage(() => buildApplicationPage([ready], 'next-cursor'));

  expect(listApplications()).toEqual([failed, ready]);
});

test('the queue is readable after a cold start', async () => {
  const { store, persistor, services } = await createQueueStore();
  store.dispatch(applicationReceived(ready));
  await persistor.flush();

  const { store: restartedStore } = await launchStore(services);

  expect(selectApplications(restartedStore.getState())).toEqual([ready]);
});
