import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { DocumentViewer } from '@/components/jurisdiction/DocumentViewer';
import {
  type DocumentKey,
  findDocument,
  useJurisdictionDocumentsStore,
} from '@/stores/jurisdiction-documents.store';
import { useSessionStore } from '@/stores/session.store';
import { hasJurisdictionAccess } from '@/utils/plan';

export default function JurisdictionDocumentScreen(): ReactElement | null {
  const router = useRouter();
  const key = useLocalSearchParams<DocumentKey>();
  const isLocked = useSessionStore(({ account }) => !!account && !hasJurisdictionAccess(account));
  const document = useJurisdictionDocumentsStore(({ search, downloads }) =>
    findDocument([...(search?.status === 'ready' ? search.documents : []), ...downloads], key),
  );

  // A link can name an unknown document, and an expired login clears the results.
  const isUnavailable = isLocked || document === undefined;
  useEffect(() => {
    if (isUnavailable)
      router.dismissTo({ pathname: '/jurisdiction', params: { designation: key.designation } });
  }, [isUnavailable, key.designation, router]);

  return isUnavailable ? null : <DocumentViewer key={document.documentRef} document={document} />;
}
