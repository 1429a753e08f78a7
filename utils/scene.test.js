import { computeScene } from './scene';
import { LONDON } from '../tests/support/observers';

function computeLondonScene(timeUtc, clockTimeUtc = timeUtc) {
  return computeScene({
    observer: LONDON,
    timeMs: Date.parse(timeUtc),
    clockTimeMs: Date.parse(clockTimeUtc),
    satellites: [],
  });
}

test('hazardousSunEnu has the noon altitude of 16.1° for a chosen night at noon', () => {
  const { hazardousSunEnu } = computeLondonScene('2027-01-07T22:00Z', '2027-01-07T12:00Z');
  expect(Math.asin(hazardousSunEnu.z) * (180 / Math.PI)).toBeCloseTo(16.1, 1);
});

test('hazardousSunEnu is null for a chosen noon at night', () => {
  expect(computeLondonScene('2027-01-07T12:00Z', '2027-01-07T22:00Z').hazardousSunEnu).toBeNull();
});

test("Neptune 4° from the risen Sun has the noteKey 'nearSun', not 'telescope'", () => {
  const { objects } = computeLondonScene('2027-03-20T12:00Z');
  expect(objects.find(({ id }) => id === 'neptune').noteKey).toBe('nearSun');
});
