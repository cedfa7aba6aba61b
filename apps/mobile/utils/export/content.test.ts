import { getLocale } from '@/i18n';
import { createParcel, createRisk } from '@/testing/fixtures';
import { createSubject, createSurroundings } from '@/testing/shapes';

import { buildCollectionDxf, buildDxf } from './dxf';
import { buildCollectionKml, buildKml } from './kml';
import { buildReportHtml } from './report/document';
import { buildSummary } from './summary';

const locale = getLocale('en');
const ALL_CLEAR = 'No protected, buffer or flood zone overlaps';

const SINGLE_PARCEL_BUILDERS = { PDF: buildReportHtml, DXF: buildDxf, KML: buildKml };
const BUILDERS = {
  ...SINGLE_PARCEL_BUILDERS,
  summary: buildSummary,
  'collection DXF': (subject) => buildCollectionDxf([subject], locale),
  'collection KML': (subject) => buildCollectionKml([subject], locale),
};

describe.each(Object.entries(BUILDERS))('%s', (_, build) => {
  const buildText = (overrides = {}) => build(createSubject(overrides), locale);

  it('gives the overlap as the screen words it', () => {
    expect(buildText()).toContain('Protected — 25.0% · 250 m²');
  });

  it('marks an annulled parcel', () => {
    expect(buildText({ parcel: createParcel({ status: 'annulled' }) })).toContain(
      'Annulled parcel.',
    );
  });

  it('marks a parcel that left the Registry', () => {
    expect(buildText({ isGone: true })).toContain('No longer in the Registry.');
  });

  it('warns of another matching parcel', () => {
    expect(buildText({ otherMatchCount: 1 })).toContain('Another parcel matches this query.');
  });

  it('warns of an area mismatch', () => {
    const text = buildText({ parcel: createParcel({ officialAreaM2: 1200 }) });
    expect(text).toContain('Drawn area differs from official area');
  });

  it('labels the area as drawn when there is no official one', () => {
    const text = buildText({ parcel: createParcel({ officialAreaM2: null }) });
    expect(text).toContain('Drawn area');
    expect(text).not.toContain('Official area');
  });

  it('does not present unchecked zone types as clear', () => {
    const risk = createRisk({ overlaps: [], totals: [], checkedZoneTypes: ['protected'] });
    const text = buildText({ risk });
    expect(text.match(/Not checked/g)).toHaveLength(2);
    expect(text).not.toContain(ALL_CLEAR);
  });

  it('does not present a missing risk as clear', () => {
    const text = buildText({ risk: null });
    expect(text).toContain('Risk unavailable');
    expect(text).not.toContain('No overlap');
  });

  it('titles a parcel without designation by its number', () => {
    expect(buildText({ parcel: createParcel({ designation: null }) })).toContain(
      'Parcel 110-REF-7',
    );
  });

  it('carries the disclaimer', () => {
    expect(buildText()).toContain('For reference only.');
  });

  it('gives the query time in Dominican time', () => {
    expect(buildText()).toContain('10:42 AST');
  });
});

describe.each(Object.entries(SINGLE_PARCEL_BUILDERS))('surroundings in the %s', (_, build) => {
  it.each([
    [null, 'The surroundings were not downloaded'],
    [
      createSurroundings({ checkedZoneTypes: ['protected', 'buffer'] }),
      'No data to draw: flood zone.',
    ],
  ])('are reported as incomplete (%#)', (surroundings, expectedText) => {
    expect(build(createSubject({ surroundings }), locale)).toContain(expectedText);
  });
});
