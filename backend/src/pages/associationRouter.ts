import { Router } from 'express';

import type { Settings } from '../settings';

/** The files under `/.well-known/` that let order links open the app and enable Apple Pay. */
export function createAssociationRouter({ appAssociation, checkout }: Settings): Router {
  const router = Router();

  router.get('/apple-app-site-association', (_request, response) => {
    // Only order links: the checkout page must stay in the browser.
    const details = [{ appIDs: [appAssociation.iosAppId], components: [{ '/': '/esim' }] }];
    response.json({ applinks: { details } });
  });

  router.get('/assetlinks.json', (_request, response) => {
    const target = {
      namespace: 'android_app',
      package_name: appAssociation.androidPackageName,
      sha256_cert_fingerprints: appAssociation.androidCertificateFingerprints,
    };
    response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });

  router.get('/apple-developer-merchantid-domain-association', (_request, response, next) => {
    if (checkout.applePayDomainAssociation === null) next();
    else
      response
        .type('application/octet-stream')
        .send(Buffer.from(checkout.applePayDomainAssociation));
  });

  return router;
}
