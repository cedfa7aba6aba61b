import { fireEvent, screen } from 'expo-router/testing-library';

import { useMapStore } from '@/stores/map.store';
import { mockApi, renderApp } from '@/testing';

async function enterQuery(query) {
  await renderApp({ url: '/places' });
  fireEvent.changeText(screen.getByLabelText('Place name'), query);
}

it('shows the province of each suggestion', async () => {
  await enterQuery('cabarete');
  expect(screen.getByText('Town · Puerto Plata')).toBeOnTheScreen();
});

it('moves the map to a place without a query', async () => {
  await enterQuery('HIGUEY');
  fireEvent.press(screen.getByText('Higüey'));
  expect(screen).toHavePathname('/');
  expect(useMapStore.getState().camera.center.lat).toBeCloseTo(18.615, 2);
  expect(mockApi.history.post).toHaveLength(0);
});

it('suggests what to try when nothing matches', async () => {
  await enterQuery('Macondo');
  expect(screen.getByText(/Try the nearest municipality/)).toBeOnTheScreen();
});

it('hands coordinates to Search', async () => {
  await enterQuery('18.4861, -69.9312');
  fireEvent.press(screen.getByText('Search as a parcel'));
  expect(await screen.findByLabelText('Latitude, longitude')).toHaveDisplayValue(
    '18.4861, -69.9312',
  );
});
