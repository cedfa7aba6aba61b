import type { ComponentType } from 'react';

import type { BillingService } from './billing';
import type { MapViewProps } from './map';
import type { CreateFormFile } from './upload';

export interface SecureStorage {
  /** `key` may contain letters, digits, ".", "-" and "_". */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileLocation {
  /** The system may purge `cache`; `documents` persists. */
  root: 'documents' | 'cache';
  /** Relative, slash-separated path. */
  path: string;
}

export interface FileEntry {
  name: string;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

export interface FileStore {
  /** Creates missing parent directories, replaces an existing file, and returns the file's URI. */
  write(location: FileLocation, content: string | Uint8Array): Promise<string>;
  /** Returns null when the file does not exist. */
  readText(location: FileLocation): Promise<string | null>;
  /** Returns null when the file does not exist. */
  getUri(location: FileLocation): Promise<string | null>;
  /** Lists the files directly inside a directory; a missing directory is empty. */
  list(directory: FileLocation): Promise<FileEntry[]>;
  /** Removes a file, or a directory with its contents; a missing location is not an error. */
  remove(location: FileLocation): Promise<void>;
}

export interface Printer {
  /** Renders `html` on US Letter pages and returns the PDF's bytes. */
  renderPdf(html: string): Promise<Uint8Array>;
  /** Opens the system print dialog. Resolves when the user prints or dismisses it. */
  printPdf(uri: string): Promise<void>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface IncomingText {
  /** Text that another app shared with this one, or null. */
  text: string | null;
  clear: () => void;
}

/** Everything that differs between the store build and the development entries. */
export interface Services {
  apiUrl: string;
  /** Base URL of the Jurisdiction portal, or null when this build has none. */
  portalUrl: string | null;
  secureStorage: SecureStorage;
  files: FileStore;
  printer: Printer;
  sharing: Sharing;
  billing: BillingService;
  createFormFile: CreateFormFile;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  useIncomingText: () => IncomingText;
}
