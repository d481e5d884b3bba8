import { EmailSchema } from '@farhop/core';
import * as v from 'valibot';

const TextSchema = v.pipe(v.string(), v.nonEmpty('is missing'));

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    TextSchema,
    v.check(
      (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol),
      `must be a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(' or ')}`,
    ),
  );
}

const HttpsUrlSchema = createUrlSchema(['https:']);
const BaseUrlSchema = v.pipe(
  HttpsUrlSchema,
  v.transform((url) => url.replace(/\/+$/, '')),
);
const SigningSecretSchema = v.pipe(TextSchema, v.minLength(16, 'must have at least 16 characters'));

function createDaysSchema(defaultDays: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.regex(/^\d{0,4}$/, 'must be an integer from 0 to 9999'),
    v.transform((text) => (text === '' ? defaultDays : Number(text))),
  );
}

const settingEntries = {
  WEB_ORIGIN: v.pipe(
    BaseUrlSchema,
    v.regex(/^https:\/\/[^/?#]+$/, 'must be an origin without a path'),
  ),
  SELLER_NAME: TextSchema,
  SELLER_ADDRESS: TextSchema,
  SELLER_SUPPORT_EMAIL: v.pipe(
    TextSchema,
    v.check((text) => v.is(EmailSchema, text), 'must be an e-mail address'),
  ),
  SELLER_TERMS_URL: HttpsUrlSchema,
  SELLER_PRIVACY_URL: HttpsUrlSchema,
  PAYPAL_ENVIRONMENT: v.pipe(
    TextSchema,
    v.toLowerCase(),
    v.picklist(['sandbox', 'live'], 'must be sandbox or live'),
  ),
  PAYPAL_CLIENT_ID: TextSchema,
  PAYPAL_WEBHOOK_ID: TextSchema,
  APPLE_PAY_DOMAIN_ASSOCIATION: v.string(),
  CARRIER_URL: BaseUrlSchema,
  EMAIL_FROM: v.pipe(TextSchema, v.includes('@', 'must contain an e-mail address')),
  PUSH_GATEWAY_URL: v.union([v.literal(''), HttpsUrlSchema]),
  IOS_APP_ID: v.pipe(
    TextSchema,
    v.regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle identifier>'),
  ),
  ANDROID_PACKAGE_NAME: TextSchema,
  ANDROID_CERTIFICATE_FINGERPRINTS: v.pipe(
    TextSchema,
    v.transform((text) => text.toUpperCase().split(/\s*,\s*/)),
    v.everyItem(
      (fingerprint) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(fingerprint),
      'must be comma-separated SHA-256 fingerprints',
    ),
  ),
  CANCELLATION_PERIOD_DAYS: createDaysSchema(30),
  EMAIL_RETENTION_DAYS: createDaysSchema(90),
};

const secretEntries = {
  PAYPAL_CLIENT_SECRET: TextSchema,
  CARRIER_API_KEY: TextSchema,
  CARRIER_CALLBACK_SECRET: SigningSecretSchema,
  SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
  // Required without a gateway too, because a deployment fails if a declared secret has no value.
  PUSH_GATEWAY_SECRET: SigningSecretSchema,
};

export const SETTING_NAMES = Object.keys(settingEntries);
export const SECRET_NAMES = Object.keys(secretEntries);

const EnvironmentSchema = v.object({ ...settingEntries, ...secretEntries });
export type Environment = v.InferOutput<typeof EnvironmentSchema>;

/** Throws one error that names each missing or invalid variable and quotes no value. */
export function parseEnvironment(values: Record<string, string | undefined>): Environment {
  const trimmedValues = Object.fromEntries(
    [...SETTING_NAMES, ...SECRET_NAMES].map((name) => [name, values[name]?.trim() ?? '']),
  );
  const result = v.safeParse(EnvironmentSchema, trimmedValues, { abortPipeEarly: true });
  if (result.success) return result.output;

  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid backend settings: ${problems.join('; ')}`);
}
