import { Agent } from 'node:http';

import { createProxyServer } from 'httpxy';

import { type Closable, listenOnAddress } from './listenOnAddress';
import { getAddress, getFunctionsUrl, type StackConfig } from './stackConfig';

/** Serves the `web` function at the root of an origin, as in production. */
export function startWebProxy(config: StackConfig): Promise<Closable> {
  const proxy = createProxyServer({ target: `${getFunctionsUrl(config)}/web`, xfwd: true });
  // The emulator starts a process for each concurrent request, so a page's assets are queued.
  const assetAgent = new Agent({ maxSockets: 1 });

  return listenOnAddress(
    (request, response) => {
      const agent = request.url?.startsWith('/assets/') ? assetAgent : false;
      proxy.web(request, response, { agent }).catch(() => {
        if (!response.headersSent) response.writeHead(502);
        response.end();
      });
    },
    getAddress(config, 'web'),
  );
}
