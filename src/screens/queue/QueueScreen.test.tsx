import { act, fireEventAsync, screen } from '@testing-library/react-native';
import type { Application } from '../../api/generated';
import { POLLING_INTERVAL_MS } from '../../hooks/usePollingInterval';
import type { Routes } from '../../testing/fakeServer';
import { enterText, pressButton } from '../../testing/interactions';
import {
  buildApplication,
  buildApplicationField,
  buildApplicationPage,
  buildJobSummary,
} from '../../testing/queueFactories';
import { renderScreen } from '../../testing/renderScreen';
import * as jobHeadingModule from '../../components/JobHeading';
import { QueueScreen } from './QueueScreen';
import { useQueueSync } from './useQueueSync';

function SyncedQueueScreen() {
  useQueueSync();
  return <QueueScreen />;
}

async function renderQueue(applications: Application[], routes?: Routes) {
  const context = await renderScreen(SyncedQueueScreen, {
    routes: {
      'GET /applications': buildApplicationPage(applications),
      'GET /open-questions': {
        items: [],
        applicationCount: 0,
        unblockedCount: 0,
      },
      ...routes,
    },
  });
  await screen.findByText(applications[0].job.title);
  return context;
}

/** A higher `index` sorts later within its group. */
function buildNumberedApplication(index: number, state: Application['state']) {
  return buildApplication({
    id: `application-${index}`,
    state,
    job: buildJobSummary({ id: `job-${index}`, title: `Job ${index}` }),
    createdAt: new Date(Date.UTC(2027, 0, 1) - index).toISOString(),
  });
}

afterEach(() => jest.restoreAllMocks());

test('among 10,000 applications, an event renders only its own row', async () => {
  const renderHeading = jest.spyOn(jobHeadingModule, 'JobHeading');
  const applications = Array.from({ length: 10_000 }, (_, index) =>
    buildNumberedApplication(index, index < 3 ? 'filling' : 'ready'),
  );
  const { services } = await renderQueue(applications);
  renderHeading.mockClear();

  const event = { ...buildNumberedApplication(1, 'ready'), version: 2 };
  await act(async () =>
    services.realtime.emitEvent('applicationChanged', event),
  );

  const renderedTitles = renderHeading.mock.calls.map(
    ([props]) => props.job.title,
  );
  expect(renderedTitles).toEqual(['Job 1']);
});

test('the next page is appended', async () => {
  const [first, second] = [1, 2].map(index =>
    buildNumberedApplication(index, 'submitted'),
  );
  await renderQueue([first], {
    'GET /applications': ({ params }) =>
      params.cursor === 'page-2'
        ? buildApplicationPage([second])
        : buildApplicationPage([first], 'page-2'),
  });

  await pressButton('Show more');

  expect(await screen.findByText('Job 2')).toBeOnTheScreen();
  expect(screen.getByText('Job 1')).toBeOnTheScreen();
});

test('a counter filters the list', async () => {
  await renderQueue([
    buildNumberedApplication(1, 'ready'),
    buildNumberedApplication(2, 'submitted'),
  ]);

  await fireEventAsync.press(await screen.findByLabelText('Submitted: 1'));

  expect(screen.getByText('Job 2')).toBeOnTheScreen();
  expect(screen.queryByText('Job 1')).not.toBeOnTheScreen();
});

test('a reconnect catches up on missed events', async () => {
  const { server, services } = await renderQueue([
    buildApplication({ state: 'filling' }),
  ]);
  await act(async () => services.realtime.setConnected(false));
  server.routes['GET /applications'] = buildApplicationPage([
    buildApplication({ state: 'ready', version: 2 }),
  ]);

  await act(async () => services.realtime.setConnected(true));

  expect(await screen.findByText('Let the app submit')).toBeOnTheScreen();
});

test('the list is polled while the socket is down', async () => {
  const { server, services } = await renderQueue([
    buildApplication({ state: 'filling' }),
  ]);
  server.routes['GET /applications'] = buildApplicationPage([
    buildApplication({ state: 'ready', version: 2 }),
  ]);

  await act(async () => services.realtime.setConnected(false));

  const timeout = 6 * POLLING_INTERVAL_MS;
  expect(
    await screen.findByText('Let the app submit', {}, { timeout }),
  ).toBeOnTheScreen();
});

test('a missing answer is supplied from the card', async () => {
  const application = buildApplication({
    state: 'needs_input',
    errorCode: 'missing_values',
    missingCount: 1,
  });
  const detail = {
    ...application,
    fields: [buildApplicationField({ problem: 'missing' })],
  };
  const route = 'PUT /applications/application-1/fields';
  const { server } = await renderQueue([application], {
    'GET /applications/application-1': detail,
    [route]: detail,
  });

  await pressButton('Answer now');
  await enterText('Notice period', 'Two weeks');
  await pressButton('Use this answer');

  expect(server.getRequests(route)).toMatchObject([
    { body: { values: [{ fieldId: 'notice', value: 'Two weeks' }] } },
  ]);
});

test('a possibly sent application is retried only after a confirmation', async () => {
  const route = 'POST /applications/application-1/retry';
  const { server } = await renderQueue(
    [buildApplication({ state: 'failed', possiblySent: true, canRetry: true })],
    {
      [route]: buildApplication({ state: 'queued', version: 2 }),
    },
  );

  await pressButton('Send again');
  expect(server.getRequests(route)).toEqual([]);
  await pressButton("It didn't arrive, try again");

  expect(await screen.findByText(/Waiting its turn/)).toBeOnTheScreen();
  expect(server.getRequests(route)).toMatchObject([
    { body: { confirmPossiblySent: true } },
  ]);
});

test('the accessibility action removes an application', async () => {
  await renderQueue([buildApplication()], {
    'DELETE /applications/application-1': buildApplication({
      removed: true,
      version: 2,
    }),
  });

  await fireEventAsync(
    screen.getByText('Product Designer'),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'remove' },
    },
  );
  await pressButton('Remove');

  expect(
    await screen.findByText('Queue a job from any listing.'),
  ).toBeOnTheScreen();
});
