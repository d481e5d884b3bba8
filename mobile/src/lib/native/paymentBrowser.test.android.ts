import * as WebBrowser from 'expo-web-browser';

import { paymentBrowser } from './paymentBrowser';

jest.mock('expo-web-browser');

it('opens the page in a custom tab that ends at the return URL', async () => {
  await paymentBrowser.open('https://farhop.example/checkout/key');

  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
    'https://farhop.example/checkout/key',
    'farhop://payment-return',
    { showInRecents: true },
  );
});
