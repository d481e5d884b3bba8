import * as Linking from 'expo-linking';

import type { LinkSource } from '../services';

export const linkSource: LinkSource = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
