import { isAboveHorizon } from './horizon';

test('the threshold of a point source is −34′', () => {
  expect(isAboveHorizon({ altitudeDeg: -33.9 / 60 })).toBe(true);
  expect(isAboveHorizon({ altitudeDeg: -34.1 / 60 })).toBe(false);
});

test('the threshold of a disc applies to its upper limb', () => {
  expect(isAboveHorizon({ altitudeDeg: -49.9 / 60, angularRadiusDeg: 16 / 60 })).toBe(true);
  expect(isAboveHorizon({ altitudeDeg: -50.1 / 60, angularRadiusDeg: 16 / 60 })).toBe(false);
});
