import { defineScheduledJob } from '@farhop/backend/src/functions/defineBackgroundFunction';
import { defineCallable } from '@farhop/backend/src/functions/defineCallable';
import { defineHttpFunction } from '@farhop/backend/src/functions/defineHttpFunction';
import { CodedError } from '@farhop/core';
import * as v from 'valibot';
import { describe, expect, it, onTestFinished } from 'vitest';

import { callFunction } from '../support/callFunction';
import { serveHttpFunction } from '../support/serveHttpFunction';
import { useTestBackend } from '../support/useTestBackend';

const { context, clock, logs } = await useTestBackend();
const ANA = { uid: 'ana' };

function defineEcho(options = {}) {
  return defineCallable(context, { request: v.unknown(), ...options }, (_, caller, input) => ({
    input,
    caller,
  }));
}

function throwErrorWithEmail(): never {
  throw new Error('No mailbox for ana@example.com');
}

function expectRedactedErrorLog() {
  expect(logs.pop()).toMatchObject({
    level: 'error',
    fields: { errorStack: expect.stringContaining('No mailbox for [email]') },
  });
}

describe('defineCallable', () => {
  it('passes the claims as the caller', async () => {
    const { caller } = await callFunction(defineEcho(), {}, { uid: 'ana', esimIds: ['first'] });

    expect(caller).toEqual({ uid: 'ana', esimIds: ['first'], isOperator: false });
  });

  it('refuses a signed-out caller', async () => {
    await expect(callFunction(defineEcho(), {}, null)).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { code: 'unauthenticated' },
    });
  });

  it('refuses an operator function to a caller without the claim', async () => {
    const result = callFunction(defineEcho({ requiresOperator: true }), {}, ANA);

    await expect(result).rejects.toMatchObject({ details: { code: 'permissionDenied' } });
  });

  it('names the invalid field without quoting its value', async () => {
    const echo = defineEcho({ request: v.object({ days: v.number() }) });

    await expect(callFunction(echo, { days: 'ana@example.com' }, ANA)).rejects.toMatchObject({
      message: 'Invalid days: expected number',
      details: { code: 'invalidRequest' },
    });
  });

  it('refuses a request above 32 KB', async () => {
    await expect(callFunction(defineEcho(), 'x'.repeat(33_000), ANA)).rejects.toMatchObject({
      message: 'The request must have at most 32768 bytes, received 33011',
      details: { code: 'invalidRequest' },
    });
  });

  it('sends the code of a refusal', async () => {
    const callable = defineCallable(context, { request: v.unknown() }, () => {
      throw new CodedError('quoteExpired', 'The quote has expired');
    });

    await expect(callFunction(callable, {}, ANA)).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { code: 'quoteExpired' },
    });
  });

  it('hides an unexpected error from the caller and logs it redacted', async () => {
    const callable = defineCallable(context, { request: v.unknown() }, throwErrorWithEmail);

    await expect(callFunction(callable, {}, ANA)).rejects.toMatchObject({
      code: 'internal',
      message: 'Internal error',
      details: { code: 'internal' },
    });
    expectRedactedErrorLog();
  });
});

describe('the rate limit of defineCallable', () => {
  async function exhaustRateLimit() {
    const echo = defineEcho({ rateLimit: { maxRequestCount: 2, windowMs: 60_000 } });
    await callFunction(echo, {}, ANA);
    await callFunction(echo, {}, ANA);
    return echo;
  }

  it('refuses the request after the last allowed one', async () => {
    await expect(callFunction(await exhaustRateLimit(), {}, ANA)).rejects.toMatchObject({
      details: { code: 'rateLimited' },
    });
  });

  it('does not affect another user', async () => {
    const echo = await exhaustRateLimit();

    expect(await callFunction(echo, 1, { uid: 'ben' })).toMatchObject({ input: 1 });
  });

  it('ends with its window', async () => {
    const echo = await exhaustRateLimit();
    clock.advance(60_000);

    expect(await callFunction(echo, 1, ANA)).toMatchObject({ input: 1 });
  });
});

describe('defineHttpFunction', () => {
  async function serveFailingFunction() {
    const httpFunction = defineHttpFunction(context, { maxRequestBytes: 10 }, throwErrorWithEmail);
    const server = await serveHttpFunction(httpFunction);
    onTestFinished(server.close);
    return server.url;
  }

  it('answers 413 to an oversized body', async () => {
    const body = 'x'.repeat(11);

    expect((await fetch(await serveFailingFunction(), { method: 'POST', body })).status).toBe(413);
  });

  it('answers 500 to an unexpected error and logs it redacted', async () => {
    expect((await fetch(await serveFailingFunction())).status).toBe(500);
    expectRedactedErrorLog();
  });
});

describe('defineScheduledJob', () => {
  it('logs an unexpected error redacted', async () => {
    const job = defineScheduledJob(context, { schedule: 'every 1 minutes' }, throwErrorWithEmail);

    await job.run({ scheduleTime: '2027-05-03T12:00:00Z' });

    expectRedactedErrorLog();
  });
});
