import { randomUUID } from 'node:crypto';

import { createAccessFunctions } from '@farhop/backend/src/functions/accessFunctions';
import { createCrashFunctions } from '@farhop/backend/src/functions/crashFunctions';
import { createEsimFunctions } from '@farhop/backend/src/functions/esimFunctions';
import { describe, expect, it } from 'vitest';

import { callFunction, type TestCaller } from '../../support/callFunction';
import { buyAndLinkTestEsim, linkTestCompanion } from '../../support/linkTestPhone';
import { readUpdateTimes } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { carrierCallback, usageJob, ...callables } = {
  ...createAccessFunctions(backend.context),
  ...createCrashFunctions(backend.context),
  ...createEsimFunctions(backend.context),
};

const { esimId, accessToken, buyer } = await buyAndLinkTestEsim(backend);
const companion = await linkTestCompanion(backend, buyer, esimId);
const { buyer: stranger } = await buyAndLinkTestEsim(backend);

const CRASH_REPORT = { errorType: 'TypeError', stack: 'at render', appVersion: '1.0.0' };
const HOLDER_REQUEST = { esimId, accessToken, profileReplacementCount: 0 };
const BUYER_FUNCTIONS = ['createCompanionLink', 'signOutOtherPhones', 'replaceProfile'] as const;

async function expectRefusal(
  name: keyof typeof callables,
  data: unknown,
  caller: TestCaller | null,
  expectedCode: string,
) {
  const updateTimes = await readUpdateTimes(backend);
  await expect(callFunction<object>(callables[name], data, caller)).rejects.toMatchObject({
    details: { code: expectedCode },
  });
  expect(await readUpdateTimes(backend)).toEqual(updateTimes);
}

describe.each([...BUYER_FUNCTIONS, 'refreshUsage'] as const)('%s', (name) => {
  it.each([
    ['a signed-out caller', null, 'unauthenticated'],
    ['the buyer of another eSIM', stranger, 'permissionDenied'],
    ['a claim without a grant', { uid: 'revoked', esimIds: [esimId] }, 'permissionDenied'],
    ['a grant without a claim', { uid: buyer.uid }, 'permissionDenied'],
  ])('refuses %s and writes nothing', (_description, caller, expectedCode) =>
    expectRefusal(name, HOLDER_REQUEST, caller, expectedCode),
  );

  it('refuses an unknown esimId like a foreign one', () =>
    expectRefusal(name, { ...HOLDER_REQUEST, esimId: randomUUID() }, buyer, 'permissionDenied'));

  it('rejects a malformed esimId', () =>
    expectRefusal(name, { ...HOLDER_REQUEST, esimId: 'a/b' }, buyer, 'invalidRequest'));
});

describe('a companion', () => {
  it('can refresh usage', async () => {
    expect(await callFunction(callables.refreshUsage, { esimId }, companion)).toEqual({});
  });

  it.each(BUYER_FUNCTIONS)('cannot call %s', (name) => {
    const request = { ...HOLDER_REQUEST, accessToken: companion.accessToken };
    return expectRefusal(name, request, companion, 'permissionDenied');
  });
});

describe('invalid input', () => {
  it.each([
    ['redeemToken', 'a number as accessToken', { accessToken: 1 }],
    ['requestOrderLinks', 'a malformed address', { email: 'ana@example' }],
    ['signOutOtherPhones', 'an unknown token', { esimId, accessToken: 'unknown' }],
    ['signOutOtherPhones', "another eSIM's token", { esimId, accessToken: stranger.accessToken }],
    ['replaceProfile', 'a negative count', { esimId, profileReplacementCount: -1 }],
    ['replaceProfile', 'a count above the stored one', { esimId, profileReplacementCount: 1 }],
    ['reportCrash', 'an overlong stack', { ...CRASH_REPORT, stack: 'x'.repeat(8001) }],
  ] as const)('%s rejects %s and writes nothing', (name, _description, data) =>
    expectRefusal(name, data, buyer, 'invalidRequest'),
  );
});

it('logs a crash report without personal data', async () => {
  const stack = `Error: ana@example.com farhop://esim#${accessToken}\n at render`;
  await callFunction(callables.reportCrash, { ...CRASH_REPORT, stack }, buyer);

  expect(backend.logs.at(-1)).toEqual({
    level: 'error',
    message: 'The app crashed',
    fields: {
      errorType: 'TypeError',
      errorStack: 'Error: [email] farhop://esim#[token]\n at render',
      appVersion: '1.0.0',
    },
  });
});
