import { HOUR_MS } from '@farhop/core';
import { createTestEsim } from '@farhop/core/test/createTestEsim';

import { createFakeServices, type FakeServices, linkTestEsim } from '../../../test/fakeServices';
import { writeServerEsim } from '../../../test/testEvents';
import { ConnectionError } from '../backend/connectionError';
import { eventLog } from '../notifications/eventLog';
import { queryClient } from '../queryClient';
import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}));

const esim = createTestEsim();

let services: FakeServices;

/** Runs the task as a new process does, in which no component has mounted. */
function runTask() {
  registerBackgroundRefresh({ ...services });
  const [, executeTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;
  return executeTask();
}

beforeEach(async () => {
  services = createFakeServices();
  queryClient.clear();
  await eventLog.load();
  await linkTestEsim(services, esim);
});

it('displays a new event once and updates the widgets', async () => {
  await runTask();
  const lowEsim = writeServerEsim(
    services,
    createTestEsim({ firstConnectedAt: Date.now(), usedMb: 8000 }),
  );

  await runTask();
  await expect(runTask()).resolves.toBe('success');

  expect(services.pushGateway.display.mock.calls).toEqual([
    [expect.objectContaining({ title: '20% of your data is left' })],
  ]);
  expect(services.widgetPublisher.publish).toHaveBeenLastCalledWith(lowEsim, expect.anything());
});

it('republishes the stored snapshot when the network fails', async () => {
  services.backend.fetchEsim.mockRejectedValue(new ConnectionError('timeout'));

  await expect(runTask()).resolves.toBe('failed');

  expect(services.widgetPublisher.publish).toHaveBeenLastCalledWith(esim, expect.anything());
});

it('still knows the eSIMs an hour later in the same process', async () => {
  jest.useFakeTimers();
  await runTask();
  const [, executeTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

  jest.advanceTimersByTime(HOUR_MS);
  await executeTask();

  expect(services.backend.fetchEsim).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});

it('downloads nothing for a trip that has ended', async () => {
  await linkTestEsim(services, createTestEsim({ firstConnectedAt: 0 }));

  await runTask();

  expect(services.backend.fetchEsim).not.toHaveBeenCalled();
});
