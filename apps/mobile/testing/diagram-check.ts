import type { Parcel } from '@/types/api';
import {
  LABEL_FONT_SIZE,
  layOutDiagram,
  MARKER_RADIUS,
  measureMonoText,
  type DiagramOptions,
} from '@/utils/diagram';

// The height of a digit, in em.
const DIGIT_HEIGHT = 0.75;

function createTextBox(text: string, center, rotationDeg = 0) {
  const [halfWidth, halfHeight] = [measureMonoText(text) / 2, (LABEL_FONT_SIZE * DIGIT_HEIGHT) / 2];
  const [cos, sin] = [Math.cos, Math.sin].map((apply) => apply((rotationDeg * Math.PI) / 180));
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => ({
    x: center.x + signX * halfWidth * cos - signY * halfHeight * sin,
    y: center.y + signX * halfWidth * sin + signY * halfHeight * cos,
  }));
  return { text, corners };
}

function createMarkerShape({ text, center, width }) {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const shiftX = Math.sign(Math.cos(angle)) * (width / 2 - MARKER_RADIUS);
    return {
      x: center.x + shiftX + MARKER_RADIUS * Math.cos(angle),
      y: center.y + MARKER_RADIUS * Math.sin(angle),
    };
  });
  return { text, corners };
}

function hasSeparatingEdge(first, second) {
  return first.some((start, index) => {
    const end = first[(index + 1) % first.length];
    return second.every(
      ({ x, y }) => (end.x - start.x) * (y - start.y) < (end.y - start.y) * (x - start.x),
    );
  });
}

/**
 * Lists the labels that are clipped or overlap. It tests the drawn polygons with the separating
 * axis theorem, so it shares no collision code with the layout.
 */
export function listDiagramDefects(parcel: Parcel, options: DiagramOptions): string[] {
  const { vertexLabels, sideLabels, northArrow, scaleBar } = layOutDiagram(parcel, options);
  const shapes = [
    ...vertexLabels.map(createMarkerShape),
    ...sideLabels.map(({ text, center, rotationDeg }) => createTextBox(text, center, rotationDeg)),
    ...[northArrow, scaleBar].map(({ text, textStart: { x, y } }) =>
      createTextBox(text, { x: x + measureMonoText(text) / 2, y }),
    ),
  ];
  const isOutside = ({ x, y }) => !(x >= 0 && y >= 0 && x <= options.width && y <= options.height);
  return shapes.flatMap(({ text, corners }, index) => [
    ...(corners.some(isOutside) ? [`"${text}" is clipped`] : []),
    ...shapes
      .slice(0, index)
      .filter(
        (other) =>
          !hasSeparatingEdge(corners, other.corners) && !hasSeparatingEdge(other.corners, corners),
      )
      .map((other) => `"${text}" overlaps "${other.text}"`),
  ]);
}
