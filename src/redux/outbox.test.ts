import { ErrorResponse } from '../testing/fakeServer';
import { buildApplication, buildJobSummary } from '../testing/queueFactories';
import { createTestStore, launchStore } from '../testing/testStore';
import { flushOutbox } from './outbox';
import { startSession } from './session';
import { outboxEntryAdded, selectOutboxEntries } from './slices/outboxSlice';

const ROUTE = 'POST /applications';

async function createStoreWithEntry() {
  const context = await createTestStore({
    routes: { [ROUTE]: buildApplication() },
  });
  const { payload: entry } = context.store.dispatch(
    outboxEntryAdded(buildJobSummary()),
  );
  const expectedBody = { jobId: 'job-1', requestId: entry.requestId };
  const listBodies = () =>
    context.server.getRequests(ROUTE).map(request => request.body);
  return { ...context, expectedBody, listBodies };
}

test('an entry survives a restart and is then sent', async () => {
  const { services, persistor, expectedBody, listBodies } =
    await createStoreWithEntry();
  await persistor.flush();
  const { store } = await launchStore(services);

  await store.dispatch(flushOutbox());

  expect(listBodies()).toEqual([expectedBody]);
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test('concurrent flushes send an entry once', async () => {
  const { store, expectedBody, listBodies } = await createStoreWithEntry();

  await Promise.all([
    store.dispatch(flushOutbox()),
    store.dispatch(flushOutbox()),
  ]);

  expect(listBodies()).toEqual([expectedBody]);
});

test('after a server error, the entry is sent again with the same request ID', async () => {
  const { store, server, expectedBody, listBodies } =
    await createStoreWithEntry();
  server.routes[ROUTE] = new ErrorResponse(500, {
    code: 'internal_error',
    message: 'Something went wrong.',
  });

  await store.dispatch(flushOutbox());
  await store.dispatch(flushOutbox());

  expect(listBodies()).toEqual([expectedBody, expectedBody]);
});

test('a refused entry is reported and removed', async () => {
  const { store, server } = await createStoreWithEntry();
  server.routes[ROUTE] = new ErrorResponse(409, {
    code: 'job_closed',
    message: 'This job is closed.',
  });

  const refusals = await store.dispatch(flushOutbox());

  expect(refusals).toMatchObject([
    { job: { id: 'job-1' }, error: { code: 'job_closed' } },
  ]);
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test('an entry outlives an expired session', async () => {
  const { store, server } = await createStoreWithEntry();
  server.routes[ROUTE] = new ErrorResponse(401, {
    code: 'unauthorized',
    message: 'Sign in again.',
  });

  await store.dispatch(flushOutbox());

  expect(selectOutboxEntries(store.getState())).toHaveLength(1);
});

test('a change of account during a flush sends none of the remaining entries', async () => {
  const { store, server, expectedBody, listBodies } =
    await createStoreWithEntry();
  store.dispatch(outboxEntryAdded(buildJobSummary({ id: 'job-2' })));
  server.routes[ROUTE] = async () => {
    await store.dispatch(
      startSession({ userId: 'other-user', token: 'other-token' }),
    );
    return buildApplication();
  };

  await store.dispatch(flushOutbox());

  expect(listBodies()).toEqual([expectedBody]);
});
