import { formatCannedGroup } from './cannedOrbitalData';

/** Returns an orbital data source whose `get` resolves to the canned element sets. */
export function createCannedOrbitalDataSource() {
  return { get: async (group) => formatCannedGroup(group) };
}

/** Returns an orbital data source that rejects, as the real one does without a connection. */
export function createFailingOrbitalDataSource() {
  return {
    async get(group) {
      throw new Error(`Simulated network failure for group=${group}`);
    },
  };
}
