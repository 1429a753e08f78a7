import { fetchText } from './httpClient';

/** Returns `{ get(group) }`, which resolves to the TLE text of a CelesTrak group. */
export function createOrbitalDataSource({ orbitalDataUrl }) {
  return {
    get: (group) => fetchText(orbitalDataUrl, { params: { GROUP: group, FORMAT: 'TLE' } }),
  };
}
