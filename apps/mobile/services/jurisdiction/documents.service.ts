/** Jurisdiction documents on the device: previews in the cache, and the user's downloads. */
import * as v from 'valibot';

import { getServices } from '@/services/registry';
import { getUserDirectory } from '@/services/user-data';
import type { DownloadedDocument, JurisdictionDocument } from '@/types/jurisdiction';
import type { FileLocation } from '@/types/services';
import { buildPagesHtml, detectMimeType, isPageImage } from '@/utils/document-pages';

import { PortalError } from './errors';

const RECORD_VERSION = 1;

const recordSchema = v.object({
  version: v.literal(RECORD_VERSION),
  download: v.object({
    documentRef: v.string(),
    designation: v.string(),
    kind: v.picklist(['title', 'plan']),
    title: v.string(),
    issuedDate: v.nullable(v.pipe(v.string(), v.isoDate())),
    downloadedAt: v.pipe(v.string(), v.isoTimestamp()),
  }),
});

function getLocation(root: FileLocation['root'], userId: string, ...parts: string[]): FileLocation {
  return { root, path: [getUserDirectory(userId), 'jurisdiction', ...parts].join('/') };
}

function getFileName({ designation, documentRef }: JurisdictionDocument): string {
  return `${designation}-${documentRef}.pdf`;
}

function getDownloadLocations(
  userId: string,
  document: JurisdictionDocument,
): { pdf: FileLocation; record: FileLocation } {
  return {
    pdf: getLocation('documents', userId, 'files', getFileName(document)),
    record: getLocation('documents', userId, 'records', `${getFileName(document)}.json`),
  };
}

/** Returns a document's single PDF, or binds its page images into one. */
export async function convertToPdf(files: Uint8Array[]): Promise<Uint8Array> {
  const [firstFile] = files;
  if (files.length === 1 && firstFile && detectMimeType(firstFile) === 'application/pdf') {
    return firstFile;
  }
  if (!files.every(isPageImage)) {
    throw new PortalError('invalid_response', 'files are neither one PDF nor page images');
  }
  return getServices().printer.renderPdf(buildPagesHtml(files));
}

export function removePreviews(userId: string): Promise<void> {
  return getServices().files.remove(getLocation('cache', userId));
}

/** Returns the preview's URI. */
export function writePreview(
  userId: string,
  document: JurisdictionDocument,
  pdf: Uint8Array,
): Promise<string> {
  return getServices().files.write(getLocation('cache', userId, getFileName(document)), pdf);
}

export async function writeDownload(
  userId: string,
  document: JurisdictionDocument,
  pdf: Uint8Array,
): Promise<DownloadedDocument> {
  const { files } = getServices();
  const locations = getDownloadLocations(userId, document);
  const download = { ...document, downloadedAt: new Date().toISOString() };
  // The record comes last, so that a listed download always has its whole file.
  await files.write(locations.pdf, pdf);
  await files.write(locations.record, JSON.stringify({ version: RECORD_VERSION, download }));
  return download;
}

export function getDownloadUri(
  userId: string,
  document: JurisdictionDocument,
): Promise<string | null> {
  return getServices().files.getUri(getDownloadLocations(userId, document).pdf);
}

export async function removeDownload(
  userId: string,
  document: JurisdictionDocument,
): Promise<void> {
  const { files } = getServices();
  const locations = getDownloadLocations(userId, document);
  await files.remove(locations.record);
  await files.remove(locations.pdf);
}

async function readRecord(userId: string, name: string): Promise<DownloadedDocument[]> {
  try {
    const json = await getServices().files.readText(
      getLocation('documents', userId, 'records', name),
    );
    return [v.parse(recordSchema, JSON.parse(json ?? '')).download];
  } catch (error) {
    console.warn(`Skipping unreadable download record name=${name}`, error);
    return [];
  }
}

/** Lists the user's downloads, newest first. */
export async function listDownloads(userId: string): Promise<DownloadedDocument[]> {
  const entries = await getServices().files.list(getLocation('documents', userId, 'records'));
  const records = await Promise.all(entries.map(({ name }) => readRecord(userId, name)));
  return records.flat().sort((a, b) => b.downloadedAt.localeCompare(a.downloadedAt));
}

export function shareDocument(document: JurisdictionDocument, uri: string): Promise<void> {
  return getServices().sharing.shareFile({
    uri,
    fileName: getFileName(document),
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
  });
}
