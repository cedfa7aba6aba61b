import { useEffect, useMemo, useState } from 'react';

import { buildExportFile, writePreviewFile, type ExportFile } from '@/services/export.service';
import type { ExportSubject, FileFormat } from '@/utils/export';

export type ExportJob =
  | { status: 'building' | 'failed'; file: null }
  /** Only a PDF has a `previewUri`. */
  | { status: 'ready'; file: ExportFile; previewUri: string | null };

interface BuildRequest {
  subject: ExportSubject;
  format: FileFormat;
  attemptCount: number;
}

async function runBuild({ subject, format }: BuildRequest): Promise<ExportJob> {
  try {
    const file = await buildExportFile(subject, format);
    const previewUri = format === 'pdf' ? await writePreviewFile(file) : null;
    return { status: 'ready', file, previewUri };
  } catch (error) {
    console.warn(`Export failed, format=${format}`, error);
    return { status: 'failed', file: null };
  }
}

/** Builds the file again whenever `subject` or `format` changes, and never returns a stale one. */
export function useExportFile(
  subject: ExportSubject,
  format: FileFormat,
): { job: ExportJob; retry: () => void } {
  const [attemptCount, setAttemptCount] = useState(1);
  const request = useMemo(
    () => ({ subject, format, attemptCount }),
    [subject, format, attemptCount],
  );
  const [result, setResult] = useState<{ request: BuildRequest; job: ExportJob } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    // The builders are synchronous, so the building state is drawn before they start.
    const timer = setTimeout(async () => {
      const job = await runBuild(request);
      if (isCurrent) setResult({ request, job });
    }, 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [request]);

  return {
    job: result?.request === request ? result.job : { status: 'building', file: null },
    retry: () => setAttemptCount((count) => count + 1),
  };
}
