import { expect, runControlAction, test } from './support/fixtures';

test('a purchase passes through the functions and reaches the inbox', async ({
  buyEsim,
  waitForEmail,
  stack,
}) => {
  await buyEsim();

  expect((await waitForEmail()).text).toContain(`${stack.webOrigin}/esim#`);
});

test('a carrier callback stores the used data', async ({ buyEsim, firestore }) => {
  const { esim } = await buyEsim();

  await runControlAction('useData', { esimId: esim.id, dataMb: 300 });

  expect((await firestore.doc(`esims/${esim.id}`).get()).get('usedMb')).toBe(300);
});
