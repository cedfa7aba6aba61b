import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with its MIME type and UTI', async () => {
  await nativeSharing.shareFile({
    uri: 'file:///a.pdf',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    dialogTitle: 'a.pdf',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await nativeSharing.shareText('Lindero');
  expect(share).toHaveBeenCalledWith({ message: 'Lindero' });
});
