import * as v from 'valibot';

const SCHEMA_VERSION = 1;

const recordSchema = v.object({ version: v.literal(SCHEMA_VERSION), data: v.unknown() });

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
export function readRecord<Data>(
  record: unknown,
  schema: v.GenericSchema<unknown, Data>,
): Data | null {
  if (!v.is(recordSchema, record)) return null;
  const result = v.safeParse(schema, record.data);
  return result.success ? result.output : null;
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify(createRecord(data));
}

export function parseRecord<Data>(
  text: string | null,
  schema: v.GenericSchema<unknown, Data>,
): Data | null {
  return text === null ? null : readRecord(parseJson(text), schema);
}
