/** A failed call to an outside service. `message` holds no personal data, so it can be logged. */
export class IntegrationError extends Error {
  override readonly name = 'IntegrationError';
  /** The service's own error code, or `timeout`, `network` or `invalidResponse`. */
  readonly code: string;
  readonly isRetryable: boolean;
  readonly retryAfterMs: number | null;

  constructor(
    message: string,
    options: { code: string; isRetryable: boolean; retryAfterMs?: number | null },
  ) {
    super(message);
    this.code = options.code;
    this.isRetryable = options.isRetryable;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}
