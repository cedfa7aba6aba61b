import type { Parcel, Ring, Side, Vertex } from '@/types/api';

export interface VertexRow {
  ring: Ring;
  vertex: Vertex;
  /** The side that leaves `vertex`. */
  side: Side;
}

/** Returns a function that finds the side that leaves a vertex. */
export function createSideLookup({ id, sides }: Parcel): (vertex: Vertex) => Side {
  const sidesByStart = new Map(sides.map((side) => [side.from, side]));
  return ({ number }) => {
    const side = sidesByStart.get(number);
    if (side === undefined) {
      throw new Error(`parcel id=${id} has no side from vertex number=${number}`);
    }
    return side;
  };
}

export function listVertexRows(parcel: Parcel): VertexRow[] {
  const getSide = createSideLookup(parcel);
  return parcel.rings.flatMap((ring) =>
    ring.vertices.map((vertex) => ({ ring, vertex, side: getSide(vertex) })),
  );
}
