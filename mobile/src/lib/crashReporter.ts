import type { Backend } from './backend/backend';
import type { CrashReporter } from './services';

const MAX_FRAME_COUNT = 30;
const MAX_FRAME_LENGTH = 200;

/** A stack starts with the error's message, which can hold personal data: only frames are kept. */
function extractStackFrames(error: Error): string {
  return (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.trim().slice(0, MAX_FRAME_LENGTH))
    .join('\n');
}

export function createCrashReporter(
  loadBackend: () => Promise<Backend>,
  appVersion: string,
): CrashReporter {
  return {
    reportError(error) {
      const report =
        error instanceof Error
          ? { errorType: error.name, stack: extractStackFrames(error) }
          : { errorType: typeof error, stack: '' };
      loadBackend()
        .then((backend) => backend.callFunction('reportCrash', { ...report, appVersion }))
        // A report that fails is dropped, because reporting that failure would loop.
        .catch(() => undefined);
    },
  };
}
