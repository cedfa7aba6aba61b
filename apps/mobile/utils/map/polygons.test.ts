import { createParcel } from '@/testing/fixtures';
import { mapColors } from '@/theme';

import { buildOutlinePolygons, buildParcelPolygons } from './polygons';
import { buildCircle } from './shapes';

const SHAPE = buildCircle({ lat: 18.466, lon: -69.928 }, 10);

describe('map polygons', () => {
  it('draws a repeated shape once', () => {
    expect(buildOutlinePolygons([SHAPE, structuredClone(SHAPE)], 'street')).toHaveLength(1);
  });

  it('changes the key when one vertex moves', () => {
    const movedShape = structuredClone(SHAPE);
    movedShape[0][7][0] += 0.000001;
    expect(buildOutlinePolygons([SHAPE, movedShape], 'street')).toHaveLength(2);
  });

  it('changes the key with the base map', () => {
    const [street] = buildOutlinePolygons([SHAPE], 'street');
    const [satellite] = buildOutlinePolygons([SHAPE], 'satellite');
    expect(street.key).not.toBe(satellite.key);
  });

  it('draws an annulled parcel in the danger color', () => {
    const polygons = buildParcelPolygons(createParcel({ status: 'annulled' }));
    expect(polygons.at(-1).style.strokeColor).toBe(mapColors.annulled);
  });
});
