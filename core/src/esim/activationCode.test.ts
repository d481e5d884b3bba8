import { describe, expect, it } from 'vitest';

import { buildInstallUrl, parseActivationCode } from './activationCode';

describe('parseActivationCode', () => {
  it.each([
    ['LPA:1$smdp.example.com$AB-12', 'smdp.example.com', 'AB-12', false],
    [' lpa:1$smdp.example.com$AB-12\n', 'smdp.example.com', 'AB-12', false],
    ['LPA:1$smdp.example.com$', 'smdp.example.com', '', false],
    ['LPA:1$smdp.example.com:8443$AB-12', 'smdp.example.com:8443', 'AB-12', false],
    ['LPA:1$smdp.example.com$AB-12$1.3.6.1', 'smdp.example.com', 'AB-12', false],
    ['LPA:1$smdp.example.com$AB-12$$1', 'smdp.example.com', 'AB-12', true],
    ['LPA:1$smdp.example.com$AB-12$1.3.6.1$1$extra', 'smdp.example.com', 'AB-12', true],
  ])('parses %j', (qrPayload, smdpAddress, matchingId, isConfirmationCodeRequired) => {
    expect(parseActivationCode(qrPayload)).toEqual({
      smdpAddress,
      matchingId,
      isConfirmationCodeRequired,
    });
  });

  it.each([
    ['', 'qrPayload must start with "LPA:1$"'],
    ['LPA:2$smdp.example.com$AB-12', 'qrPayload must start with "LPA:1$"'],
    ['LPA:1$$AB-12', 'qrPayload field 2'],
    ['LPA:1$https://smdp.example.com$AB-12', 'qrPayload field 2'],
    ['LPA:1$smdp.example.com', 'qrPayload field 3'],
    ['LPA:1$smdp.example.com$AB 12', 'qrPayload field 3'],
  ])('rejects %j', (qrPayload, expectedMessage) => {
    expect(() => parseActivationCode(qrPayload)).toThrow(expectedMessage);
  });
});

describe('buildInstallUrl', () => {
  it.each([
    ['ios', 'https://esimsetup.apple.com/esim_qrcode_provisioning?carddata=LPA:1$a.example$B-1'],
    [
      'android',
      'https://esimsetup.android.com/esim_qrcode_provisioning?carddata=LPA:1$a.example$B-1',
    ],
  ] as const)('builds the %s link', (platform, expectedUrl) => {
    expect(buildInstallUrl(platform, 'LPA:1$a.example$B-1')).toBe(expectedUrl);
  });

  it('keeps an ampersand in an ignored field inside carddata', () => {
    const url = new URL(buildInstallUrl('ios', 'LPA:1$a.example$B-1$$$x&y#z'));
    expect(url.searchParams.get('carddata')).toBe('LPA:1$a.example$B-1$$$x&y#z');
  });
});
