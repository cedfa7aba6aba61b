import { fireEvent, screen } from 'expo-router/testing-library';

import { useLookupStore } from '@/stores/lookup.store';
import { createAccount, createLookupResponse, mockApi, renderApp } from '@/testing';
import {
  advanceTime,
  listLookupRequests,
  NOT_FOUND,
  openMapAtParcelZoom,
  PARCEL_POINT,
  pressButton,
  replyToLookup,
  SEA_POINT,
  tapMap,
} from '@/testing/map';

describe('a lookup without a result', () => {
  it('shows the outside message for the sea without a request', async () => {
    await renderApp();
    await tapMap(SEA_POINT);

    expect(screen.getByText('Point is outside the Dominican Republic')).toBeOnTheScreen();
    expect(listLookupRequests()).toEqual([]);
  });

  it("shows the outside message for the server's answer near the coast", async () => {
    await openMapAtParcelZoom();
    replyToLookup({ ...NOT_FOUND, status: 'outside' });
    await tapMap();

    expect(screen.getByText('Point is outside the Dominican Republic')).toBeOnTheScreen();
  });

  it.each([
    [true, "The Registry's digital map may be incomplete."],
    [false, "The Registry's digital map may be incomplete. Law 1542 parcels are not covered."],
  ])('states the coverage when coversLaw1542 is %s', async (coversLaw1542, expectedHelp) => {
    await openMapAtParcelZoom(createAccount({ coversLaw1542 }));
    replyToLookup(NOT_FOUND);
    await tapMap();

    expect(screen.getByText('No registered parcel here')).toBeOnTheScreen();
    expect(screen.getByText(expectedHelp)).toBeOnTheScreen();
  });

  it.each([
    [504, 'source_timeout', 'Official source is not responding'],
    [502, 'source_unavailable', 'Official source returned an error'],
    [503, 'service_unavailable', 'We could not complete the query'],
  ])('retries after %s %s', async (status, code, expectedTitle) => {
    await openMapAtParcelZoom();
    replyToLookup({ code }, status);
    await tapMap();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    replyToLookup(createLookupResponse());
    await pressButton('Retry');
    expect(screen).toHavePathname('/parcel/parcel-1');
  });

  it('enables Retry when the rate limit ends', async () => {
    await openMapAtParcelZoom();
    replyToLookup({ code: 'rate_limited' }, 429, { 'retry-after': '3' });
    await tapMap();
    expect(screen.getByRole('button', { name: 'Retry in 3 s' })).toBeDisabled();

    await advanceTime(3000);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('does not claim that no query was used when the response was lost', async () => {
    await openMapAtParcelZoom();
    mockApi.onPost('/parcels/lookup').networkError();
    await tapMap();

    expect(screen.getByText('Connection needed to look up a parcel')).toBeOnTheScreen();
    expect(screen.queryByText('No query was used.')).toBeNull();
  });

  it('leads to sign-in when the session has expired', async () => {
    await openMapAtParcelZoom();
    replyToLookup({ code: 'unauthorized' }, 401);
    await tapMap();
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign in' }).at(-1));

    expect(screen).toHavePathname('/sign-in');
  });

  it('opens Plans on 402 and keeps the request for after the upgrade', async () => {
    await openMapAtParcelZoom();
    replyToLookup({ code: 'quota_exceeded' }, 402);
    await tapMap();

    expect(screen).toHavePathnameWithParams('/plans?reason=quota');
    expect(useLookupStore.getState().blockedRequest).toMatchObject(PARCEL_POINT);
  });
});
