import type { Parcel, Position, Ring, Side, Surroundings, UtmPolygon } from '@/types/api';
import type { ExportSubject } from '@/utils/export';
import { convertUtmToWgs84 } from '@/utils/geo/projection';

import { createParcel, createRisk } from './fixtures';

export const MARKUP_TEXT = 'PEÑA & <B>HIGÜEY</B>';

/** Moves meters from the local origin to UTM 19N, at coordinates that are not round. */
function toUtm([east, north]: Position): Position {
  return [402000.123 + east, 2042000.456 + north];
}

function closeRing(corners: Position[]): Position[] {
  return [...corners, ...corners.slice(0, 1)];
}

/** Returns clockwise corners. */
export function createBox(west: number, south: number, east: number, north: number): Position[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function createWavyRing(vertexCount: number): Position[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radiusM = 200 + 30 * Math.cos(5 * angle) + 4 * Math.cos(37 * angle);
    return [radiusM * Math.sin(angle), radiusM * Math.cos(angle)];
  });
}

function computeRingAreaM2(ring: Position[]): number {
  const doubleAreaM2 = ring.reduce((sum, [east, north], index) => {
    const [nextEast, nextNorth] = ring[(index + 1) % ring.length] ?? [east, north];
    return sum + east * nextNorth - nextEast * north;
  }, 0);
  return Math.abs(doubleAreaM2) / 2;
}

/** Builds a parcel from parts of rings in local meters; a part's later rings are its holes. */
export function createShapedParcel(parts: Position[][][]): Parcel {
  const rings: Ring[] = [];
  const sides: Side[] = [];
  let areaM2 = 0;
  const coordinates = parts.map((part, partIndex) =>
    part.map((corners, ringIndex) => {
      const offset = sides.length;
      const single = createParcel({}, corners.map(toUtm));
      const vertices = single.rings
        .flatMap((ring) => ring.vertices)
        .map((vertex) => ({ ...vertex, number: vertex.number + offset }));
      rings.push({ partIndex, isHole: ringIndex > 0, vertices });
      sides.push(
        ...single.sides.map((side) => ({
          ...side,
          from: side.from + offset,
          to: side.to + offset,
        })),
      );
      areaM2 += computeRingAreaM2(corners) * (ringIndex > 0 ? -1 : 1);
      return closeRing(vertices.map(({ lon, lat }) => [lon, lat])).reverse();
    }),
  );
  const [easting, northing] = toUtm([0, 0]);
  return createParcel({
    rings,
    sides,
    polygon:
      parts.length === 1
        ? { type: 'Polygon', coordinates: coordinates.flat() }
        : { type: 'MultiPolygon', coordinates },
    officialAreaM2: areaM2,
    computedAreaM2: areaM2,
    interiorPoint: convertUtmToWgs84({ easting, northing }),
  });
}

/** Shapes that strain a layout. Each contains the local origin. */
export const SHAPES = {
  pentagon: createShapedParcel([
    [
      [
        [9, 21],
        [18, 7],
        [19, -8],
        [-10, -18],
        [-20, 12],
      ],
    ],
  ]),
  hole: createShapedParcel([[createBox(-20, -30, 60, 30), createBox(15, -10, 40, 12)]]),
  multipolygon: createShapedParcel([[createBox(-15, -15, 15, 15)], [createBox(40, -35, 65, -5)]]),
  sliver: createShapedParcel([
    [
      [
        [150, 40.3],
        [150.2, 39.7],
        [-150, -40.3],
        [-150.2, -39.7],
      ],
    ],
  ]),
  '1,000 vertices': createShapedParcel([[createWavyRing(1000)]]),
  '50 ha': createShapedParcel([[createBox(-250, -500, 250, 500)]]),
  '5 m²': createShapedParcel([[createBox(-1.25, -1, 1.25, 1)]]),
};

function createClosedBox(west: number, south: number, east: number, north: number): UtmPolygon {
  return [closeRing(createBox(west, south, east, north).map(toUtm))];
}

/** Builds a square view with two neighbors and a zone of each type. */
export function createSurroundings(
  overrides: Partial<Surroundings> = {},
  radiusM = 250,
): Surroundings {
  const [minEasting, minNorthing] = toUtm([-radiusM, -radiusM]);
  const [maxEasting, maxNorthing] = toUtm([radiusM, radiusM]);
  return {
    bounds: { minEasting, minNorthing, maxEasting, maxNorthing },
    neighbors: [createClosedBox(-60, -20, -25, 15), createClosedBox(-60, 15, -25, 50)],
    hasAllNeighbors: true,
    zones: [
      {
        zoneType: 'protected',
        zoneName: 'Reserva de muestra',
        polygons: [createClosedBox(-radiusM, 8, 40, radiusM)],
      },
      { zoneType: 'buffer', zoneName: null, polygons: [createClosedBox(40, 30, 120, radiusM)] },
      {
        zoneType: 'flood',
        zoneName: 'Río Ozama',
        polygons: [createClosedBox(-radiusM, -160, radiusM, -90)],
      },
    ],
    checkedZoneTypes: ['protected', 'buffer', 'flood'],
    fetchedAt: '2027-01-10T14:42:00Z',
    ...overrides,
  };
}

export function createSubject(overrides: Partial<ExportSubject> = {}): ExportSubject {
  return {
    parcel: createParcel(),
    risk: createRisk(),
    surroundings: createSurroundings(),
    isGone: false,
    otherMatchCount: 0,
    ...overrides,
  };
}

const LONG_TEXT = `A 200 M DEL CRUCE "LA OTRA BANDA", FRENTE A LOS SUCESORES DE ${MARKUP_TEXT}. `;

/** Content that strains the report's pages. */
export const DEMANDING_SUBJECTS = {
  'an annulled parcel with every warning': createSubject({
    parcel: createParcel({ status: 'annulled', officialAreaM2: 1200 }),
    isGone: true,
    otherMatchCount: 2,
    surroundings: createSurroundings({ hasAllNeighbors: false, checkedZoneTypes: [], zones: [] }),
    risk: createRisk({ checkedZoneTypes: ['protected'] }),
  }),
  'a Law 1542 parcel with no risk or surroundings': createSubject({
    parcel: createParcel({
      status: 'historical',
      legalLayer: 'law_1542',
      designation: null,
      officialAreaM2: null,
    }),
    risk: null,
    surroundings: null,
  }),
  'very long texts': createSubject({
    parcel: createParcel({
      designation: null,
      parcelNumber: 'W'.repeat(120),
      municipality: LONG_TEXT.repeat(2),
      references: `${LONG_TEXT.repeat(60)}FIN`,
      officialAreaM2: 98_765_432.1,
    }),
  }),
  'many zones': createSubject({
    risk: createRisk({
      overlaps: Array.from({ length: 30 }, (_, index) => ({
        zoneType: index < 20 ? 'buffer' : 'flood',
        zoneName: `Zona ${index + 1} ${LONG_TEXT.repeat(index === 7 ? 12 : index % 2)}`,
        affectedM2: 12_345_678,
        affectedPct: index * 3,
      })),
    }),
  }),
};
