import { formatCannedGroup } from './cannedOrbitalData';

/** Returns an orbital data source whose `get` resolves to `formatCannedGroup(group)`. */
export function createCannedOrbitalDataSource() {
  return { get: async (group) => formatCannedGroup(group) };
}

/** Returns an orbital data source whose `get` rejects with a network error. */
export function createFailingOrbitalDataSource() {
  return {
    async get(group) {
      throw new Error(`Simulated network failure for group=${group}`);
    },
  };
}
