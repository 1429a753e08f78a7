import { createSimulatedPhone } from './simulatedPhone';
import { toDegrees } from '../../utils/math/angle';
import { computeRotationBetween } from '../../utils/math/quaternion';
import { createHeadingTracker } from '../../utils/orientation/headingTracker';
import { createFakeClock } from '../fakes/clock';
import { DEFAULT_SCENARIO } from '../scenario';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { azimuthDeg: 171, altitudeDeg: 35 },
  { azimuthDeg: 350, altitudeDeg: 35 },
  { azimuthDeg: 20, altitudeDeg: -60, rollDeg: 90 },
])('an 8° azimuth correction is unchanged by setPose(%j)', (pose) => {
  const phone = createSimulatedPhone(DEFAULT_SCENARIO, createFakeClock(DEFAULT_SCENARIO));
  const tracker = createHeadingTracker();
  let correctionRad = null;
  const unsubscribe = phone.orientation.subscribe({
    onSample(sample) {
      correctionRad = computeRotationBetween(
        tracker.correctSample(sample),
        sample.deviceToMagneticEnu
      );
    },
    onSourceChange() {},
    onMagneticField() {},
  });
  jest.advanceTimersByTime(4000);
  tracker.addAzimuthCorrection(8);
  phone.setPose(pose);
  jest.advanceTimersByTime(1000);
  unsubscribe();
  expect(toDegrees(correctionRad.z)).toBeCloseTo(8);
});
