/** @jsxImportSource preact */
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import express, { type ErrorRequestHandler } from 'express';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';

import { type Closable, listenOnAddress } from '../listenOnAddress';
import { getAddress, getEmulatorVariables, getOrigin, getProjectId } from '../stackConfig';
import { createControlActions } from './controlActions';
import type { ControlContext } from './controlContext';
import ControlPage from './ControlPage';
import type { ServiceName } from './outages';
import PreviewPage from './PreviewPage';

const MAX_LISTED_COUNT = 20;

/** The body of `GET /api/stack`, from which the browser tests learn every address. */
export type StackInfo = {
  projectId: string;
  previewOrigin: string;
  webOrigin: string;
  emulatorVariables: Record<string, string>;
};

function renderDocument(page: VNode): string {
  return `<!doctype html>${render(page)}`;
}

function getFontDirectory(family: string): string {
  return dirname(createRequire(import.meta.url).resolve(`@fontsource-variable/${family}`));
}

const sendError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  response.status(400).type('text').send(String(error));
};

export function startControlServer(context: ControlContext): Promise<Closable> {
  const { config, dependencies, standIns } = context;
  const downServices = new Set<ServiceName>();
  const stackInfo: StackInfo = {
    projectId: getProjectId(config),
    previewOrigin: getOrigin(config, 'preview'),
    webOrigin: getOrigin(config, 'web'),
    emulatorVariables: getEmulatorVariables(config),
  };

  const app = express()
    .use(express.json())
    .use(express.static(fileURLToPath(new URL('static', import.meta.url))))
    .use('/fonts/inter', express.static(getFontDirectory('inter')))
    .use('/fonts/urbanist', express.static(getFontDirectory('urbanist')));

  app.get('/', async (_request, response) => {
    const esims = await dependencies.db.esims
      .orderBy('createdAt', 'desc')
      .limit(MAX_LISTED_COUNT)
      .get();
    const page = (
      <ControlPage
        esims={esims.docs.map((snapshot) => snapshot.data())}
        emails={standIns.smtp.getMessages().slice(-MAX_LISTED_COUNT).reverse()}
        payPalOrders={standIns.payPal.getLedger()}
        downServices={downServices}
        now={dependencies.getNow()}
      />
    );
    response.send(renderDocument(page));
  });

  app.get('/preview', (_request, response) => {
    response.send(renderDocument(<PreviewPage previewOrigin={stackInfo.previewOrigin} />));
  });

  app.get('/emails/:id', (request, response) => {
    const email = standIns.smtp.getMessages().find(({ id }) => id === request.params.id);
    // Links open in a new tab, as in a mail client: the shop's pages refuse to be framed.
    if (email) response.send(`${email.html}<base target="_blank">`);
    else response.sendStatus(404);
  });

  app.get('/api/stack', (_request, response) => void response.json(stackInfo));

  for (const [name, runAction] of Object.entries(createControlActions(context, downServices))) {
    app.post(`/api/${name}`, async (request, response) => {
      // Each action validates its own input.
      const result: unknown = await Reflect.apply(runAction, null, [request.body]);
      response.json(result ?? null);
    });
  }

  return listenOnAddress(app.use(sendError), getAddress(config, 'control'));
}
