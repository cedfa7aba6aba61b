import type { Parcel, Position, Side, Vertex } from '@/types/api';

import { getAngle, getCrossProduct, getDistance, getMidpoint, type Point } from './geometry';
import { createSideLookup } from './vertex-rows';

/** A vertex with the side that leaves it. Angles are in radians, in the space of `point`. */
export interface Corner {
  vertex: Vertex;
  point: Point;
  /** Direction that bisects the corner, away from the parcel. */
  outwardAngle: number;
  /** Area of the triangle with both neighbors: how much the vertex shapes the outline. */
  significance: number;
  side: Side;
  sideMidpoint: Point;
  sideLength: number;
  /** Length of the longer of the two sides that meet at the vertex. */
  longerSideLength: number;
  /** Direction of the side, reversed where text along it would be upside down. */
  sideTextAngle: number;
  sideOutwardAngle: number;
}

function getWindingSign(points: Point[]): number {
  const doubleArea = points.reduce(
    (sum, point, index) =>
      sum + getCrossProduct(points[0] ?? point, point, points[index + 1] ?? point),
    0,
  );
  return doubleArea < 0 ? -1 : 1;
}

/** Lists the corners of every ring in vertex order, after mapping positions with `project`. */
export function listCorners(parcel: Parcel, project: (position: Position) => Point): Corner[] {
  const getSide = createSideLookup(parcel);

  return parcel.rings.flatMap(({ vertices, isHole }) => {
    const points = vertices.map(({ easting, northing }) => project([easting, northing]));
    const outwardTurn = (getWindingSign(points) * (isHole ? Math.PI : -Math.PI)) / 2;

    return vertices.map((vertex, index) => {
      const point = project([vertex.easting, vertex.northing]);
      const previous = points[(index + points.length - 1) % points.length] ?? point;
      const next = points[(index + 1) % points.length] ?? point;
      const sideAngle = getAngle(point, next);
      const incomingNormal = getAngle(previous, point) + outwardTurn;
      const outgoingNormal = sideAngle + outwardTurn;
      return {
        vertex,
        point,
        outwardAngle: Math.atan2(
          Math.sin(incomingNormal) + Math.sin(outgoingNormal),
          Math.cos(incomingNormal) + Math.cos(outgoingNormal),
        ),
        significance: Math.abs(getCrossProduct(previous, point, next)) / 2,
        side: getSide(vertex),
        sideMidpoint: getMidpoint(point, next),
        sideLength: getDistance(point, next),
        longerSideLength: Math.max(getDistance(previous, point), getDistance(point, next)),
        sideTextAngle: Math.atan(Math.tan(sideAngle)),
        sideOutwardAngle: outgoingNormal,
      };
    });
  });
}
