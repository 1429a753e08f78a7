import { computeSatelliteMagnitude } from './illumination';

test.each([
  [1000, 0, -2.5],
  [10000, 0, 2.5],
  [1000, 90, -1.26],
])(
  'gives the ISS at %d km and phase angle %d° magnitude %d',
  (rangeKm, phaseAngleDeg, expected) => {
    expect(computeSatelliteMagnitude(25544, rangeKm, phaseAngleDeg)).toBeCloseTo(expected);
  }
);

test('gives an unlisted satellite no magnitude', () => {
  expect(computeSatelliteMagnitude(66515, 1000, 0)).toBeNull();
});
