import { createFakeServices } from '../../../test/fakeServices';
import { useConnectionState } from './connectionState';
import { subscribeToEsim } from './syncEsims';

it('treats a connection that hangs for 8 seconds as no connection', async () => {
  jest.useFakeTimers();
  const unsubscribe = subscribeToEsim(createFakeServices(), 'esim-1');

  await jest.advanceTimersByTimeAsync(7999);
  expect(useConnectionState.getState().isDisconnected).toEqual({});
  await jest.advanceTimersByTimeAsync(1);

  expect(useConnectionState.getState().isDisconnected).toEqual({ 'esim-1': true });
  unsubscribe();
});
