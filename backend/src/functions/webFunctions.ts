import type { Express } from 'express';
import type { HttpsFunction } from 'firebase-functions/https';

import { defineHttpFunction } from './defineHttpFunction';
import type { FunctionContext } from './functionContext';

/** The largest body holds one access token. */
const MAX_REQUEST_BYTES = 4 * 1024;

export function createWebFunctions(context: FunctionContext): { web: HttpsFunction } {
  let webApp: Promise<Express> | undefined;
  return {
    web: defineHttpFunction(
      context,
      { maxRequestBytes: MAX_REQUEST_BYTES },
      async (dependencies, request, response) => {
        // Imported on first use, so that the other functions start without the pages' libraries.
        webApp ??= import('../pages/createWebApp').then(({ createWebApp }) =>
          createWebApp(dependencies),
        );
        (await webApp)(request, response);
      },
    ),
  };
}
