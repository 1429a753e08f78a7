import { isAboveHorizon } from './horizon';

test.each([
  [-33.9, true],
  [-34.1, false],
])('isAboveHorizon for a point source at %d′ returns %p', (altitudeArcmin, expected) => {
  expect(isAboveHorizon({ altitudeDeg: altitudeArcmin / 60 })).toBe(expected);
});

test.each([
  [-49.9, true],
  [-50.1, false],
])('isAboveHorizon for a disc of radius 16′ at %d′ returns %p', (altitudeArcmin, expected) => {
  const position = { altitudeDeg: altitudeArcmin / 60, angularRadiusDeg: 16 / 60 };
  expect(isAboveHorizon(position)).toBe(expected);
});
