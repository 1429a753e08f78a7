// Runs each platform's raw sensor events through the orientation service and the heading tracker.
import { Platform } from 'react-native';

import { createOrientationService } from '../services/orientation';
import { createSensorEmitter } from './support/app/sensors';
import { wrapSignedDegrees } from '../utils/math/angle';
import { toEnuDirection, toHorizontalCoordinates } from '../utils/math/direction';
import { toRotationMatrix } from '../utils/math/quaternion';
import { computeSeparationDeg } from '../utils/math/vector';
import { createHeadingTracker } from '../utils/orientation/headingTracker';
import { getCameraDirection } from '../utils/orientation/pose';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-sensors', () => require('./support/app/sensors').SENSORS);

const SAMPLE_INTERVAL_MS = 50;
const ALIGNMENT_POSE = { azimuthDeg: 90, altitudeDeg: 20 };

/** A hard-iron error: +10° in the east and −10° in the west. */
const SCENARIO = {
  compassBiasDeg: 0,
  getCompassErrorDeg: (azimuthDeg) => 10 * Math.sin((azimuthDeg * Math.PI) / 180),
};

/** Returns the pointing error after an exact alignment at ALIGNMENT_POSE and a jump to `pose`. */
async function measureErrorAfterJumpDeg(pose) {
  const tracker = createHeadingTracker();
  const emitEvents = createSensorEmitter({ lat: 51.5, lon: -0.1 });
  let aimEnu = null;
  const unsubscribe = createOrientationService({ clock: { getElapsedMs: jest.now } }).subscribe({
    onSample(sample) {
      aimEnu = getCameraDirection(toRotationMatrix(tracker.correctSample(sample)));
    },
    onSourceChange() {},
    onMagneticField() {},
  });

  async function holdPose(truePose, durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
      emitEvents(truePose, SCENARIO);
    }
  }

  await holdPose(ALIGNMENT_POSE, 3500);
  const { azimuthDeg } = toHorizontalCoordinates(aimEnu);
  tracker.addAzimuthCorrection(wrapSignedDegrees(ALIGNMENT_POSE.azimuthDeg - azimuthDeg));
  await holdPose(pose, 200);
  unsubscribe();
  return computeSeparationDeg(aimEnu, toEnuDirection(pose));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s with a heading-dependent compass error', (platform) => {
  test.each([
    { azimuthDeg: 91, altitudeDeg: 20, rollDeg: 0 },
    { azimuthDeg: 270, altitudeDeg: 20, rollDeg: 0 },
    { azimuthDeg: 300, altitudeDeg: 65, rollDeg: 40 },
  ])('the error is below 0.1° after a jump to %j', async (pose) => {
    Platform.OS = platform;
    expect(await measureErrorAfterJumpDeg(pose)).toBeLessThan(0.1);
  });
});
