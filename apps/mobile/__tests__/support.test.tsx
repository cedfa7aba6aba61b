import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useSupportStore } from '@/stores/support.store';
import { createAccount, mockApi, renderApp } from '@/testing';
import { press } from '@/testing/press';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const JPEG = '\xFF\xD8\xFF\xE0';
const ATTACHMENT_DIRECTORY = { root: 'documents', path: 'users/user-1/support' } as const;

async function typeMessage(message: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function pickFiles(...contents: string[]) {
  const assets = contents.map((content) => ({
    uri: '',
    width: 1,
    height: 1,
    base64: btoa(content),
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  await press('Add image');
}

const listThumbnails = () => screen.queryAllByLabelText(/^Image \d$/);

describe('message', () => {
  it('cannot be sent while blank', async () => {
    await renderApp({ url: '/support' });

    await typeMessage(' \n ');

    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  it('states the limit instead of truncating long text', async () => {
    await renderApp({ url: '/support' });

    await typeMessage('a'.repeat(4001));

    expect(
      screen.getByText('The message has 4001 characters and the limit is 4000.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  it.each([
    ['basic', 0],
    ['professional', 1],
  ] as const)('on %s has %i priority notices', async (plan, expectedCount) => {
    await renderApp({ url: '/support', account: createAccount({ plan }) });

    expect(screen.queryAllByText('Priority support.')).toHaveLength(expectedCount);
  });
});

describe('attachments', () => {
  it('refuses an image over 5 MB', async () => {
    await renderApp({ url: '/support' });

    await pickFiles(JPEG.padEnd(5 * 1024 * 1024 + 1));

    expect(screen.getByText('An image larger than 5 MB was not added.')).toBeVisible();
    expect(listThumbnails()).toHaveLength(0);
  });

  it('keeps the valid images of a selection with an unsupported file', async () => {
    await renderApp({ url: '/support' });

    await pickFiles('GIF89a', JPEG);

    expect(screen.getByText('A file that is not JPG, PNG or WebP was not added.')).toBeVisible();
    expect(listThumbnails()).toHaveLength(1);
  });

  it('keeps three images of a larger selection', async () => {
    await renderApp({ url: '/support' });

    await pickFiles(JPEG, JPEG, JPEG, JPEG);

    expect(screen.getByText('Only 3 images fit; the rest were not added.')).toBeVisible();
    expect(listThumbnails()).toHaveLength(3);
  });

  it('deletes the file of a removed image', async () => {
    const { services } = await renderApp({ url: '/support' });
    await pickFiles(JPEG, JPEG);

    await press('Remove image 1');

    expect(await services.files.list(ATTACHMENT_DIRECTORY)).toHaveLength(1);
  });
});

describe('draft', () => {
  it('is uploaded as multipart, with each image as a file URI', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    mockApi.onPost('/support').reply(201, { id: 'ticket-1', priority: false });
    await renderApp({ url: '/support' });
    await typeMessage(' The area is wrong \n');
    await pickFiles(JPEG);

    await press('Send message');

    expect(mockApi.history.post[0].headers['Content-Type']).toBe('multipart/form-data');
    expect(append.mock.calls).toEqual([
      ['message', 'The area is wrong'],
      ['attachments', { uri: expect.any(String), name: expect.any(String), type: 'image/jpeg' }],
    ]);
  });

  it('is erased after a successful send', async () => {
    mockApi.onPost('/support').reply(201, { id: 'ticket-1', priority: false });
    const { services } = await renderApp({ url: '/support' });
    await typeMessage('The area is wrong');
    await pickFiles(JPEG);

    await press('Send message');

    expect(useSupportStore.getState().draft).toEqual({ message: '', attachments: [] });
    expect(await services.files.list(ATTACHMENT_DIRECTORY)).toEqual([]);
  });

  it('stays after a failed send', async () => {
    mockApi.onPost('/support').networkError();
    await renderApp({ url: '/support' });
    await typeMessage('The area is wrong');

    await press('Send message');

    expect(screen.getByText('Not sent; your message is still here.')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The area is wrong');
  });

  it('is loaded from disk with its images', async () => {
    await renderApp({ url: '/support' });
    await typeMessage('The area is wrong');
    await pickFiles(JPEG);
    act(() => router.replace('/sources'));
    act(() => useSupportStore.setState(useSupportStore.getInitialState()));

    act(() => router.push('/support'));

    expect(await screen.findByDisplayValue('The area is wrong')).toBeVisible();
    expect(listThumbnails()).toHaveLength(1);
  });
});
