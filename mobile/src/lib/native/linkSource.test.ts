import { Linking } from 'react-native';

import { linkSource } from './linkSource';

const ORDER_LINK = 'https://farhop.example/esim#token';

it('returns the launch URL with its fragment', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(ORDER_LINK);

  await expect(linkSource.getInitialUrl()).resolves.toBe(ORDER_LINK);
});

it('reports a URL that arrives while the app runs', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  linkSource.onUrl(listener);

  addEventListener.mock.lastCall?.[1]({ url: ORDER_LINK });

  expect(listener).toHaveBeenCalledWith(ORDER_LINK);
});
