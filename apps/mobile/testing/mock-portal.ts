/** Answers the Jurisdiction portal's requests, in a test file that mocks `expo/fetch`. */
import { fetch } from 'expo/fetch';

export const PORTAL_URL = 'https://portal.example.com';
export const PORTAL_CREDENTIALS = { username: 'agrimensor', password: 'correct password' };
export const PDF_BYTES = new TextEncoder().encode('%PDF-1.7 title');

interface Reply {
  status?: number;
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  contentLength?: number;
}

type Handler = (init: RequestInit) => Reply | Promise<Reply>;

const handlers = new Map<string, Handler>();

export const mockPortal = {
  on(path: string, reply: Reply | Handler) {
    handlers.set(new URL(path, PORTAL_URL).href, typeof reply === 'function' ? reply : () => reply);
  },

  /** Never answers, until the request is aborted. */
  stall(path: string) {
    mockPortal.on(
      path,
      ({ signal }) =>
        new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new Error('aborted'))),
        ),
    );
  },

  listRequests(path: string): RequestInit[] {
    const { href } = new URL(path, PORTAL_URL);
    return jest.mocked(fetch).mock.calls.flatMap(([url, init]) => (url === href ? [init] : []));
  },
};

beforeEach(() => {
  handlers.clear();
  mockPortal.on('auth/login', ({ body }) =>
    body === JSON.stringify(PORTAL_CREDENTIALS)
      ? { body: { token: 'portal-token' } }
      : { status: 401 },
  );
  mockPortal.on('public-documents', {
    body: [{ id: 'CT-1', type: 'title', name: 'Certificado de Título', issuedOn: '2018-06-15' }],
  });
  mockPortal.on('public-documents/details', { body: [{ url: `${PORTAL_URL}/files/1` }] });
  mockPortal.on('files/1', { body: PDF_BYTES });

  jest
    .mocked(fetch)
    .mockReset()
    .mockImplementation(async (url, init) => {
      const { status = 200, body = null, contentLength } = await handlers.get(url)(init);
      const bytes = ArrayBuffer.isView(body)
        ? body
        : new TextEncoder().encode(JSON.stringify(body));
      return {
        status,
        headers: new Map([['Content-Length', String(contentLength ?? bytes.byteLength)]]),
        arrayBuffer: async () => Uint8Array.from(bytes).buffer,
      };
    });
});
