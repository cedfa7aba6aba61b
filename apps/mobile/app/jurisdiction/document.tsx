import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { DocumentViewer } from '@/components/jurisdiction/DocumentViewer';
import {
  type DocumentKey,
  findDocument,
  useJurisdictionDocumentsStore,
} from '@/stores/jurisdiction-documents.store';

export default function JurisdictionDocumentScreen(): ReactElement | null {
  const router = useRouter();
  const key = useLocalSearchParams<DocumentKey>();
  const document = useJurisdictionDocumentsStore(({ search, downloads }) =>
    findDocument([...(search?.status === 'ready' ? search.documents : []), ...downloads], key),
  );

  // A link can name an unknown document, and an expired login clears the results.
  const isMissing = document === undefined;
  useEffect(() => {
    if (isMissing)
      router.dismissTo({ pathname: '/jurisdiction', params: { designation: key.designation } });
  }, [isMissing, key.designation, router]);

  return document ? <DocumentViewer key={document.documentRef} document={document} /> : null;
}
