import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports/sharing';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
