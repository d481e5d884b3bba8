import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';
import express from 'express';

import { listenOnAddress } from '../listenOnAddress';
import type { ListenOptions, RunningServer } from '../startHttpServer';

const SCRIPT_NAMES = ['paypal', 'applePay', 'googlePay', 'approvalPage'];

const APPROVAL_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<title>PayPal stand-in</title><body><script src="/approvalPage.js"></script></body></html>`;

async function bundleScripts(): Promise<Map<string, string>> {
  const { outputFiles } = await build({
    entryPoints: SCRIPT_NAMES.map((name) =>
      fileURLToPath(new URL(`browser/${name}.ts`, import.meta.url)),
    ),
    bundle: true,
    outdir: 'unused',
    write: false,
  });
  return new Map(outputFiles.map(({ path, text }) => [basename(path), text]));
}

/** Serves the stand-ins of PayPal's, Apple's and Google's browser SDKs, and PayPal's approval page. */
export async function startFakePayPalSdk({
  payPalUrl,
  ...address
}: ListenOptions & { payPalUrl: string }): Promise<RunningServer> {
  const app = express();
  for (const [fileName, script] of await bundleScripts()) {
    app.get(`/${fileName}`, (_request, response) => response.type('js').send(script));
  }
  app.get('/approve', (_request, response) => response.send(APPROVAL_PAGE));

  // A proxy, because the checkout page's CSP allows connections to the SDK's origin only.
  app.post('/orders/:orderId/approve', express.text(), async (request, response) => {
    const upstream = await fetch(
      `${payPalUrl}/fake/orders/${encodeURIComponent(request.params.orderId)}/approve`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: String(request.body),
      },
    );
    response
      .set('Access-Control-Allow-Origin', '*')
      .status(upstream.status)
      .json(await upstream.json());
  });
  app.get('/orders/:orderId', async (request, response) => {
    const upstream = await fetch(
      `${payPalUrl}/fake/orders/${encodeURIComponent(request.params.orderId)}`,
    );
    response.status(upstream.status).json(await upstream.json());
  });

  return listenOnAddress(app, address);
}
