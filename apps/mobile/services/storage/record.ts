import * as z from 'zod/mini';

const SCHEMA_VERSION = 1;

const recordSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createRecord<Data>(data: Data): { version: number; data: Data } {
  return { version: SCHEMA_VERSION, data };
}

/** Returns the record's data, or null when the record is corrupt or has an unknown version. */
export function readRecord<Data>(record: unknown, schema: z.ZodMiniType<Data>): Data | null {
  const envelope = recordSchema.safeParse(record);
  return envelope.success ? (schema.safeParse(envelope.data.data).data ?? null) : null;
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify(createRecord(data));
}

export function parseRecord<Data>(text: string | null, schema: z.ZodMiniType<Data>): Data | null {
  return text === null ? null : readRecord(parseJson(text), schema);
}
