import { createFakePermission } from './permission';

/** Returns a location service whose fix is `scenario.lat` and `scenario.lon`. */
export function createFakeLocation(scenario, clock) {
  return {
    ...createFakePermission({
      isDenied: scenario.location === 'denied',
      isAnswered: scenario.skipFirstRun,
    }),
    getLastKnownFix: async () => null,
    async getCurrentFix() {
      if (scenario.location !== 'granted') throw new Error('Simulated location timeout');
      const { lat, lon } = scenario;
      return { lat, lon, fixTime: new Date(clock.getTimeMs()).toISOString() };
    },
  };
}
