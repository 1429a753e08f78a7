import { roundCoordinate } from './observer';

test.each([
  [51.2501, 51.3],
  [51.349, 51.3],
  [-0.04, 0],
  [-179.96, -180],
])('rounds %d to exactly %d', (coordinateDeg, expectedDeg) => {
  expect(roundCoordinate(coordinateDeg)).toBe(expectedDeg);
});
