import type { Account, LookupResponse, Parcel, Plan, Position, Quota, Risk } from '@/types/api';
import { convertUtmToWgs84 } from '@/utils/geo/projection';

const MONTHLY_LIMITS = { free: 10, basic: 150, professional: null };

/** 40 m by 25 m around E 402000, N 2042000, clockwise. */
const RECTANGLE: Position[] = [
  [401980, 2042012.5],
  [402020, 2042012.5],
  [402020, 2041987.5],
  [401980, 2041987.5],
];

/** Builds an approved parcel whose only ring has `corners` (UTM 19N, clockwise, not closed). */
export function createParcel(overrides: Partial<Parcel> = {}, corners = RECTANGLE): Parcel {
  const vertices = corners.map(([easting, northing], index) => ({
    number: index + 1,
    easting,
    northing,
    ...convertUtmToWgs84({ easting, northing }),
  }));
  const sides = vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    const [east, north] = [end.easting - start.easting, end.northing - start.northing];
    const lengthM = Math.hypot(east, north);
    const bearingDeg = ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
    return { from: start.number, to: end.number, lengthM, gridLengthM: lengthM, bearingDeg };
  });
  const ring = [...vertices, ...vertices.slice(0, 1)]
    .map(({ lon, lat }): Position => [lon, lat])
    .reverse();
  return {
    id: 'parcel-1',
    status: 'approved',
    designation: '401234567890',
    parcelNumber: '110-REF-7',
    districtCode: '03',
    caseNumber: '663201801234',
    operationType: 'DESLINDE',
    officialAreaM2: 1000,
    computedAreaM2: 1000,
    polygon: { type: 'Polygon', coordinates: [ring] },
    rings: [{ partIndex: 0, isHole: false, vertices }],
    sides,
    interiorPoint: convertUtmToWgs84({ easting: 402000, northing: 2042000 }),
    province: 'DISTRITO NACIONAL',
    municipality: 'SANTO DOMINGO DE GUZMÁN',
    section: null,
    locality: 'LA ESPERILLA',
    references: 'Frente al parque',
    registrationDate: '2018-06-15',
    operationDate: '2018-03-02',
    legalLayer: 'law_108_05',
    directorate: 'Central',
    isDirectorateDerived: true,
    titleRegistryOffice: null,
    fetchedAt: '2027-01-10T14:42:00Z',
    ...overrides,
  };
}

/** Builds a risk with every zone type checked and 25% in one protected area. */
export function createRisk(overrides: Partial<Risk> = {}): Risk {
  const total = { zoneType: 'protected', affectedM2: 250, affectedPct: 25 } as const;
  return {
    overlaps: [{ ...total, zoneName: 'Reserva de muestra' }],
    totals: [total],
    checkedZoneTypes: ['protected', 'buffer', 'flood'],
    zoneDataUpdatedAt: '2027-01-10T08:00:00Z',
    computedAt: '2027-01-10T14:42:00Z',
    ...overrides,
  };
}

export function createQuota(usedCount = 0, monthlyLimit: number | null = 10): Quota {
  const remainingCount = monthlyLimit === null ? null : Math.max(0, monthlyLimit - usedCount);
  return { usedCount, monthlyLimit, remainingCount, resetsAt: '2099-02-01T04:00:00Z' };
}

export function createAccount({
  plan = 'free',
  ...overrides
}: Partial<Account> & { plan?: Plan } = {}): Account {
  const monthlyLimit = MONTHLY_LIMITS[plan];
  const isPaid = plan !== 'free';
  return {
    id: 'user-1',
    email: 'ana@example.com',
    language: 'en',
    createdAt: '2027-01-04T12:00:00Z',
    entitlement: {
      plan,
      effectivePlan: plan,
      status: 'active',
      periodStart: isPaid ? '2099-01-04' : null,
      periodEnd: isPaid ? '2099-02-04' : null,
      monthlyLimit,
    },
    quota: createQuota(0, monthlyLimit),
    periodDesignations: monthlyLimit === null ? null : [],
    coversLaw1542: true,
    ...overrides,
  };
}

export function createLookupResponse(overrides: Partial<LookupResponse> = {}): LookupResponse {
  return {
    status: 'found',
    parcel: createParcel(),
    risk: createRisk(),
    otherMatches: [],
    quota: createQuota(1),
    ...overrides,
  };
}
