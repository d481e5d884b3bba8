import { join } from 'node:path';

import type { Dependencies } from '@farhop/backend/src/dependencies';
import { createHttpEsimProvider } from '@farhop/backend/src/integrations/carrier/createHttpEsimProvider';
import { createPayPalClient } from '@farhop/backend/src/integrations/paypal/createPayPalClient';
import { createHttpPushSender } from '@farhop/backend/src/integrations/push/createHttpPushSender';
import { createSmtpMailer } from '@farhop/backend/src/integrations/smtp/createSmtpMailer';
import * as logger from 'firebase-functions/logger';

import type { EmulatorConnection } from './connectToEmulators';
import { createDevSettings } from './createDevSettings';
import {
  FAKE_CARRIER_API_KEY,
  FAKE_PAYPAL_CREDENTIALS,
  FAKE_PUSH_SECRET,
  FAKE_SMTP_SENDER,
} from './fakeCredentials';
import { getHostAndPort, getOrigin, type StackConfig } from './stackConfig';

/** The production adapters, with the addresses of the stand-ins. */
export function createDevDependencies(
  config: StackConfig,
  { db, auth }: EmulatorConnection,
): Dependencies {
  return {
    db,
    auth,
    payPal: createPayPalClient({
      baseUrl: getOrigin(config, 'payPal'),
      ...FAKE_PAYPAL_CREDENTIALS,
    }),
    esimProvider: createHttpEsimProvider({
      baseUrl: getOrigin(config, 'carrier'),
      apiKey: FAKE_CARRIER_API_KEY,
    }),
    mailer: createSmtpMailer({
      smtpUrl: `smtp://${getHostAndPort(config, 'smtp')}`,
      from: FAKE_SMTP_SENDER,
    }),
    pushSender: createHttpPushSender({ url: getOrigin(config, 'push'), secret: FAKE_PUSH_SECRET }),
    settings: createDevSettings({
      webOrigin: getOrigin(config, 'web'),
      appUrlPrefix: config.servesPhone ? 'farhop://' : `${getOrigin(config, 'preview')}/`,
      assetDirectory: join(config.functionsDirectory, 'assets'),
      payPalSdkOrigin: getOrigin(config, 'payPalSdk'),
    }),
    logger,
    getNow: Date.now,
  };
}
