import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { BillingService } from '@/types/billing';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** The app links no billing SDK, so it lists the plans without prices and sells none. */
export const storeBilling: BillingService = {
  getPlans: async () => [
    { plan: 'basic', price: null },
    { plan: 'professional', price: null },
  ],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  openManage: async () => {
    await openURL(SUBSCRIPTIONS_URL);
  },
};
