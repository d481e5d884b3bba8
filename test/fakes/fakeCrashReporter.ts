import type { CrashReporter } from '@farhop/mobile/src/lib/services';

export const fakeCrashReporter: CrashReporter = { reportError: () => undefined };
