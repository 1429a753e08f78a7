import { cases } from '../fixtures/jupiter-moons.json';

/** The reference's tolerance of 0.15 radii, and the 0.05 radii to which the app rounds. */
const OFFSET_TOLERANCE_RADII = 0.2;

/** Jupiter is up in London after dark. Two moons are east of it, and Ganymede is behind it. */
export const MOONS_TIME_UTC = '2027-02-08T19:58:00Z';

/** The accessible name of a moon's offset. */
export const OFFSET_LABEL_PATTERN = /^(\w+), ([\d.]+) Jupiter radii (east|west)$/;

/** Asserts that `labels` list the four moons with the offsets of JPL's ephemeris at `timeUtc`. */
export function expectReferenceOffsets(labels, timeUtc) {
  const { moons } = cases.find((referenceCase) => referenceCase.timeUtc === timeUtc);
  const matches = labels.map((label) => label.match(OFFSET_LABEL_PATTERN));
  expect(matches.map(([, name]) => name)).toEqual(['Io', 'Europa', 'Ganymede', 'Callisto']);
  for (const [, name, radii, side] of matches) {
    const eastRadii = side === 'east' ? Number(radii) : -Number(radii);
    expect(Math.abs(eastRadii - moons[name].eastRadii)).toBeLessThan(OFFSET_TOLERANCE_RADII);
  }
}
