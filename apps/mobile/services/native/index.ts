import type { Services } from '@/types/services';

import { storeBilling } from './billing';
import { nativeFiles } from './files';
import { nativeCreateFormFile } from './form-file';
import { useNativeIncomingText } from './incoming-share';
import { NativeMapView } from './MapView';
import { NativePdfView } from './PdfView';
import { nativePrinter } from './printer';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';

export const nativeServices: Omit<Services, 'apiUrl' | 'portalUrl'> = {
  secureStorage: nativeSecureStorage,
  files: nativeFiles,
  printer: nativePrinter,
  sharing: nativeSharing,
  billing: storeBilling,
  createFormFile: nativeCreateFormFile,
  MapView: NativeMapView,
  PdfView: NativePdfView,
  useIncomingText: useNativeIncomingText,
};
