import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { readServiceUrls } from '@/config/urls';
import type { Services } from '@/types/services';

import { fakeBilling } from '../fakeBilling';
import { browserFiles } from './files';
import { browserCreateFormFile } from './form-file';
import { useBrowserIncomingText } from './incoming-share';
import { BrowserMapView } from './MapView';
import { BrowserPdfView } from './PdfView';
import { browserPrinter } from './printer';
import { browserSecureStorage } from './secure-storage';
import { browserSharing } from './sharing';

const services: Services = {
  ...readServiceUrls(),
  secureStorage: browserSecureStorage,
  files: browserFiles,
  printer: browserPrinter,
  sharing: browserSharing,
  billing: fakeBilling,
  createFormFile: browserCreateFormFile,
  MapView: BrowserMapView,
  PdfView: BrowserPdfView,
  useIncomingText: useBrowserIncomingText,
};

registerRootComponent(() => <App services={services} />);
