import type es from '../es/plans';
import type { Translation } from '../types';

export default {
  title: 'Plans',
  current: 'Your plan',
  price: '{{price}} / month',
  monthlyLimit: '{{limit}} queries per month',
  unlimited: 'Unlimited queries',
  features: {
    riskAndExports: 'Environmental risk, PDF, KML, KMZ, DXF',
    everythingInFree: 'Everything in Free',
    jurisdiction: 'Jurisdiction titles and plans',
    prioritySupport: 'Priority support',
  },
  terms:
    'Only new parcels that you find count. Titles and plans need your own Jurisdiction credentials. A subscription renews monthly; cancel it at any time.',
  reasons: {
    quota: {
      title: 'You have used your {{limit}} queries for {{month}}.',
      message: 'They renew on {{date}}. Your history is still available.',
    },
    jurisdiction: {
      title: 'Titles and plans come with Professional.',
      message: 'You also need your own Real Estate Jurisdiction credentials.',
    },
  },
  actions: {
    subscribe: 'Subscribe to {{plan}}',
    change: 'Switch to {{plan}}',
    current: 'This is your plan',
    cancelInStore: 'Cancel in the store',
    unavailable: 'Purchase unavailable',
    reloadPrices: 'Reload prices',
    checkPayment: 'Check the payment',
    activate: 'Activate my purchase',
    restore: 'Restore purchases',
    manage: 'Manage or cancel',
  },
  outcomes: {
    pending: {
      title: 'The store has not confirmed the payment yet.',
      message: 'Come back once it does; you do not need to pay again.',
    },
    cancelled: { title: 'You cancelled the purchase.', message: 'You were not charged.' },
    failed: {
      title: 'The store did not complete the request.',
      message: 'Check your connection and payment method, then try again.',
    },
    unavailable: {
      title: 'Purchases are unavailable in this version of Lindero.',
      message: 'To change your plan, contact support from Account.',
    },
    nothingToRestore: {
      title: 'There is nothing to restore.',
      message: 'This store account has no active subscription.',
    },
    rejected: {
      title: 'We could not validate the purchase.',
      message:
        'It may belong to another Lindero account. If you were charged, contact support from Account.',
    },
    unsynced: {
      title: 'Your purchase is saved but not active yet.',
      message: 'We will keep trying. You do not need to pay again.',
    },
    pricesFailed: {
      title: 'We could not load the prices.',
      message: 'The store did not answer. Check your connection.',
    },
  },
  manageFailed: 'Could not open the store',
  activated: {
    title: 'You are on {{plan}}',
    continueQuery: 'Continue the query',
    continueJurisdiction: 'Open the Jurisdiction',
    done: 'Done',
  },
} satisfies Translation<typeof es>;
