import { formatLength } from '@/utils/format';

import type { Corner } from './corners';
import {
  createCapsule,
  getDistance,
  isCapsuleNear,
  movePoint,
  overlapsAny,
  type Capsule,
  type Point,
} from './geometry';
import { isCapsuleInside, type Size } from './viewport';

export const LABEL_FONT_SIZE = 11;
export const MARKER_RADIUS = 10;
export const TEXT_RADIUS = 6;

// The advance width of every JetBrains Mono glyph, in em.
const MONO_GLYPH_WIDTH = 0.6;
const SIDE_LABEL_OFFSET = 11;
const LEADER_LENGTHS = [20, 30];
const LEADER_TURNS_DEG = [0, 35, -35, 70, -70, 180, 145, -145];
const LEADER_SEARCH_RADIUS = 55;
// Beyond this vertex count, markers are spread out so that the outline stays readable.
const MAX_FULLY_LABELED_VERTEX_COUNT = 24;
const SPREAD_MARKER_SPACING = 34;
const MAX_CANDIDATE_COUNT = 80;

export interface VertexLabel {
  text: string;
  center: Point;
  /** Width of the marker, a pill that is `2 * MARKER_RADIUS` high. */
  width: number;
  /** The vertex. It differs from `center` when the marker sits at the end of a leader line. */
  anchor: Point;
}

export interface SideLabel {
  /** Number of the vertex where the side starts. */
  from: number;
  text: string;
  center: Point;
  rotationDeg: number;
}

export interface LabelSpace {
  size: Size;
  outline: Capsule[];
  /** Grows with each label that is placed. */
  occupied: Capsule[];
}

export function measureMonoText(text: string, fontSize = LABEL_FONT_SIZE): number {
  return text.length * fontSize * MONO_GLYPH_WIDTH;
}

function createMarker({ vertex, point }: Corner, center: Point): VertexLabel {
  const text = String(vertex.number);
  const width = Math.max(2 * MARKER_RADIUS, measureMonoText(text) + 6);
  return { text, center, width, anchor: point };
}

function getMarkerCapsule({ center, width }: VertexLabel): Capsule {
  return createCapsule(center, width - 2 * MARKER_RADIUS, MARKER_RADIUS + 1);
}

function isFree(capsule: Capsule, { size, occupied }: LabelSpace): boolean {
  return isCapsuleInside(capsule, size) && !overlapsAny(capsule, occupied);
}

/** Picks the corners to number: vertex 1 first, then those that shape the outline most. */
function selectCorners(corners: Corner[]): Corner[] {
  const spacing = corners.length > MAX_FULLY_LABELED_VERTEX_COUNT ? SPREAD_MARKER_SPACING : 0;
  const rankedCorners = corners.slice(1).sort((a, b) => b.significance - a.significance);
  const selected = corners.slice(0, 1);
  for (const corner of rankedCorners) {
    if (selected.length === MAX_CANDIDATE_COUNT) break;
    if (selected.every(({ point }) => getDistance(point, corner.point) >= spacing)) {
      selected.push(corner);
    }
  }
  return selected;
}

/** A marker sits on its vertex unless it would hide another vertex or a third side. */
function placeOnVertex(corner: Corner, corners: Corner[], space: LabelSpace): VertexLabel | null {
  const marker = createMarker(corner, corner.point);
  const capsule = getMarkerCapsule(marker);
  const canPlace =
    isFree(capsule, space) &&
    !corners.some((other) => other !== corner && isCapsuleNear(capsule, other.point, 4)) &&
    space.outline.filter((line) => isCapsuleNear(line, corner.point, MARKER_RADIUS)).length <= 2;
  if (!canPlace) return null;
  space.occupied.push(capsule);
  return marker;
}

function placeOnLeader(corner: Corner, space: LabelSpace): VertexLabel | null {
  const nearbyOutline = space.outline.filter((line) =>
    isCapsuleNear(line, corner.point, LEADER_SEARCH_RADIUS),
  );
  for (const turnDeg of LEADER_TURNS_DEG) {
    const angle = corner.outwardAngle + (turnDeg * Math.PI) / 180;
    for (const length of LEADER_LENGTHS) {
      const marker = createMarker(corner, movePoint(corner.point, angle, length));
      const capsule = getMarkerCapsule(marker);
      // The leader is tested from just beyond the outline on which it starts.
      const leader = { start: movePoint(corner.point, angle, 5), end: marker.center, radius: 0.5 };
      if (
        [capsule, leader].every((part) => isFree(part, space) && !overlapsAny(part, nearbyOutline))
      ) {
        space.occupied.push(capsule, leader);
        return marker;
      }
    }
  }
  return null;
}

export function placeVertexLabels(corners: Corner[], space: LabelSpace): VertexLabel[] {
  const selected = selectCorners(corners);
  const directMarkers = selected.map((corner) => placeOnVertex(corner, corners, space));
  return selected.flatMap(
    (corner, index) => directMarkers[index] ?? placeOnLeader(corner, space) ?? [],
  );
}

function placeSideLabel(corner: Corner, space: LabelSpace): SideLabel | null {
  const text = formatLength(corner.side.lengthM);
  const textWidth = measureMonoText(text);
  if (corner.sideLength < textWidth) return null;

  const nearbyOutline = space.outline.filter((line) =>
    isCapsuleNear(line, corner.sideMidpoint, textWidth),
  );
  for (const offset of [SIDE_LABEL_OFFSET, -SIDE_LABEL_OFFSET]) {
    const center = movePoint(corner.sideMidpoint, corner.sideOutwardAngle, offset);
    const capsule = createCapsule(
      center,
      textWidth - TEXT_RADIUS,
      TEXT_RADIUS,
      corner.sideTextAngle,
    );
    if (isFree(capsule, space) && !overlapsAny(capsule, nearbyOutline)) {
      space.occupied.push(capsule);
      return {
        from: corner.side.from,
        text,
        center,
        rotationDeg: (corner.sideTextAngle * 180) / Math.PI,
      };
    }
  }
  return null;
}

/** Labels the longest sides first, outside the parcel if possible, and drops what does not fit. */
export function placeSideLabels(corners: Corner[], space: LabelSpace): SideLabel[] {
  return [...corners]
    .sort((a, b) => b.sideLength - a.sideLength)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((corner) => placeSideLabel(corner, space) ?? []);
}
