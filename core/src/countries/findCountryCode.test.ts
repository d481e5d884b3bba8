import { describe, expect, it } from 'vitest';

import { findCountryCode } from './findCountryCode';

describe('findCountryCode', () => {
  it.each([
    ['fr', 'FR'],
    ['NA', 'NA'],
    ['DEU', 'DE'],
    ['UK', 'GB'],
    [' turkey ', 'TR'],
    ["Cote d'Ivoire", 'CI'],
    ['Bosnia and Herzegovina', 'BA'],
    ['Korea, Republic of', 'KR'],
  ])('resolves "%s" to %s', (text, expectedCode) => {
    expect(findCountryCode(text)).toBe(expectedCode);
  });

  it.each(['', 'Frnace', 'Paris', 'Scotland', 'Congo', 'ZZ'])('returns null for "%s"', (text) => {
    expect(findCountryCode(text)).toBeNull();
  });
});
