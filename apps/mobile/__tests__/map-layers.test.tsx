import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAX_OUTLINE_COUNT } from '@/hooks/useOutlineLayer';
import { useMapStore } from '@/stores/map.store';
import { createAccount, createLookupResponse, createQuota, mockApi, renderApp } from '@/testing';
import {
  advanceTime,
  getMap,
  holdLookup,
  listLookupRequests,
  openMapAtParcelZoom,
  PARCEL_POINT,
  pressButton,
  replyToLookup,
  settleMap,
  tapMap,
} from '@/testing/map';
import { buildCircle } from '@/utils/map/shapes';

const SETTLE_MS = 200;
const DISTANT_POINT = { lat: 19.45, lon: -70.7 };

function replyWithOutlines(count: number, isComplete = true) {
  const outlines = Array.from({ length: count }, (_, index) => ({
    key: String(index),
    rings: buildCircle(PARCEL_POINT, 5 + index / 10),
  }));
  mockApi
    .onGet('/map/outlines')
    .reply(({ params }) => [200, { bounds: params, outlines, isComplete }]);
}

function listOutlineRequests() {
  return mockApi.history.get.filter(({ url }) => url === '/map/outlines');
}

async function loadMapAt(zoom: number, center = PARCEL_POINT) {
  settleMap(zoom, center);
  await advanceTime(SETTLE_MS);
}

