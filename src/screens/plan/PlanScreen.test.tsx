import { act, fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { buildPlan } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { PlanScreen } from './PlanScreen';

function buildSubscribedPlan(plan, status) {
  return buildPlan({
    plan,
    premiumUntil: '2027-02-10T12:00:00',
    subscription: { status, periodEnd: '2027-02-07T12:00:00' },
  });
}

afterEach(() => jest.useRealTimers());

test('a free plan shows the AI applications used', async () => {
  await renderScreen(PlanScreen);

  expect(await screen.findByText('4/15')).toBeOnTheScreen();
});

test.each([
  ['premium', 'active', 'Renews 7 Feb 2027', 'Manage'],
  ['premium', 'past_due', 'Payment due by 10 Feb 2027', 'Manage'],
  ['premium', 'canceled', 'Ends 10 Feb 2027', 'Manage'],
  ['free', 'canceled', 'Premium ended', 'Upgrade'],
])(
  'a %s plan with status %s reads "%s" and offers %s',
  async (plan, status, expectedText, expectedAction) => {
    await renderScreen(PlanScreen, {
      routes: { 'GET /plan': buildSubscribedPlan(plan, status) },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
  },
);

test.each([
  ['€9 a month', 'Premium is €9 a month'],
  [null, "You'll see the price before you pay."],
])('with the price %s, the offer reads "%s"', async (price, expected) => {
  await renderScreen(PlanScreen, {
    routes: { 'GET /plan': buildPlan({ price }) },
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a purchase reloads the plan from the server', async () => {
  const { server, services } = await renderScreen(PlanScreen);
  services.billing.startUpgrade = async () => {
    server.routes['GET /plan'] = buildSubscribedPlan('premium', 'active');
    return 'purchased';
  };

  await pressButton('Upgrade');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a refused purchase says that the plan is unchanged', async () => {
  const { services } = await renderScreen(PlanScreen);
  services.billing.startUpgrade = async () => 'refused';

  await pressButton('Upgrade');

  expect(
    await screen.findByText(/didn't go through. Your plan hasn't changed/),
  ).toBeOnTheScreen();
});

test('a slow purchase times out with a message', async () => {
  const { services } = await renderScreen(PlanScreen);
  services.billing.startUpgrade = () => new Promise(() => {});
  const upgradeButton = await screen.findByRole('button', { name: 'Upgrade' });
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  fireEvent.press(upgradeButton);

  await act(async () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

  expect(screen.getByText(/The store is taking too long/)).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
  await renderScreen(PlanScreen);

  await pressButton('Restore purchase');

  expect(
    await screen.findByText(/didn't find an active subscription/),
  ).toBeOnTheScreen();
});
