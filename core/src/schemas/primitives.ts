import * as v from 'valibot';

export function createIntegerSchema(
  fieldName: string,
  min: number,
  max: number,
): v.GenericSchema<number> {
  const formatMessage = (issue: v.BaseIssue<unknown>): string =>
    `${fieldName} must be an integer from ${min} to ${max}, received ${issue.received}`;
  return v.pipe(
    v.number(formatMessage),
    v.integer(formatMessage),
    v.minValue(min, formatMessage),
    v.maxValue(max, formatMessage),
  );
}

export const NonNegativeIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Milliseconds since the Unix epoch. Every field whose name ends in `At` has this type. */
export const TimestampSchema = NonNegativeIntegerSchema;

export const IdSchema = v.pipe(v.string(), v.uuid('id must be a UUID'));

export const CountryCodeSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Z]{2}$/, 'countryCode must be an upper-case ISO 3166-1 alpha-2 code'),
);

export const CurrencySchema = v.pipe(
  v.string(),
  v.regex(/^[A-Z]{3}$/, 'currency must be an upper-case ISO 4217 code'),
);

// The messages omit the received value, because e-mail addresses must not reach the logs.
export const EmailSchema = v.pipe(
  v.string('email must be a string'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, 'email must have at most 254 characters'),
  v.rfcEmail('email must be an RFC 5322 address'),
  v.regex(
    /^(?!\.)(?!.*\.[.@]).*\.[a-z][a-z0-9-]+$/,
    'email must have a valid local part and a top-level domain',
  ),
);

export const AccessLevelSchema = v.picklist(['buyer', 'companion']);
export type AccessLevel = v.InferOutput<typeof AccessLevelSchema>;

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}