describe('the top bar and the hint', () => {
  it.each([
    [createQuota(3), '7 of 10 left'],
    [createQuota(3, null), 'Unlimited'],
  ])('shows the quota', async (quota, expectedLabel) => {
    await renderApp({ account: createAccount({ quota }) });
    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('opens the place search', async () => {
    await renderApp();
    await pressButton('Search for a place');
    expect(screen).toHavePathname('/places');
  });

  it('shows the renewal date when the quota is exhausted', async () => {
    await renderApp({ account: createAccount({ quota: createQuota(10) }) });
    expect(screen.getByText(/They renew on February 1\./)).toBeOnTheScreen();
  });

  it('ends the first-use hint with the first result', async () => {
    await openMapAtParcelZoom();
    expect(screen.getByText('Tap a parcel')).toBeOnTheScreen();

    replyToLookup(createLookupResponse());
    await tapMap();
    act(() => router.back());
    expect(screen.queryByText('Tap a parcel')).toBeNull();
  });
});

describe('outlines', () => {
  beforeEach(async () => {
    replyWithOutlines(3);
    await renderApp();
  });

  it('draws them at parcel zoom', async () => {
    await loadMapAt(18);
    expect(getMap().props.polygons).toHaveLength(3);
  });

  it('asks the user to zoom in from farther out', async () => {
    await loadMapAt(16);
    expect(screen.getByText('Zoom in to see outlines')).toBeOnTheScreen();
    expect(listOutlineRequests()).toEqual([]);
  });

  it('sends one request for consecutive gestures', async () => {
    settleMap(18, DISTANT_POINT);
    await loadMapAt(18);
    expect(listOutlineRequests()).toHaveLength(1);
  });

  it('sends no request after a short pan', async () => {
    await loadMapAt(18);
    await loadMapAt(18, { ...PARCEL_POINT, lat: PARCEL_POINT.lat + 0.0003 });
    expect(listOutlineRequests()).toHaveLength(1);
  });

  it('aborts the request for a view that the user has left', async () => {
    let signal;
    mockApi.onGet('/map/outlines').reply((config) => new Promise(() => (signal = config.signal)));
    await loadMapAt(18);
    settleMap(18, DISTANT_POINT);
    expect(signal.aborted).toBe(true);
  });

  it('sends no request while a lookup runs', async () => {
    holdLookup();
    settleMap(18);
    await tapMap();
    await advanceTime(SETTLE_MS);
    expect(listOutlineRequests()).toEqual([]);
  });

  it('bounds the number of polygons, and says so', async () => {
    replyWithOutlines(MAX_OUTLINE_COUNT + 1);
    await loadMapAt(18);
    expect(getMap().props.polygons).toHaveLength(MAX_OUTLINE_COUNT);
    expect(screen.getByText('Zoom in to see every outline')).toBeOnTheScreen();
  });

  it('says when the response is incomplete', async () => {
    replyWithOutlines(3, false);
    await loadMapAt(18);
    expect(screen.getByText('Zoom in to see every outline')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    mockApi.onGet('/map/outlines').reply(502, { code: 'source_unavailable' });
    await loadMapAt(18);
    replyWithOutlines(3);
    await pressButton('Outlines unavailable. Retry');
    await advanceTime(SETTLE_MS);
    expect(getMap().props.polygons).toHaveLength(3);
  });

  it('removes them when the layer is turned off', async () => {
    await loadMapAt(18);
    await pressButton('Map layers');
    fireEvent.press(screen.getByRole('checkbox', { name: /Parcel outlines/ }));
    expect(getMap().props.polygons).toEqual([]);
  });
});

describe('zones', () => {
  const zones = [{ zoneType: 'protected', polygons: [buildCircle(PARCEL_POINT, 900)] }];

  beforeEach(async () => {
    mockApi
      .onGet('/map/zones')
      .reply(({ params }) => [200, { bounds: params, zones, checkedZoneTypes: ['protected'] }]);
    await renderApp({ prepare: () => useMapStore.setState({ showsZones: true }) });
  });

  it('draws them', async () => {
    await loadMapAt(12);
    expect(getMap().props.polygons).toMatchObject([{ rings: zones[0].polygons[0] }]);
  });

  it('names the zone types that are not checked', async () => {
    await loadMapAt(12);
    expect(screen.getByLabelText('Zone legend')).toHaveTextContent(
      'ProtectedBuffer · Not checkedFlood · Not checked',
    );
  });

  it('says that they are unavailable, without a legend, when a new view fails to load', async () => {
    await loadMapAt(12);
    mockApi.onGet('/map/zones').reply(503, { code: 'service_unavailable' });
    await loadMapAt(12, DISTANT_POINT);
    expect(screen.getByText('Zones unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Zone legend')).toBeNull();
  });
});

describe('the base map', () => {
  it('switches to satellite and stores the choice', async () => {
    await renderApp();
    await pressButton('Map layers');
    fireEvent.press(screen.getByRole('radio', { name: 'Satellite' }));

    expect(getMap()).toHaveProp('baseMap', 'satellite');
    expect(await AsyncStorage.getItem('map-preferences')).toContain('"baseMap":"satellite"');
  });

  it('switches when the choice cannot be stored', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await renderApp();
    await pressButton('Map layers');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    fireEvent.press(screen.getByRole('radio', { name: 'Satellite' }));
    await advanceTime();

    expect(getMap()).toHaveProp('baseMap', 'satellite');
    expect(warn).toHaveBeenCalledWith('Map preferences write failed', expect.any(Error));
    warn.mockRestore();
  });
});

describe('a saved parcel', () => {
  beforeEach(async () => {
    await openMapAtParcelZoom();
    replyToLookup(createLookupResponse());
    await tapMap();
    await pressButton('Save');
    act(() => router.back());
    mockApi.resetHistory();
  });

  it('opens on a tap without a query', async () => {
    await tapMap();
    expect(screen).toHavePathname('/parcel/parcel-1');
    expect(listLookupRequests()).toEqual([]);
  });

  it('opens from its marker from afar', async () => {
    settleMap(8);
    act(() => getMap().props.markers[0].onPress());
    await advanceTime();
    expect(screen).toHavePathname('/parcel/parcel-1');
  });

  it('lets the user query a smaller parcel inside it', async () => {
    replyWithOutlines(1);
    await loadMapAt(18);
    await tapMap();
    expect(screen.getByText('Several parcels overlap here')).toBeOnTheScreen();

    await pressButton('Look up here');
    expect(listLookupRequests()).toHaveLength(1);
  });
});
