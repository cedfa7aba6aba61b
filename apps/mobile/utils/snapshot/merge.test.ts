import { createRisk } from '@/testing/fixtures';
import { createCircularParcel, createTestSnapshot } from '@/testing/snapshots';

import { computeFingerprint, detectChanges, mergeSnapshots } from './merge';

const previous = createTestSnapshot();
const movedParcel = createCircularParcel(5);
const clearRisk = createRisk({ overlaps: [], totals: [] });

describe('mergeSnapshots', () => {
  it('keeps the previous risk and its date when the boundary is unchanged', () => {
    expect(mergeSnapshots(previous, { ...previous, risk: null }).risk).toBe(previous.risk);
  });

  it('drops the previous risk when the boundary changed', () => {
    const next = { ...previous, parcel: movedParcel, risk: null };
    expect(mergeSnapshots(previous, next).risk).toBeNull();
  });

  it('prefers a new risk', () => {
    expect(mergeSnapshots(previous, { ...previous, risk: clearRisk }).risk).toBe(clearRisk);
  });
});

describe('detectChanges', () => {
  it.each([
    ['annulled', createTestSnapshot({ status: 'annulled' })],
    ['gone', { ...previous, isGone: true }],
    ['area', createTestSnapshot({ officialAreaM2: 1000.5 })],
    ['boundary', { ...previous, parcel: movedParcel }],
    ['risk', { ...previous, risk: clearRisk }],
  ])('reports %s', (expectedChange, next) => {
    expect(detectChanges(previous, next)).toEqual([expectedChange]);
  });

  it('ignores newer dates', () => {
    const risk = createRisk({ computedAt: '2027-03-01T00:00:00Z' });
    const next = createTestSnapshot({ fetchedAt: '2027-03-01T00:00:00Z' }, { risk });
    expect(detectChanges(previous, next)).toEqual([]);
  });

  it('ignores floating-point noise in the vertices', () => {
    const next = createTestSnapshot();
    next.parcel.rings[0].vertices[0].easting += 1e-7;
    expect(detectChanges(previous, next)).toEqual([]);
  });

  it('ignores the order of overlaps', () => {
    const [first] = previous.risk.overlaps;
    const second = { ...first, zoneName: 'Otra reserva' };
    expect(
      detectChanges(
        { ...previous, risk: createRisk({ overlaps: [first, second] }) },
        { ...previous, risk: createRisk({ overlaps: [second, first] }) },
      ),
    ).toEqual([]);
  });

  it('does not report a first risk as a change', () => {
    expect(detectChanges({ ...previous, risk: null }, previous)).toEqual([]);
  });

  it('does not report an annulment twice', () => {
    const annulled = createTestSnapshot({ status: 'annulled' });
    expect(detectChanges(annulled, annulled)).toEqual([]);
  });
});

describe('computeFingerprint', () => {
  it.each([
    ['the boundary', { parcel: movedParcel }],
    ['the overlaps', { risk: clearRisk }],
    ['the checked zone types', { risk: createRisk({ checkedZoneTypes: ['protected'] }) }],
  ])('depends on %s', (_, overrides) => {
    expect(computeFingerprint({ ...previous, ...overrides })).not.toBe(
      computeFingerprint(previous),
    );
  });
});
