import { getLightAgeYears } from './lightAge';
import { getSkyObject } from './skyObjects';

test.each([
  ['Sirius', 8.6, 'hip-32349'],
  ['Vega', 25, 'hip-91262'],
  ['Deneb', 1400, 'hip-102098'],
])('rounds the light age of %s to %d years', (name, expectedYears, id) => {
  expect(getLightAgeYears(getSkyObject(id))).toBe(expectedYears);
});

test('returns null for a star of magnitude 3', () => {
  expect(getLightAgeYears({ kind: 'star', mag: 3, distanceLy: 100 })).toBeNull();
});

test('returns null for a star without a distance', () => {
  expect(getLightAgeYears({ kind: 'star', mag: 1, distanceLy: null })).toBeNull();
});

test('returns null for an object that is not a star', () => {
  expect(getLightAgeYears(getSkyObject('galactic-center'))).toBeNull();
});
