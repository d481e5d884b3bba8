export const ERROR_CODES = [
  'invalidRequest',
  'unauthenticated',
  'permissionDenied',
  'notFound',
  'rateLimited',
  'catalogUnavailable',
  'unknownCountry',
  'unknownNetwork',
  'quoteExpired',
  'quoteStale',
  'paymentAlreadyStarted',
  'emptyTopUp',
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
  'conflict',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected refusal. Callable functions send `code` to the client as `details.code`. */
export class CodedError extends Error {
  override readonly name = 'CodedError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
