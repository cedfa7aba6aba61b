import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useParcelsStore } from '@/stores/parcels.store';
import { useSnapshotsStore } from '@/stores/snapshots.store';
import { createLookupResponse, createParcel, createRisk, mockApi, renderApp } from '@/testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openDetail({
  parcel = createParcel(),
  risk = createRisk(),
  otherMatches = [],
} = {}) {
  mockApi
    .onGet(`/parcels/${parcel.id}`)
    .reply(200, { status: 'found', parcel, risk, otherMatches });
  await renderApp({ url: `/parcel/${parcel.id}` });
  await screen.findByText('Environmental risk');
}

describe('identity', () => {
  it.each([
    '1,000.00 m²',
    '1.59',
    '110-REF-7',
    'Jun 15, 2018',
    'Mar 2, 2018',
    'Central (based on the province)',
  ])('shows %s', async (text) => {
    await openDetail();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows unpublished values as not reported', async () => {
    await openDetail({ parcel: createParcel({ section: null, titleRegistryOffice: null }) });
    expect(screen.getAllByText('Not reported')).toHaveLength(2);
  });

  it('labels the area as drawn when there is no official one', async () => {
    await openDetail({ parcel: createParcel({ officialAreaM2: null }) });
    expect(screen.getByText('Drawn area')).toBeOnTheScreen();
  });

  it('titles a Law 1542 parcel by its number', async () => {
    await openDetail({ parcel: createParcel({ designation: null, legalLayer: 'law_1542' }) });
    expect(screen.getByRole('heading', { name: 'Parcel 110-REF-7' })).toBeOnTheScreen();
  });

  it('copies the designation', async () => {
    await openDetail();
    fireEvent.press(screen.getByRole('button', { name: 'Copy designation' }));
    await screen.findByText('Designation copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('401234567890');
  });
});

describe('notices', () => {
  it('warns about an annulled parcel', async () => {
    await openDetail({ parcel: createParcel({ status: 'annulled' }) });
    expect(screen.getByText('Annulled parcel.')).toBeOnTheScreen();
  });

  it('warns when the drawn area differs', async () => {
    await openDetail({ parcel: createParcel({ officialAreaM2: 1200 }) });
    expect(screen.getByText('Drawn area differs from official area')).toBeOnTheScreen();
  });

  it('marks the stored copy while its refresh hangs', async () => {
    mockApi.onGet('/parcels/parcel-1').reply(() => new Promise(() => undefined));
    const prepare = async () => {
      await useParcelsStore.getState().recordLookup(createLookupResponse());
      useSnapshotsStore.setState({}, true);
    };
    await renderApp({ url: '/parcel/parcel-1', prepare });
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(screen.getByText('Saved copy from Jan 10, 2027')).toBeOnTheScreen();
  });

  it('opens another match', async () => {
    const parcel = createParcel({ id: 'parcel-2', designation: '400422105403' });
    await openDetail({ otherMatches: [{ parcel, risk: null }] });
    fireEvent.press(screen.getByRole('button', { name: /400422105403/ }));
    await waitFor(() => expect(screen).toHavePathname('/parcel/parcel-2'));
  });
});

describe('risk', () => {
  const ALL_CLEAR = 'No protected, buffer or flood zone overlaps';
  const NO_OVERLAP = { overlaps: [], totals: [] };

  it('is all clear when every zone type was checked', async () => {
    await openDetail({ risk: createRisk(NO_OVERLAP) });
    expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  });

  it('is not all clear while a zone type is unchecked', async () => {
    await openDetail({
      risk: createRisk({ ...NO_OVERLAP, checkedZoneTypes: ['protected', 'buffer'] }),
    });
    expect(screen.getByText('Not checked')).toBeOnTheScreen();
    expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  });

  it('replaces an unavailable risk after a retry', async () => {
    await openDetail({ risk: null });
    mockApi.onPost('/parcels/parcel-1/risk').reply(200, { risk: createRisk() });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('Protected — 25.0% · 250 m²')).toBeOnTheScreen();
  });

  it('says so when a retry still finds no risk', async () => {
    await openDetail({ risk: null });
    mockApi.onPost('/parcels/parcel-1/risk').reply(200, { risk: null });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText(/still unavailable/)).toBeOnTheScreen();
  });
});

it('pages a long side table', async () => {
  const corners = Array.from({ length: 20 }, (_, index) => [
    402000 + 20 * Math.sin((index * Math.PI) / 10),
    2042000 + 20 * Math.cos((index * Math.PI) / 10),
  ]);
  await openDetail({ parcel: createParcel({}, corners) });
  fireEvent.press(screen.getByRole('button', { name: 'Show more (8 sides left)' }));
  expect(screen.getByText('20–1')).toBeOnTheScreen();
});

it('opens the interior point in maps', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDetail({ parcel: createParcel({ interiorPoint: { lat: 18.5, lon: -69.9 } }) });
  fireEvent.press(screen.getByRole('button', { name: /Open in maps/ }));
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('18.5000000%2C-69.9000000'));
});

it('explains a parcel that this user has not looked up', async () => {
  mockApi.onGet('/parcels/other').reply(404, { code: 'not_found' });
  await renderApp({ url: '/parcel/other' });
  expect(await screen.findByText(/Look it up on the map/)).toBeOnTheScreen();
});
