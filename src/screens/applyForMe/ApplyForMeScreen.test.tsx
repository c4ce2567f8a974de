import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { ApplyPrefs, Batch } from '../../api/generated';
import { buildPlan } from '../../testing/factories';
import type { Routes } from '../../testing/fakeServer';
import { enterText, pressButton } from '../../testing/interactions';
import {
  buildApplicationPage,
  buildBatch,
  buildBatchPage,
  buildJobSummary,
} from '../../testing/queueFactories';
import { renderScreen } from '../../testing/renderScreen';
import { ApplyForMeScreen } from './ApplyForMeScreen';
import { useBatchSync } from './useBatchSync';

const PREFS: ApplyPrefs = {
  roles: ['Product designer'],
  suggestedRoles: ['Product designer'],
  levels: [],
  locations: ['Oakland, CA'],
  remote: 'yes',
  excludedCompanies: [],
  acceptPrivacyNotices: false,
  confirmedAt: null,
};

const SETUP_ROUTES: Routes = {
  'GET /apply-prefs': PREFS,
  'PUT /apply-prefs': PREFS,
  'GET /answers/screening-questions': {
    items: [
      {
        questionText: 'Notice period',
        controlType: 'text',
        options: [],
        answer: null,
      },
    ],
  },
  'POST /answers': {},
  'POST /batches/preview': {
    items: [
      {
        job: buildJobSummary({ id: 'job-1', title: 'UX Designer' }),
        selected: true,
      },
      {
        job: buildJobSummary({ id: 'job-2', title: 'Brand Designer' }),
        selected: false,
      },
    ],
  },
  'POST /batches': buildBatch(),
};

function SyncedApplyForMeScreen() {
  useBatchSync();
  return <ApplyForMeScreen />;
}

function renderApplyForMe(batches: Batch[], routes?: Routes) {
  return renderScreen(SyncedApplyForMeScreen, {
    routes: {
      'GET /plan': buildPlan({ plan: 'premium' }),
      'GET /batches': buildBatchPage(batches),
      'GET /applications': buildApplicationPage([]),
      ...routes,
    },
  });
}

test('a free user gets the Paywall instead of the question sheet', async () => {
  const { navigationActions } = await renderApplyForMe([], {
    'GET /plan': buildPlan({ plan: 'free' }),
  });

  await pressButton('Start Apply For Me');

  expect(navigationActions).toMatchObject([{ name: 'Paywall' }]);
  expect(screen.queryByText('What should we apply to?')).not.toBeOnTheScreen();
});

test('Start saves the answers and preferences before it creates the batch', async () => {
  const { server } = await renderApplyForMe([], SETUP_ROUTES);
  await pressButton('Start Apply For Me');
  await fireEventAsync.press(await screen.findByText('Junior'));
  await enterText('Notice period', 'Two weeks');

  await pressButton('Start');

  await screen.findByText('Sending applications');
  const writeRoutes = ['POST /answers', 'PUT /apply-prefs', 'POST /batches'];
  expect(
    server.requests.filter(({ route }) => writeRoutes.includes(route)),
  ).toMatchObject([
    { body: { questionText: 'Notice period', answer: 'Two weeks' } },
    { body: { levels: ['junior'], acceptPrivacyNotices: false } },
    { route: 'POST /batches' },
  ]);
});

test('Start sends the jobs that the user ticked and unticked', async () => {
  const { server } = await renderApplyForMe([], SETUP_ROUTES);
  await pressButton('Start Apply For Me');
  await pressButton('See them');
  await fireEventAsync.press(screen.getByText('UX Designer'));
  await fireEventAsync.press(screen.getByText('Brand Designer'));
  await pressButton('Keep 1 job');

  await pressButton('Start');

  await screen.findByText('Sending applications');
  expect(server.getRequests('POST /batches')).toMatchObject([
    { body: { untickedJobIds: ['job-1'], tickedJobIds: ['job-2'] } },
  ]);
});

test('a late event does not move the progress backward', async () => {
  const { services } = await renderApplyForMe([buildBatch()]);
  await screen.findByText('64 of 200 this month');

  await act(async () => {
    services.realtime.emitEvent(
      'batchChanged',
      buildBatch({ sent: 20, version: 3 }),
    );
    services.realtime.emitEvent(
      'batchChanged',
      buildBatch({ sent: 19, version: 2 }),
    );
  });

  expect(screen.getByLabelText('20 of 42 sent')).toBeOnTheScreen();
});

test('a lapsed plan leads to the Paywall', async () => {
  const { navigationActions } = await renderApplyForMe(
    [buildBatch({ state: 'paused', pauseReason: 'plan_lapsed' })],
    {
      'GET /plan': buildPlan({ plan: 'free' }),
    },
  );

  await pressButton('Renew');

  expect(screen.getByText('Your Premium plan has ended')).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([{ name: 'Paywall' }]);
});

test('a batch that ended while the app was disconnected is announced once', async () => {
  const { server, services } = await renderApplyForMe([buildBatch()]);
  await screen.findByText('Sending applications');
  const finishedBatch = buildBatch({ state: 'done', sent: 42, version: 2 });
  await act(async () => services.realtime.setConnected(false));
  server.routes['GET /batches'] = buildBatchPage([finishedBatch]);

  await act(async () => services.realtime.setConnected(true));
  await waitFor(() => expect(services.notifications.shown).not.toEqual([]));
  await act(async () =>
    services.realtime.emitEvent('batchChanged', {
      ...finishedBatch,
      version: 3,
    }),
  );

  expect(services.notifications.shown).toEqual([
    { id: 'batch-1', title: 'Apply For Me: Batch finished', body: '42 sent' },
  ]);
});

test('a batch that the user stops is not announced', async () => {
  const { services } = await renderApplyForMe([buildBatch()], {
    'POST /batches/batch-1/stop': buildBatch({
      state: 'done',
      stopped: true,
      version: 2,
    }),
  });

  await pressButton('Stop');
  await pressButton('Stop the batch');

  expect(await screen.findByText('Batch stopped')).toBeOnTheScreen();
  expect(services.notifications.shown).toEqual([]);
});
