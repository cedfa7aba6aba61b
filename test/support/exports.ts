import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { LatLon, Position } from '@/types/api';

import { PROJECT_DIRECTORY, VENV_BIN_DIRECTORY } from '../../dev/stack/commands';
import { tapMap } from './map';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface DxfContent {
  auditMessages: string[];
  units: number;
  view: { center: Position; height: number };
  polylines: { layer: string; isClosed: boolean; ring: Position[] }[];
  texts: { layer: string; text: string; height: number }[];
}

/** Reads a DXF with ezdxf, a KML or KMZ with GDAL, or a PDF with pypdf. */
export async function readExport<Content>(path: string): Promise<Content> {
  const { stdout } = await promisify(execFile)(
    join(PROJECT_DIRECTORY, VENV_BIN_DIRECTORY, 'python'),
    [join(__dirname, 'read_export.py'), path],
    { maxBuffer: MAX_OUTPUT_BYTES },
  );
  return JSON.parse(stdout);
}

export function listLayerRings({ polylines }: DxfContent, layer: string): Position[][] {
  return polylines.filter((polyline) => polyline.layer === layer).map(({ ring }) => ring);
}

/** Returns the largest distance between corresponding positions, or Infinity if the counts differ. */
export function getMaxDeviationM(actualRings: Position[][], expectedRings: Position[][]): number {
  const countPositions = (rings: Position[][]): string => rings.map((ring) => ring.length).join();
  if (countPositions(actualRings) !== countPositions(expectedRings)) return Infinity;
  const expectedPositions = expectedRings.flat();
  const distancesM = actualRings.flat().map(([easting, northing], index) => {
    const [expectedEasting, expectedNorthing] = expectedPositions[index] ?? [NaN, NaN];
    return Math.hypot(easting - expectedEasting, northing - expectedNorthing);
  });
  return Math.max(...distancesM);
}

/** Goes from the Map to the Export screen of the parcel at `point`. */
export async function openExport(page: Page, t: TFunction, point: LatLon): Promise<void> {
  await tapMap(page, point);
  await page.getByRole('button', { name: t('parcel.actions.export'), exact: true }).click();
}
