import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { lookUp } from '@/hooks/useParcelLookup';
import { playHaptic } from '@/services/haptics.service';
import { useMapStore } from '@/stores/map.store';
import { useParcelsStore } from '@/stores/parcels.store';
import { useSessionStore } from '@/stores/session.store';
import {
  createAccount,
  createLookupResponse,
  createParcel,
  createQuota,
  renderApp,
} from '@/testing';
import {
  advanceTime,
  getMap,
  holdLookup,
  listLookupRequests,
  NOT_FOUND,
  openMapAtParcelZoom,
  PARCEL_POINT,
  pressButton,
  replyToLookup,
  settleMap,
  tapMap,
} from '@/testing/map';

jest.mock('@/services/haptics.service');

const NEIGHBOR_POINT = { lat: PARCEL_POINT.lat + 0.0004, lon: PARCEL_POINT.lon };
const DESIGNATION_REQUEST = {
  method: 'designation',
  input: '4012 3456 7890',
  designation: '401234567890',
} as const;

async function lookUpDesignation() {
  act(() => lookUp(DESIGNATION_REQUEST));
  await advanceTime();
}

function listHistoryIds() {
  return useParcelsStore.getState().history.map(({ parcel }) => parcel.id);
}

beforeEach(() => jest.mocked(playHaptic).mockClear());

describe('a tap at parcel zoom', () => {
  it('shows the pin and the loading sheet while the query runs', async () => {
    await openMapAtParcelZoom();
    holdLookup();
    await tapMap();

    expect(screen.getByText('Querying the Registry…')).toBeOnTheScreen();
    expect(getMap().props.markers).toMatchObject([{ point: PARCEL_POINT }]);
  });

  it('opens the parcel', async () => {
    await openMapAtParcelZoom();
    replyToLookup(createLookupResponse());
    await tapMap();

    expect(listLookupRequests()).toMatchObject([{ method: 'tap', ...PARCEL_POINT }]);
    expect(screen).toHavePathname('/parcel/parcel-1');
  });

  it('updates the badge from the response', async () => {
    await openMapAtParcelZoom();
    replyToLookup(createLookupResponse());
    await tapMap();
    act(() => router.back());

    expect(screen.getByText('9 of 10 left')).toBeOnTheScreen();
  });

  it('plays the pin and success haptics', async () => {
    await openMapAtParcelZoom();
    replyToLookup(createLookupResponse());
    await tapMap();

    expect(jest.mocked(playHaptic).mock.calls).toEqual([['pinDrop'], ['success']]);
  });

  it("keeps the provider's logo above the sheet", async () => {
    await openMapAtParcelZoom();
    holdLookup();
    await tapMap();
    const nativeEvent = { layout: { height: 200 } };
    fireEvent(screen.getByTestId('lookup-sheet'), 'layout', { nativeEvent });

    expect(getMap().props.padding.bottom).toBeGreaterThan(200);
  });

  it('ignores a second tap while the query runs', async () => {
    await openMapAtParcelZoom();
    holdLookup();
    await tapMap();
    await tapMap(NEIGHBOR_POINT);

    expect(listLookupRequests()).toHaveLength(1);
  });

  it('ignores a second tap while the result opens', async () => {
    await openMapAtParcelZoom();
    replyToLookup(createLookupResponse());
    await tapMap();
    await tapMap(NEIGHBOR_POINT);

    expect(listLookupRequests()).toHaveLength(1);
  });
});

