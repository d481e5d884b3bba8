import { describe, expect, it } from 'vitest';

import { buildOrderLink, findAccessToken } from './orderLink';

const TOKEN = '-bcdefghijklmnopqrstuvwxyzABCDEFGHIJ01234_A';

describe('buildOrderLink', () => {
  it('puts the token in the fragment', () => {
    expect(buildOrderLink('https://farhop.example', 'abc')).toBe('https://farhop.example/esim#abc');
  });
});

describe('findAccessToken', () => {
  it.each([
    ['a web link', `https://farhop.example/esim#${TOKEN}`],
    ['an app link', `farhop://esim#${TOKEN}`],
    ['a link with surrounding spaces', `  https://farhop.example/esim#${TOKEN}\n`],
    ['a link inside a sentence', `Here: <https://farhop.example/esim#${TOKEN}>. Enjoy!`],
    ['a link with a trailing slash', `https://farhop.example/esim/#${TOKEN}`],
    ['a link with an added query', `https://farhop.example/esim?utm_source=mail#${TOKEN}`],
    ['a link with an escaped #', `https://farhop.example/esim%23${TOKEN}`],
  ])('finds the token of %s', (_description, text) => {
    expect(findAccessToken(text)).toBe(TOKEN);
  });

  it.each([
    ['a country name', 'Portugal'],
    ['a link without a token', 'https://farhop.example/esim'],
    ['a truncated token', `https://farhop.example/esim#${TOKEN.slice(1)}`],
    ['an overlong token', `https://farhop.example/esim#${TOKEN}x`],
    ['another path', `https://farhop.example/checkout#${TOKEN}`],
  ])('returns null for %s', (_description, text) => {
    expect(findAccessToken(text)).toBeNull();
  });
});
