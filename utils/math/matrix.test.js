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
  ['createRotationX(π/2) maps +y to +z', createRotationX, Y_AXIS, Z_AXIS],
  ['createRotationY(π/2) maps +z to +x', createRotationY, Z_AXIS, X_AXIS],
  ['createRotationZ(π/2) maps +x to +y', createRotationZ, X_AXIS, Y_AXIS],
])('%s', (_title, createRotation, input, expected) => {
  const actual = transformVector(createRotation(RIGHT_ANGLE_RAD), input);
  expect(computeSeparationDeg(actual, expected)).toBeCloseTo(0);
});

test('multiplyMatrices(a, b) applies b first', () => {
  const product = multiplyMatrices(
    createRotationX(RIGHT_ANGLE_RAD),
    createRotationZ(RIGHT_ANGLE_RAD)
  );
  expect(computeSeparationDeg(transformVector(product, X_AXIS), Z_AXIS)).toBeCloseTo(0);
});

test('transposeMatrix inverts a rotation of π/2 about z', () => {
  const inverse = transposeMatrix(createRotationZ(RIGHT_ANGLE_RAD));
  expect(computeSeparationDeg(transformVector(inverse, Y_AXIS), X_AXIS)).toBeCloseTo(0);
});
