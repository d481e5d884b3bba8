import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

export type Closable = { close: () => Promise<void> };

export async function listenOnAddress(
  handleRequest: RequestListener,
  address: { host: string; port: number },
): Promise<Closable> {
  const server = createServer(handleRequest).listen(address);
  await once(server, 'listening');
  return {
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
