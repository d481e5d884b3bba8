import { DAY_MS } from '../../../core/src/units';
import { tapButtons } from '../support/manageSteps';
import { launchApp } from './previewState';
import type { Scenario } from './scenario';
import { createTripFields, seedEsim, updateEsim } from './seedDocuments';

const guides: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context);
  await launchApp(page, {}, `/esim#${accessToken}`);
  await tapButtons(page, /^When you land/);
  await visit('guide-landing', 'Switch the eSIM on');
  await page.getByRole('radio', { name: 'Android' }).click();
  await visit('guide-landing-android', 'Switch the eSIM on');

  await updateEsim(firestore, esim.id, createTripFields(8200));
  await tapButtons(page, 'Back', /^No connection/);
  await visit('guide-no-connection', 'Your eSIM is installed and has data');
  await page.getByRole('radio', { name: 'Android' }).click();
  await visit('guide-no-connection-android', 'Check the APN');

  await updateEsim(firestore, esim.id, createTripFields(10_000));
  await visit('guide-used-up', 'add data to get back online');
  await updateEsim(firestore, esim.id, {
    ...createTripFields(7000),
    expiresAt: Date.now() - DAY_MS,
  });
  await visit('guide-expired', 'Your days have run out');
  await updateEsim(firestore, esim.id, { cancelledAt: Date.now() });
  await visit('guide-cancelled', 'It can’t connect any more');

  // `Linking.openURL` of the web build parses its argument with `URL`.
  await page.evaluate(() => {
    window.URL = new Proxy(URL, {
      construct(target, parameters) {
        if (String(parameters[0]).startsWith('mailto:')) throw new Error('No e-mail app');
        return Reflect.construct(target, parameters);
      },
    });
  });
  await tapButtons(page, /^E-mail support/);
  await visit('guide-no-mail-app', 'No e-mail app opened');
};

export const GUIDE_SCENARIOS = { guides };
