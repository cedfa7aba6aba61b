import { fonts } from '@/theme/typography';

export const REPORT_FONT_FAMILIES = [
  fonts.displayHeavy,
  fonts.body,
  fonts.bodyBold,
  fonts.mono,
  fonts.monoBold,
] as const;

export type ReportFontFamily = (typeof REPORT_FONT_FAMILIES)[number];

/** Inlines the report's fonts in `html`, because the print engines cannot read local files. */
export async function embedFonts(
  html: string,
  readFontBase64: (family: ReportFontFamily) => Promise<string>,
): Promise<string> {
  const rules = await Promise.all(
    REPORT_FONT_FAMILIES.map(async (family) => {
      const source = `url(data:font/ttf;base64,${await readFontBase64(family)})`;
      // With `swap`, a page that prints before a font is decoded still has visible text.
      return `@font-face{font-family:'${family}';src:${source};font-display:swap}`;
    }),
  );
  return html.replace('</head>', `<style>${rules.join('')}</style></head>`);
}
