import {
  CountryCodeSchema,
  EsimProfileSchema,
  NonNegativeIntegerSchema,
  parseActivationCode,
  TimestampSchema,
} from '@farhop/core';
import * as v from 'valibot';

function isValidQrPayload(qrPayload: string): boolean {
  try {
    parseActivationCode(qrPayload);
    return true;
  } catch {
    return false;
  }
}

/** An LPA string that no phone can install is a failed delivery, so it is rejected here. */
export const ProfileResponseSchema = v.object({
  ...EsimProfileSchema.entries,
  qrPayload: v.pipe(v.string(), v.check(isValidQrPayload)),
  apn: v.nullish(v.string(), null),
});

export const UsageResponseSchema = v.object({
  usedMb: NonNegativeIntegerSchema,
  installedAt: v.nullable(TimestampSchema),
  installedIccid: v.nullable(EsimProfileSchema.entries.iccid),
  firstConnectedAt: v.nullable(TimestampSchema),
  measuredAt: TimestampSchema,
  appliedTopUpIds: v.array(v.string()),
  currentCountryCode: v.nullish(CountryCodeSchema, null),
});

/** `code` is logged, so its pattern excludes free text. */
export const ErrorResponseSchema = v.object({
  code: v.pipe(v.string(), v.regex(/^[\w.-]{1,64}$/)),
  retryable: v.boolean(),
});
