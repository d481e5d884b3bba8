import { SECOND_MS } from '@farhop/core';

import type { CrashReporter } from '../services';

/** React Native's handler ends the process after a fatal error, so the report needs time to be sent. */
const FATAL_ERROR_DELAY_MS = 2 * SECOND_MS;

export function registerGlobalErrorHandler(crashReporter: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    crashReporter.reportError(error);
    setTimeout(() => defaultHandler(error, isFatal), isFatal ? FATAL_ERROR_DELAY_MS : 0);
  });
}
