import { act, screen } from '@testing-library/react-native';
import { Observer, SearchRiseSet } from 'astronomy-engine';
import { BackHandler, Platform } from 'react-native';

import { isSuccessShown, JUPITER, launchGuidance } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { countSensorListeners, SENSORS } from '../support/app/sensors';
import { failServiceMethod } from '../support/app/serviceMethods';

const testOnAndroid = Platform.OS === 'android' ? test : () => {};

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
  await app.advanceTime(10000);
  expect(app.getOutputs('speech').at(-1)).toBe('A long way down and left');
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
  expect(app.getOutputs('speech')).toEqual(['A long way left']);
});

describe('the voice toggle', () => {
  test('off stops the current phrase and later ones', async () => {
    const app = await launchGuidance();
    jest.spyOn(app.services.speech, 'stopSpeech');
    await app.pressControl('Spoken directions', 'switch');
    await app.advanceTime(4000);
    expect(app.services.speech.stopSpeech).toHaveBeenCalled();
    expect(app.getOutputs('speech')).toHaveLength(1);
  });

  test('starts from the setting, and speaks at once when turned on', async () => {
    const app = await launchGuidance({ settings: { voiceDefault: false } });
    expect(app.getOutputs('speech')).toEqual([]);
    await app.pressControl('Spoken directions', 'switch');
    expect(app.getOutputs('speech')).toEqual(['Up and left']);
  });
});

describe('ending a run', () => {
  test('Cancel removes the arrow and stops the speech', async () => {
    const app = await launchGuidance();
    jest.spyOn(app.services.speech, 'stopSpeech');
    await app.pressControl('Cancel');
    expect(app.findDrawnText(/°$/)).toBeUndefined();
    expect(app.services.speech.stopSpeech).toHaveBeenCalled();
  });

  testOnAndroid('the back button cancels', async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await launchGuidance();
    const [, handleBack] = BackHandler.addEventListener.mock.lastCall;
    await act(async () => handleBack());
    expect(screen.queryByText('Up and left')).toBeNull();
  });
});

describe.each([
  ['the background', (app) => app.setAppState('background'), (app) => app.setAppState('active')],
  ['another route', (app) => app.pressControl('More'), (app) => app.pressControl('Back')],
])('in %s', (_name, leaveSky, returnToSky) => {
  test('no sensor listener or camera remains', async () => {
    await leaveSky(await launchGuidance());
    expect(countSensorListeners()).toBe(0);
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('the speech stops and the screen may sleep', async () => {
    const app = await launchGuidance();
    const stopSpeech = jest.spyOn(app.services.speech, 'stopSpeech');
    const releaseLock = jest.spyOn(app.services.keepAwake, 'releaseLock');
    await leaveSky(app);
    await app.advanceTime(4000);
    expect(stopSpeech).toHaveBeenCalled();
    expect(releaseLock).toHaveBeenCalled();
    expect(app.getOutputs('speech')).toHaveLength(1);
  });

  test('no frame is drawn', async () => {
    const app = await launchGuidance();
    await leaveSky(app);
    await app.advanceTime(100);
    const lastFrameTexts = globalThis.drawnTexts;
    await app.advanceTime(3000);
    expect(globalThis.drawnTexts).toBe(lastFrameTexts);
  });

  test('the hold does not advance, and restarts on return', async () => {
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

describe('when the Find cannot be saved', () => {
  test('the success card says so', async () => {
    const app = await launchGuidance({ scenario: { storage: 'full' } });
    await app.aimAt(JUPITER, 1500);
    expect(screen.getByText('Couldn’t save this find')).toBeOnTheScreen();
  });

  test('Try again stores it once', async () => {
    const app = await launchGuidance({ scenario: { storage: 'full' } });
    await app.aimAt(JUPITER, 1500);
    app.scenario.storage = 'working';
    await app.pressControl('Try again');
    expect(app.readStoredValue('finds')).toHaveLength(1);
  });
});

test.each(['speech.speakText', 'speech.stopSpeech', 'haptics.playSuccess'])(
  'a failure of %s does not prevent the Find',
  async (methodPath) => {
    const app = await launchGuidance({
      editServices: (services) => failServiceMethod(services, methodPath),
    });
    await app.aimAt(JUPITER, 1500);
    expect(screen.getByText('Saved to Finds')).toBeOnTheScreen();
  }
);
