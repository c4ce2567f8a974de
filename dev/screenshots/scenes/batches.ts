import type { Batch } from '../../../src/api/generated';
import {
  buildApplicationPage,
  buildBatch,
  buildBatchPage,
} from '../../../src/testing/queueFactories';
import { PASSTHROUGH, PENDING, SERVER_ERROR } from '../apiStubs';
import { APPLICATIONS, CAPPED_PLAN } from '../sampleData';
import {
  captureScene,
  defineFlows,
  fillField,
  goBack,
  goOffline,
  launchSignedIn,
  lengthenText,
  openTab,
  pressClose,
  pressControl,
  scrollToText,
  stubApi,
  type Step,
} from '../steps';

const PAST_BATCH = buildBatch({
  id: 'batch-0',
  state: 'done',
  target: 46,
  sent: 46,
  startedAt: '2027-01-02T09:00:00Z',
});

const upgradePlan: Step = ({ user }) => user.upgradePlan();
const openApplyForMe = [upgradePlan, launchSignedIn, openTab('Apply For Me')];

function stubBatch(overrides: Partial<Batch> = {}, usedCount?: number) {
  const batch = buildBatch(overrides);
  const { filling, submitted, unanswered, ready } = APPLICATIONS;
  return stubApi({
    'GET /batches': buildBatchPage([batch, PAST_BATCH], usedCount),
    [`GET /batches/${batch.id}`]: batch,
    'GET /applications': buildApplicationPage(
      batch.state === 'done'
        ? [submitted]
        : [filling, submitted, unanswered, ready],
    ),
  });
}

defineFlows('batches', {
  setup: [
    stubApi({ 'GET /batches': PENDING, 'GET /apply-prefs': PENDING }),
    ...openApplyForMe,
    captureScene('loading', 'Loading'),
    stubApi({ 'GET /batches': SERVER_ERROR }),
    captureScene('error', "That didn't load"),
    stubApi({ 'GET /batches': PASSTHROUGH }),
    captureScene('introduction', 'One press'),
    pressControl('Start Apply For Me'),
    captureScene('setup-loading', 'What should we apply to?'),
    stubApi({ 'GET /apply-prefs': SERVER_ERROR }),
    captureScene('setup-error', "That didn't load"),
    stubApi({
      'GET /apply-prefs': PASSTHROUGH,
      'POST /batches/preview': PENDING,
    }),
    captureScene('setup-count-loading', 'Counting jobs'),
    stubApi({ 'POST /batches/preview': SERVER_ERROR }),
    captureScene('setup-count-error', 'Something went wrong'),
    stubApi({ 'POST /batches/preview': PASSTHROUGH }),
    captureScene('setup', 'See them'),
    pressControl('See them'),
    captureScene('setup-candidates', 'Best fit first'),
    pressClose,
    pressControl('Add a location'),
    fillField('City, region or country', 'San'),
    captureScene('setup-add-location', /^San Diego/),
    pressClose,
    scrollToText('Common questions'),
    captureScene('setup-questions', 'Common questions'),
    goOffline,
    captureScene('setup-offline', 'Reconnect to start'),
  ],
  progress: [
    stubBatch(),
    ...openApplyForMe,
    captureScene('running', 'Orchard Mobility'),
    pressControl(/^Stop$/),
    captureScene('confirm-stop', 'Stop this batch?'),
    pressClose,
    pressControl('See all'),
    captureScene('detail', /^Started /),
    goBack,
    stubBatch({ version: 2, state: 'paused', pauseReason: 'user' }),
    captureScene('paused', 'until you resume'),
    stubBatch(
      { version: 3, state: 'paused', pauseReason: 'monthly_limit' },
      200,
    ),
    captureScene('monthly-limit', 'Monthly limit reached'),
    stubApi({ 'GET /plan': CAPPED_PLAN }),
    stubBatch({ version: 4, state: 'paused', pauseReason: 'plan_lapsed' }),
    captureScene('plan-lapsed', 'Your Premium plan has ended'),
    stubBatch({ version: 5, state: 'done', sent: 42 }),
    captureScene('finished', 'Batch finished'),
    stubApi({
      'GET /applications': PENDING,
      [`GET /batches/${PAST_BATCH.id}`]: PAST_BATCH,
    }),
    pressControl('46 sent'),
    captureScene('detail-loading', /^Started /),
    stubApi({ 'GET /applications': SERVER_ERROR }),
    captureScene('detail-error', "That didn't load"),
  ],
  'long text': [
    stubBatch(),
    lengthenText,
    ...openApplyForMe,
    captureScene('long-text', '2 questions'),
    goOffline,
    captureScene('offline', 'Offline'),
  ],
});
