import { screen } from '@testing-library/react-native';

import { isSuccessShown, JUPITER, launchGuidance } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { SENSORS } from '../support/app/sensors';
import {
  computeReferencePose,
  FOCAL_LENGTH_PT,
  measureOffCenterDeg,
  offsetPose,
  SCREEN_CENTER,
} from '../support/skyReference';

describe('Align', () => {
  // The Moon is gibbous and high.
  const scenario = { timeUtc: '2027-01-17T22:00Z', compassBiasDeg: 20 };
  const MOON = computeReferencePose('Moon', scenario);

  async function alignAt(pose) {
    const app = await launchGuidance({ scenario });
    await app.pressControl('Align');
    await app.aimAt(pose);
    await app.pressControl('It’s in the ring');
    return app;
  }

  async function measureSiriusErrorDeg(app) {
    await app.aimAt(computeReferencePose('Sirius', scenario));
    const label = app.findDrawnText('Sirius');
    return label ? measureOffCenterDeg({ x: label.x, y: SCREEN_CENTER.y }) : Infinity;
  }

  test('on the Moon removes a 20° compass bias for other objects', async () => {
    const app = await alignAt(MOON);
    await app.pressControl('Cancel');
    expect(await measureSiriusErrorDeg(app)).toBeLessThan(0.5);
  });

  test('shows the offset, and Reset removes it', async () => {
    const app = await alignAt(MOON);
    await app.pressControl('Align');
    expect(screen.getByText('Shifted 20.0°')).toBeOnTheScreen();
    await app.pressControl('Reset');
    expect(screen.queryByText(/^Shifted/)).toBeNull();
  });

  test('on an object 8° lower says so and changes nothing', async () => {
    await alignAt(offsetPose(MOON, { altitudeDeg: -8 }));
    expect(screen.getByText(/^That wasn’t the Moon/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Shifted/)).toBeNull();
  });

  test('closed without aligning leaves the success as it was', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 1500);
    await app.pressControl('Not there?');
    await app.pressControl('Close');
    await app.advanceTime(1500);
    expect(isSuccessShown()).toBe(true);
    expect(app.getOutputs('haptic')).toHaveLength(1);
  });

  test('from "Not there?" guides again without a second Find', async () => {
    const app = await launchGuidance({ scenario: { compassBiasDeg: 10 } });
    await app.aimAt(offsetPose(JUPITER, { azimuthDeg: -10 }), 1500);
    await app.pressControl('Not there?');
    await app.aimAt(computeReferencePose('Sirius'));
    await app.pressControl('It’s in the ring');
    await app.aimAt(JUPITER, 1500);
    expect(app.getOutputs('haptic')).toHaveLength(2);
    expect(app.readStoredValue('finds')).toHaveLength(1);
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

  test('appears once in a disturbance of 10 s, and clears on recovery', async () => {
    const app = await launchApp();
    await setDisturbance(app, true, 10000);
    expect(countPrompts()).toBe(1);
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

  test('a silent sensor falls back to them with a message', async () => {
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

  test('a banner offers dragging, and the camera is off', async () => {
    await launchApp({ missingSensors });
    expect(screen.getByText(/Drag to look around/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('dragging the target to the center completes the hold on clock ticks', async () => {
    // The view starts due south at 25°.
    const app = await launchGuidance({ missingSensors });
    await dragSky(app, 0, -25);
    await dragSky(app, 180 - JUPITER.azimuthDeg, 0);
    await dragSky(app, 0, JUPITER.altitudeDeg);
    await app.advanceTime(1000);
    expect(
      screen.getByText('The brightest light in that part of the sky, low in the east.')
    ).toBeOnTheScreen();
  });
});
