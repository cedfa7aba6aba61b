import { getDistanceM } from '@/utils/geo/distance';

import { buildCircle, selectVisible } from './shapes';

const VIEW = { west: 0, south: 0, east: 10, north: 10 };

function createItem(west: number) {
  return { bounds: { west, south: 4.5, east: west + 1, north: 5.5 } };
}

describe('selectVisible', () => {
  it('keeps an item that crosses the edge and drops one beyond it', () => {
    const { items } = selectVisible([createItem(9.5), createItem(11)], VIEW, 10);
    expect(items).toEqual([createItem(9.5)]);
  });

  it('keeps the items nearest to the center past maxCount', () => {
    const selection = selectVisible([createItem(0), createItem(6), createItem(4.5)], VIEW, 2);
    expect(selection).toEqual({ items: [createItem(4.5), createItem(6)], isTruncated: true });
  });
});

describe('buildCircle', () => {
  it('puts every vertex at the radius', () => {
    const center = { lat: 18.466, lon: -69.928 };
    for (const [lon, lat] of buildCircle(center, 40)[0]) {
      expect(getDistanceM(center, { lat, lon })).toBeCloseTo(40, 0);
    }
  });
});
