import { createPoseMatrix, getCameraDirection } from './pose';
import {
  convertCompass,
  convertDeviceMotion,
  convertRotationRate,
  toDeviceToEnu,
} from './sensorConversion';
import { toleranceDeg, vectors } from '../../tests/fixtures/orientation-vectors.json';
import { toRadians } from '../math/angle';

const REGULAR_VECTORS = vectors.filter((vector) => !vector.isEulerSingular);

function expectComponents(actual, expected) {
  const errors = expected.flat().map((component, index) => Math.abs(component - actual[index]));
  expect(Math.max(...errors)).toBeLessThan(toRadians(toleranceDeg));
}

describe('pose conventions', () => {
  test.each(vectors)('createPoseMatrix reproduces $name', ({ pose, expected }) => {
    expectComponents(createPoseMatrix(pose), expected.deviceToEnu);
  });

  test.each(vectors)('getCameraDirection reproduces $name', ({ expected }) => {
    const { x, y, z } = getCameraDirection(expected.deviceToEnu.flat());
    expectComponents([x, y, z], expected.cameraForwardEnu);
  });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each(REGULAR_VECTORS)('convertDeviceMotion reproduces $name', (vector) => {
    const quaternion = convertDeviceMotion(vector[platform].deviceMotion.rotation, platform);
    expectComponents(toDeviceToEnu(quaternion, vector.declinationDeg), vector.expected.deviceToEnu);
  });

  test.each(vectors)('convertCompass reproduces $name', (vector) => {
    const { accelerometer: accelerationDevice, magnetometer: fieldDevice } = vector[platform];
    const quaternion = convertCompass({ accelerationDevice, fieldDevice }, platform);
    expectComponents(toDeviceToEnu(quaternion, vector.declinationDeg), vector.expected.deviceToEnu);
  });
});

test.each([NaN, null, undefined, Infinity])('convertDeviceMotion rejects beta = %s', (beta) => {
  expect(convertDeviceMotion({ alpha: 0, beta, gamma: 0 }, 'android')).toBeNull();
});

test.each([
  ['ios', { x: -Math.PI / 4, y: Math.PI / 2, z: Math.PI }],
  ['android', { x: Math.PI, y: Math.PI / 2, z: -Math.PI / 4 }],
])(
  'convertRotationRate maps the axis order of %s to device axes in rad/s',
  (platform, expected) => {
    expect(convertRotationRate({ alpha: 180, beta: 90, gamma: -45 }, platform)).toEqual(expected);
  }
);

test('convertRotationRate rejects beta = NaN', () => {
  expect(convertRotationRate({ alpha: 0, beta: NaN, gamma: 0 }, 'ios')).toBeNull();
});

test.each([
  ['an uncalibrated zero field', { x: 0, y: 0, z: 1 }, { x: 0, y: 0, z: 0 }],
  ['a vertical field', { x: 0, y: 0, z: 1 }, { x: 0, y: 0, z: -55 }],
  ['free fall', { x: 0, y: 0, z: 0 }, { x: 0, y: 25, z: -43 }],
])('convertCompass rejects %s', (_, accelerationDevice, fieldDevice) => {
  expect(convertCompass({ accelerationDevice, fieldDevice }, 'android')).toBeNull();
});
