import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { paymentBrowser } from './paymentBrowser';

const mockRemoveListener = jest.fn();
jest.mock('expo-web-browser');
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: mockRemoveListener })),
}));

const CHECKOUT_URL = 'https://farhop.example/checkout/key';

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

it('opens the page in the Safari view, where Apple Pay works', async () => {
  await paymentBrowser.open(CHECKOUT_URL);

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(CHECKOUT_URL, {
    dismissButtonStyle: 'close',
  });
});

it('dismisses the view when the page returns to the app', async () => {
  const closing = paymentBrowser.open(CHECKOUT_URL);

  emitUrl('farhop://payment-return');

  await closing;
  expect(WebBrowser.dismissBrowser).toHaveBeenCalledTimes(1);
});

it('keeps the view open for any other link', async () => {
  const closing = paymentBrowser.open(CHECKOUT_URL);

  emitUrl('farhop://shop');

  await closing;
  expect(WebBrowser.dismissBrowser).not.toHaveBeenCalled();
});

it('removes its link listener when the view fails to open', async () => {
  jest.mocked(WebBrowser.openBrowserAsync).mockRejectedValueOnce(new Error('Invalid URL'));

  await expect(paymentBrowser.open(CHECKOUT_URL)).rejects.toThrow('Invalid URL');

  expect(mockRemoveListener).toHaveBeenCalledTimes(1);
});
