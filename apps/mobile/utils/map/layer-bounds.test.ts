import fc from 'fast-check';

import { convertWgs84ToUtm } from '@/utils/geo';

import { getOutlineBounds, getZoneBounds, padOutlineBounds } from './layer-bounds';

function createViewport(lat: number, lon: number, zoom: number) {
  const bounds = { west: lon - 0.01, south: lat - 0.01, east: lon + 0.01, north: lat + 0.01 };
  return { center: { lat, lon }, zoom, bounds };
}

describe('getOutlineBounds', () => {
  it('returns null below parcel zoom', () => {
    expect(getOutlineBounds(createViewport(18.5, -70, 16.9))).toBeNull();
  });

  it('returns null in another country', () => {
    expect(getOutlineBounds(createViewport(25.8, -80.2, 18))).toBeNull();
  });

  it("stays within the API's 1,000 m a side on a large screen, anywhere in the country", () => {
    const lat = fc.double({ min: 17.5, max: 19.9, noNaN: true });
    const lon = fc.double({ min: -72, max: -68.4, noNaN: true });
    fc.assert(
      fc.property(lat, lon, (centerLat, centerLon) => {
        const { west, south, east, north } = padOutlineBounds(
          getOutlineBounds(createViewport(centerLat, centerLon, 17)),
        );
        const start = convertWgs84ToUtm({ lat: south, lon: west });
        const end = convertWgs84ToUtm({ lat: north, lon: east });
        return end.easting - start.easting < 1000 && end.northing - start.northing < 1000;
      }),
      { seed: 1 },
    );
  });
});

describe('getZoneBounds', () => {
  it('returns null in another country', () => {
    expect(getZoneBounds(createViewport(25.8, -80.2, 10))).toBeNull();
  });
});
