import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import type { PaymentBrowser } from '../services';

const RETURN_URL = 'farhop://payment-return';

/** Apple Pay works in the SFSafariViewController of `openBrowserAsync`, which stays open on a redirect. */
async function openSafariView(checkoutUrl: string): Promise<void> {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(RETURN_URL)) void WebBrowser.dismissBrowser();
  });
  try {
    await WebBrowser.openBrowserAsync(checkoutUrl, { dismissButtonStyle: 'close' });
  } finally {
    subscription.remove();
  }
}

/** On Android `openBrowserAsync` resolves at once; an auth session waits for the tab to close. */
async function openCustomTab(checkoutUrl: string): Promise<void> {
  // `showInRecents` keeps the tab alive while the traveller confirms in a banking app.
  await WebBrowser.openAuthSessionAsync(checkoutUrl, RETURN_URL, { showInRecents: true });
}

export const paymentBrowser: PaymentBrowser = {
  open: Platform.OS === 'ios' ? openSafariView : openCustomTab,
};
