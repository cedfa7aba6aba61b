import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createAccount, mockApi, renderApp } from '@/testing';

async function submitEmail(text = 'ana@example.com') {
  await renderApp({ account: null });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function openCodeStep() {
  mockApi.onPost('/auth/code').reply(204);
  await submitEmail();
  return screen.findByLabelText('6-digit code');
}

describe('address step', () => {
  it('is where a signed-out user lands', async () => {
    await renderApp({ account: null });
    expect(screen).toHavePathname('/sign-in');
  });

  it('sends the cleaned address with the language', async () => {
    mockApi.onPost('/auth/code').reply(204);
    await submitEmail(' Ana@Example.com ');
    await screen.findByText('Check your e-mail');
    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
      email: 'ana@example.com',
      language: 'en',
    });
  });

  it('refuses an invalid address without a request', async () => {
    await submitEmail('ana@example');
    expect(await screen.findByText(/Enter a valid e-mail address/)).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(0);
  });

  it('asks for a connection when the API is unreachable', async () => {
    mockApi.onPost('/auth/code').networkError();
    await submitEmail();
    expect(await screen.findByText('Connection needed to sign in')).toBeOnTheScreen();
  });

  it('states the wait when rate limited', async () => {
    mockApi.onPost('/auth/code').reply(429, { code: 'rate_limited' }, { 'retry-after': '601' });
    await submitEmail();
    expect(await screen.findByText(/Try again in 11 minutes/)).toBeOnTheScreen();
  });

  it('reports a failed delivery', async () => {
    mockApi.onPost('/auth/code').reply(502, { code: 'email_delivery_failed' });
    await submitEmail();
    expect(await screen.findByText(/could not send the e-mail/)).toBeOnTheScreen();
  });
});

describe('code step', () => {
  it('signs in on the sixth digit', async () => {
    mockApi.onPost('/auth/verify').reply(200, { token: 'new-token' });
    mockApi.onGet('/me').reply(200, createAccount());
    fireEvent.changeText(await openCodeStep(), '123456');
    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('shows an error for a wrong code', async () => {
    mockApi.onPost('/auth/verify').reply(401, { code: 'invalid_code' });
    fireEvent.changeText(await openCodeStep(), '123456');
    expect(await screen.findByText('The code is wrong or has expired.')).toBeOnTheScreen();
  });

  it('retries without the spent code after the account failed to load', async () => {
    mockApi.onPost('/auth/verify').replyOnce(200, { token: 'new-token' });
    mockApi.onGet('/me').networkErrorOnce();
    mockApi.onGet('/me').reply(200, createAccount());
    fireEvent.changeText(await openCodeStep(), '123456');
    await screen.findByText('Connection needed to sign in');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('enables resending after the countdown', async () => {
    await openCodeStep();
    expect(screen.getByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  it('returns to the address as typed', async () => {
    await openCodeStep();
    fireEvent.press(screen.getByRole('button', { name: 'Change e-mail' }));
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ana@example.com');
  });
});
