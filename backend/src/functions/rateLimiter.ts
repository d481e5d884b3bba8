export type RateLimit = { maxRequestCount: number; windowMs: number };

type RateLimiter = { tryAcquire: (key: string, now: number) => boolean };

/**
 * Counts requests per key in fixed windows. The counts are in memory, so a check costs no database
 * round trip, and the overall limit is `maxRequestCount` times the number of running instances.
 */
export function createRateLimiter({ maxRequestCount, windowMs }: RateLimit): RateLimiter {
  const requestCounts = new Map<string, number>();
  let windowEndAt = 0;

  return {
    tryAcquire: (key, now) => {
      if (now >= windowEndAt) {
        requestCounts.clear();
        windowEndAt = now + windowMs;
      }
      const requestCount = (requestCounts.get(key) ?? 0) + 1;
      requestCounts.set(key, requestCount);
      return requestCount <= maxRequestCount;
    },
  };
}
