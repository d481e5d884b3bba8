import { describe, expect, it } from 'vitest';

import { parseTypedInteger } from './parseTypedInteger';

describe('parseTypedInteger', () => {
  it.each([
    ['1', 1],
    ['100', 100],
    [' 07 ', 7],
    ['+5', 5],
    ['+\u20685\u2069', 5],
    ['٢٥', 25],
    ['۴۲', 42],
    ['１００', 100],
    ['१०', 10],
    ['๙', 9],
  ])('parses "%s" as %i', (text, expectedValue) => {
    expect(parseTypedInteger(text, 1, 100)).toBe(expectedValue);
  });

  it.each(['', '0', '101', '-5', '1.5', '1,5', '1e2', '0x10', '1 0', 'ten'])(
    'rejects "%s"',
    (text) => {
      expect(parseTypedInteger(text, 1, 100)).toBeNull();
    },
  );
});
