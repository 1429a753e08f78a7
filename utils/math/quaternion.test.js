import { assert, property, record } from 'fast-check';

import { toRadians } from './angle';
import { createRotationX, createRotationZ, multiplyMatrices } from './matrix';
import {
  composeRotations,
  computeRotationBetween,
  rotateQuaternion,
  toQuaternion,
  toRotationMatrix,
} from './quaternion';
import { createAngleArbitrary } from '../../tests/support/skyArbitraries';

const COMPONENT_ARBITRARY = createAngleArbitrary(-180, 180).map(toRadians);
const QUATERNION_ARBITRARY = record({
  x: COMPONENT_ARBITRARY,
  y: COMPONENT_ARBITRARY,
  z: COMPONENT_ARBITRARY,
}).map((rotationVector) => composeRotations([rotationVector]));

/** Compares matrices, because the quaternions q and −q are the same rotation. */
function expectSameRotation(actual, expected) {
  expect(toRotationMatrix(actual)).toEqual(
    toRotationMatrix(expected).map((element) => expect.closeTo(element, 9))
  );
}

test('composeRotations equals the matrix product in the same order', () => {
  const expected = multiplyMatrices(createRotationZ(0.7), createRotationX(-1.9));
  expect(toRotationMatrix(composeRotations([{ z: 0.7 }, { x: -1.9 }]))).toEqual(
    expected.map((element) => expect.closeTo(element, 12))
  );
});

test('toQuaternion inverts toRotationMatrix', () => {
  assert(
    property(QUATERNION_ARBITRARY, (quaternion) => {
      expectSameRotation(toQuaternion(toRotationMatrix(quaternion)), quaternion);
    })
  );
});

test('rotateQuaternion inverts computeRotationBetween', () => {
  assert(
    property(QUATERNION_ARBITRARY, QUATERNION_ARBITRARY, (start, end) => {
      expectSameRotation(rotateQuaternion(start, computeRotationBetween(start, end)), end);
    })
  );
});

test('computeRotationBetween returns +2° from 359° to 1°', () => {
  const start = composeRotations([{ z: toRadians(359) }]);
  const end = composeRotations([{ z: toRadians(1) }]);
  expect(computeRotationBetween(start, end).z).toBeCloseTo(toRadians(2), 12);
});
