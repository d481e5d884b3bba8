import { randomUUID } from 'node:crypto';

import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import { Firestore } from 'firebase-admin/firestore';

import type { BoughtEsim } from '../../../dev/backend/control/buyEsim';
import type { ControlActions } from '../../../dev/backend/control/controlActions';
import type { StackInfo } from '../../../dev/backend/control/startControlServer';
import { fetchStackInfo, runControlAction } from './controlClient';
import { isolateContext } from './isolateContext';

type Email = ReturnType<ControlActions['listEmails']>[number];

type TestFixtures = {
  /** An address that no other test uses. */
  email: string;
  /** A delivered eSIM for `email`. `page.goto(appLink)` opens it. */
  buyEsim: (request?: Parameters<ControlActions['buyEsim']>[0]) => Promise<BoughtEsim>;
  /** The newest e-mail to `email` whose subject matches. */
  waitForEmail: (subject?: RegExp) => Promise<Email>;
  /** A page with empty storage, like a fresh install on another phone. */
  openOtherPhone: () => Promise<Page>;
  blockedUrls: string[];
};

type WorkerFixtures = { stack: StackInfo; firestore: Firestore };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [async ({}, use) => use(await fetchStackInfo()), { scope: 'worker' }],

  firestore: [
    async ({ stack }, use) => {
      Object.assign(process.env, stack.emulatorVariables, { METADATA_SERVER_DETECTION: 'none' });
      const firestore = new Firestore({ projectId: stack.projectId });
      await use(firestore);
      await firestore.terminate();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, use) => use(stack.previewOrigin),

  blockedUrls: async ({}, use) => {
    const blockedUrls: string[] = [];
    await use(blockedUrls);
    expect(blockedUrls, 'requests that were not to loopback').toEqual([]);
  },

  context: async ({ context, blockedUrls }, use) => {
    await isolateContext(context, blockedUrls);
    await use(context);
  },

  openOtherPhone: async ({ browser, blockedUrls }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await isolateContext(context, blockedUrls);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  email: ({}, use) => use(`traveller-${randomUUID().slice(0, 8)}@example.com`),

  buyEsim: ({ email }, use) => use((request) => runControlAction('buyEsim', { email, ...request })),

  waitForEmail: ({ email }, use) =>
    use(async (subject = /./) => {
      const findEmail = async () =>
        (await runControlAction('listEmails', { to: email })).findLast((message) =>
          subject.test(message.subject),
        );
      await expect.poll(findEmail, `an e-mail that matches ${subject}`).toBeDefined();
      const message = await findEmail();
      if (!message) throw new Error(`The e-mail to ${email} left the inbox`);
      return message;
    }),
});

export { expect, runControlAction };
