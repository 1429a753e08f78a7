import { screen } from '@testing-library/react-native';

import { DISTANCE_LABEL, isSuccessShown, JUPITER, launchGuidance } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { SENSORS } from '../support/app/sensors';
import { measureHorizontalErrorDeg } from '../support/app/sky';
import {
  computeReferencePose,
  FOCAL_LENGTH_PT,
  measureOffCenterDeg,
  offsetPose,
} from '../support/skyReference';

test('labels use true north where the declination is 23°', async () => {
  const scenario = { lat: -41.3, lon: 174.8, timeUtc: '2027-01-07T09:00Z', location: 'denied' };
  const settings = { locationMode: 'manual', manualLat: -41.3, manualLon: 174.8 };
  const app = await launchApp({ scenario, settings });
  await app.aimAt(computeReferencePose('Sirius', scenario));
  expect(measureOffCenterDeg(app.findDrawnText('Sirius'))).toBeLessThan(3);
});

describe('with a compass error that depends on the heading', () => {
  const M31 = computeReferencePose('M31');

  /** 10° in the east, at Jupiter, and 4° in the west, at M31. */
  const getCompassErrorDeg = (azimuthDeg) => 7 + 3 * Math.sin((azimuthDeg * Math.PI) / 180);

  test('finding M31, aligning on Jupiter and turning back ends within 1° of the true M31', async () => {
    const app = await launchApp({ scenario: { getCompassErrorDeg } });
    await app.pickTarget('Andromeda Galaxy');
    await app.aimAt(offsetPose(M31, { azimuthDeg: -getCompassErrorDeg(M31.azimuthDeg) }), 3500);
    await app.pressControl('Not there?');

    await app.aimAt(offsetPose(JUPITER, { azimuthDeg: -getCompassErrorDeg(JUPITER.azimuthDeg) }));
    await app.aimAt(JUPITER);
    await app.pressControl('It’s in the ring');

    await app.aimAt(M31, 3000);
    expect(app.getOutputs('haptic')).toHaveLength(2);
    expect(measureHorizontalErrorDeg(app, 'Andromeda Galaxy')).toBeLessThan(1);
  });
});

describe('the figure-8 prompt', () => {
  const countPrompts = () => screen.queryAllByText(/figure-8/).length;

  async function setDisturbance(app, compassDisturbed, durationMs) {
    app.scenario.compassDisturbed = compassDisturbed;
    await app.advanceTime(durationMs);
  }

  test('ignores a disturbance of 200 ms', async () => {
    const app = await launchApp();
    await setDisturbance(app, true, 200);
    await setDisturbance(app, false, 1900);
    expect(countPrompts()).toBe(0);
  });

  test('appears once in a disturbance of 10 s', async () => {
    const app = await launchApp();
    await setDisturbance(app, true, 10000);
    expect(countPrompts()).toBe(1);
  });

  test('opens Align outside a run', async () => {
    const app = await launchApp();
    await setDisturbance(app, true, 3000);
    await app.pressControl('Align');
    expect(screen.getByText('Align on')).toBeOnTheScreen();
  });

  test('clears 3 s after the disturbance ends', async () => {
    const app = await launchApp();
    await setDisturbance(app, true, 3000);
    await setDisturbance(app, false, 3000);
    expect(countPrompts()).toBe(0);
  });

  test('stays dismissed', async () => {
    const app = await launchApp();
    await setDisturbance(app, true, 3000);
    await app.pressControl('Dismiss');
    await app.advanceTime(5000);
    expect(countPrompts()).toBe(0);
  });
});

describe('without DeviceMotion', () => {
  test('the accelerometer and magnetometer complete guidance', async () => {
    const app = await launchGuidance({ missingSensors: ['DeviceMotion'] });
    await app.aimAt(JUPITER, 4000);
    expect(isSuccessShown()).toBe(true);
  });

  test('3 s without DeviceMotion events shows the fallback message', async () => {
    const app = await launchApp();
    SENSORS.DeviceMotion.isSilent = true;
    await app.advanceTime(3000);
    expect(screen.getByText(/basic compass/)).toBeOnTheScreen();
  });
});

describe('without a magnetometer', () => {
  const missingSensors = ['DeviceMotion', 'Magnetometer'];

  function dragSky(app, rightDeg, downDeg) {
    const toPoints = (angleDeg) => (FOCAL_LENGTH_PT * angleDeg * Math.PI) / 180;
    const start = { translationX: 0, translationY: 0 };
    return app.performGesture('sky-drag', [
      start,
      start,
      { translationX: toPoints(rightDeg), translationY: toPoints(downDeg) },
    ]);
  }

  test('a banner offers dragging', async () => {
    await launchApp({ missingSensors });
    expect(screen.getByText(/Drag to look around/)).toBeOnTheScreen();
  });

  test('dragging in the spoken direction reduces the distance', async () => {
    const app = await launchGuidance({ missingSensors });
    const readDistanceDeg = () => parseInt(app.findDrawnText(DISTANCE_LABEL).text, 10);
    const initialDeg = readDistanceDeg();
    expect(app.getOutputs('speech')[0]).toMatch(/Drag a long way right$/);
    await dragSky(app, 20, 0);
    expect(readDistanceDeg()).toBeLessThan(initialDeg - 15);
  });

  test('the camera is off', async () => {
    await launchApp({ missingSensors });
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('dragging the target to the center completes the hold on clock ticks', async () => {
    // The view starts due south at 25°.
    const app = await launchGuidance({ missingSensors });
    await dragSky(app, 0, -25);
    await dragSky(app, 180 - JUPITER.azimuthDeg, 0);
    await dragSky(app, 0, JUPITER.altitudeDeg);
    await app.advanceTime(1000);
    expect(screen.getByText(/^The brightest light .*low in the east\.$/)).toBeOnTheScreen();
  });
});
