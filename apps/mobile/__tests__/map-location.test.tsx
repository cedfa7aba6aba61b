import * as Location from 'expo-location';
import { screen } from 'expo-router/testing-library';

import { createLookupResponse, renderApp } from '@/testing';
import {
  advanceTime,
  listLookupRequests,
  PARCEL_POINT,
  pressButton,
  replyToLookup,
} from '@/testing/map';

jest.mock('expo-location');

const LOCATE_LABEL = 'Which parcel am I on?';
const location = jest.mocked(Location);

function setPosition(accuracy: number | null, { lat, lon } = PARCEL_POINT) {
  const coords = { latitude: lat, longitude: lon, accuracy };
  location.getCurrentPositionAsync.mockResolvedValue({ coords });
}

async function locate() {
  await renderApp();
  await pressButton(LOCATE_LABEL);
}

beforeEach(() => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  replyToLookup(createLookupResponse());
});

describe('the permission', () => {
  it('is not requested before the button is pressed', async () => {
    await renderApp();
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('hides the button and points to Search when it is refused', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await locate();
    expect(screen.queryByRole('button', { name: LOCATE_LABEL })).toBeNull();

    await pressButton('Go to Search');
    expect(screen).toHavePathname('/search');
  });

  it('hides the button when it was refused for good earlier', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    await renderApp();
    expect(screen.queryByRole('button', { name: LOCATE_LABEL })).toBeNull();
  });
});

describe('a position', () => {
  it('shows its accuracy and spends no query', async () => {
    setPosition(4.2);
    await locate();
    expect(screen.getAllByText('GPS accuracy: ±5 m')[0]).toBeOnTheScreen();
    expect(listLookupRequests()).toEqual([]);
  });

  it('is looked up on request', async () => {
    setPosition(4.2);
    await locate();
    await pressButton('Look up this parcel');
    expect(listLookupRequests()).toMatchObject([{ method: 'coords', ...PARCEL_POINT }]);
  });

  it.each([45, null])('needs a confirmation at an accuracy of %s', async (accuracy) => {
    setPosition(accuracy);
    await locate();
    expect(screen.getByText(/you could look up a neighbor's parcel/)).toBeOnTheScreen();

    await pressButton('Look up anyway');
    expect(screen).toHavePathname('/parcel/parcel-1');
  });

  it('shows the outside message abroad', async () => {
    setPosition(5, { lat: 40.7, lon: -74 });
    await locate();
    expect(screen.getByText('Point is outside the Dominican Republic')).toBeOnTheScreen();
  });

  it('is reported as unavailable when no fix arrives', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
    await locate();
    await advanceTime(20_000);
    expect(screen.getByText('We could not locate you')).toBeOnTheScreen();
  });

  it('is ignored when it arrives after Cancel', async () => {
    let resolvePosition;
    location.getCurrentPositionAsync.mockReturnValue(
      new Promise((resolve) => (resolvePosition = resolve)),
    );
    await locate();
    await pressButton('Cancel');
    resolvePosition({ coords: { latitude: 18.5, longitude: -70, accuracy: 5 } });
    await advanceTime();
    expect(screen.queryByTestId('lookup-sheet')).toBeNull();
  });
});
