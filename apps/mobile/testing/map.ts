import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { LatLon } from '@/types/api';

import { createAccount, createLookupResponse, createParcel, createQuota } from './fixtures';
import { mockApi } from './mock-api';
import { renderApp } from './render-app';

export const PARCEL_POINT = createParcel().interiorPoint;
export const SEA_POINT = { lat: 18.2, lon: -69.9 };

/** Returns the Map screen's fake map, also while another screen covers it. */
export function getMap() {
  return screen.getAllByTestId('map-view', { includeHiddenElements: true })[0];
}

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Reports a camera at rest on `center`, as the map does after a gesture. */
export function settleMap(zoom: number, { lat, lon }: LatLon = PARCEL_POINT) {
  const { padding } = getMap().props;
  const width = Dimensions.get('window').width - padding.left - padding.right;
  const halfSpan = (width * 180) / (256 * 2 ** zoom);
  fireEvent(getMap(), 'moveEnd', {
    west: lon - halfSpan,
    south: lat - halfSpan,
    east: lon + halfSpan,
    north: lat + halfSpan,
  });
}

export async function tapMap(point: LatLon = PARCEL_POINT) {
  act(() => getMap().props.onPress(point));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export function listLookupRequests() {
  const requests = mockApi.history.post.filter(({ url }) => url === '/parcels/lookup');
  return requests.map(({ data }) => JSON.parse(data));
}

/** Holds the next lookup. Returns a function that answers it. */
export function holdLookup() {
  let resolveResponse;
  const response = new Promise<[number, unknown]>((resolve) => (resolveResponse = resolve));
  mockApi.onPost('/parcels/lookup').replyOnce(() => response);
  return async (body: unknown, status = 200) => {
    resolveResponse([status, body]);
    await advanceTime();
  };
}

export const NOT_FOUND = createLookupResponse({
  status: 'not_found',
  parcel: null,
  risk: null,
  quota: createQuota(0),
});

export function replyToLookup(body: unknown, status = 200, headers = {}) {
  mockApi.onPost('/parcels/lookup').reply(status, body, headers);
}

export async function openMapAtParcelZoom(account = createAccount()) {
  await renderApp({ account });
  settleMap(18);
}
