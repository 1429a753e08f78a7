import {
  createRotationX,
  createRotationY,
  createRotationZ,
  multiplyMatrices,
  transformVector,
  transposeMatrix,
} from './matrix';
import { computeSeparationDeg } from './vector';

const X_AXIS = { x: 1, y: 0, z: 0 };
const Y_AXIS = { x: 0, y: 1, z: 0 };
const Z_AXIS = { x: 0, y: 0, z: 1 };
const RIGHT_ANGLE_RAD = Math.PI / 2;

test.each([
  ['x', createRotationX, Y_AXIS, Z_AXIS],
  ['y', createRotationY, Z_AXIS, X_AXIS],
  ['z', createRotationZ, X_AXIS, Y_AXIS],
])('a rotation about %s is right-handed', (_axis, createRotation, input, expected) => {
  const actual = transformVector(createRotation(RIGHT_ANGLE_RAD), input);
  expect(computeSeparationDeg(actual, expected)).toBeCloseTo(0);
});

test('a product applies its right operand first', () => {
  const product = multiplyMatrices(
    createRotationX(RIGHT_ANGLE_RAD),
    createRotationZ(RIGHT_ANGLE_RAD)
  );
  expect(computeSeparationDeg(transformVector(product, X_AXIS), Z_AXIS)).toBeCloseTo(0);
});

test('the transpose inverts a rotation', () => {
  const inverse = transposeMatrix(createRotationZ(RIGHT_ANGLE_RAD));
  expect(computeSeparationDeg(transformVector(inverse, Y_AXIS), X_AXIS)).toBeCloseTo(0);
});
