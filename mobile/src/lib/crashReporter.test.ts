import { createFakeBackend } from '../../test/fakeBackend';
import { createCrashReporter } from './crashReporter';

function captureReport(error: unknown) {
  const backend = createFakeBackend();
  return new Promise((resolve) => {
    backend.functions.reportCrash = jest.fn(resolve);
    createCrashReporter(() => Promise.resolve(backend), '1.2.3').reportError(error);
  });
}

it('reports the error type, the stack frames and the app version', async () => {
  const error = Object.assign(new TypeError('failed'), {
    stack: 'TypeError: failed\n    at render (index.bundle:1:20)',
  });

  await expect(captureReport(error)).resolves.toEqual({
    errorType: 'TypeError',
    stack: 'at render (index.bundle:1:20)',
    appVersion: '1.2.3',
  });
});

it('omits the message, even where it looks like a stack frame', async () => {
  const report = await captureReport(new Error('Invalid address\n    at name@example.com'));

  expect(JSON.stringify(report)).not.toContain('name@example.com');
});

it('reports only the type of a thrown value that is not an Error', async () => {
  await expect(captureReport('name@example.com')).resolves.toEqual({
    errorType: 'string',
    stack: '',
    appVersion: '1.2.3',
  });
});