describe('a tap that may be off target', () => {
  it('zooms to the pin without a query from afar', async () => {
    await renderApp();
    settleMap(12);
    await tapMap();

    expect(getMap().props.camera).toEqual({ center: PARCEL_POINT, zoom: 18 });
    expect(listLookupRequests()).toEqual([]);
  });

  it('queries the pin on "Look up here"', async () => {
    await renderApp();
    replyToLookup(createLookupResponse());
    await tapMap();
    await pressButton('Look up here');

    expect(listLookupRequests()).toMatchObject([PARCEL_POINT]);
  });

  it('takes the zoom from the width of the map, not of the window', async () => {
    await openMapAtParcelZoom();
    const layout = { width: Dimensions.get('window').width / 4 };
    fireEvent(screen.getByTestId('main-map'), 'layout', { nativeEvent: { layout } });
    await tapMap();

    expect(screen.getByText('Is this the parcel?')).toBeOnTheScreen();
  });

  it('asks first while the camera is moving', async () => {
    await openMapAtParcelZoom();
    fireEvent(getMap(), 'moveStart');
    await tapMap();

    expect(screen.getByText('Is this the parcel?')).toBeOnTheScreen();
  });

  it('asks first when a place label took the tap', async () => {
    await openMapAtParcelZoom();
    fireEvent(getMap(), 'labelPress', PARCEL_POINT);

    expect(screen.getByText('Is this the parcel?')).toBeOnTheScreen();
  });

  it('says that a point from a link is approximate', async () => {
    await renderApp();
    act(() => useMapStore.getState().showPoint(PARCEL_POINT, { zoom: 17, offerLookup: true }));

    expect(screen.getByText('This point is approximate')).toBeOnTheScreen();
  });
});

describe('an abandoned lookup', () => {
  async function cancelLookup() {
    await openMapAtParcelZoom();
    const respond = holdLookup();
    await tapMap();
    await pressButton('Cancel');
    return respond;
  }

  it('stores a counted result in History without opening it', async () => {
    const respond = await cancelLookup();
    await respond(createLookupResponse());

    expect(screen).toHavePathname('/');
    expect(listHistoryIds()).toEqual(['parcel-1']);
  });

  it('offers to open a counted result', async () => {
    const respond = await cancelLookup();
    await respond(createLookupResponse());
    await pressButton('Open');

    expect(screen).toHavePathname('/parcel/parcel-1');
  });

  it('shows no error', async () => {
    const respond = await cancelLookup();
    await respond({ code: 'source_timeout' }, 504);

    expect(screen.queryByTestId('lookup-sheet')).toBeNull();
  });

  it('does not replace the lookup that follows it', async () => {
    const respondToFirst = await cancelLookup();
    const respondToSecond = holdLookup();
    await tapMap(NEIGHBOR_POINT);
    await respondToFirst(createLookupResponse());
    expect(screen).toHavePathname('/');

    await respondToSecond(createLookupResponse({ parcel: createParcel({ id: 'neighbor' }) }));
    expect(screen).toHavePathname('/parcel/neighbor');
  });

  it('does not open over another tab', async () => {
    await openMapAtParcelZoom();
    const respond = holdLookup();
    await tapMap();
    act(() => router.navigate('/account'));
    await respond(createLookupResponse());

    expect(screen).toHavePathname('/account');
  });

  it('gives nothing to the account that signed in meanwhile', async () => {
    await openMapAtParcelZoom();
    const respond = holdLookup();
    await tapMap();
    act(() => useSessionStore.setState({ account: createAccount({ id: 'user-2' }) }));
    await respond(createLookupResponse());

    expect(screen).toHavePathname('/');
    expect(screen.getByText('10 of 10 left')).toBeOnTheScreen();
    expect(listHistoryIds()).toEqual([]);
  });
});

describe('a lookup from another screen', () => {
  it('leaves the Map framed on the parcel under its detail', async () => {
    await renderApp({ url: '/account' });
    replyToLookup(createLookupResponse());
    await lookUpDesignation();
    expect(screen).toHavePathname('/parcel/parcel-1');

    act(() => router.back());
    expect(screen).toHavePathname('/');
    expect(getMap().props.camera.center.lat).toBeCloseTo(PARCEL_POINT.lat, 5);
  });

  it('sends one request for a double submit', async () => {
    await renderApp({ url: '/account' });
    holdLookup();
    await lookUpDesignation();
    await lookUpDesignation();

    expect(listLookupRequests()).toHaveLength(1);
  });

  it('opens Plans without a request for a new designation at the limit', async () => {
    await renderApp({ account: createAccount({ quota: createQuota(10) }) });
    await lookUpDesignation();

    expect(screen).toHavePathname('/plans');
    expect(listLookupRequests()).toEqual([]);
  });

  it('says that no parcel has the designation', async () => {
    await renderApp();
    replyToLookup(NOT_FOUND);
    await lookUpDesignation();

    expect(screen.getByText('No parcel has this designation')).toBeOnTheScreen();
  });
});
