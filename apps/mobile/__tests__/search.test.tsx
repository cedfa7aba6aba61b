import * as Clipboard from 'expo-clipboard';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useSearchStore } from '@/stores/search.store';
import { useSessionStore } from '@/stores/session.store';
import { createAccount, createLookupResponse, mockApi, renderApp } from '@/testing';

jest.mock('expo-clipboard');

const COORDINATES = '18.466048, -69.928164';
const SHORT_LINK = 'https://maps.app.goo.gl/aB3';
const PIN_LINK = 'https://maps.google.com/?q=18.466048,-69.928164';

const getSubmit = () => screen.getByRole('button', { name: 'Look up parcel' });
const selectTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const waitForDebounce = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function pasteText(text, options = {}) {
  await renderApp({ url: '/search', ...options });
  fireEvent.changeText(screen.getByLabelText('Latitude, longitude'), text);
}

function typeText(label, text) {
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
}

describe('entering text', () => {
  it('previews the interpreted point', async () => {
    await pasteText('18°27\'57.8"N 69°55\'41.4"O');
    expect(screen.getByText('Near Santo Domingo')).toBeOnTheScreen();
    expect(screen.getByText('18.466056, -69.928167')).toBeOnTheScreen();
    expect(screen.getByText('E 402000 · N 2042001')).toBeOnTheScreen();
  });

  it('reports a correction', async () => {
    await pasteText('18.466048, 69.928164');
    expect(screen.getByText(/missing its minus sign/)).toBeOnTheScreen();
  });

  it('shows an error only after the user stops typing', async () => {
    await renderApp({ url: '/search' });
    selectTab('Designation');
    typeText('Positional number', '40123456789');
    expect(screen.queryByText('Enter 12 digits')).toBeNull();
    await waitForDebounce();
    expect(screen.getByText('Enter 12 digits')).toBeOnTheScreen();
    expect(getSubmit()).toBeDisabled();
  });

  it('moves typed text to its own tab', async () => {
    await renderApp({ url: '/search' });
    typeText('Latitude, longitude', '402000 2042000');
    await waitForDebounce();
    expect(screen.getByLabelText('Northing (Y)')).toHaveDisplayValue('2042000');
  });

  it('keeps the text of each tab', async () => {
    await pasteText(COORDINATES);
    selectTab('UTM 19N');
    selectTab('Coordinates');
    expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue(COORDINATES);
  });

  it('clears both UTM fields', async () => {
    await pasteText('402000 2042000');
    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
    expect(screen.getByLabelText('Easting (X)')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Northing (Y)')).toHaveDisplayValue('');
  });

  it('forgets the text at sign-out', async () => {
    await pasteText(COORDINATES);
    await act(() => useSessionStore.getState().signOut());
    expect(useSearchStore.getState().form.texts.coords).toBe('');
  });
});

describe('paste button', () => {
  it('puts the clipboard in the tab that reads it', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(PIN_LINK);
    await renderApp({ url: '/search' });
    fireEvent.press(screen.getByRole('button', { name: 'Paste' }));
    expect(await screen.findByLabelText('Link or message')).toHaveDisplayValue(PIN_LINK);
  });

  it('keeps the field when the clipboard is empty', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue('');
    await pasteText(COORDINATES);
    fireEvent.press(screen.getByRole('button', { name: 'Paste' }));
    await screen.findByText(/There is no text to paste/);
    expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue(COORDINATES);
  });
});

describe('submitting', () => {
  it.each([
    [COORDINATES, { method: 'coords', input: COORDINATES, lat: 18.466048, lon: -69.928164 }],
    [PIN_LINK, { method: 'link', input: PIN_LINK, lat: 18.466048, lon: -69.928164 }],
    ['4012-3456-7890', { method: 'designation', designation: '401234567890' }],
    ['402000 2042000', { method: 'utm', lat: expect.closeTo(18.466048, 5) }],
  ])('looks up %s and opens the parcel', async (text, expectedRequest) => {
    const response = createLookupResponse();
    mockApi.onPost('/parcels/lookup').reply(200, response);
    await pasteText(text);
    fireEvent.press(getSubmit());
    await waitFor(() => expect(screen).toHavePathname(`/parcel/${response.parcel.id}`));
    expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject(expectedRequest);
  });

  it('shows an approximate point on the map without a query', async () => {
    await pasteText('18.47, -69.93');
    fireEvent.press(screen.getByRole('button', { name: 'Show on the map' }));
    expect(await screen.findByText('This point is approximate')).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(0);
  });
});

describe('designation notices', () => {
  it('says that a condominium unit returns the whole parcel', async () => {
    await pasteText('401234567890 : B-302');
    expect(screen.getByText(/B-302 is a condominium unit/)).toBeOnTheScreen();
  });

  it.each([
    [true, /Find it on the map/],
    [false, /These parcels are not covered/],
  ])('explains a Law 1542 name when coversLaw1542 is %s', async (coversLaw1542, expectedText) => {
    await pasteText('Parcela 214-B, D.C. 6', { account: { ...createAccount(), coversLaw1542 } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('short links', () => {
  it('sends the server only the link, not the message', async () => {
    mockApi.onPost('/links/resolve').reply(200, { url: PIN_LINK });
    await pasteText(`Ana: mira ${SHORT_LINK}, gracias`);
    await screen.findByText('Near Santo Domingo');
    expect(mockApi.history.post.map(({ data }) => JSON.parse(data))).toEqual([{ url: SHORT_LINK }]);
  });

  it('retries after a lost connection', async () => {
    mockApi.onPost('/links/resolve').networkErrorOnce();
    mockApi.onPost('/links/resolve').reply(200, { url: PIN_LINK });
    await pasteText(SHORT_LINK);
    await screen.findByText('Connection needed to open a short link.');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('Near Santo Domingo')).toBeOnTheScreen();
  });

  it('never shows the point of the previous link', async () => {
    mockApi.onPost('/links/resolve').replyOnce(200, { url: PIN_LINK });
    mockApi.onPost('/links/resolve').reply(() => new Promise(() => undefined));
    await pasteText(SHORT_LINK);
    await screen.findByText('Near Santo Domingo');
    fireEvent.changeText(screen.getByLabelText('Link or message'), 'https://maps.app.goo.gl/xYz9');
    expect(screen.getByText('Opening the short link…')).toBeOnTheScreen();
    expect(getSubmit()).toBeDisabled();
  });
});
