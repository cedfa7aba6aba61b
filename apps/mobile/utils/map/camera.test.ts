import fc from 'fast-check';

import { computeViewport, COUNTRY_BOUNDS, fitCamera, frameBounds, PARCEL_ZOOM } from './camera';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
// 256 points at zoom 18.
const TILE_SPAN_DEG = 360 / 2 ** 18;
const TILE = { west: -70, south: 18.5, east: -70 + TILE_SPAN_DEG, north: 18.501 };

describe('fitCamera', () => {
  it('fits wide bounds to the width', () => {
    expect(fitCamera(TILE, { width: 256, height: 800 }).zoom).toBeCloseTo(18);
  });

  it('fits tall bounds to the height, with the Mercator stretch', () => {
    const bounds = { ...TILE, north: 18.5 + TILE_SPAN_DEG * Math.cos((18.5 * Math.PI) / 180) };
    expect(fitCamera(bounds, { width: 2000, height: 256 }).zoom).toBeCloseTo(18);
  });

  it('returns a zoom that the map supports for any bounds and size', () => {
    const span = fc.double({ min: 0, max: 20, noNaN: true });
    const length = fc.integer({ min: -100, max: 2000 });
    fc.assert(
      fc.property(span, span, length, length, (lonSpan, latSpan, width, height) => {
        const bounds = { west: -70, south: 18, east: -70 + lonSpan, north: 18 + latSpan };
        const { zoom } = fitCamera(bounds, { width, height });
        return zoom >= 6 && zoom <= 20;
      }),
      { seed: 1 },
    );
  });

  it('shows the whole country on a 320 point screen', () => {
    const { zoom } = fitCamera(COUNTRY_BOUNDS, { width: 296, height: 284 });
    const width = ((COUNTRY_BOUNDS.east - COUNTRY_BOUNDS.west) / 360) * 256 * 2 ** zoom;
    expect(width).toBeCloseTo(296);
  });
});

describe('frameBounds', () => {
  it('stops at parcel zoom for a single point', () => {
    expect(frameBounds({ west: -70, south: 18, east: -70, north: 18 }).zoom).toBe(PARCEL_ZOOM);
  });
});

describe('computeViewport', () => {
  it('derives the zoom from the padded width', () => {
    expect(computeViewport(TILE, 276, { ...NO_PADDING, left: 10, right: 10 }).zoom).toBe(18);
  });

  it('extends the bounds under the padding', () => {
    const { bounds } = computeViewport(TILE, 256, { ...NO_PADDING, bottom: 256 });
    const expectedSouth = 18.5 - TILE_SPAN_DEG * Math.cos((18.5 * Math.PI) / 180);
    expect(bounds.south).toBeCloseTo(expectedSouth, 7);
  });
});
