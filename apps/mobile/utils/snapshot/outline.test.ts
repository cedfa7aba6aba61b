import fc from 'fast-check';

import { createParcel } from '@/testing/fixtures';
import { createCircularParcel } from '@/testing/snapshots';

import {
  buildMapGeometry,
  buildThumbnailPath,
  MAX_MAP_VERTEX_COUNT,
  MAX_THUMBNAIL_VERTEX_COUNT,
  THUMBNAIL_VIEW_SIZE,
} from './outline';

const listCoordinates = (path) => path.match(/-?\d+|NaN/g).map(Number);

function createSquare(lon, lat, size) {
  return [
    [lon, lat],
    [lon + size, lat],
    [lon + size, lat + size],
    [lon, lat + size],
    [lon, lat],
  ];
}

describe('buildThumbnailPath', () => {
  it('draws north up and keeps the proportions', () => {
    const triangle = createParcel({}, [
      [402000, 2042050],
      [402100, 2042000],
      [402000, 2042000],
    ]);
    expect(buildThumbnailPath(triangle)).toBe('M0 25L0 74L99 74Z');
  });

  it('draws each part and each hole as a subpath', () => {
    const coordinates = [
      [createSquare(-70, 18.5, 0.003), createSquare(-69.999, 18.501, 0.001)],
      [createSquare(-69.99, 18.5, 0.003)],
    ];
    const path = buildThumbnailPath(
      createParcel({ polygon: { type: 'MultiPolygon', coordinates } }),
    );
    expect(path.match(/M/g)).toHaveLength(3);
  });

  it('stays inside the view box and under the vertex limit', () => {
    const vertexCounts = fc.integer({ min: 3, max: 400 });
    fc.assert(
      fc.property(vertexCounts, fc.integer({ min: 1, max: 5000 }), (vertexCount, radiusM) => {
        const values = listCoordinates(
          buildThumbnailPath(createCircularParcel(vertexCount, radiusM)),
        );
        expect(values.length / 2).toBeLessThanOrEqual(MAX_THUMBNAIL_VERTEX_COUNT);
        expect(values.every((value) => value >= 0 && value <= THUMBNAIL_VIEW_SIZE)).toBe(true);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('draws a parcel with more equal parts than the vertex limit allows', () => {
    const coordinates = Array.from({ length: 20 }, (_, index) => [
      createSquare(-70 + index * 0.002, 18.5, 0.001),
    ]);
    const parcel = createParcel({ polygon: { type: 'MultiPolygon', coordinates } });
    expect(buildThumbnailPath(parcel)).not.toBe('');
  });
});

describe('buildMapGeometry', () => {
  it('keeps an ordinary boundary exact', () => {
    const parcel = createCircularParcel(100);
    expect(buildMapGeometry(parcel).polygons).toEqual([parcel.polygon.coordinates]);
  });

  it('simplifies a boundary above the vertex limit to a closed ring', () => {
    const [[ring]] = buildMapGeometry(createCircularParcel(5000)).polygons;
    expect(ring.length).toBeLessThanOrEqual(MAX_MAP_VERTEX_COUNT);
    expect(ring.length).toBeGreaterThan(MAX_MAP_VERTEX_COUNT / 3);
    expect(ring.at(-1)).toEqual(ring[0]);
  });
});
