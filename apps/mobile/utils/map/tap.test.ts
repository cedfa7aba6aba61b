import { buildCircle } from './shapes';
import { decideTapAction, type TapContext } from './tap';

const POINT = { lat: 18.466048, lon: -69.928164 };
const SEA = { lat: 18.2, lon: -69.9 };
const LOT = buildCircle(POINT, 15);
const FARM = buildCircle(POINT, 200);

function decideAt(context: Partial<TapContext>, point = POINT) {
  return decideTapAction(point, { zoom: 18, savedParcels: [], outlines: [], ...context });
}

describe('decideTapAction', () => {
  it.each([
    [17, 'query'],
    [16.99, 'offer'],
    [null, 'offer'],
  ])('at zoom %s returns %s', (zoom, type) => {
    expect(decideAt({ zoom })).toEqual({ type });
  });

  it.each([7, 18, null])('returns outside for the sea at zoom %s', (zoom) => {
    expect(decideAt({ zoom }, SEA)).toEqual({ type: 'outside' });
  });

  it('opens a saved parcel whose own outline is under the tap', () => {
    const savedParcels = [{ id: 'lot', polygons: [LOT] }];
    expect(decideAt({ savedParcels, outlines: [buildCircle(POINT, 14.5)] })).toEqual({
      type: 'open_saved',
      parcelId: 'lot',
    });
  });

  it('opens the smallest of several saved parcels', () => {
    const savedParcels = [
      { id: 'farm', polygons: [FARM] },
      { id: 'lot', polygons: [LOT] },
    ];
    expect(decideAt({ savedParcels })).toMatchObject({ parcelId: 'lot' });
  });

  it('queries a point in the hole of a saved parcel', () => {
    const savedParcels = [{ id: 'farm', polygons: [[...FARM, ...LOT]] }];
    expect(decideAt({ savedParcels })).toEqual({ type: 'query' });
  });

  it('asks which parcel is meant when a smaller one lies inside the saved one', () => {
    const savedParcels = [{ id: 'farm', polygons: [FARM] }];
    expect(decideAt({ savedParcels, outlines: [FARM, LOT] })).toEqual({
      type: 'choose',
      parcelId: 'farm',
    });
  });

  it('ignores a saved parcel at a zoom that does not draw its shape', () => {
    const savedParcels = [{ id: 'farm', polygons: [FARM] }];
    expect(decideAt({ savedParcels, zoom: 10 })).toEqual({ type: 'offer' });
  });
});
