import { Linking } from 'react-native';
import { buildPlan } from '../testing/factories';
import { FakeServer } from '../testing/fakeServer';
import { createFakeServices } from '../testing/fakeServices';
import { createStoreBilling } from './billing';

function createBilling(planOverrides) {
  return createStoreBilling(
    createFakeServices(
      new FakeServer({ 'GET /plan': buildPlan(planOverrides) }),
    ),
  );
}

test("an upgrade continues at the server's checkout address", async () => {
  const result = await createBilling({
    checkoutUrl: 'https://checkout.example',
  }).startUpgrade();

  expect(result).toBe('pending');
  expect(Linking.openURL).toHaveBeenCalledWith('https://checkout.example');
});

test('an upgrade is unavailable without a checkout address', async () => {
  expect(await createBilling({ checkoutUrl: null }).startUpgrade()).toBe(
    'unavailable',
  );
});

test.each([
  ['https://checkout.example/account', 'https://checkout.example/account'],
  [null, 'https://apps.apple.com/account/subscriptions'],
])('with the portal %s, Manage opens %s', async (portalUrl, expectedUrl) => {
  await createBilling({ portalUrl }).openManage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
