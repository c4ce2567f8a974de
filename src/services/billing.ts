import { Linking, Platform } from 'react-native';
import type { PlanStatus } from '../api/generated';
import { buildAuthHeaders } from '../api/httpClient';
import type { BillingService, Services } from './types';

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

export function createStoreBilling({
  httpClient,
  keychain,
}: Pick<Services, 'httpClient' | 'keychain'>): BillingService {
  async function getPlan() {
    const headers = buildAuthHeaders(await keychain.getSecret('sessionToken'));
    const response = await httpClient.get<PlanStatus>('/plan', { headers });
    return response.data;
  }

  return {
    getPlan,
    restore: getPlan,

    async startUpgrade() {
      const { checkoutUrl } = await getPlan();
      if (!checkoutUrl) {
        return 'unavailable';
      }
      await Linking.openURL(checkoutUrl);
      return 'pending';
    },

    async openManage() {
      const { portalUrl } = await getPlan();
      const storeUrl =
        Platform.OS === 'ios'
          ? APP_STORE_SUBSCRIPTIONS_URL
          : PLAY_STORE_SUBSCRIPTIONS_URL;
      await Linking.openURL(portalUrl ?? storeUrl);
    },
  };
}
