import Constants from 'expo-constants';

import { widgetPublisher } from '../widgets/widgetPublisher';
import { createCrashReporter } from './crashReporter';
import { esimInstaller } from './native/esimInstaller';
import { linkSource } from './native/linkSource';
import { paymentBrowser } from './native/paymentBrowser';
import { createPushGateway } from './native/pushGateway';
import { secureStorage } from './native/secureStorage';
import { shareSheet } from './native/shareSheet';
import { once } from './once';
import { readProductionSettings } from './productionSettings';
import type { Services } from './services';

export function createProductionServices(): Services {
  const { firebase, webOrigin, seller } = readProductionSettings();
  const appVersion = Constants.expoConfig?.version ?? '';

  const loadBackend = once(async () => {
    const { createProductionBackend } = await import('./backend/productionBackend');
    return createProductionBackend(firebase);
  });

  return {
    config: { webOrigin, seller, appVersion },
    loadBackend,
    secureStorage,
    paymentBrowser,
    esimInstaller,
    shareSheet,
    widgetPublisher,
    pushGateway: createPushGateway(),
    linkSource,
    crashReporter: createCrashReporter(loadBackend, appVersion),
  };
}
