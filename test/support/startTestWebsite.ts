import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { copyFlags, getAssetBuildOptions } from '@farhop/backend/scripts/buildOptions';
import { createWebFunctions } from '@farhop/backend/src/functions/webFunctions';
import { createOrder } from '@farhop/backend/src/services/purchases/createOrder';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import { build } from 'esbuild';

import { startFakePayPalSdk } from '../../dev/backend/paypalSdk/startFakePayPalSdk';
import { createTestBackend } from './createTestBackend';
import { serveHttpFunction } from './serveHttpFunction';
import { TEST_PLAN } from './testCatalog';

export type TestWebsite = Awaited<ReturnType<typeof startTestWebsite>>;

/** The `web` function with its built assets and the stand-in SDKs, over a test backend. */
export async function startTestWebsite() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'farhop-website-'));
  const [backend] = await Promise.all([
    createTestBackend(),
    build(getAssetBuildOptions(outputDirectory)),
    copyFlags(outputDirectory),
  ]);
  const sdk = await startFakePayPalSdk({ payPalUrl: backend.payPal.url });
  const server = await serveHttpFunction(createWebFunctions(backend.context).web);

  // The ports are known only now. The function reads its settings on the first request.
  const { settings } = backend.dependencies;
  settings.webOrigin = server.url;
  settings.appUrlPrefix = `${server.url}/app/`;
  settings.assetDirectory = join(outputDirectory, 'assets');
  settings.checkout = { ...settings.checkout, ...sdk.sdkUrls };

  async function createUnpaidOrder(plan = TEST_PLAN) {
    const caller = { uid: randomUUID(), esimIds: [], isOperator: false };
    const quote = await createQuote(backend.dependencies, caller, plan);
    const order = await createOrder(backend.dependencies, caller, {
      quoteId: quote.id,
      email: 'traveller@example.com',
      locale: { language: 'en', countryCode: 'GB' },
    });
    return { ...order, caller };
  }

  async function close() {
    await Promise.all([server.close(), sdk.close(), backend.close()]);
    await rm(outputDirectory, { recursive: true });
  }

  return { backend, url: server.url, sdkUrls: sdk.sdkUrls, createUnpaidOrder, close };
}
