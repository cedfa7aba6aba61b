import type { Printer } from '@/types/services';

export async function postToPrintServer(path: string, body: BodyInit): Promise<Response> {
  const response = await fetch(`${process.env.EXPO_PUBLIC_PRINT_URL}${path}`, {
    method: 'POST',
    body,
  });
  if (!response.ok) {
    throw new Error(`print server returned status=${response.status} for path=${path}`);
  }
  return response;
}

/** A page cannot print HTML to a file, so the print server does it with Chromium. */
export const browserPrinter: Printer = {
  async renderPdf(html) {
    const response = await postToPrintServer('/pdf', html);
    return new Uint8Array(await response.arrayBuffer());
  },

  async printPdf(uri) {
    window.open(uri);
  },
};
