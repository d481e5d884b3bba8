/** @jsxImportSource preact */
import { Router } from 'express';
import * as v from 'valibot';

import type { Dependencies } from '../../dependencies';
import { loadBrowserLocalizer } from '../loadBrowserLocalizer';
import { renderDocument } from '../renderDocument';
import LinkPage from './LinkPage';
import { resolveLink } from './resolveLink';

const LinkBodySchema = v.object({ accessToken: v.string() });

export function createLinkRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const localizer = await loadBrowserLocalizer(request);
    response.send(
      renderDocument(<LinkPage localizer={localizer} settings={dependencies.settings} />),
    );
  });

  router.post('/', async (request, response) => {
    const { accessToken } = v.parse(LinkBodySchema, request.body);
    const userAgent = request.get('User-Agent') ?? '';
    response.json(await resolveLink(dependencies, { accessToken, userAgent }));
  });

  return router;
}
