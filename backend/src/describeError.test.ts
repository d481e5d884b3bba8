import { describe, expect, it } from 'vitest';

import { describeError, redactPersonalData } from './describeError';

describe('redactPersonalData', () => {
  it.each([
    ['550 <ana+trip@example.co.uk> rejected', '550 <[email]> rejected'],
    [`https://shop.example/esim#${'a-_Z'.repeat(10)}abc`, 'https://shop.example/esim#[token]'],
    ['received "LPA:1$smdp.example.com$ABC-123"', 'received "[activationCode]"'],
  ])('redacts %s', (text, expectedText) => {
    expect(redactPersonalData(text)).toBe(expectedText);
  });

  it.each([
    'orders/0b9d6c1e-6f0a-4d55-8a53-0f6d3f0c7a11 has an invalid payment.state',
    'at get (/workspace/node_modules/@google-cloud/firestore/build/src/index.js:10:5)',
  ])('keeps %s', (text) => {
    expect(redactPersonalData(text)).toBe(text);
  });
});

describe('describeError', () => {
  it('keeps the name, the code and the redacted message', () => {
    const error = Object.assign(new TypeError('No user ana@example.com'), { code: 5 });

    expect(describeError(error)).toEqual({
      errorName: 'TypeError',
      errorCode: '5',
      errorStack: expect.stringMatching(/^TypeError: No user \[email\]\n/),
    });
  });

  it('reports only the type of a value that is not an Error', () => {
    expect(describeError('ana@example.com')).toEqual({ errorName: 'string' });
  });
});
