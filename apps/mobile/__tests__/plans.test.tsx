import { screen } from 'expo-router/testing-library';

import { useLookupStore } from '@/stores/lookup.store';
import {
  createAccount,
  createFakeServices,
  createLookupResponse,
  createQuota,
  mockApi,
  renderApp,
} from '@/testing';
import { press } from '@/testing/press';
import type { Plan } from '@/types/api';
import type { BillingService } from '@/types/billing';

import { fakeBilling, setFakeBillingOutcome } from '../../../dev/fakeBilling';

const SUBSCRIBE = 'Subscribe to Professional';

function createBillingServices(overrides: Partial<BillingService>) {
  return createFakeServices({ billing: { ...fakeBilling, ...overrides } });
}

function acceptReceiptFor(plan: Plan) {
  const account = createAccount({ plan });
  mockApi.onPost('/entitlements/sync').reply(() => {
    mockApi.onGet('/me').reply(200, account);
    return [200, account.entitlement];
  });
}

beforeEach(() => setFakeBillingOutcome('purchased'));

describe('comparison', () => {
  it('marks the current plan', async () => {
    await renderApp({ url: '/plans', account: createAccount({ plan: 'basic' }) });

    expect(screen.getByRole('radio', { name: /Basic/ })).toHaveTextContent(/Your plan/);
  });

  it("shows the store's price", async () => {
    const getPlans = async () => [{ plan: 'basic' as const, price: 'US$9.99' }];
    await renderApp({ url: '/plans', services: createBillingServices({ getPlans }) });

    expect(screen.getByText('US$9.99 / month')).toBeVisible();
  });

  it('names the month and the reset date at the quota limit', async () => {
    const account = createAccount({ quota: createQuota(10) });
    await renderApp({ url: '/plans?reason=quota', account });

    expect(screen.getByText('You have used your 10 queries for January.')).toBeVisible();
    expect(screen.getByText(/^They renew on February 1\./)).toBeVisible();
  });

  it('does not claim an exhausted quota while queries remain', async () => {
    await renderApp({ url: '/plans?reason=quota' });

    expect(screen.queryByText(/You have used/)).toBeNull();
  });

  it('does not sell the current plan again', async () => {
    await renderApp({ url: '/plans', account: createAccount({ plan: 'professional' }) });

    expect(screen.getByRole('button', { name: 'This is your plan' })).toBeDisabled();
  });

  it('sends a subscriber who selects Free to the store', async () => {
    const openManage = jest.fn(async () => undefined);
    const services = createBillingServices({ openManage });
    await renderApp({ url: '/plans', account: createAccount({ plan: 'basic' }), services });

    await press(/^Free/, 'radio');
    await press('Cancel in the store');

    expect(openManage).toHaveBeenCalled();
  });

  it('says that purchase is unavailable when the store has no prices', async () => {
    setFakeBillingOutcome('unavailable');
    await renderApp({ url: '/plans' });

    expect(screen.getByText('Purchases are unavailable in this version of Lindero.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Purchase unavailable' })).toBeDisabled();
  });

  it('reloads prices that failed to load', async () => {
    setFakeBillingOutcome('failed');
    await renderApp({ url: '/plans' });
    setFakeBillingOutcome('purchased');

    await press('Reload prices');

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  });
});

