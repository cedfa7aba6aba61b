import JSZip from 'jszip';

import { getLocale } from '@/i18n';
import { createParcel } from '@/testing/fixtures';
import { createSubject, SHAPES } from '@/testing/shapes';

import { buildKml, buildKmz } from './kml';

const locale = getLocale('en');

function buildParcelPlacemark(parcel) {
  return /<Placemark>.*?<\/Placemark>/s.exec(buildKml(createSubject({ parcel }), locale))[0];
}

it('orders the elements of a placemark as KML 2.2 requires', () => {
  expect(
    buildParcelPlacemark(createParcel()).match(
      /<(name|description|styleUrl|ExtendedData|Polygon)>/g,
    ),
  ).toEqual(['<name>', '<description>', '<styleUrl>', '<ExtendedData>', '<Polygon>']);
});

it('puts the parts of a parcel in one MultiGeometry', () => {
  expect(buildParcelPlacemark(SHAPES.multipolygon).match(/<(MultiGeometry|Polygon)>/g)).toEqual([
    '<MultiGeometry>',
    '<Polygon>',
    '<Polygon>',
  ]);
});

it('draws an annulled parcel in red, in aabbggrr order', () => {
  const kml = buildKml(createSubject({ parcel: createParcel({ status: 'annulled' }) }), locale);
  expect(kml).toContain('<styleUrl>#annulled</styleUrl>');
  expect(kml).toContain('<Style id="annulled"><LineStyle><color>ff2a32b9</color>');
});

it('hides the vertex pins of a dense outline', () => {
  const kml = buildKml(createSubject({ parcel: SHAPES['1,000 vertices'] }), locale);
  expect(kml).not.toContain('<visibility>1</visibility>');
});

it('packs the KML as the only entry of the KMZ, named doc.kml', async () => {
  const archive = await JSZip.loadAsync(await buildKmz(createSubject(), locale));
  expect(Object.keys(archive.files)).toEqual(['doc.kml']);
  expect(await archive.file('doc.kml').async('string')).toBe(buildKml(createSubject(), locale));
});
