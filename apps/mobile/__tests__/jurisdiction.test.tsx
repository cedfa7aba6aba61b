import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { readLogin } from '@/services/jurisdiction/credentials.service';
import { listDownloads } from '@/services/jurisdiction/documents.service';
import { useSessionStore } from '@/stores/session.store';
import { createAccount, createFakeServices, mockApi, renderApp } from '@/testing';
import { mockPortal, PORTAL_CREDENTIALS } from '@/testing/mock-portal';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const account = createAccount({ plan: 'professional' });
const PARCEL_URL = '/jurisdiction?designation=401234567890';
const TITLE_NAME = 'Certificado de Título';

function pressButton(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

async function submitLogin(credentials = PORTAL_CREDENTIALS, url = PARCEL_URL) {
  const { services } = await renderApp({ url, account });
  fireEvent.changeText(await screen.findByLabelText('Username'), credentials.username);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  pressButton('Connect');
  return services;
}

async function openResults() {
  const services = await submitLogin();
  await screen.findByText(TITLE_NAME);
  return services;
}

async function downloadTitle() {
  const services = await openResults();
  pressButton(`Download ${TITLE_NAME}`);
  await screen.findByText('Downloads');
  return services;
}

describe('access', () => {
  it('redirects a link to Plans below Professional', async () => {
    await renderApp({ url: PARCEL_URL, account: createAccount({ plan: 'basic' }) });
    expect(screen).toHavePathnameWithParams('/plans?reason=jurisdiction&designation=401234567890');
  });

  it('asks for no credentials in a build without a portal', async () => {
    await renderApp({
      url: PARCEL_URL,
      account,
      services: createFakeServices({ portalUrl: null }),
    });
    expect(screen.getByText('The Jurisdiction is not available in this version')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('closes a downloaded document on a downgrade', async () => {
    await downloadTitle();
    fireEvent.press(screen.getAllByText(TITLE_NAME).at(-1));
    await screen.findByTestId('pdf-view');
    await act(async () => useSessionStore.getState().setAccount(createAccount({ plan: 'basic' })));
    expect(screen).toHavePathname('/plans');
  });

  it('leaves a link to an unknown document', async () => {
    await renderApp({ url: '/jurisdiction/document?documentRef=unknown', account });
    expect(screen).toHavePathname('/jurisdiction');
  });
});

describe('connect form', () => {
  it('names an empty field without a request', async () => {
    await submitLogin({ username: 'agrimensor', password: '' });
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(mockPortal.listRequests('auth/login')).toEqual([]);
  });

  it('trims the username', async () => {
    await submitLogin({ ...PORTAL_CREDENTIALS, username: ' agrimensor ' });
    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('shows the rejection and the rejected status', async () => {
    await submitLogin({ username: 'agrimensor', password: 'wrong' });
    expect(
      await screen.findByText('The Jurisdiction rejected these credentials'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Rejected')).toBeOnTheScreen();
  });

  it('keeps the typed password and offers a retry when the portal is slow', async () => {
    mockPortal.stall('auth/login');
    await submitLogin();
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PORTAL_CREDENTIALS.password);
  });
});

describe('search', () => {
  it('searches for a pasted designation by its digits', async () => {
    await submitLogin(PORTAL_CREDENTIALS, '/jurisdiction');
    fireEvent.changeText(await screen.findByLabelText('Positional designation'), '4012-3456-7890 ');
    pressButton('Search documents');
    expect(await screen.findByText('Documents of 401234567890')).toBeOnTheScreen();
  });

  it('disables the search for 11 digits', async () => {
    await openResults();
    fireEvent.changeText(screen.getByLabelText('Positional designation'), '40123456789');
    expect(screen.getByText('Enter 12 digits')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search documents' })).toBeDisabled();
  });

  it('recovers from a failed search on retry', async () => {
    mockPortal.on('public-documents', { status: 503 });
    await submitLogin();
    await screen.findByText('We could not reach the Jurisdiction');
    mockPortal.on('public-documents', { body: [] });
    pressButton('Retry');
    expect(await screen.findByText('No titles or plans')).toBeOnTheScreen();
  });
});

describe('documents', () => {
  it('shares the PDF that it shows', async () => {
    const { sharing } = await openResults();
    fireEvent.press(screen.getByText(TITLE_NAME));
    const { uri } = (await screen.findByTestId('pdf-view')).props;
    pressButton('Share');
    expect(sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri, fileName: '401234567890-CT-1.pdf' }),
    );
  });

  it('binds page images into a PDF', async () => {
    mockPortal.on('files/1', { body: Uint8Array.of(0xff, 0xd8, 0xff) });
    const { printer } = await openResults();
    fireEvent.press(screen.getByText(TITLE_NAME));
    await screen.findByTestId('pdf-view');
    expect(printer.renderPdf).toHaveBeenCalledWith(expect.stringContaining('data:image/jpeg'));
  });

  it('does not show an HTML page as a document', async () => {
    mockPortal.on('files/1', { body: new TextEncoder().encode('<h1>Error</h1>') });
    await openResults();
    fireEvent.press(screen.getByText(TITLE_NAME));
    expect(await screen.findByText("We could not read the portal's answer")).toBeOnTheScreen();
  });

  it('returns to the form when the login expires while a document opens', async () => {
    await openResults();
    mockPortal.on('public-documents/details', { status: 401 });
    mockPortal.on('auth/login', { status: 401 });
    fireEvent.press(screen.getByText(TITLE_NAME));
    expect(await screen.findByText('Your Jurisdiction login expired')).toBeOnTheScreen();
    expect(screen).toHavePathname('/jurisdiction');
  });

  it('reports a full disk and lists no download', async () => {
    const { files } = await openResults();
    jest.spyOn(files, 'write').mockRejectedValue(new Error('ENOSPC'));
    pressButton(`Download ${TITLE_NAME}`);
    expect(await screen.findByText('We could not save to this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Downloads')).toBeNull();
  });

  it('deletes a download after a confirmation', async () => {
    await downloadTitle();
    pressButton(`Delete the download of ${TITLE_NAME}`);
    pressButton('Delete');
    await waitFor(() => expect(screen.queryByText('Downloads')).toBeNull());
    expect(await listDownloads(account.id)).toEqual([]);
  });
});

describe('credentials', () => {
  it('are not written to AsyncStorage', async () => {
    await downloadTitle();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(PORTAL_CREDENTIALS.password);
  });

  it('are removed on sign-out, which keeps the downloads', async () => {
    await downloadTitle();
    await act(() => useSessionStore.getState().signOut());
    expect(await readLogin(account.id)).toBeNull();
    expect(await listDownloads(account.id)).toHaveLength(1);
  });

  it('are removed with the downloads on account deletion', async () => {
    mockApi.onDelete('/me').reply(204);
    await downloadTitle();
    await act(() => useSessionStore.getState().eraseAccount());
    expect(await readLogin(account.id)).toBeNull();
    expect(await listDownloads(account.id)).toEqual([]);
  });
});
