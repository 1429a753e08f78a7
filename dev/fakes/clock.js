/** Returns a clock that starts at `scenario.timeUtc` and advances with `performance.now()`. */
export function createFakeClock(scenario) {
  const offsetMs = Date.parse(scenario.timeUtc) - performance.now();
  return {
    getTimeMs: () => Math.round(performance.now() + offsetMs),
    getElapsedMs: () => performance.now(),
  };
}
