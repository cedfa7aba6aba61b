/**
 * The stored formats. Every later release must read them: give a new field a default, or add a
 * version that converts the previous one. `satisfies` fails when an API type gains a field.
 */
import * as z from 'zod/mini';

import type { Parcel, Risk, Surroundings } from '@/types/api';
import type { HistoryEntry, ParcelSummary, SavedEntry, Snapshot } from '@/types/snapshot';

const nullableText = z.nullable(z.string());
const timestamp = z.iso.datetime({ offset: true });
const polygon = z.array(z.array(z.tuple([z.number(), z.number()])));
const zoneType = z.enum(['protected', 'buffer', 'flood']);
const latLonFields = { lat: z.number(), lon: z.number() };
const totalFields = { zoneType, affectedM2: z.number(), affectedPct: z.number() };

const identityFields = {
  id: z.string(),
  status: z.enum(['approved', 'historical', 'annulled']),
  designation: nullableText,
  parcelNumber: nullableText,
  districtCode: nullableText,
  caseNumber: nullableText,
  municipality: nullableText,
  province: nullableText,
  officialAreaM2: z.nullable(z.number()),
  computedAreaM2: z.number(),
};

const parcelSchema = z.object({
  ...identityFields,
  operationType: nullableText,
  polygon: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygon }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
  ]),
  rings: z.array(
    z.object({
      partIndex: z.number(),
      isHole: z.boolean(),
      vertices: z.array(
        z.object({
          number: z.number(),
          easting: z.number(),
          northing: z.number(),
          ...latLonFields,
        }),
      ),
    }),
  ),
  sides: z.array(
    z.object({
      from: z.number(),
      to: z.number(),
      lengthM: z.number(),
      gridLengthM: z.number(),
      bearingDeg: z.number(),
    }),
  ),
  interiorPoint: z.object(latLonFields),
  section: nullableText,
  locality: nullableText,
  references: nullableText,
  registrationDate: nullableText,
  operationDate: nullableText,
  legalLayer: z.enum(['law_108_05', 'law_1542']),
  directorate: nullableText,
  isDirectorateDerived: z.boolean(),
  titleRegistryOffice: nullableText,
  fetchedAt: timestamp,
}) satisfies z.ZodMiniType<Parcel>;

const riskSchema = z.object({
  overlaps: z.array(z.object({ ...totalFields, zoneName: nullableText })),
  totals: z.array(z.object(totalFields)),
  checkedZoneTypes: z.array(zoneType),
  zoneDataUpdatedAt: timestamp,
  computedAt: timestamp,
}) satisfies z.ZodMiniType<Risk>;

export const snapshotSchema = z.object({
  parcel: parcelSchema,
  risk: z.nullable(riskSchema),
  otherMatches: z.array(z.object(identityFields)),
  isGone: z.boolean(),
}) satisfies z.ZodMiniType<Snapshot>;

const summarySchema = z.object({
  ...identityFields,
  isGone: z.boolean(),
  hasOtherMatches: z.boolean(),
  risk: z.nullable(z.pick(riskSchema, { totals: true, checkedZoneTypes: true })),
  thumbnailPath: z.string(),
}) satisfies z.ZodMiniType<ParcelSummary>;

export const historyEntrySchema = z.object({
  parcel: summarySchema,
  lookedUpAt: timestamp,
}) satisfies z.ZodMiniType<HistoryEntry>;

export const savedEntrySchema = z.object({
  parcel: summarySchema,
  label: z.string(),
  note: z.string(),
  savedAt: timestamp,
  polygons: z.array(polygon),
  interiorPoint: z.object(latLonFields),
}) satisfies z.ZodMiniType<SavedEntry>;

const surroundingsSchema = z.object({
  bounds: z.object({
    minEasting: z.number(),
    minNorthing: z.number(),
    maxEasting: z.number(),
    maxNorthing: z.number(),
  }),
  neighbors: z.array(polygon),
  hasAllNeighbors: z.boolean(),
  zones: z.array(z.object({ zoneType, zoneName: nullableText, polygons: z.array(polygon) })),
  checkedZoneTypes: z.array(zoneType),
  fetchedAt: timestamp,
}) satisfies z.ZodMiniType<Surroundings>;

export const surroundingsFileSchema = z.object({
  fingerprint: z.number(),
  surroundings: surroundingsSchema,
});

export const cacheEntrySchema = z.object({
  /** Length of the serialized snapshot. */
  size: z.number(),
  storedAt: timestamp,
  otherMatchIds: z.array(z.string()),
});

export type CacheEntry = z.infer<typeof cacheEntrySchema>;

export const journalSchema = z.object({
  parcelId: z.string(),
  /** Null when the write is a refresh, which adds no History entry. */
  lookedUpAt: z.nullable(timestamp),
});
