export interface Point {
  x: number;
  y: number;
}

/** Every point within `radius` of a segment. Labels, markers and lines all collide as capsules. */
export interface Capsule {
  start: Point;
  end: Point;
  radius: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.sqrt((second.x - first.x) ** 2 + (second.y - first.y) ** 2);
}

export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function getMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function movePoint({ x, y }: Point, angleRad: number, distance: number): Point {
  return { x: x + Math.cos(angleRad) * distance, y: y + Math.sin(angleRad) * distance };
}

/** Returns twice the signed area of a triangle. */
export function getCrossProduct(origin: Point, first: Point, second: Point): number {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

function getSegmentDistance(point: Point, { start, end }: Capsule): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = Math.min(1, Math.max(0, dotProduct / (deltaX ** 2 + deltaY ** 2 || 1)));
  return getDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

function straddlesLine({ start, end }: Capsule, line: Capsule): boolean {
  return (
    getCrossProduct(line.start, line.end, start) * getCrossProduct(line.start, line.end, end) < 0
  );
}

export function createCapsule(
  center: Point,
  length: number,
  radius: number,
  angleRad = 0,
): Capsule {
  return {
    start: movePoint(center, angleRad, -length / 2),
    end: movePoint(center, angleRad, length / 2),
    radius,
  };
}

export function isCapsuleNear(capsule: Capsule, point: Point, distance: number): boolean {
  return getSegmentDistance(point, capsule) < capsule.radius + distance;
}

export function doCapsulesOverlap(first: Capsule, second: Capsule): boolean {
  return (
    isCapsuleNear(first, second.start, second.radius) ||
    isCapsuleNear(first, second.end, second.radius) ||
    isCapsuleNear(second, first.start, first.radius) ||
    isCapsuleNear(second, first.end, first.radius) ||
    (straddlesLine(first, second) && straddlesLine(second, first))
  );
}

export function overlapsAny(capsule: Capsule, obstacles: Capsule[]): boolean {
  return obstacles.some((obstacle) => doCapsulesOverlap(capsule, obstacle));
}
