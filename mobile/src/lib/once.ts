/** Returns a function that calls `create` the first time and returns that result from then on. */
export function once<Result>(create: () => Result): () => Result {
  let cached: { result: Result } | undefined;
  return () => (cached ??= { result: create() }).result;
}
