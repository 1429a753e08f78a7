import { computeSatelliteMagnitude } from './illumination';

test.each([
  [1000, 0, -2.5],
  [10000, 0, 2.5],
  [1000, 90, -1.26],
])('for the ISS at %d km, phase angle %d°, returns %d', (rangeKm, phaseAngleDeg, expected) => {
  expect(computeSatelliteMagnitude(25544, rangeKm, phaseAngleDeg)).toBeCloseTo(expected);
});

test('returns null for a noradId without an intrinsic magnitude', () => {
  expect(computeSatelliteMagnitude(66515, 1000, 0)).toBeNull();
});
