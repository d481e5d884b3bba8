import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { createSettings } from './createProductionDependencies';
import { parseEnvironment, SECRET_NAMES, SETTING_NAMES } from './parseEnvironment';

const exampleText = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
const FINGERPRINT = Array(32).fill('AB').join(':');
const VALID_VALUES = {
  ...parseEnv(exampleText),
  PAYPAL_CLIENT_ID: 'client-id',
  PAYPAL_WEBHOOK_ID: 'webhook-id',
  IOS_APP_ID: 'ABCDE12345.com.example.farhop',
  ANDROID_PACKAGE_NAME: 'com.example.farhop',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  PAYPAL_CLIENT_SECRET: 'client-secret',
  CARRIER_API_KEY: 'api-key',
  CARRIER_CALLBACK_SECRET: 'carrier-callback-secret',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  PUSH_GATEWAY_SECRET: 'push-gateway-secret',
};

describe('.env.example', () => {
  it('has a line for each setting and none for a secret', () => {
    expect(Object.keys(parseEnv(exampleText)).sort()).toEqual(SETTING_NAMES.toSorted());
  });

  it.each(SECRET_NAMES)('mentions the secret %s', (name) => {
    expect(exampleText).toContain(name);
  });
});

describe('parseEnvironment', () => {
  it('names every missing variable in one error', () => {
    const values = { ...VALID_VALUES, SELLER_NAME: ' ', SMTP_URL: undefined };

    expect(() => parseEnvironment(values)).toThrow(
      new Error('Invalid backend settings: SELLER_NAME is missing; SMTP_URL is missing'),
    );
  });

  it.each([
    ['WEB_ORIGIN', 'http://shop.example.com', 'must be a URL that starts with https://'],
    ['WEB_ORIGIN', 'https://example.com/shop', 'must be an origin without a path'],
    ['SELLER_SUPPORT_EMAIL', 'support', 'must be an e-mail address'],
    ['PAYPAL_ENVIRONMENT', 'production', 'must be sandbox or live'],
    ['SMTP_URL', 'user:password@host', 'must be a URL that starts with smtp:// or smtps://'],
    ['CARRIER_CALLBACK_SECRET', 'short', 'must have at least 16 characters'],
    ['PUSH_GATEWAY_URL', 'push.example.com', 'must be a URL that starts with https://'],
    ['IOS_APP_ID', 'com.example.farhop', 'must be <team id>.<bundle identifier>'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD', 'must be comma-separated SHA-256 fingerprints'],
    ['EMAIL_RETENTION_DAYS', '-1', 'must be an integer from 0 to 9999'],
  ])('rejects %s=%s without quoting the value', (name, value, problem) => {
    expect(() => parseEnvironment({ ...VALID_VALUES, [name]: value })).toThrow(
      new Error(`Invalid backend settings: ${name} ${problem}`),
    );
  });

  it('accepts values as they are pasted', () => {
    const environment = parseEnvironment({
      ...VALID_VALUES,
      WEB_ORIGIN: 'https://shop.example.com/',
      PAYPAL_ENVIRONMENT: 'Live',
      CARRIER_API_KEY: 'api-key\n',
      ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
    });

    expect(environment).toMatchObject({
      WEB_ORIGIN: 'https://shop.example.com',
      PAYPAL_ENVIRONMENT: 'live',
      CARRIER_API_KEY: 'api-key',
      ANDROID_CERTIFICATE_FINGERPRINTS: [FINGERPRINT, FINGERPRINT],
    });
  });

  it('uses the default for an empty period', () => {
    const environment = parseEnvironment({ ...VALID_VALUES, CANCELLATION_PERIOD_DAYS: '' });

    expect(environment.CANCELLATION_PERIOD_DAYS).toBe(30);
  });
});

describe('createSettings', () => {
  it.each([
    ['sandbox', 'https://www.sandbox.paypal.com/web-sdk/v6/core', false],
    ['live', 'https://www.paypal.com/web-sdk/v6/core', true],
  ])('loads the %s PayPal script', (PAYPAL_ENVIRONMENT, payPalSdkUrl, isLive) => {
    const environment = parseEnvironment({ ...VALID_VALUES, PAYPAL_ENVIRONMENT });

    expect(createSettings(environment, '/assets').checkout).toMatchObject({ payPalSdkUrl, isLive });
  });
});