describe('purchase', () => {
  it('activates the plan once the server accepts the receipt', async () => {
    acceptReceiptFor('professional');
    await renderApp({ url: '/plans' });

    await press(SUBSCRIBE);

    expect(screen.getByText('You are on Professional')).toBeVisible();
  });

  it.each([
    ['cancelled', 'You cancelled the purchase.'],
    ['failed', 'The store did not complete the request.'],
    ['pending', 'The store has not confirmed the payment yet.'],
  ] as const)('reports the outcome %s and sends no receipt', async (outcome, expectedText) => {
    await renderApp({ url: '/plans' });
    setFakeBillingOutcome(outcome);

    await press(SUBSCRIBE);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(mockApi.history.post).toEqual([]);
  });

  it('stays pending while the store has no receipt', async () => {
    const purchase = async () => ({ status: 'pending' }) as const;
    await renderApp({ url: '/plans', services: createBillingServices({ purchase }) });
    await press(SUBSCRIBE);

    await press('Check the payment');

    expect(screen.getByText('The store has not confirmed the payment yet.')).toBeVisible();
  });

  it('starts one purchase on a double tap', async () => {
    const purchase = jest.fn(() => new Promise<never>(jest.fn()));
    await renderApp({ url: '/plans', services: createBillingServices({ purchase }) });

    await press(SUBSCRIBE);
    await press(SUBSCRIBE);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('reports a rejected receipt', async () => {
    mockApi.onPost('/entitlements/sync').reply(422, { code: 'receipt_rejected' });
    await renderApp({ url: '/plans' });

    await press(SUBSCRIBE);

    expect(screen.getByText('We could not validate the purchase.')).toBeVisible();
  });

  it('offers no second purchase while a receipt is unsent', async () => {
    mockApi.onPost('/entitlements/sync').networkError();
    await renderApp({ url: '/plans' });

    await press(SUBSCRIBE);

    expect(screen.getByText('Your purchase is saved but not active yet.')).toBeVisible();
    expect(screen.queryByRole('button', { name: SUBSCRIBE })).toBeNull();
  });

  it('activates an unsent receipt on retry', async () => {
    mockApi.onPost('/entitlements/sync').networkError();
    await renderApp({ url: '/plans' });
    await press(SUBSCRIBE);
    acceptReceiptFor('professional');

    await press('Activate my purchase');

    expect(screen.getByText('You are on Professional')).toBeVisible();
  });
});

describe('restore', () => {
  it('activates an earlier purchase', async () => {
    await fakeBilling.purchase('basic');
    acceptReceiptFor('basic');
    await renderApp({ url: '/plans' });

    await press('Restore purchases');

    expect(screen.getByText('You are on Basic')).toBeVisible();
  });

  it('reports that the store has no purchase', async () => {
    await renderApp({ url: '/plans' });

    await press('Restore purchases');

    expect(screen.getByText('There is nothing to restore.')).toBeVisible();
  });

  it('does not report an expired purchase as restored', async () => {
    await fakeBilling.purchase('basic');
    acceptReceiptFor('free');
    await renderApp({ url: '/plans' });

    await press('Restore purchases');

    expect(screen.getByText('There is nothing to restore.')).toBeVisible();
  });
});

describe('after an upgrade', () => {
  it('runs the lookup that the quota blocked', async () => {
    const designation = '401234567890';
    const request = { method: 'designation', input: designation, designation } as const;
    acceptReceiptFor('professional');
    mockApi.onPost('/parcels/lookup').reply(200, createLookupResponse());
    await renderApp({
      url: '/plans?reason=quota',
      account: createAccount({ quota: createQuota(10) }),
      prepare: () => useLookupStore.getState().blockRequest(request),
    });
    await press(SUBSCRIBE);

    await press('Continue the query');

    expect(screen).toHavePathname('/parcel/parcel-1');
  });

  it('opens the Jurisdiction module with the same designation', async () => {
    acceptReceiptFor('professional');
    await renderApp({ url: '/plans?reason=jurisdiction&designation=401234567890' });
    await press(SUBSCRIBE);

    await press('Open the Jurisdiction');

    expect(screen).toHavePathnameWithParams('/jurisdiction?designation=401234567890');
  });

  it('does not offer the Jurisdiction module on Basic', async () => {
    acceptReceiptFor('basic');
    await renderApp({ url: '/plans?reason=jurisdiction' });
    await press(/Basic/, 'radio');

    await press('Subscribe to Basic');

    expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
  });
});
