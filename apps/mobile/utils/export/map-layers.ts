import { mapColors, tones, zoneColors } from '@/theme/colors';
import type { Surroundings, UtmBounds, UtmPolygon, ZoneType } from '@/types/api';
import {
  buildPath,
  drawText,
  formatPoint,
  projectPosition,
  type Size,
  type Viewport,
} from '@/utils/diagram';
import { ZONE_TYPES } from '@/utils/parcel';

const ZONE_FILL_OPACITY = 0.13;
const MIN_LABELED_BAND_WIDTH = 44;

/** Each zone type has its own line direction, so that a gray print tells them apart. */
const HATCH_SLOPES: Record<ZoneType, number> = { protected: -1, buffer: 1, flood: 0 };
const HATCH_SPACING = 7;

/** Draws lines under a clip path, because PDF engines turn an SVG pattern into a bitmap. */
function drawHatch(zoneType: ZoneType, { width, height }: Size, clipId: string): string {
  const slope = HATCH_SLOPES[zoneType];
  const spacing = Math.round(HATCH_SPACING * Math.hypot(1, slope));
  const rise = slope * width;
  let path = '';
  for (let y = Math.min(0, -rise); y <= height + Math.max(0, -rise); y += spacing) {
    path += `M0 ${y}l${width} ${rise}`;
  }
  return (
    `<path d="${path}" clip-path="url(#${clipId})" fill="none" stroke="${zoneColors[zoneType]}" ` +
    `stroke-width="0.8" stroke-opacity="0.6"/>`
  );
}

/** Shades `paths` as zones of one type. `idPrefix` must be unique within the document. */
export function drawZone(
  zoneType: ZoneType,
  paths: string[],
  size: Size,
  idPrefix: string,
): string {
  if (paths.length === 0) return '';
  const color = zoneColors[zoneType];
  const clipId = `${idPrefix}-${zoneType}`;
  const shapes = paths
    .map((path) => `<path d="${path}" fill-rule="evenodd" clip-rule="evenodd"/>`)
    .join('');
  return (
    `<defs><clipPath id="${clipId}">${shapes}</clipPath></defs>` +
    `<g fill="${color}" fill-opacity="${ZONE_FILL_OPACITY}" stroke="${color}" stroke-width="1.3" ` +
    `stroke-linejoin="round">${shapes}</g>${drawHatch(zoneType, size, clipId)}`
  );
}

export function drawNeighbors(paths: string[]): string {
  const shapes = paths.map((path) => `<path d="${path}" fill-rule="evenodd"/>`).join('');
  return `<g fill="${mapColors.neighborFill}" stroke="${mapColors.neighborLine}" stroke-linejoin="round">${shapes}</g>`;
}

/** Covers what lies outside `bounds`, where neither neighbors nor zones are known. */
export function drawUnknownArea(bounds: UtmBounds, viewport: Viewport, label: string): string {
  const { width, height } = viewport;
  const topLeft = projectPosition([bounds.minEasting, bounds.maxNorthing], viewport);
  const bottomRight = projectPosition([bounds.maxEasting, bounds.minNorthing], viewport);
  const frame = `M-9 -9H${width + 9}V${height + 9}H-9Z`;
  const opening = `M${formatPoint(topLeft)}H${bottomRight.x.toFixed(1)}V${bottomRight.y.toFixed(1)}H${topLeft.x.toFixed(1)}Z`;
  const labelXs = topLeft.x < MIN_LABELED_BAND_WIDTH ? [] : [topLeft.x - 14, bottomRight.x + 14];
  const { fill, text } = tones.neutral;
  return (
    `<path d="${frame}${opening}" fill-rule="evenodd" fill="${fill}" stroke="${mapColors.neighborLine}" stroke-width="2"/>` +
    labelXs
      .map((x) => drawText(label, { x, y: height / 2 }, { color: text, rotationDeg: -90 }))
      .join('')
  );
}

/** Draws neighbors and zones. `idPrefix` must be unique within the document. */
export function drawSurroundings(
  { neighbors, zones }: Surroundings,
  viewport: Viewport,
  idPrefix: string,
): string {
  const buildPaths = (polygons: UtmPolygon[]): string[] =>
    polygons.map((polygon) => buildPath(polygon, viewport));
  const zoneLayers = ZONE_TYPES.map((zoneType) => {
    const polygons = zones.flatMap((zone) => (zone.zoneType === zoneType ? zone.polygons : []));
    return drawZone(zoneType, buildPaths(polygons), viewport, idPrefix);
  });
  return drawNeighbors(buildPaths(neighbors)) + zoneLayers.join('');
}
