import type { IncomingMessage } from 'node:http';

import express, { type RequestHandler } from 'express';
import type { HttpsFunction } from 'firebase-functions/https';

import { listenOnAddress } from '../../dev/backend/listenOnAddress';

function saveRawBody(request: IncomingMessage, _response: unknown, rawBody: Buffer) {
  Object.assign(request, { rawBody });
}

/** Parses bodies as the platform does, then calls an HTTP or callable function. */
export function createFunctionApp(httpFunction: HttpsFunction) {
  const parserOptions = { limit: '32mb', verify: saveRawBody };
  const handleRequest: RequestHandler = (request, response) =>
    httpFunction(Object.assign(request, { rawBody: Reflect.get(request, 'rawBody') }), response);
  return express()
    .enable('trust proxy')
    .use(express.json(parserOptions))
    .use(express.urlencoded(parserOptions))
    .use(express.raw({ ...parserOptions, type: '*/*' }))
    .use(handleRequest);
}

/** Serves an HTTP or callable function on a free port. */
export function serveHttpFunction(httpFunction: HttpsFunction) {
  return listenOnAddress(createFunctionApp(httpFunction));
}
