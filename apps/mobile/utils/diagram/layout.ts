import type { Parcel } from '@/types/api';

import { listCorners } from './corners';
import type { Capsule, Point } from './geometry';
import { placeSideLabels, placeVertexLabels, type SideLabel, type VertexLabel } from './labels';
import { layOutNorthArrow, layOutScaleBar, type MapSymbol } from './symbols';
import {
  buildPath,
  fitViewport,
  getBoundsSize,
  getParcelBounds,
  listRingPositions,
  projectPosition,
  projectRing,
  type Size,
  type Viewport,
} from './viewport';

export const OUTLINE_WIDTH = 2.5;

const DEFAULT_PADDING = 38;
const MIN_DIAGRAM_HEIGHT = 140;
const MAX_DOT_COUNT = 120;

export interface DiagramOptions extends Size {
  /** Pixels kept free around the outline for labels and symbols. */
  padding?: number;
  /** Pixels between the edges and the north arrow and scale bar. */
  symbolMargin?: number;
}

export interface DiagramLayout {
  viewport: Viewport;
  outlinePath: string;
  /** Vertices that get a dot: all of them, or only the numbered ones in a dense outline. */
  dots: Point[];
  vertexLabels: VertexLabel[];
  sideLabels: SideLabel[];
  northArrow: MapSymbol;
  scaleBar: MapSymbol;
}

function listSegments(points: Point[]): Capsule[] {
  return points.map((start, index) => ({
    start,
    end: points[(index + 1) % points.length] ?? start,
    radius: OUTLINE_WIDTH / 2,
  }));
}

/** Returns the height at which the parcel fills `width`, at most `maxHeight`. */
export function getDiagramHeight(parcel: Parcel, width: number, maxHeight: number): number {
  const sizeM = getBoundsSize(getParcelBounds(parcel));
  const outlineHeight = ((width - 2 * DEFAULT_PADDING) * sizeM.height) / sizeM.width;
  return Math.round(
    Math.min(maxHeight, Math.max(MIN_DIAGRAM_HEIGHT, outlineHeight + 2 * DEFAULT_PADDING)),
  );
}

/** Lays out the dimension diagram for the screen and the PDF. No label overlaps or is clipped. */
export function layOutDiagram(parcel: Parcel, options: DiagramOptions): DiagramLayout {
  const { padding = DEFAULT_PADDING, symbolMargin = 0 } = options;
  const viewport = fitViewport(getParcelBounds(parcel), options, padding);
  const rings = listRingPositions(parcel);
  const corners = listCorners(parcel, (position) => projectPosition(position, viewport));
  const northArrow = layOutNorthArrow(viewport, symbolMargin);
  const scaleBar = layOutScaleBar(viewport, symbolMargin);

  const space = {
    size: viewport,
    outline: rings.flatMap((ring) => listSegments(projectRing(ring, viewport))),
    occupied: [northArrow.extent, scaleBar.extent],
  };
  const vertexLabels = placeVertexLabels(corners, space);
  const sideLabels = placeSideLabels(corners, space);

  return {
    viewport,
    outlinePath: buildPath(rings, viewport),
    dots:
      corners.length <= MAX_DOT_COUNT
        ? corners.map(({ point }) => point)
        : vertexLabels.map(({ anchor }) => anchor),
    vertexLabels,
    sideLabels,
    northArrow,
    scaleBar,
  };
}
