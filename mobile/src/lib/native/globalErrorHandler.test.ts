import { registerGlobalErrorHandler } from './globalErrorHandler';

it('reports a fatal error before the default handler ends the process', () => {
  jest.useFakeTimers();
  const error = new Error('uncaught');
  const [defaultHandler, reportError] = [jest.fn(), jest.fn()];
  ErrorUtils.setGlobalHandler(defaultHandler);
  registerGlobalErrorHandler({ reportError });

  ErrorUtils.getGlobalHandler()(error, true);
  expect(reportError).toHaveBeenCalledWith(error);
  expect(defaultHandler).not.toHaveBeenCalled();
  jest.advanceTimersByTime(2000);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
