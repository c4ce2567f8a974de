import { Linking } from 'react-native';
import { buildPlan } from '../testing/factories';
import { FakeServer } from '../testing/fakeServer';
import { createFakeServices } from '../testing/fakeServices';
import { createStoreBilling } from './billing';

function createBilling(checkoutUrl) {
  return createStoreBilling(
    createFakeServices(
      new FakeServer({ 'GET /plan': buildPlan({ checkoutUrl }) }),
    ),
  );
}

test("an upgrade continues at the server's checkout address", async () => {
  const result = await createBilling('https://checkout.example').startUpgrade();

  expect(result).toBe('pending');
  expect(Linking.openURL).toHaveBeenCalledWith('https://checkout.example');
});

test('an upgrade is unavailable without a checkout address', async () => {
  expect(await createBilling(null).startUpgrade()).toBe('unavailable');
});
