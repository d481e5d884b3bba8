import { Linking } from 'react-native';

import { linkSource } from './linkSource';

const ORDER_LINK = 'https://farhop.example/esim#token';

/** The last URL that the native side of expo-linking received. */
let mockNativeUrl: string | null;

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockNativeUrl,
  clearInitialURL: () => (mockNativeUrl = null),
}));

function receiveUrlWhileRunning(listener: (url: string) => void) {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  linkSource.onUrl(listener);
  addEventListener.mock.lastCall?.[1]({ url: ORDER_LINK });
}

beforeEach(() => {
  mockNativeUrl = ORDER_LINK;
});

it('returns the last received URL with its fragment, not that of the first launch', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('farhop://shop');

  await expect(linkSource.getInitialUrl()).resolves.toBe(ORDER_LINK);
});

it('returns the launch URL once', async () => {
  await linkSource.getInitialUrl();

  await expect(linkSource.getInitialUrl()).resolves.toBeNull();
});

it('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();

  receiveUrlWhileRunning(listener);

  expect(listener).toHaveBeenCalledWith(ORDER_LINK);
});

it('does not return a reported URL as the launch URL', async () => {
  receiveUrlWhileRunning(jest.fn());

  await expect(linkSource.getInitialUrl()).resolves.toBeNull();
});
