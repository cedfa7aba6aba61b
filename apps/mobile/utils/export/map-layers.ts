import { mapColors, tones, zoneColors } from '@/theme/colors';
import type { Surroundings, UtmBounds, UtmPolygon, ZoneType } from '@/types/api';
import { buildPath, projectPosition, type Size, type Viewport } from '@/utils/diagram';
import { ZONE_TYPES } from '@/utils/parcel';

const ZONE_FILL_OPACITY = 0.13;

/** Each zone type has its own line direction, so that a gray print tells them apart. */
const HATCHES: Record<ZoneType, { slope: number; spacing: number; dashArray: string }> = {
  protected: { slope: -1, spacing: 10, dashArray: 'none' },
  buffer: { slope: 1, spacing: 10, dashArray: '2 3' },
  flood: { slope: 0, spacing: 7, dashArray: '9 5' },
};

/** Draws lines under a clip path, because PDF engines turn an SVG pattern into a bitmap. */
function drawHatch(zoneType: ZoneType, { width, height }: Size, clipId: string): string {
  const { slope, spacing, dashArray } = HATCHES[zoneType];
  const rise = slope * width;
  let path = '';
  for (let y = Math.min(0, -rise); y <= height + Math.max(0, -rise); y += spacing) {
    path += `M0 ${y}l${width} ${rise}`;
  }
  return (
    `<path d="${path}" clip-path="url(#${clipId})" fill="none" stroke="${zoneColors[zoneType]}" ` +
    `stroke-width="0.8" stroke-opacity="0.6" stroke-dasharray="${dashArray}"/>`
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
function drawUnknownArea(bounds: UtmBounds, viewport: Viewport): string {
  const topLeft = projectPosition([bounds.minEasting, bounds.maxNorthing], viewport);
  const bottomRight = projectPosition([bounds.maxEasting, bounds.minNorthing], viewport);
  const [left, top, right, bottom] = [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y].map(
    Math.round,
  );
  const frame = `M-9 -9H${viewport.width + 9}V${viewport.height + 9}H-9Z`;
  return (
    `<path d="${frame}M${left} ${top}H${right}V${bottom}H${left}Z" fill-rule="evenodd" ` +
    `fill="${tones.neutral.border}" stroke="${tones.neutral.border}" stroke-width="3"/>`
  );
}

/** Draws neighbors and zones. `idPrefix` must be unique within the document. */
export function drawSurroundings(
  { bounds, neighbors, zones }: Surroundings,
  viewport: Viewport,
  idPrefix: string,
): string {
  const buildPaths = (polygons: UtmPolygon[]): string[] =>
    polygons.map((polygon) => buildPath(polygon, viewport));
  const zoneLayers = ZONE_TYPES.map((zoneType) => {
    const polygons = zones.flatMap((zone) => (zone.zoneType === zoneType ? zone.polygons : []));
    return drawZone(zoneType, buildPaths(polygons), viewport, idPrefix);
  });
  return (
    drawNeighbors(buildPaths(neighbors)) + zoneLayers.join('') + drawUnknownArea(bounds, viewport)
  );
}
