import type { Auth } from 'firebase-admin/auth';

import type { Database } from './db/database';
import type { EsimProvider } from './integrations/carrier/esimProvider';
import type { PayPalClient } from './integrations/paypal/payPalClient';
import type { PushSender } from './integrations/push/pushSender';
import type { Mailer } from './integrations/smtp/mailer';
import type { Settings } from './settings';

/** Ids and error codes only: never an access token, e-mail address or activation code. */
export type LogFields = Record<string, string | number | boolean | null>;

export type Logger = Record<
  'info' | 'warn' | 'error',
  (message: string, fields: LogFields) => void
>;

/** Every service takes this as its first parameter. */
export type Dependencies = {
  db: Database;
  auth: Auth;
  payPal: PayPalClient;
  esimProvider: EsimProvider;
  mailer: Mailer;
  /** Null unless the operator has configured a push gateway. */
  pushSender: PushSender | null;
  settings: Settings;
  logger: Logger;
  getNow: () => number;
};
