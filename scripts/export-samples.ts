import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { getLocale } from '@/i18n';
import type { LookupResponse, Surroundings } from '@/types/api';
import { buildFileContent, getFileName, getFileStem, type ExportSubject } from '@/utils/export';

import { renderPdf } from './render-pdf';

const USAGE =
  'usage: npm run export:samples -- LOOKUP_RESPONSE_PATH OUTPUT_DIRECTORY [--surroundings PATH] [--language es|en]';
const SAMPLE_FORMATS = ['pdf', 'kml', 'kmz', 'dxf'] as const;

/** npm runs a script in the project's root and passes the caller's directory as `INIT_CWD`. */
function resolveArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function readJson<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(resolveArgument(path), 'utf8'));
}

async function readSubject(lookupPath: string, surroundingsPath?: string): Promise<ExportSubject> {
  const { status, parcel, risk, otherMatches } = await readJson<LookupResponse>(lookupPath);
  if (!parcel) {
    throw new Error(`${lookupPath} has no parcel (status=${status})`);
  }
  return {
    parcel,
    risk,
    surroundings:
      surroundingsPath === undefined ? null : await readJson<Surroundings>(surroundingsPath),
    isGone: false,
    otherMatchCount: otherMatches.length,
  };
}

async function exportSamples(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { surroundings: { type: 'string' }, language: { type: 'string', default: 'es' } },
  });
  const [lookupPath, outputPath, ...extraArguments] = positionals;
  const { language } = values;
  if (
    !lookupPath ||
    !outputPath ||
    extraArguments.length > 0 ||
    (language !== 'es' && language !== 'en')
  ) {
    throw new Error(USAGE);
  }

  const subject = await readSubject(lookupPath, values.surroundings);
  const outputDirectory = resolveArgument(outputPath);
  await mkdir(outputDirectory, { recursive: true });
  for (const format of SAMPLE_FORMATS) {
    const path = join(outputDirectory, getFileName(getFileStem(subject.parcel), format));
    await writeFile(path, await buildFileContent(subject, format, getLocale(language), renderPdf));
    console.log(path);
  }
}

exportSamples().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
