import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { type ListenOptions, type RunningServer, startListening } from './startHttpServer';

export type Closable = { close: () => Promise<void> };

export async function listenOnAddress(
  handleRequest: RequestListener,
  address: ListenOptions = {},
): Promise<RunningServer> {
  const server = createServer(handleRequest);
  return {
    url: `http://${await startListening(server, address)}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
