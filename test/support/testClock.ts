const TEST_START_TIME = Date.UTC(2027, 4, 3, 12);

/** `getNow` is constant until a test calls `advance` or `set`. */
export function createTestClock() {
  let now = TEST_START_TIME;
  return {
    getNow: () => now,
    advance: (durationMs: number) => {
      now += durationMs;
    },
    set: (time: number) => {
      now = time;
    },
  };
}
