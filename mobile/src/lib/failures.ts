import { CodedError, type ErrorCode } from '@farhop/core';
import type { TFunction } from 'i18next';

import { ConnectionError } from './backend/connectionError';

/** The codes that a traveller can act on. The others indicate a fault and share one message. */
const EXPLAINED_ERROR_CODES = [
  'rateLimited',
  'catalogUnavailable',
  'unknownCountry',
  'unknownNetwork',
  'dataLimitExceeded',
  'daysLimitExceeded',
  'stopLimitExceeded',
  'duplicateCountry',
  'daysRequired',
  'topUpInProgress',
  'esimCancelled',
  'esimExpired',
  'alreadyInstalled',
  'cancellationDeadlinePassed',
  'replacementLimitExceeded',
  'carrierUnavailable',
] as const;

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof CodedError && codes.includes(error.code);
}

/** Turns any failure into one translated sentence that says what to do next. */
export function describeFailure(t: TFunction, error: unknown): string {
  if (error instanceof ConnectionError) return t('failures.connection');
  const code = EXPLAINED_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return t(`failures.${code ?? 'unexpected'}`);
}
