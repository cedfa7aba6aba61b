import { create } from 'zustand';

import {
  convertToPdf,
  getDownloadUri,
  listDownloads,
  removeDownload,
  removePreviews,
  writeDownload,
  writePreview,
} from '@/services/jurisdiction/documents.service';
import { getJurisdictionErrorCode, PortalError } from '@/services/jurisdiction/errors';
import { fetchDocumentFiles, searchDocuments } from '@/services/jurisdiction/portal.adapter';
import type {
  DownloadedDocument,
  JurisdictionDocument,
  JurisdictionErrorCode,
} from '@/types/jurisdiction';

import { callPortal } from './jurisdiction.store';

export type DocumentSearch = { designation: string } & (
  | { status: 'loading' }
  | { status: 'ready'; documents: JurisdictionDocument[] }
  | { status: 'failed'; errorCode: JurisdictionErrorCode }
);

interface DocumentsState {
  userId: string | null;
  search: DocumentSearch | null;
  downloads: DownloadedDocument[];
  /** The last document fetched, so that downloading it from the viewer needs no second request. */
  lastFetch: { document: JurisdictionDocument; pdf: Uint8Array } | null;
  selectUser(userId: string | null): Promise<void>;
  runSearch(designation: string): Promise<void>;
  /** Forgets the results and removes their previews. Downloads stay. */
  clearSearch(): void;
  /** Returns the URI of the downloaded copy, or else of a preview fetched from the portal. */
  openDocument(document: JurisdictionDocument): Promise<string>;
  download(document: JurisdictionDocument): Promise<void>;
  deleteDownload(document: JurisdictionDocument): Promise<void>;
}

export type DocumentKey = Pick<JurisdictionDocument, 'documentRef' | 'designation'>;

function hasKey(document: DocumentKey, key: DocumentKey): boolean {
  return document.documentRef === key.documentRef && document.designation === key.designation;
}

export function findDocument<Document extends DocumentKey>(
  documents: Document[],
  key: DocumentKey,
): Document | undefined {
  return documents.find((document) => hasKey(document, key));
}

export const useJurisdictionDocumentsStore = create<DocumentsState>((set, get) => {
  function getUserId(): string {
    const { userId } = get();
    if (userId === null) throw new PortalError('session_expired', 'no user is signed in');
    return userId;
  }

  async function fetchPdf(userId: string, document: JurisdictionDocument): Promise<Uint8Array> {
    const files = await callPortal((token) => fetchDocumentFiles(token, document.documentRef));
    const pdf = await convertToPdf(files);
    // A write after account deletion would recreate the erased directory.
    if (get().userId !== userId) throw new PortalError('session_expired', 'user changed');
    set({ lastFetch: { document, pdf } });
    return pdf;
  }

  function listOtherDownloads(document: JurisdictionDocument): DownloadedDocument[] {
    return get().downloads.filter((download) => !hasKey(download, document));
  }

  return {
    userId: null,
    search: null,
    downloads: [],
    lastFetch: null,

    async selectUser(userId) {
      get().clearSearch();
      set({ userId, downloads: [] });
      const downloads = userId === null ? [] : await listDownloads(userId);
      if (get().userId === userId) set({ downloads });
    },

    async runSearch(designation) {
      const pendingSearch = { designation, status: 'loading' } as const;
      set({ search: pendingSearch });
      const search = await callPortal((token) => searchDocuments(token, designation)).then(
        (documents): DocumentSearch => ({ designation, status: 'ready', documents }),
        (error): DocumentSearch => ({
          designation,
          status: 'failed',
          errorCode: getJurisdictionErrorCode(error),
        }),
      );
      if (get().search === pendingSearch) set({ search });
    },

    clearSearch() {
      const { userId } = get();
      set({ search: null, lastFetch: null });
      if (userId === null) return;
      removePreviews(userId).catch((error) => console.warn('Preview removal failed', error));
    },

    async openDocument(document) {
      const userId = getUserId();
      const isDownloaded = findDocument(get().downloads, document) !== undefined;
      const downloadUri = isDownloaded ? await getDownloadUri(userId, document) : null;
      return downloadUri ?? writePreview(userId, document, await fetchPdf(userId, document));
    },

    async download(document) {
      const userId = getUserId();
      const { lastFetch } = get();
      const pdf =
        lastFetch?.document === document ? lastFetch.pdf : await fetchPdf(userId, document);
      const download = await writeDownload(userId, document, pdf);
      if (get().userId === userId) set({ downloads: [download, ...listOtherDownloads(document)] });
    },

    async deleteDownload(document) {
      await removeDownload(getUserId(), document);
      set({ downloads: listOtherDownloads(document) });
    },
  };
});
