import { registerServices } from '@/services/registry';
import { createFakeServices } from '@/testing';
import { mockPortal, PDF_BYTES, PORTAL_CREDENTIALS } from '@/testing/mock-portal';

import { fetchDocumentFiles, logIn, searchDocuments } from './portal.adapter';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const DESIGNATION = '401234567890';

beforeEach(() => registerServices(createFakeServices()));
afterEach(() => jest.useRealTimers());

describe('logIn', () => {
  it('refuses redirects and cookies', async () => {
    await logIn(PORTAL_CREDENTIALS);
    expect(mockPortal.listRequests('auth/login')).toMatchObject([
      { redirect: 'error', credentials: 'omit' },
    ]);
  });

  it.each([
    [401, 'rejected'],
    [403, 'rejected'],
    [404, 'invalid_response'],
    [429, 'unreachable'],
    [503, 'unreachable'],
  ])('reports status %d as %s', async (status, code) => {
    mockPortal.on('auth/login', { status });
    await expect(logIn(PORTAL_CREDENTIALS)).rejects.toMatchObject({ code });
  });

  it('reports a network failure as unreachable', async () => {
    mockPortal.on('auth/login', () => Promise.reject(new TypeError('Network request failed')));
    await expect(logIn(PORTAL_CREDENTIALS)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('times out after 15 seconds', async () => {
    jest.useFakeTimers();
    mockPortal.stall('auth/login');
    const outcome = logIn(PORTAL_CREDENTIALS).catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toMatchObject({ code: 'timeout' });
  });
});

describe('searchDocuments', () => {
  it('reports a missing date as null', async () => {
    mockPortal.on('public-documents', { body: [{ id: 'PI-7', type: 'plan', name: 'Plano' }] });
    expect(await searchDocuments('token', DESIGNATION)).toEqual([
      {
        documentRef: 'PI-7',
        designation: DESIGNATION,
        kind: 'plan',
        title: 'Plano',
        issuedDate: null,
      },
    ]);
  });

  it.each([
    ['an error object', { error: 'mantenimiento' }],
    ['an HTML page', new TextEncoder().encode('<h1>Mantenimiento</h1>')],
    ['an id that leaves its directory', [{ id: '../session', type: 'plan', name: 'Plano' }]],
    ['an impossible date', [{ id: 'A', type: 'plan', name: 'Plano', issuedOn: '2018-02-31' }]],
  ])('never reads %s as "no documents"', async (_, body) => {
    mockPortal.on('public-documents', { body });
    await expect(searchDocuments('token', DESIGNATION)).rejects.toMatchObject({
      code: 'invalid_response',
    });
  });
});

describe('fetchDocumentFiles', () => {
  function listFileAt(url: string) {
    mockPortal.on('public-documents/details', { body: [{ url }] });
    mockPortal.on(url, { body: PDF_BYTES });
  }

  it('sends the token to the portal origin', async () => {
    await fetchDocumentFiles('token', 'CT-1');
    expect(mockPortal.listRequests('files/1')[0].headers).toEqual({
      Authorization: 'Bearer token',
    });
  });

  it('sends no token to another origin', async () => {
    listFileAt('https://files.example.org/1');
    await fetchDocumentFiles('token', 'CT-1');
    expect(mockPortal.listRequests('https://files.example.org/1')[0].headers).toEqual({});
  });

  it.each(['http://portal.example.com/files/1', 'file:///documents/1'])(
    'does not request %s',
    async (url) => {
      listFileAt(url);
      await expect(fetchDocumentFiles('token', 'CT-1')).rejects.toMatchObject({
        code: 'invalid_response',
      });
      expect(mockPortal.listRequests(url)).toEqual([]);
    },
  );

  it('refuses a file over 40 MB by its declared length', async () => {
    mockPortal.on('files/1', { body: PDF_BYTES, contentLength: 41 * 2 ** 20 });
    await expect(fetchDocumentFiles('token', 'CT-1')).rejects.toMatchObject({ code: 'too_large' });
  });

  it('fails when one page is missing', async () => {
    mockPortal.on('public-documents/details', { body: [{ url: 'files/1' }, { url: 'files/2' }] });
    mockPortal.on('files/2', { status: 404 });
    await expect(fetchDocumentFiles('token', 'CT-1')).rejects.toMatchObject({
      code: 'invalid_response',
    });
  });
});
