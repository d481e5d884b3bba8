import { describe, expect, it } from 'vitest';

import { suggestEmailCorrection } from './suggestEmailCorrection';

describe('suggestEmailCorrection', () => {
  it.each([
    ['gmial.com', 'gmail.com'],
    ['GMAL.COM', 'gmail.com'],
    ['gmail.con', 'gmail.com'],
    ['gmail.co', 'gmail.com'],
    ['gmailcom', 'gmail.com'],
    ['gmail,com', 'gmail.com'],
    ['gnail.con', 'gmail.com'],
    ['hotmial.co.uk', 'hotmail.co.uk'],
    ['yahooo.fr', 'yahoo.fr'],
    ['iclod.com', 'icloud.com'],
    ['example.cmo', 'example.com'],
  ])('corrects %s to %s', (domain, expectedDomain) => {
    expect(suggestEmailCorrection(` Ana@${domain} `)).toBe(`Ana@${expectedDomain}`);
  });

  it.each([
    'gmail.com',
    'mail.com',
    'email.com',
    'ymail.com',
    'gmx.com',
    'me.com',
    'online.de',
    'hotmail.be',
    'hotmail.ca',
    'outlook.es',
    'yahoo.co.in',
    'yahoo.com.br',
    'protonmail.ch',
    'yandex.ua',
    'example.co',
    'example.cm',
  ])('accepts the real domain %s', (domain) => {
    expect(suggestEmailCorrection(`ana@${domain}`)).toBeNull();
  });

  it.each(['', 'ana', 'ana@', '@gmial.com', 'a@b@gmial.com'])('ignores "%s"', (text) => {
    expect(suggestEmailCorrection(text)).toBeNull();
  });
});
