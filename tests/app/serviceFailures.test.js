import { screen } from '@testing-library/react-native';

import STORED_TEXTS from '../fixtures/stored-version-1.json';
import { launchApp } from '../support/app/launchApp';
import { failServiceMethod, listServiceMethods } from '../support/app/serviceMethods';
import { visitEveryScreen } from '../support/app/visitEveryScreen';

/** The failure needs no message, and the visit ends as usual. */
const NO_MESSAGE = 'Saved to Finds';

/**
 * For each asynchronous method: the text that its failure must cause, and the scenario that calls
 * it.
 */
const FAILURE_CASES = [
  ['camera.getPermission', 'The camera is off'],
  ['camera.openSystemSettings', 'Couldn’t ask for permission', { camera: 'denied' }],
  ['camera.captureStill', 'Couldn’t take the photo'],
  ['forecastSource.get', 'No forecast available'],
  ['haptics.playSuccess', NO_MESSAGE],
  ['keepAwake.acquireLock', NO_MESSAGE],
  ['keepAwake.releaseLock', NO_MESSAGE],
  ['location.getLastKnownFix', NO_MESSAGE],
  ['location.getCurrentFix', 'Couldn’t update your location'],
  ['mediaLibrary.requestWriteAccess', 'couldn’t add it to your gallery'],
  ['mediaLibrary.addPhoto', 'couldn’t add it to your gallery'],
  ['orbitalDataSource.get', 'Connect once to load satellite data'],
  ['photoStorage.hasFile', 'Couldn’t save photo'],
  ['photoStorage.writeFile', 'Couldn’t save photo'],
  ['photoStorage.listFileNames', 'Couldn’t open your photos'],
  ['photoStorage.readFile', 'Couldn’t show this photo'],
  ['photoStorage.deleteFile', 'Couldn’t delete photo'],
  ['sharing.shareText', 'Couldn’t open the share sheet'],
  ['sharing.sharePhoto', 'Couldn’t share photo'],
  ['sharing.openUrl', 'Couldn’t open https://'],
  ['speech.speakText', NO_MESSAGE],
  ['speech.stopSpeech', NO_MESSAGE],
  ['storage.setItem', 'Couldn’t save this find'],
  ['viewCapture.captureView', 'Couldn’t save photo'],
];

/** Their failures change how the app starts, so each has a test of its own. */
const START_UP_METHODS = [
  'camera.requestPermission',
  'location.getPermission',
  'location.openSystemSettings',
  'location.requestPermission',
  'purchases.isUnlocked',
  'purchases.purchase',
  'storage.getItem',
];

const SYNCHRONOUS_METHOD_PATTERN = /^(accessibility|clock|orientation)\.|Preview$|getFileUri$/;

/**
 * Launches with the user's stored data and without the network caches. Returns the app and the spy.
 */
async function launchWithFailure(methodPath, scenario) {
  const {
    'upyonder:forecastCache': forecast,
    'upyonder:orbitalData': orbits,
    ...textsByKey
  } = STORED_TEXTS;
  let spy;
  const app = await launchApp({
    scenario,
    textsByKey,
    editServices(services) {
      spy = failServiceMethod(services, methodPath);
    },
  });
  return { app, spy };
}

function expectUserDataKept(app) {
  for (const name of ['finds', 'photos']) {
    const expectedEntries = JSON.parse(STORED_TEXTS[`upyonder:${name}`]).value;
    expect(app.readStoredValue(name)).toEqual(expect.arrayContaining(expectedEntries));
  }
  const fileEntries = Object.entries(STORED_TEXTS).filter(([key]) => key.startsWith('photoFile:'));
  expect(app.textsByKey).toMatchObject(Object.fromEntries(fileEntries));
}

test('every asynchronous service method has a failure test', async () => {
  const { services } = await launchApp();
  const methodPaths = listServiceMethods(services).filter(
    (path) => !SYNCHRONOUS_METHOD_PATTERN.test(path)
  );
  expect([...FAILURE_CASES.map(([path]) => path), ...START_UP_METHODS].sort()).toEqual(
    methodPaths.sort()
  );
});

test.each(FAILURE_CASES)(
  'when %s fails, the app shows "%s" and loses nothing',
  async (methodPath, expectedText, scenario = {}) => {
    const { app, spy } = await launchWithFailure(methodPath, scenario);
    expect(await visitEveryScreen(app)).toContain(expectedText);
    expect(spy).toHaveBeenCalled();
    expectUserDataKept(app);
  }
);

describe('at start-up', () => {
  test('when no stored value can be read, every screen works and nothing is overwritten', async () => {
    const { app } = await launchWithFailure('storage.getItem');
    expect(screen.getByText(/^Couldn’t read your settings/)).toBeOnTheScreen();
    await app.completeFirstRun();
    expect(await visitEveryScreen(app)).toContain('Couldn’t open your finds');
    expect(STORED_TEXTS).toMatchObject(app.textsByKey);
  });

  test('when the location permission cannot be read, requesting it brings the sky', async () => {
    const { app } = await launchWithFailure('location.getPermission');
    await app.pressControl('Use my phone’s location');
    expect(screen.getByRole('button', { name: 'Take me to' })).toBeOnTheScreen();
  });

  test('when the system settings cannot open for the location, a message says so', async () => {
    const { app } = await launchWithFailure('location.openSystemSettings', { location: 'denied' });
    await app.pressControl('Allow in phone settings');
    expect(screen.getByText(/^Couldn’t ask for permission/)).toBeOnTheScreen();
  });

  test.each(['camera.requestPermission', 'location.requestPermission'])(
    'when %s fails, the first run continues with a message',
    async (methodPath) => {
      const app = await launchApp({
        scenario: { skipFirstRun: false },
        editServices: (services) => failServiceMethod(services, methodPath),
      });
      await app.pressControl('Continue');
      await app.pressControl('Continue');
      expect(screen.getByText(/^Couldn’t ask for permission/)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
    }
  );
});

describe('a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    // The More screen reads the version from it.
    const app = await launchApp({ editServices: (services) => delete services.config });
    await app.pressControl('More');
    return app;
  }

  test('shows the recovery screen', async () => {
    await causeRenderError();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is left by Try again, which returns to the sky', async () => {
    const app = await causeRenderError();
    await app.pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Take me to' })).toBeOnTheScreen();
  });
});
