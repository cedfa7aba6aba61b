import { useEffect, useState } from 'react';

import { getJurisdictionErrorCode } from '@/services/jurisdiction/errors';
import { useJurisdictionDocumentsStore } from '@/stores/jurisdiction-documents.store';
import type { JurisdictionDocument, JurisdictionErrorCode } from '@/types/jurisdiction';

type DocumentFile =
  | { status: 'loading' }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; errorCode: JurisdictionErrorCode };

interface DocumentFileControls {
  file: DocumentFile;
  retry: () => void;
  /** Reports that the viewer cannot display the file. */
  reportUnreadable: () => void;
}

/** Provides a Jurisdiction document as a local PDF. */
export function useDocumentFile(document: JurisdictionDocument): DocumentFileControls {
  const openDocument = useJurisdictionDocumentsStore((state) => state.openDocument);
  const [file, setFile] = useState<DocumentFile>({ status: 'loading' });
  const isLoading = file.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    openDocument(document).then(
      (uri) => setFile({ status: 'ready', uri }),
      (error) => setFile({ status: 'failed', errorCode: getJurisdictionErrorCode(error) }),
    );
  }, [isLoading, document, openDocument]);

  return {
    file,
    retry: () => setFile({ status: 'loading' }),
    reportUnreadable: () => setFile({ status: 'failed', errorCode: 'invalid_response' }),
  };
}
