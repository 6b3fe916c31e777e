export const TODAY = '2027-01-07';

const DEFAULT_TIME = `${TODAY}T10:00:00Z`;

/** A clock that moves only when a test moves it. */
export function createFakeClock() {
  let timeMs = Date.parse(DEFAULT_TIME);
  return {
    now: () => new Date(timeMs),
    setTime(timestamp = DEFAULT_TIME) {
      timeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
