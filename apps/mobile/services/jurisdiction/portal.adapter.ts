/** The portal's protocol. It is assumed, not published: docs/jurisdiction.md describes it. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import type { JurisdictionDocument, PortalCredentials } from '@/types/jurisdiction';

import { PortalError } from './errors';
import { fetchPortalFile, type PortalResponse, postToPortal } from './portal.client';

const MAX_DOCUMENT_BYTES = 40 * 2 ** 20;
const MAX_FILE_COUNT = 60;

const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => isValid(parseISO(text))),
);
const loginSchema = v.object({ token: v.pipe(v.string(), v.nonEmpty()) });
const searchSchema = v.array(
  v.object({
    id: v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/)),
    type: v.picklist(['title', 'plan']),
    name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
    issuedOn: v.nullish(calendarDateSchema),
  }),
);
const detailsSchema = v.pipe(v.array(v.object({ url: v.string() })), v.nonEmpty());

function assertSuccess({ status }: PortalResponse): void {
  if (status === 200) return;
  const message = `portal answered status=${status}`;
  if (status === 401) throw new PortalError('session_expired', message);
  if (status === 403) throw new PortalError('forbidden', message);
  const isTemporary = status === 429 || status >= 500;
  throw new PortalError(isTemporary ? 'unreachable' : 'invalid_response', message);
}

function parseBody<Body>(response: PortalResponse, schema: v.GenericSchema<unknown, Body>): Body {
  assertSuccess(response);
  try {
    return v.parse(schema, JSON.parse(new TextDecoder().decode(response.bytes)));
  } catch {
    throw new PortalError('invalid_response', 'portal response does not match the protocol');
  }
}

/** Returns a bearer token. */
export async function logIn({ username, password }: PortalCredentials): Promise<string> {
  const response = await postToPortal('auth/login', { username, password });
  if (response.status === 401 || response.status === 403) {
    throw new PortalError('rejected', `portal answered the login with status=${response.status}`);
  }
  return parseBody(response, loginSchema).token;
}

export async function searchDocuments(
  token: string,
  designation: string,
): Promise<JurisdictionDocument[]> {
  const response = await postToPortal('public-documents', { designation }, token);
  return parseBody(response, searchSchema).map(({ id, type, name, issuedOn }) => ({
    documentRef: id,
    designation,
    kind: type,
    title: name,
    issuedDate: issuedOn ?? null,
  }));
}

/** Returns the document's files in page order. */
export async function fetchDocumentFiles(
  token: string,
  documentRef: string,
): Promise<Uint8Array[]> {
  const response = await postToPortal('public-documents/details', { id: documentRef }, token);
  const entries = parseBody(response, detailsSchema);
  if (entries.length > MAX_FILE_COUNT) {
    throw new PortalError('too_large', `fileCount=${entries.length} exceeds ${MAX_FILE_COUNT}`);
  }
  const files: Uint8Array[] = [];
  let remainingBytes = MAX_DOCUMENT_BYTES;
  for (const { url } of entries) {
    const file = await fetchPortalFile(url, token, remainingBytes);
    assertSuccess(file);
    files.push(file.bytes);
    remainingBytes -= file.bytes.length;
  }
  return files;
}
