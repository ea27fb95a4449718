export const TEST_TIMESTAMP = '2027-01-05T18:00:00.000Z';

/** A clock that moves only when the test moves it. */
export function createTestClock(timestamp = TEST_TIMESTAMP) {
  let currentMs = Date.parse(timestamp);
  return {
    getCurrentTime: () => new Date(currentMs),
    advanceTime(durationMs: number) {
      currentMs += durationMs;
    },
  };
}
