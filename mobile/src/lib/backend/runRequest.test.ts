import { ConnectionError } from './connectionError';
import { runRequest } from './runRequest';

function runFailingRequest(fields: object) {
  return runRequest(() => Promise.reject(Object.assign(new Error('failed'), fields)), 1000);
}

it('fails a request that hangs with a ConnectionError', async () => {
  jest.useFakeTimers();
  const request = runRequest(() => new Promise(() => undefined), 1000);

  jest.advanceTimersByTime(1000);

  await expect(request).rejects.toBeInstanceOf(ConnectionError);
  jest.useRealTimers();
});

it.each(['unavailable', 'functions/internal', 'auth/network-request-failed'])(
  'converts the code %s to a ConnectionError',
  async (code) => {
    await expect(runFailingRequest({ code })).rejects.toBeInstanceOf(ConnectionError);
  },
);

it('does not convert a fault of the server to a ConnectionError', async () => {
  const request = runFailingRequest({ code: 'functions/internal', details: { code: 'internal' } });

  await expect(request).rejects.not.toBeInstanceOf(ConnectionError);
});

it('converts the refusal of a function to its error code', async () => {
  const request = runFailingRequest({
    code: 'functions/unavailable',
    details: { code: 'carrierUnavailable' },
  });

  await expect(request).rejects.toMatchObject({ name: 'CodedError', code: 'carrierUnavailable' });
});

it('converts a denial by the rules to permissionDenied', async () => {
  await expect(runFailingRequest({ code: 'permission-denied' })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
