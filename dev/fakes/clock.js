/** Returns a clock that starts at the scenario's time and runs at the normal rate. */
export function createFakeClock(scenario) {
  const offsetMs = Date.parse(scenario.timeUtc) - performance.now();
  return {
    getTimeMs: () => Math.round(performance.now() + offsetMs),
    getElapsedMs: () => performance.now(),
  };
}
