import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { getLocale } from '@/i18n';
import { createLookupResponse, createParcel } from '@/testing/fixtures';
import { createSubject, MARKUP_TEXT, SHAPES } from '@/testing/shapes';
import { listRingPositions } from '@/utils/diagram';
import { buildCollectionDxf, buildCollectionKml, buildFileContent } from '@/utils/export';
import { getUtmPolygons } from '@/utils/parcel';

import { PROJECT_DIRECTORY } from '../../dev/stack/commands';
import { renderPdf } from '../../scripts/render-pdf';
import { getMaxDeviationM, listLayerRings, readExport } from '../support/exports';

const locale = getLocale('en');
const HOSTILE_PARCEL = createParcel({
  designation: null,
  parcelNumber: MARKUP_TEXT,
  references: 'a\n0\nEOF\u0000^J]]>\uD800z',
});

async function readBackContent(content, format) {
  const path = test.info().outputPath(`export.${format}`);
  await writeFile(path, content);
  return readExport(path);
}

async function readBack(parcel, format) {
  const content = await buildFileContent(createSubject({ parcel }), format, locale, renderPdf);
  return readBackContent(content, format);
}

function listLayerTexts({ texts }, layer) {
  return texts.filter((text) => text.layer === layer).map(({ text }) => text);
}

for (const [shapeName, parcel] of Object.entries(SHAPES)) {
  test(`ezdxf reads the ${shapeName} DXF within 1 mm, with no audit message`, async () => {
    const dxf = await readBack(parcel, 'dxf');
    expect(dxf.auditMessages).toEqual([]);
    expect(getMaxDeviationM(listLayerRings(dxf, 'PARCEL'), listRingPositions(parcel))).toBeLessThan(
      0.001,
    );
  });

  for (const format of ['kml', 'kmz']) {
    test(`GDAL reads the ${shapeName} ${format} within 1 cm`, async () => {
      const [{ utmGeometry }] = (await readBack(parcel, format)).Parcel;
      const parts =
        utmGeometry.type === 'Polygon' ? [utmGeometry.coordinates] : utmGeometry.coordinates;
      // KML rings run counterclockwise, and the vertex numbers clockwise.
      const rings = parts.flat().map((ring) => ring.reverse());
      expect(parts).toHaveLength(getUtmPolygons(parcel).length);
      expect(getMaxDeviationM(rings, getUtmPolygons(parcel).flat())).toBeLessThan(0.01);
    });
  }
}

test.describe('DXF', () => {
  test('is in meters', async () => {
    expect((await readBack(createParcel(), 'dxf')).units).toBe(6);
  });

  test('opens zoomed to the parcel, not to its surroundings', async () => {
    const { view } = await readBack(createParcel(), 'dxf');
    expect(view).toEqual({ center: [402000, 2042000], height: 60 });
  });

  test('has closed polylines on one layer per kind', async () => {
    const { polylines } = await readBack(createParcel(), 'dxf');
    expect(polylines.filter(({ isClosed }) => isClosed).map(({ layer }) => layer)).toEqual([
      'NEIGHBORS',
      'NEIGHBORS',
      'ZONE_PROTECTED',
      'ZONE_BUFFER',
      'ZONE_FLOOD',
      'PARCEL',
    ]);
  });

  test('has the vertex numbers of every ring on layer TEXT', async () => {
    expect(listLayerTexts(await readBack(SHAPES.hole, 'dxf'), 'TEXT').join()).toBe(
      '1,2,3,4,5,6,7,8',
    );
  });

  test('has the side lengths on layer SIDES', async () => {
    expect(listLayerTexts(await readBack(createParcel(), 'dxf'), 'SIDES')).toEqual([
      '40.00',
      '25.00',
      '40.00',
      '25.00',
    ]);
  });

  for (const [shapeName, extentM] of [
    ['5 m²', 2.5],
    ['50 ha', 1000],
  ]) {
    test(`scales its text to the ${shapeName} parcel`, async () => {
      const { texts } = await readBack(SHAPES[shapeName], 'dxf');
      expect(texts.find(({ layer }) => layer === 'TEXT').height / extentM).toBeCloseTo(0.02, 2);
    });
  }

  test('keeps source text as text', async () => {
    expect(listLayerTexts(await readBack(HOSTILE_PARCEL, 'dxf'), 'NOTES')).toEqual(
      expect.arrayContaining([`Parcel: ${MARKUP_TEXT}`, 'References: a 0 EOF ^J]]> z']),
    );
  });
});

