import * as Linking from 'expo-linking';

import type { LinkSource } from '../services';

// Each URL is cleared once it is reported, so that a remounted app does not open it again.
export const linkSource: LinkSource = {
  // When Android recreates the activity of a killed app, `getInitialURL` returns the URL of the
  // first launch and misses the link that was just tapped.
  getInitialUrl() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return Promise.resolve(url);
  },

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
