import { getLocale } from '@/i18n';
import type { Snapshot } from '@/types/snapshot';
import {
  buildCollectionDxf,
  buildCollectionKml,
  buildFileContent,
  buildSummary,
  createExportSubject,
  FILE_TYPES,
  getFileName,
  getFileStem,
  type ExportSubject,
  type FileFormat,
} from '@/utils/export';

import { getServices } from './registry';
import { readSession } from './session.service';
import { getUserDirectory } from './user-data';

// The receiving app may read a shared file long after the share sheet closes.
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;
const COLLECTION_BUILDERS = { kml: buildCollectionKml, dxf: buildCollectionDxf };

export type CollectionFormat = keyof typeof COLLECTION_BUILDERS;

export interface ExportFile {
  name: string;
  format: FileFormat;
  content: string | Uint8Array;
}

/** Writes to the user's temporary exports, removes the expired ones, and returns the URI. */
async function writeTemporaryFile(name: string, content: ExportFile['content']): Promise<string> {
  const { files } = getServices();
  const session = await readSession();
  if (session === null) {
    throw new Error(`cannot write export name=${name} without a session`);
  }
  const directory = `${getUserDirectory(session.userId)}/exports`;
  for (const entry of await files.list({ root: 'cache', path: directory })) {
    if (Date.now() - entry.modifiedAt > MAX_FILE_AGE_MS) {
      await files.remove({ root: 'cache', path: `${directory}/${entry.name}` });
    }
  }
  return files.write({ root: 'cache', path: `${directory}/${name}` }, content);
}

export async function buildExportFile(
  subject: ExportSubject,
  format: FileFormat,
): Promise<ExportFile> {
  const { printer } = getServices();
  const content = await buildFileContent(subject, format, getLocale(), (html) =>
    printer.renderPdf(html),
  );
  return { name: getFileName(getFileStem(subject.parcel), format), format, content };
}

/** Writes a copy under its own name, so that no later export replaces a file being viewed. */
export function writePreviewFile({ name, content }: ExportFile): Promise<string> {
  return writeTemporaryFile(`preview-${Date.now()}-${name}`, content);
}

/** Writes the file at the moment of sharing, because two parcels can have one file name. */
export async function shareExportFile({ name, format, content }: ExportFile): Promise<void> {
  const uri = await writeTemporaryFile(name, content);
  await getServices().sharing.shareFile({ uri, fileName: name, ...FILE_TYPES[format] });
}

export async function printExportFile({ name, content }: ExportFile): Promise<void> {
  await getServices().printer.printPdf(await writeTemporaryFile(name, content));
}

export async function shareVertexTable(subject: ExportSubject): Promise<void> {
  await shareExportFile(await buildExportFile(subject, 'csv'));
}

export async function shareSummary(subject: ExportSubject): Promise<void> {
  await getServices().sharing.shareText(buildSummary(subject, getLocale()));
}

/** Shares several parcels as one file. Labels and notes are private, so they stay out of it. */
export async function shareParcelCollection(
  snapshots: Snapshot[],
  format: CollectionFormat,
): Promise<void> {
  const locale = getLocale();
  const subjects = snapshots.map((snapshot) => createExportSubject(snapshot, null));
  await shareExportFile({
    name: getFileName(locale.t('report.collectionFileName'), format),
    format,
    content: COLLECTION_BUILDERS[format](subjects, locale),
  });
}
