import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { FONT_ASSETS } from '@/theme/font-assets';
import type { Printer } from '@/types/services';
import { embedFonts, type ReportFontFamily } from '@/utils/export/report/fonts';

const US_LETTER_POINTS = { width: 612, height: 792 };
// iOS rejects with this code when the user closes the print dialog without printing.
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

async function readFontBase64(family: ReportFontFamily): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_ASSETS[family]).downloadAsync();
  if (localUri === null) {
    throw new Error(`font asset family=${family} has no localUri`);
  }
  return new File(localUri).base64();
}

function isPrintDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_DISMISSED_CODE;
}

export const nativePrinter: Printer = {
  async renderPdf(html) {
    const { uri } = await printToFileAsync({
      html: await embedFonts(html, readFontBase64),
      ...US_LETTER_POINTS,
      // Android's WebView otherwise applies the system text size, which overflows the pages.
      textZoom: 100,
    });
    const temporaryFile = new File(uri);
    try {
      return await temporaryFile.bytes();
    } finally {
      temporaryFile.delete();
    }
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintDismissal(error)) {
        throw error;
      }
    }
  },
};
