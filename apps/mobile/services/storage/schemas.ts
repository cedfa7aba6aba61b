/**
 * The stored formats. Every later release must read them: give a new field a default, or add a
 * version that converts the previous one. `satisfies` fails when an API type gains a field.
 */
import * as v from 'valibot';

import type { Parcel, Risk, Surroundings } from '@/types/api';
import type { HistoryEntry, ParcelSummary, SavedEntry, Snapshot } from '@/types/snapshot';

const nullableText = v.nullable(v.string());
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const polygon = v.array(v.array(v.tuple([v.number(), v.number()])));
const zoneType = v.picklist(['protected', 'buffer', 'flood']);
const latLonFields = { lat: v.number(), lon: v.number() };
const totalFields = { zoneType, affectedM2: v.number(), affectedPct: v.number() };

const identityFields = {
  id: v.string(),
  status: v.picklist(['approved', 'historical', 'annulled']),
  designation: nullableText,
  parcelNumber: nullableText,
  districtCode: nullableText,
  caseNumber: nullableText,
  municipality: nullableText,
  province: nullableText,
  officialAreaM2: v.nullable(v.number()),
  computedAreaM2: v.number(),
};

const parcelSchema = v.object({
  ...identityFields,
  operationType: nullableText,
  polygon: v.variant('type', [
    v.object({ type: v.literal('Polygon'), coordinates: polygon }),
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(polygon) }),
  ]),
  rings: v.array(
    v.object({
      partIndex: v.number(),
      isHole: v.boolean(),
      vertices: v.array(
        v.object({
          number: v.number(),
          easting: v.number(),
          northing: v.number(),
          ...latLonFields,
        }),
      ),
    }),
  ),
  sides: v.array(
    v.object({
      from: v.number(),
      to: v.number(),
      lengthM: v.number(),
      gridLengthM: v.number(),
      bearingDeg: v.number(),
    }),
  ),
  interiorPoint: v.object(latLonFields),
  section: nullableText,
  locality: nullableText,
  references: nullableText,
  registrationDate: nullableText,
  operationDate: nullableText,
  legalLayer: v.picklist(['law_108_05', 'law_1542']),
  directorate: nullableText,
  isDirectorateDerived: v.boolean(),
  titleRegistryOffice: nullableText,
  fetchedAt: timestamp,
}) satisfies v.GenericSchema<unknown, Parcel>;

const riskSchema = v.object({
  overlaps: v.array(v.object({ ...totalFields, zoneName: nullableText })),
  totals: v.array(v.object(totalFields)),
  checkedZoneTypes: v.array(zoneType),
  zoneDataUpdatedAt: timestamp,
  computedAt: timestamp,
}) satisfies v.GenericSchema<unknown, Risk>;

export const snapshotSchema = v.object({
  parcel: parcelSchema,
  risk: v.nullable(riskSchema),
  otherMatches: v.array(v.object(identityFields)),
  isGone: v.boolean(),
}) satisfies v.GenericSchema<unknown, Snapshot>;

const summarySchema = v.object({
  ...identityFields,
  isGone: v.boolean(),
  hasOtherMatches: v.boolean(),
  risk: v.nullable(v.pick(riskSchema, ['totals', 'checkedZoneTypes'])),
  thumbnailPath: v.string(),
}) satisfies v.GenericSchema<unknown, ParcelSummary>;

export const historyEntrySchema = v.object({
  parcel: summarySchema,
  lookedUpAt: timestamp,
}) satisfies v.GenericSchema<unknown, HistoryEntry>;

export const savedEntrySchema = v.object({
  parcel: summarySchema,
  label: v.string(),
  note: v.string(),
  savedAt: timestamp,
  polygons: v.array(polygon),
  interiorPoint: v.object(latLonFields),
}) satisfies v.GenericSchema<unknown, SavedEntry>;

const surroundingsSchema = v.object({
  bounds: v.object({
    minEasting: v.number(),
    minNorthing: v.number(),
    maxEasting: v.number(),
    maxNorthing: v.number(),
  }),
  neighbors: v.array(polygon),
  hasAllNeighbors: v.boolean(),
  zones: v.array(v.object({ zoneType, zoneName: nullableText, polygons: v.array(polygon) })),
  checkedZoneTypes: v.array(zoneType),
  fetchedAt: timestamp,
}) satisfies v.GenericSchema<unknown, Surroundings>;

export const surroundingsFileSchema = v.object({
  fingerprint: v.number(),
  surroundings: surroundingsSchema,
});

export const cacheEntrySchema = v.object({
  /** Length of the serialized snapshot. */
  size: v.number(),
  storedAt: timestamp,
  otherMatchIds: v.array(v.string()),
});

export type CacheEntry = v.InferOutput<typeof cacheEntrySchema>;

export const journalSchema = v.object({
  parcelId: v.string(),
  /** Null when the write is a refresh, which adds no History entry. */
  lookedUpAt: v.nullable(timestamp),
});
