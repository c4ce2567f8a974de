import type { PlanStatus } from '../../src/api/generated';
import { buildAuthHeaders } from '../../src/api/httpClient';
import { createStoreBilling } from '../../src/services/billing';
import type { BillingService, Services } from '../../src/services/types';

/** Upgrade switches the plan to Premium at once, and Manage switches it back to Free. */
export function createFakeBilling(
  services: Pick<Services, 'httpClient' | 'keychain'>,
): BillingService {
  async function setPlan(plan: PlanStatus['plan']) {
    const token = await services.keychain.getSecret('sessionToken');
    await services.httpClient.put(
      '/dev/plan',
      { plan },
      { headers: buildAuthHeaders(token) },
    );
  }

  return {
    ...createStoreBilling(services),
    async startUpgrade() {
      await setPlan('premium');
      return 'purchased';
    },
    openManage: () => setPlan('free'),
  };
}
