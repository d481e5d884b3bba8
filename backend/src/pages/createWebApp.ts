import { CodedError, MINUTE_MS } from '@farhop/core';
import express, { type Express, type RequestHandler } from 'express';

import type { Dependencies } from '../dependencies';
import { createRateLimiter } from '../functions/rateLimiter';
import { createAssociationRouter } from './associationRouter';
import { createCheckoutRouter } from './checkout/checkoutRouter';
import { createErrorHandler } from './errorHandler';
import { createLinkRouter } from './link/linkRouter';
import { createSecurityHeaders } from './securityHeaders';

/** Per IP address, which a whole airport can share. One purchase makes about five requests. */
const RATE_LIMIT = { maxRequestCount: 1200, windowMs: MINUTE_MS };

function createRateLimitGuard({ getNow }: Dependencies): RequestHandler {
  const rateLimiter = createRateLimiter(RATE_LIMIT);
  return (request, _response, next) => {
    if (rateLimiter.tryAcquire(request.ip ?? '', getNow())) next();
    else
      next(
        new CodedError('rateLimited', `More than ${RATE_LIMIT.maxRequestCount} requests a minute`),
      );
  };
}

/** Everything that the web origin serves. Cloud Functions has already parsed each request's body. */
export function createWebApp(dependencies: Dependencies): Express {
  const { settings } = dependencies;
  const app = express();
  // Google's front end appends the client's address to X-Forwarded-For. Earlier entries can be forged.
  app.set('trust proxy', 1);
  app.use(createSecurityHeaders());
  // Asset names have no content hash, so a browser revalidates them by ETag.
  app.use('/assets', express.static(settings.assetDirectory, { index: false, redirect: false }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // The app's reachability check.
  app.get('/ping', (_request, response) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.sendStatus(204);
  });
  app.use('/.well-known', createAssociationRouter(settings));

  app.use(createRateLimitGuard(dependencies));
  app.use('/checkout', createCheckoutRouter(dependencies));
  app.use('/esim', createLinkRouter(dependencies));
  app.use((_request, _response, next) =>
    next(new CodedError('notFound', 'No route matches the path')),
  );
  app.use(createErrorHandler(dependencies));
  return app;
}
