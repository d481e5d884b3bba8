import { createCrashReporter } from '@farhop/mobile/src/lib/crashReporter';
import { once } from '@farhop/mobile/src/lib/once';
import type { Services } from '@farhop/mobile/src/lib/services';

import { devConfig } from './devConfig';
import { deviceServices } from './deviceServices';

const APP_VERSION = '1.0.0';

export function createDevServices(): Services {
  const loadBackend = once(async () => (await import('./emulatorBackend')).createEmulatorBackend());
  return {
    config: {
      webOrigin: devConfig.webOrigin,
      appVersion: APP_VERSION,
      seller: {
        name: 'Farhop Sample Ltd',
        address: '1 Sample Street, Dublin, Ireland',
        supportEmail: 'support@farhop.example',
        termsUrl: `${devConfig.webOrigin}/terms`,
        privacyUrl: `${devConfig.webOrigin}/privacy`,
      },
    },
    loadBackend,
    crashReporter: createCrashReporter(loadBackend, APP_VERSION),
    ...deviceServices,
  };
}
