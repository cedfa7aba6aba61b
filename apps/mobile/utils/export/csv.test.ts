import { getLocale } from '@/i18n';
import { createParcel } from '@/testing/fixtures';
import { createSubject, SHAPES } from '@/testing/shapes';

import { buildCsv } from './csv';

function buildRows(parcel) {
  return buildCsv(createSubject({ parcel }), getLocale('en')).trim().split('\r\n');
}

it('starts each row with point, easting and northing', () => {
  expect(buildRows(createParcel()).slice(0, 2)).toEqual([
    'point,easting,northing,to_point,grid_azimuth_deg,geodesic_length_m,grid_length_m,status',
    '1,401980.000,2042012.500,2,90.0000,40.000,40.000,Approved',
  ]);
});

it('closes each ring on its own first point', () => {
  const nextPoints = buildRows(SHAPES.hole)
    .slice(1)
    .map((row) => Number(row.split(',')[3]));
  expect(nextPoints).toEqual([2, 3, 4, 1, 6, 7, 8, 5]);
});

it('marks an annulled parcel', () => {
  expect(buildRows(createParcel({ status: 'annulled' }))[1]).toMatch(/,Annulled$/);
});

it('holds no source text that a spreadsheet could run', () => {
  const parcel = createParcel({
    designation: null,
    parcelNumber: '=1+1',
    municipality: '@SUM(A1)',
  });
  expect(buildRows(parcel)).toEqual(buildRows(createParcel()));
});
