/** The server was unreachable or did not answer in time. The request may still have taken effect. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}
