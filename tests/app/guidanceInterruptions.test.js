import { screen } from '@testing-library/react-native';
import { Observer, SearchRiseSet } from 'astronomy-engine';

import {
  confirmAlignmentAt,
  DISTANCE_LABEL,
  isSuccessShown,
  JUPITER,
  launchGuidance,
} from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { countSensorListeners, SENSORS } from '../support/app/sensors';
import { measureOffCenterDeg } from '../support/skyReference';

/** Launches 6 s before Venus rises (`direction` 1) or sets (−1) in London, and picks it. */
async function launchBeforeVenusEvent(direction) {
  const event = SearchRiseSet(
    'Venus',
    new Observer(51.5, -0.1, 0),
    direction,
    new Date('2027-01-08'),
    1
  );
  const app = await launchApp({ scenario: { timeUtc: new Date(event.date - 6000).toISOString() } });
  await app.pickTarget('Venus');
  return app;
}

function isBelowHorizonShown() {
  return screen.queryByText(/is below the horizon/) !== null;
}

test('guidance begins when the target rises', async () => {
  const app = await launchBeforeVenusEvent(1);
  expect(isBelowHorizonShown()).toBe(true);
  await app.advanceTime(8000);
  expect(app.getOutputs('speech')[1]).toBe(
    'Venus is low in the southeast. A long way down and left'
  );
});

test('guidance stops when the target sets', async () => {
  const app = await launchBeforeVenusEvent(-1);
  expect(isBelowHorizonShown()).toBe(false);
  await app.advanceTime(10000);
  expect(isBelowHorizonShown()).toBe(true);
});

test('picking another target replaces the run', async () => {
  const app = await launchGuidance();
  await app.aimAt({ azimuthDeg: 180, altitudeDeg: 40 });
  await app.tapLabel('Rigel');
  await app.pressControl('Take me to');
  await app.aimAt(JUPITER, 2000);
  expect(screen.getByRole('heading', { name: 'Rigel' })).toBeOnTheScreen();
  expect(isSuccessShown()).toBe(false);
});

test('a run that starts on another screen closes an open sheet', async () => {
  const app = await launchApp();
  for (const name of ['Change time: Now', 'More', /^Finds/]) await app.pressControl(name);
  await app.pickTarget('Jupiter');
  expect(app.getOutputs('speech')).toEqual(['Jupiter is low in the east. A long way left']);
});

test('Cancel removes the arrow', async () => {
  const app = await launchGuidance();
  await app.aimAt({ azimuthDeg: 270, altitudeDeg: 20 });
  await app.pressControl('Cancel');
  expect(app.findDrawnText(DISTANCE_LABEL)).toBeUndefined();
});

describe('after a change from manual to device location unmounts the Sky view', () => {
  /** Mutes, aligns and finds Jupiter with a 10° compass bias, then changes `locationMode`. */
  async function changeLocationAfterSuccess() {
    const app = await launchGuidance({
      scenario: { compassBiasDeg: 10 },
      settings: { locationMode: 'manual', manualLat: 51.5, manualLon: -0.1 },
    });
    await app.pressControl('Spoken directions', 'switch');
    await app.pressControl('Align');
    await confirmAlignmentAt(app, JUPITER);
    await app.advanceTime(1200);
    for (const name of ['More', /^Settings/]) await app.pressControl(name);
    await app.pressControl(/^Use my phone’s location/, 'switch');
    for (const name of ['Back', 'Back']) await app.pressControl(name);
    await app.advanceTime(1200);
    return app;
  }

  test('the success is not repeated', async () => {
    const app = await changeLocationAfterSuccess();
    expect(app.getOutputs('haptic')).toHaveLength(1);
    expect(app.readStoredValue('finds')).toHaveLength(1);
  });

  test('the voice stays muted', async () => {
    await changeLocationAfterSuccess();
    expect(screen.getByRole('switch', { name: 'Spoken directions' })).not.toBeChecked();
  });

  test('the heading correction persists', async () => {
    const app = await changeLocationAfterSuccess();
    expect(measureOffCenterDeg(app.findDrawnText('Jupiter'))).toBeLessThan(6);
  });
});

describe.each([
  ['the background', (app) => app.setAppState('background'), (app) => app.setAppState('active')],
  ['another route', (app) => app.pressControl('More'), (app) => app.pressControl('Back')],
])('in %s', (_name, leaveSky, returnToSky) => {
  test('no sensor listener remains', async () => {
    await leaveSky(await launchGuidance());
    expect(countSensorListeners()).toBe(0);
  });

  test('the camera preview is unmounted', async () => {
    await leaveSky(await launchGuidance());
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('the keep-awake lock is released', async () => {
    const app = await launchGuidance();
    const releaseLock = jest.spyOn(app.services.keepAwake, 'releaseLock');
    await leaveSky(app);
    expect(releaseLock).toHaveBeenCalled();
  });

  test('no frame is drawn', async () => {
    const app = await launchGuidance();
    await leaveSky(app);
    await app.advanceTime(100);
    const lastFrameTexts = globalThis.drawnTexts;
    await app.advanceTime(3000);
    expect(globalThis.drawnTexts).toBe(lastFrameTexts);
  });

  test('a hold of 600 ms restarts on return', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 600);
    await leaveSky(app);
    await app.advanceTime(3000);
    await returnToSky(app);
    await app.advanceTime(600);
    expect(isSuccessShown()).toBe(false);
    await app.advanceTime(700);
    expect(isSuccessShown()).toBe(true);
  });
});

describe('when every sensor stops during a hold', () => {
  function setSensorsSilent(isSilent) {
    Object.values(SENSORS).forEach((sensor) => Object.assign(sensor, { isSilent }));
  }

  async function stopSensorsOnTarget() {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 600);
    setSensorsSilent(true);
    await app.advanceTime(8000);
    return app;
  }

  test('the hold does not complete', async () => {
    await stopSensorsOnTarget();
    expect(screen.getByText(/No motion sensors/)).toBeOnTheScreen();
    expect(isSuccessShown()).toBe(false);
  });

  test('guidance completes after they resume', async () => {
    const app = await stopSensorsOnTarget();
    setSensorsSilent(false);
    await app.advanceTime(1500);
    expect(isSuccessShown()).toBe(true);
  });
});
