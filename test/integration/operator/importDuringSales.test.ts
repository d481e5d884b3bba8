import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import { beforeEach, expect, it } from 'vitest';

import { buyTestEsim, payTestPurchase } from '../../support/buyTestEsim';
import { createTestCaller } from '../../support/createTestCaller';
import { TEST_CATALOG, TEST_PLAN } from '../../support/testCatalog';
import { useTestBackend } from '../../support/useTestBackend';
import { createUnpaidOrder, createUnpaidTopUp } from '../../support/unpaidPurchases';
import { useOperatorCli } from './useOperatorCli';

const backend = await useTestBackend();
const { dependencies } = backend;
const { runCommand, runJsonCommand, writeFile } = await useOperatorCli(backend);

const HEADER = 'country,network,technology,price_per_gb,base_per_day';
writeFile('doubled.csv', `${HEADER}\nFR,SFR,4G,2,0.40\nIT,Iliad,4G,2.40,0.40`);
writeFile('greeceOnly.csv', `${HEADER}\nGR,Nova,4G,2,1`);
writeFile('japanOnly.csv', `${HEADER}\nJP,KDDI,4G,9,1`);

async function getQuoteTotal(plan = TEST_PLAN) {
  return (await createQuote(dependencies, createTestCaller(), plan)).price.totalCents;
}

beforeEach(async () => {
  await dependencies.db.catalog.set(TEST_CATALOG);
  await dependencies.db.firestore.recursiveDelete(dependencies.db.orders);
});

it('prices each quote during an import wholly at the old or wholly at the new prices', async () => {
  const totals = [await getQuoteTotal()];
  let isImporting = true;
  const importPromise = runJsonCommand('import-prices doubled.csv').finally(() => {
    isImporting = false;
  });
  while (isImporting) totals.push(...(await Promise.all([getQuoteTotal(), getQuoteTotal()])));
  await importPromise;
  totals.push(await getQuoteTotal());

  expect(new Set(totals)).toEqual(new Set([1000, 2000]));
});

it('refuses a network that an import has just removed', async () => {
  await getQuoteTotal();
  await runJsonCommand('import-prices japanOnly.csv');

  await expect(getQuoteTotal()).rejects.toMatchObject({ code: 'unknownCountry' });
});

it('quotes a network that an import has just added', async () => {
  await getQuoteTotal();
  await runJsonCommand('import-prices greeceOnly.csv');

  const stops = [{ countryCode: 'GR', networkIds: ['gr-nova'] }];
  expect(await getQuoteTotal({ stops, dataGb: 1, days: 1 })).toBe(300);
});

it('honours an open quote after its networks leave the catalog', async () => {
  const { checkoutUrl, esimId } = await createUnpaidOrder(backend);
  await runJsonCommand('import-prices japanOnly.csv');
  await payTestPurchase(backend, checkoutUrl);

  expect(backend.payPal.getLedger().at(-1)?.amountCents).toBe(1000);
  expect((await readEsim(dependencies, esimId)).stops).toHaveLength(2);
});

it('tops up a sold eSIM at its stored prices after its networks leave the catalog', async () => {
  const order = await buyTestEsim(backend);
  await runJsonCommand('import-prices japanOnly.csv');
  await payTestPurchase(backend, (await createUnpaidTopUp(backend, order)).checkoutUrl);

  expect(backend.payPal.getLedger().at(-1)?.amountCents).toBe(600);
  expect((await readEsim(dependencies, order.esimId)).totalMb).toBe(10_000);
});

it('refuses another currency after the first sale', async () => {
  await buyTestEsim(backend);
  const { diagnostics } = await runCommand('import-prices doubled.csv --currency USD --yes');
  expect(diagnostics).toContain('currency must stay EUR');
});

it('refuses another currency while a quote is open', async () => {
  await getQuoteTotal();
  const { diagnostics } = await runCommand('import-prices doubled.csv --currency USD --yes');
  expect(diagnostics).toContain('a quote in EUR is open');
});
