import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';

import type { Dependencies, LogFields, Logger } from '@farhop/backend/src/dependencies';
import type { FunctionContext } from '@farhop/backend/src/functions/functionContext';
import { createHttpEsimProvider } from '@farhop/backend/src/integrations/carrier/createHttpEsimProvider';
import { createPayPalClient } from '@farhop/backend/src/integrations/paypal/createPayPalClient';
import { createHttpPushSender } from '@farhop/backend/src/integrations/push/createHttpPushSender';
import { createSmtpMailer } from '@farhop/backend/src/integrations/smtp/createSmtpMailer';
import type { Settings } from '@farhop/backend/src/settings';
import type { Catalog } from '@farhop/core';

import { startFakeCarrier } from '../../dev/backend/carrier/startFakeCarrier';
import { connectToEmulators } from '../../dev/backend/connectToEmulators';
import { createDevSettings } from '../../dev/backend/createDevSettings';
import { startFakePayPal } from '../../dev/backend/paypal/startFakePayPal';
import { startFakePushGateway } from '../../dev/backend/push/startFakePushGateway';
import { startFakeSmtp } from '../../dev/backend/smtp/startFakeSmtp';
import { TEST_CATALOG } from './testCatalog';
import { createTestClock } from './testClock';

export type TestBackendOptions = {
  /** Null leaves the database without a catalog. */
  catalog?: Catalog | null;
  settings?: Partial<Settings>;
};

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

function createRecordingLogger() {
  const logs: { level: keyof Logger; message: string; fields: LogFields }[] = [];
  const logger: Logger = {
    info: (message, fields) => logs.push({ level: 'info', message, fields }),
    warn: (message, fields) => logs.push({ level: 'warn', message, fields }),
    error: (message, fields) => logs.push({ level: 'error', message, fields }),
  };
  return { logger, logs };
}

/**
 * The production adapters, connected to their own stand-ins and their own emulator project.
 * Nothing runs by itself: the test delivers webhooks and calls triggers and jobs.
 */
export async function createTestBackend({
  catalog = TEST_CATALOG,
  settings,
}: TestBackendOptions = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const clock = createTestClock();
  const { getNow } = clock;
  const { logger, logs } = createRecordingLogger();
  const connection = connectToEmulators(projectId, projectId);
  const [payPal, carrier, smtp, pushGateway] = await Promise.all([
    startFakePayPal({ getNow }),
    startFakeCarrier({ getNow }),
    startFakeSmtp({ getNow }),
    startFakePushGateway({ getNow }),
  ]);
  if (catalog) await connection.db.catalog.set(catalog);

  const dependencies: Dependencies = {
    db: connection.db,
    auth: connection.auth,
    payPal: createPayPalClient({ ...payPal.clientOptions, getNow }),
    esimProvider: createHttpEsimProvider(carrier.clientOptions),
    mailer: createSmtpMailer(smtp.clientOptions),
    pushSender: createHttpPushSender({ ...pushGateway.clientOptions, getNow }),
    settings: {
      ...createDevSettings({
        webOrigin: 'https://shop.farhop.example',
        appUrlPrefix: 'farhop://',
        assetDirectory: `${tmpdir()}/${projectId}`,
        payPalSdkOrigin: 'https://sdk.farhop.example',
      }),
      ...settings,
    },
    logger,
    getNow,
  };
  const context: FunctionContext = { getDependencies: () => dependencies, secrets: [] };

  async function close() {
    await Promise.all([connection, payPal, carrier, smtp, pushGateway].map((part) => part.close()));
  }

  return {
    projectId,
    dependencies,
    context,
    clock,
    logs,
    payPal,
    carrier,
    smtp,
    pushGateway,
    close,
  };
}
