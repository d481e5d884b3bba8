import { CodedError, type ErrorCode } from '@farhop/core';
import type { TFunction } from 'i18next';

import { ConnectionError } from './backend/connectionError';

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof CodedError && codes.includes(error.code);
}

/** Turns any failure into one translated sentence that says what to do next. */
export function describeFailure(t: TFunction, error: unknown): string {
  if (error instanceof ConnectionError) return t('failures.connection');
  const faultText = t('failures.unexpected');
  // Only the codes that a traveller can act on have a text of their own.
  return error instanceof CodedError
    ? t(`failures.${error.code}`, { defaultValue: faultText })
    : faultText;
}
