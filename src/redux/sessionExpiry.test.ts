import { waitFor } from '@testing-library/react-native';
import { getFillSessionClient } from '../api/fillSessions';
import { ErrorResponse } from '../testing/fakeServer';
import { buildApplication, buildJobSummary } from '../testing/queueFactories';
import { createTestStore, launchStore } from '../testing/testStore';
import { flushOutbox } from './outbox';
import { startSession } from './session';
import { outboxEntryAdded, selectOutboxEntries } from './slices/outboxSlice';
import { sessionEnded } from './slices/sessionSlice';

const ROUTE = 'POST /applications';
const UNAUTHORIZED = new ErrorResponse(401, {
  code: 'unauthorized',
  message: 'Sign in again.',
});

async function expireSessionWithQueuedJobs() {
  const context = await createTestStore({
    routes: { [ROUTE]: UNAUTHORIZED },
  });
  const { store, persistor, server } = context;
  store.dispatch(outboxEntryAdded(buildJobSummary({ id: 'job-1' })));
  store.dispatch(outboxEntryAdded(buildJobSummary({ id: 'job-2' })));
  await store.dispatch(flushOutbox());
  await persistor.flush();
  server.requests.length = 0;
  server.routes[ROUTE] = buildApplication();
  return context;
}

async function signInAndListSentJobIds({ store, server }, userId) {
  await store.dispatch(startSession({ token: 'new-token', userId }));
  await store.dispatch(flushOutbox());
  return server.getRequests(ROUTE).map(request => request.body.jobId);
}

test('queued jobs are sent when the same user signs in again', async () => {
  const context = await expireSessionWithQueuedJobs();

  const jobIds = await signInAndListSentJobIds(context, 'user-1');

  expect(jobIds).toEqual(['job-1', 'job-2']);
});

test('queued jobs survive a restart before the next sign-in', async () => {
  const { server, services } = await expireSessionWithQueuedJobs();
  const { store } = await launchStore(services);

  const jobIds = await signInAndListSentJobIds({ store, server }, 'user-1');

  expect(jobIds).toEqual(['job-1', 'job-2']);
});

test('queued jobs are never sent for another user', async () => {
  const context = await expireSessionWithQueuedJobs();

  const jobIds = await signInAndListSentJobIds(context, 'user-2');

  expect(jobIds).toEqual([]);
});

test('a sign-out that meets an expired session deletes the queued jobs', async () => {
  const { store, services } = await expireSessionWithQueuedJobs();

  store.dispatch(sessionEnded({ wasRevoked: false }));

  expect(selectOutboxEntries(store.getState())).toEqual([]);
  await waitFor(() =>
    expect([...services.storage.items.keys()]).toEqual(['persist:preferences']),
  );
});

test('a submit press that met a 401 is reported after the next sign-in', async () => {
  const route = 'POST /fill-sessions/session-1/events';
  const { store, server } = await createTestStore({
    routes: { [route]: UNAUTHORIZED },
  });
  const { outbox } = store.dispatch(getFillSessionClient());
  await outbox.addEntries('session-1', [{ type: 'submit_pressed' }]);
  server.requests.length = 0;
  server.routes[route] = buildApplication();

  await store.dispatch(startSession({ token: 'new-token', userId: 'user-1' }));
  await outbox.sendEntries();

  expect(server.getRequests(route)).toMatchObject([
    { body: { type: 'submit_pressed' } },
  ]);
});
