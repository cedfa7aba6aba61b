import fc from 'fast-check';

import { computeMountOrder, type MountOrder } from './mount-order';

const OUTLINE = { key: 'outline', zIndex: 1 };
const NEW_OUTLINE = { key: 'new-outline', zIndex: 1 };
const PIN = { key: 'pin', zIndex: 13 };

describe('computeMountOrder', () => {
  it('keeps the features below a new one mounted', () => {
    const previous = computeMountOrder(new Map(), [OUTLINE]);
    const order = computeMountOrder(previous, [PIN, NEW_OUTLINE, OUTLINE]);
    expect(order.get('outline')).toBe(previous.get('outline'));
  });

  it('remounts the features above a new one', () => {
    const previous = computeMountOrder(new Map(), [OUTLINE, PIN]);
    const order = computeMountOrder(previous, [OUTLINE, NEW_OUTLINE, PIN]);
    expect(order.get('pin')).not.toBe(previous.get('pin'));
  });

  it('remounts nothing after a removal', () => {
    const previous = computeMountOrder(new Map(), [OUTLINE, PIN]);
    expect(computeMountOrder(previous, [PIN]).get('pin')).toBe(previous.get('pin'));
  });

  it('only removes and appends, in z-index order, for any sequence of updates', () => {
    const features = fc
      .uniqueArray(fc.integer({ min: 0, max: 15 }))
      .map((ids) => ids.map((id) => ({ key: String(id), zIndex: id % 4 })));
    fc.assert(
      fc.property(fc.array(features), (updates) => {
        let previous: MountOrder = new Map();
        for (const update of updates) {
          const order = computeMountOrder(previous, update);
          const retained = [...previous].filter(([key, id]) => order.get(key) === id);
          const zIndexes = [...order.keys()].map((key) => Number(key) % 4);
          expect([...order].slice(0, retained.length)).toEqual(retained);
          expect(zIndexes).toEqual([...zIndexes].sort());
          previous = order;
        }
      }),
      { seed: 1 },
    );
  });
});
