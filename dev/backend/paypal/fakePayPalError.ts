import { randomBytes } from 'node:crypto';

import type { JsonResponse } from '../startHttpServer';

const ERROR_NAMES = {
  400: 'INVALID_REQUEST',
  401: 'AUTHENTICATION_FAILURE',
  404: 'RESOURCE_NOT_FOUND',
  409: 'RESOURCE_CONFLICT',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  422: 'UNPROCESSABLE_ENTITY',
  500: 'INTERNAL_SERVER_ERROR',
};
type ErrorStatus = keyof typeof ERROR_NAMES;

/** A refusal that the stand-in sends in PayPal's error format. */
export class FakePayPalError extends Error {
  override readonly name = 'FakePayPalError';
  readonly response: JsonResponse;

  constructor(status: ErrorStatus, issue?: string, field?: string) {
    super(`Request failed with status ${status}: ${issue ?? ERROR_NAMES[status]}`);
    this.response = {
      status,
      body: {
        name: ERROR_NAMES[status],
        message: this.message,
        debug_id: randomBytes(6).toString('hex'),
        details: issue === undefined ? undefined : [{ issue, field }],
      },
    };
  }
}
