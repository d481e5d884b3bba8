import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { EmailSchema } from './primitives';

describe('EmailSchema', () => {
  it.each([
    [' Name@Example.COM\n', 'name@example.com'],
    ["o'neil+trip@mail.example.co.uk", "o'neil+trip@mail.example.co.uk"],
  ])('normalizes %j to %j', (input, expectedEmail) => {
    expect(v.parse(EmailSchema, input)).toBe(expectedEmail);
  });

  it.each([
    '',
    'name@example',
    'name@example,com',
    'first..last@example.com',
    'a@example.com, b@example.com',
    'name@example.com\r\nBcc: b@example.com',
  ])('rejects %j', (input) => {
    expect(v.is(EmailSchema, input)).toBe(false);
  });
});
