import { Share } from 'react-native';

import type { ShareSheet } from '../services';

export const shareSheet: ShareSheet = {
  // Android ignores `url`, so a link is part of the message.
  async share(message) {
    await Share.share({ message });
  },
};
