import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { useReceiptStore } from '@/stores/receipt.store';
import { useSessionStore } from '@/stores/session.store';
import { createAccount, createQuota, mockApi, renderApp } from '@/testing';
import { press } from '@/testing/press';

const refreshAccount = () => act(() => useSessionStore.getState().refreshAccount());

describe('quota card', () => {
  it('shows the remaining queries, the reset date and the renewal date', async () => {
    const account = createAccount({ plan: 'basic', quota: createQuota(38, 150) });
    await renderApp({ url: '/account', account });

    expect(screen.getByText('112 left of 150')).toBeVisible();
    expect(screen.getByText('Resets on Feb 1')).toBeVisible();
    expect(screen.getByText('Plan renews Feb 4, 2099')).toBeVisible();
  });

  it('shows the used count on an unlimited plan', async () => {
    const account = createAccount({ plan: 'professional', quota: createQuota(23, null) });
    await renderApp({ url: '/account', account });

    expect(screen.getByText('Unlimited')).toBeVisible();
    expect(screen.getByText('23 used this month')).toBeVisible();
  });

  it.each([
    ['grace', 'basic', 'Your renewal is overdue.'],
    ['expired', 'free', 'Your Basic plan has expired.'],
  ] as const)('replaces the renewal date in status %s', async (status, effectivePlan, text) => {
    const entitlement = { ...createAccount({ plan: 'basic' }).entitlement, status, effectivePlan };
    await renderApp({ url: '/account', account: createAccount({ entitlement }) });

    expect(screen.getByText(text)).toBeVisible();
    expect(screen.queryByText(/Plan renews/)).toBeNull();
  });

  it('marks the figures as possibly outdated while offline', async () => {
    await renderApp({ url: '/account' });
    mockApi.onGet('/me').networkError();

    await refreshAccount();

    expect(screen.getByText('These figures are from your last connection.')).toBeVisible();
  });
});

describe('rejected receipt', () => {
  it('is reported until the user closes the notice', async () => {
    mockApi.onPost('/entitlements/sync').reply(422, { code: 'receipt_rejected' });
    await renderApp({
      url: '/account',
      prepare: () => useReceiptStore.getState().submit('receipt-1'),
    });
    expect(screen.getByText('We could not validate the purchase.')).toBeVisible();

    await press('Close');

    expect(screen.queryByText('We could not validate the purchase.')).toBeNull();
  });
});

describe('Jurisdiction row', () => {
  it.each([
    ['basic', '/plans?reason=jurisdiction'],
    ['professional', '/jurisdiction'],
  ] as const)('on %s opens %s', async (plan, expectedUrl) => {
    await renderApp({ url: '/account', account: createAccount({ plan }) });

    await press(/Real Estate Jurisdiction/);

    expect(screen).toHavePathnameWithParams(expectedUrl);
  });
});

describe('language', () => {
  it("uses the account's language rather than the device's", async () => {
    await renderApp({ url: '/language', account: createAccount({ language: 'es' }) });

    expect(screen.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  });

  it('stores a choice on the server', async () => {
    mockApi.onPatch('/me').reply(200, createAccount({ language: 'es' }));
    await renderApp({ url: '/language' });

    await press(/Español/, 'radio');

    expect(mockApi.history.patch.map(({ data }) => JSON.parse(data))).toEqual([{ language: 'es' }]);
  });

  it('keeps an unsent choice when the account refreshes', async () => {
    mockApi.onPatch('/me').networkError();
    await renderApp({ url: '/language' });
    await press(/Español/, 'radio');

    await refreshAccount();

    expect(screen.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  });
});

describe('sources', () => {
  it.each([/OpenStreetMap contributors, ODbL/, /CC BY 4\.0/, /SIL Open Font License/])(
    'credits %s',
    async (expectedText) => {
      await renderApp({ url: '/sources' });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('says when Law 1542 parcels are not covered', async () => {
    await renderApp({ url: '/sources', account: createAccount({ coversLaw1542: false }) });

    expect(screen.getByText('Law 1542 parcels are not covered.')).toBeVisible();
  });
});

describe('sign-out', () => {
  it('opens Sign-in after confirmation', async () => {
    await renderApp({ url: '/account' });
    await press('Sign out');

    await press('Sign out');

    expect(screen).toHavePathname('/sign-in');
  });
});

describe('deletion', () => {
  it('warns about the store subscription before it sends anything', async () => {
    await renderApp({ url: '/account' });

    await press('Delete account');

    expect(screen.getByText('This does not cancel your subscription.')).toBeOnTheScreen();
    expect(mockApi.history.delete).toEqual([]);
  });

  it("leaves only the device's map preferences in storage", async () => {
    mockApi.onDelete('/me').reply(204);
    await renderApp({ url: '/account' });
    await press('Delete account');

    await press('Delete forever');

    expect(await AsyncStorage.getAllKeys()).toEqual(['map-preferences']);
  });

  it('keeps the session and shows the cause when the request fails', async () => {
    mockApi.onDelete('/me').networkError();
    await renderApp({ url: '/account' });
    await press('Delete account');

    await press('Delete forever');

    expect(screen.getByText('The account could not be deleted.')).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signedIn');
  });
});
