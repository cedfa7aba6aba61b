import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/types/services';

export const nativeSharing: Sharing = {
  shareFile({ uri, fileName, mimeType, uti }) {
    return shareAsync(uri, { dialogTitle: fileName, mimeType, UTI: uti });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
