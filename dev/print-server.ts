import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { renderPdf } from '../scripts/render-pdf';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const PAGE_IMAGE_SCALE = 2;

async function renderPageImage(pdfBytes: Buffer, pageNumber: number): Promise<string> {
  const { pdf } = await import('pdf-to-img');
  const document = await pdf(pdfBytes, { scale: PAGE_IMAGE_SCALE });
  const png = await document.getPage(pageNumber);
  return JSON.stringify({
    dataUri: `data:image/png;base64,${png.toString('base64')}`,
    pageCount: document.length,
  });
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { origin } = request.headers;
  if (origin === undefined || !LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.writeHead(403).end(`origin=${origin} is not a loopback origin`);
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);

  const { pathname, searchParams } = new URL(request.url ?? '/', origin);
  if (request.method === 'OPTIONS') {
    response.writeHead(204, { 'Access-Control-Allow-Headers': 'Content-Type' }).end();
  } else if (pathname === '/pdf') {
    response.end(await renderPdf((await buffer(request)).toString()));
  } else if (pathname === '/page') {
    response.end(await renderPageImage(await buffer(request), Number(searchParams.get('number'))));
  } else {
    response.writeHead(404).end(`unknown pathname=${pathname}`);
  }
}

/**
 * Serves the browser preview's stand-ins for expo-print and react-native-pdf.
 * `POST /pdf` turns HTML into a PDF, and `POST /page?number=N` turns a PDF's page into a PNG.
 */
export async function startPrintServer(port: number): Promise<Server> {
  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      response.writeHead(500).end(String(error));
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
