import type { LogFields } from './dependencies';

const EMAIL_ADDRESS_PATTERN = /[^\s"'<>]{1,64}@[^\s"'<>/]+\.[^\s"'<>/]+/g;
const ACCESS_TOKEN_PATTERN = /(?<![\w-])[\w-]{43}(?![\w-])/g;
const LPA_STRING_PATTERN = /LPA:[^\s"']+/gi;

/** A library's error message can quote the value that it rejected. */
export function redactPersonalData(text: string): string {
  return text
    .replace(EMAIL_ADDRESS_PATTERN, '[email]')
    .replace(ACCESS_TOKEN_PATTERN, '[token]')
    .replace(LPA_STRING_PATTERN, '[activationCode]');
}

/** The log fields of a caught value, without personal data. */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  return {
    errorName: error.name,
    errorCode: 'code' in error ? String(error.code) : null,
    errorStack: redactPersonalData(error.stack ?? error.message),
  };
}
