import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { View } from 'react-native';

import { useSessionStore } from '@/stores/session.store';
import { createAccount, createFakeServices, mockApi, renderApp } from '@/testing';

const OFFLINE_BANNER = /^Offline\./;
const refreshAccount = () => act(() => useSessionStore.getState().refreshAccount());

it.each([
  '/search',
  '/places',
  '/parcel/parcel-1',
  '/parcel/parcel-1/map',
  '/parcel/parcel-1/export',
  '/plans',
  '/support',
  '/sources',
  '/language',
  '/jurisdiction',
])('sends a signed-out user from %s to sign-in', async (url) => {
  await renderApp({ url, account: null });
  expect(screen).toHavePathname('/sign-in');
});

it('clears the offline banner by itself once the API answers', async () => {
  await renderApp();
  mockApi.onGet('/me').networkError();
  await refreshAccount();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  mockApi.onGet('/me').reply(200, createAccount());
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('offers sign-in with the known address after the token expires', async () => {
  await renderApp({ url: '/parcels' });
  mockApi.onGet('/me').reply(401, { code: 'unauthorized' });
  await refreshAccount();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('ana@example.com');
});

it('leads from an unknown route to the Map', async () => {
  await renderApp({ url: '/no-such-screen' });
  fireEvent.press(screen.getByRole('button', { name: 'Go to the map' }));
  await waitFor(() => expect(screen).toHavePathname('/'));
});

describe('after a render error', () => {
  let isMapBroken;

  function MapView() {
    if (isMapBroken) throw new Error('map failed');
    return <View testID="map-view" />;
  }

  beforeEach(() => {
    isMapBroken = true;
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => console.error.mockRestore());

  it.each(['Retry', 'Go to the map'])('recovers through "%s"', async (name) => {
    await renderApp({ services: createFakeServices({ MapView }) });
    const button = await screen.findByRole('button', { name });
    isMapBroken = false;
    fireEvent.press(button);
    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });
});
