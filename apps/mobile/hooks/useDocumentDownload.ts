import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getJurisdictionErrorCode } from '@/services/jurisdiction/errors';
import { findDocument, useJurisdictionDocumentsStore } from '@/stores/jurisdiction-documents.store';
import type { JurisdictionDocument } from '@/types/jurisdiction';

interface DocumentDownload {
  /** Null until the document is on the device. */
  downloadedAt: string | null;
  isDownloading: boolean;
  startDownload: () => Promise<void>;
}

export function useDocumentDownload(document: JurisdictionDocument): DocumentDownload {
  const { t } = useTranslation();
  const download = useJurisdictionDocumentsStore((state) => state.download);
  const downloadedAt = useJurisdictionDocumentsStore(
    (state) => findDocument(state.downloads, document)?.downloadedAt ?? null,
  );
  const [isDownloading, setIsDownloading] = useState(false);

  async function startDownload(): Promise<void> {
    setIsDownloading(true);
    try {
      await download(document);
      showToast({ message: t('jurisdiction.downloads.done') });
    } catch (error) {
      const message = t(`jurisdiction.errors.${getJurisdictionErrorCode(error)}.title`);
      showToast({ message, isError: true });
    } finally {
      setIsDownloading(false);
    }
  }

  return { downloadedAt, isDownloading, startDownload };
}
