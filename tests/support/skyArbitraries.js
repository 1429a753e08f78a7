import { integer, record } from 'fast-check';

/** Angles in steps of 0.01°. fast-check's `double` would draw mostly values close to 0. */
export function createAngleArbitrary(minDeg, maxDeg) {
  return integer({ min: minDeg * 100, max: maxDeg * 100 }).map((hundredths) => hundredths / 100);
}

/** Any orientation of the phone. */
export const POSE_ARBITRARY = record({
  azimuthDeg: createAngleArbitrary(0, 360),
  altitudeDeg: createAngleArbitrary(-90, 90),
  rollDeg: createAngleArbitrary(-180, 180),
});

/** Any point above the horizon. */
export const SKY_POINT_ARBITRARY = record({
  azimuthDeg: createAngleArbitrary(0, 360),
  altitudeDeg: createAngleArbitrary(0, 90),
});