test.describe('KML', () => {
  test('has the parcel, its vertices and the zones in their own folders', async () => {
    const layers = Object.entries(await readBack(createParcel(), 'kml'));
    expect(layers.map(([name, features]) => [name, features.length])).toEqual([
      ['Parcel', 1],
      ['Vertices', 4],
      ['Environmental zones', 3],
    ]);
  });

  test('keeps source text as text in the name', async () => {
    expect((await readBack(HOSTILE_PARCEL, 'kml')).Parcel[0].name).toBe(`Parcel ${MARKUP_TEXT}`);
  });

  test('keeps source text as text when the description is shown as HTML', async ({ page }) => {
    await page.setContent((await readBack(HOSTILE_PARCEL, 'kml')).Parcel[0].description);
    await expect(page.locator('body')).toContainText(MARKUP_TEXT);
  });
});

test.describe('a collection', () => {
  const parcels = [SHAPES.hole, SHAPES.multipolygon, SHAPES.sliver];
  const subjects = parcels.map((parcel) => createSubject({ parcel }));

  test('has every ring in the DXF within 1 mm', async () => {
    const dxf = await readBackContent(buildCollectionDxf(subjects, locale), 'dxf');
    expect(dxf.auditMessages).toEqual([]);
    expect(
      getMaxDeviationM(listLayerRings(dxf, 'PARCEL'), parcels.flatMap(listRingPositions)),
    ).toBeLessThan(0.001);
  });

  test('has one placemark per parcel in the KML', async () => {
    const layers = await readBackContent(buildCollectionKml(subjects, locale), 'kml');
    expect(layers['Saved parcels']).toHaveLength(3);
  });
});

test.describe('PDF', () => {
  test('has three US Letter pages', async () => {
    expect((await readBack(createParcel(), 'pdf')).pageSizes).toEqual(Array(3).fill([612, 792]));
  });

  test('keeps the parcel number searchable', async () => {
    expect((await readBack(createParcel(), 'pdf')).pageTexts[0]).toContain('110-REF-7');
  });

  test('uses only the embedded fonts', async () => {
    expect((await readBack(SHAPES.hole, 'pdf')).fontNames).toEqual([
      'BricolageGrotesque-ExtraBold',
      'JetBrainsMono-Bold',
      'JetBrainsMono-Medium',
      'PlusJakartaSans-Bold',
      'PlusJakartaSans-Medium',
    ]);
  });

  test('has the designation, disclaimer, sources, query time and number on every page', async () => {
    const { pageTexts } = await readBack(SHAPES['1,000 vertices'], 'pdf');
    pageTexts.forEach((text, index) => {
      const pageNumber = `${index + 1}/${pageTexts.length}`;
      expect(text.replace(/\s/g, '')).toMatch(
        new RegExp(`401234567890.*Forreferenceonly.*Sources:.*10:42AST\\.${pageNumber}`),
      );
    });
  });
});

test('export:samples writes four files, with paths relative to the caller', async () => {
  await writeFile(test.info().outputPath('lookup.json'), JSON.stringify(createLookupResponse()));
  await promisify(execFile)(
    'npm',
    ['--prefix', PROJECT_DIRECTORY, 'run', 'export:samples', '--', 'lookup.json', 'new/output'],
    { cwd: test.info().outputPath() },
  );
  expect(await readdir(test.info().outputPath('new/output'))).toEqual(
    ['dxf', 'kml', 'kmz', 'pdf'].map((extension) => `Lindero-401234567890.${extension}`),
  );
});
