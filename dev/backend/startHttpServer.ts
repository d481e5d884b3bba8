import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { Server } from 'node:net';
import { text } from 'node:stream/consumers';

import { DEFAULT_TIMEOUT_MS, sendRequest } from '@farhop/backend/src/integrations/sendRequest';

/** Defaults to a free port on loopback. */
export type ListenOptions = { host?: string; port?: number };
export type RunningServer = { url: string; close: () => Promise<void> };

export type FakeRequest = {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  rawBody: string;
};
/** `body` is sent as JSON. */
export type JsonResponse = { status: number; headers?: Record<string, string>; body?: unknown };
/** `dropConnection` simulates a timeout without the wait. */
export type FakeResponse = JsonResponse | 'dropConnection';
type RequestHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export type SignedDelivery = { headers: Record<string, string>; rawBody: string };

/** Resolves to the `host:port` at which this machine reaches `server`. */
export async function startListening(
  server: Server,
  { host = '127.0.0.1', port = 0 }: ListenOptions,
): Promise<string> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server on ${host}:${port} has no TCP address`);
  }
  return `${host === '0.0.0.0' ? '127.0.0.1' : host}:${address.port}`;
}

async function sendResponse(
  handleRequest: RequestHandler,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const result = await handleRequest({
    method: request.method ?? 'GET',
    url: new URL(request.url ?? '/', 'http://localhost'),
    headers: request.headers,
    rawBody: await text(request),
  });
  if (result === 'dropConnection') {
    response.destroy();
    return;
  }
  response.writeHead(result.status, { 'content-type': 'application/json', ...result.headers });
  response.end(JSON.stringify(result.body));
}

export async function startHttpServer(
  options: ListenOptions,
  handleRequest: RequestHandler,
): Promise<RunningServer> {
  const server = createServer((request, response) => {
    sendResponse(handleRequest, request, response).catch((error: unknown) => {
      console.error(`${request.method} ${request.url} failed`, error);
      response.writeHead(500).end();
    });
  });

  return {
    url: `http://${await startListening(server, options)}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Posts a webhook or callback, and resolves to the response's status. */
export async function postDelivery(
  { headers, rawBody }: SignedDelivery,
  url: string,
): Promise<number> {
  const response = await sendRequest(url, {
    method: 'POST',
    headers,
    body: rawBody,
    timeoutMs: DEFAULT_TIMEOUT_MS,
  });
  return response.status;
}
