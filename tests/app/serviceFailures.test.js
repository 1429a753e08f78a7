// `getByText` skips unfocused routes, so each expected text must be on the last screen of its flow.
import { screen } from '@testing-library/react-native';

import STORED_TEXTS from '../fixtures/stored-version-1.json';
import { JUPITER } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { failServiceMethod, listServiceMethods } from '../support/app/serviceMethods';

// Each flow is the list of control names that it presses, starting on the Sky screen.
const SAVE_FLOW = ['Capture', 'Save'];
const PHOTOS_FLOW = ['More', /^Photos/];
const OPEN_PHOTO_FLOW = [...PHOTOS_FLOW, /^Юпитер/];
const DELETE_PHOTO_FLOW = [...OPEN_PHOTO_FLOW, 'Delete', 'Delete'];

const PERMISSION_MESSAGE = /^Couldn’t ask for permission/;
const FIRST_RUN = { scenario: { skipFirstRun: false }, textsByKey: {} };
const CAMERA_DENIED = { scenario: { camera: 'denied' } };
const LOCATION_DENIED = { scenario: { location: 'denied' } };
const LOCKED = { scenario: { purchase: 'locked' } };

/** `[methodPath, expectedText, flow, launchOptions]` */
const MESSAGE_CASES = [
  ['camera.captureStill', /^Couldn’t take the photo/, ['Capture']],
  ['camera.getPermission', /^The camera is off/, []],
  ['camera.openSystemSettings', PERMISSION_MESSAGE, ['Allow'], CAMERA_DENIED],
  ['camera.requestPermission', PERMISSION_MESSAGE, ['Continue'], FIRST_RUN],
  ['forecastSource.get', 'No forecast available', ['Tonight', /^Cloud forecast/]],
  ['location.getCurrentFix', /^Couldn’t update your location/, []],
  ['location.getPermission', 'Use my phone’s location', []],
  ['location.openSystemSettings', PERMISSION_MESSAGE, ['Allow in phone settings'], LOCATION_DENIED],
  ['location.requestPermission', PERMISSION_MESSAGE, ['Continue', 'Continue'], FIRST_RUN],
  ['mediaLibrary.addPhoto', /couldn’t add it to your gallery/, SAVE_FLOW],
  ['mediaLibrary.requestWriteAccess', /couldn’t add it to your gallery/, SAVE_FLOW],
  ['orbitalDataSource.get', /^Connect once to load satellite data/, ['Tonight']],
  ['photoStorage.deleteFile', /^Couldn’t delete photo/, DELETE_PHOTO_FLOW],
  ['photoStorage.hasFile', /^Couldn’t save photo/, SAVE_FLOW],
  ['photoStorage.listFileNames', 'Couldn’t open your photos', PHOTOS_FLOW],
  ['photoStorage.readFile', 'Couldn’t show this photo', OPEN_PHOTO_FLOW],
  ['photoStorage.writeFile', /^Couldn’t save photo/, SAVE_FLOW],
  ['purchases.isUnlocked', /^The store couldn’t be reached/, []],
  ['purchases.purchase', /^The store couldn’t be reached/, ['Unlock'], LOCKED],
  ['sharing.sharePhoto', /^Couldn’t share photo/, ['Capture', 'Share']],
  ['sharing.shareText', /^Couldn’t open the share sheet/, ['More', /^Recommend/]],
  ['storage.getItem', /^Couldn’t read your settings/, []],
  ['storage.setItem', /^Couldn’t save photo/, SAVE_FLOW],
  ['viewCapture.captureView', /^Couldn’t save photo/, SAVE_FLOW],
];

/** Methods that are called between launch and a Find, and whose failure needs no message. */
const NON_ESSENTIAL_METHODS = [
  'audio.playChime',
  'haptics.playSuccess',
  'keepAwake.acquireLock',
  'keepAwake.releaseLock',
  'location.getLastKnownFix',
  'speech.speakText',
  'speech.stopSpeech',
];

const SYNCHRONOUS_METHOD_PATTERN =
  /^(accessibility|clock|logger|orientation)\.|Preview$|getFileUri$/;

/** Returns a copy of STORED_TEXTS without the caches, so that both network requests are made. */
function copyUserTexts() {
  const textsByKey = { ...STORED_TEXTS };
  delete textsByKey['upyonder:forecastCache'];
  delete textsByKey['upyonder:orbitalData'];
  return textsByKey;
}

function launchWithFailure(methodPath, { scenario, textsByKey = copyUserTexts() } = {}) {
  return launchApp({
    scenario,
    textsByKey: { ...textsByKey },
    editServices: (services) => failServiceMethod(services, methodPath),
  });
}

async function runFlow(app, controlNames) {
  for (const name of controlNames) await app.pressControl(name);
}

async function findJupiter(app) {
  await app.pickTarget('Jupiter');
  await app.aimAt(JUPITER, 1500);
}

test('every asynchronous service method has a failure test', async () => {
  const { services } = await launchApp();
  const testedPaths = [
    ...MESSAGE_CASES.map(([methodPath]) => methodPath),
    ...NON_ESSENTIAL_METHODS,
    'sharing.openUrl',
  ];
  const expectedPaths = listServiceMethods(services).filter(
    (methodPath) => !SYNCHRONOUS_METHOD_PATTERN.test(methodPath)
  );
  expect(testedPaths.sort()).toEqual(expectedPaths.sort());
});

describe('messages', () => {
  test.each(MESSAGE_CASES)(
    'a rejection of %s shows %s',
    async (methodPath, expectedText, flow, launchOptions = {}) => {
      await runFlow(await launchWithFailure(methodPath, launchOptions), flow);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  test('a rejection of sharing.openUrl shows the URL', async () => {
    const app = await launchWithFailure('sharing.openUrl');
    await runFlow(app, ['More', /^Help/]);
    await app.pressControl(/^Planet maps/, 'link');
    expect(screen.getByText(/^Couldn’t open https:\/\/creativecommons/)).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test.each(NON_ESSENTIAL_METHODS)('a logged rejection of %s allows a Find', async (methodPath) => {
    const app = await launchWithFailure(methodPath);
    await findJupiter(app);
    await app.pressControl('Done');
    expect(app.getOutputs('error')).toContainEqual(expect.stringContaining(methodPath));
    expect(app.readStoredValue('finds').at(-1).objectId).toBe('jupiter');
  });

  test('a permission request opens the sky after location.getPermission rejects', async () => {
    const app = await launchWithFailure('location.getPermission');
    await app.pressControl('Use my phone’s location');
    expect(screen.getByRole('button', { name: 'Take me to' })).toBeOnTheScreen();
  });

  test.each(['camera.requestPermission', 'location.requestPermission'])(
    'the first run passes both permission steps when %s rejects',
    async (methodPath) => {
      await runFlow(await launchWithFailure(methodPath, FIRST_RUN), ['Continue', 'Continue']);
      expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
    }
  );
});

describe('stored data', () => {
  const selectEntries = (textsByKey, keyPattern) =>
    Object.entries(textsByKey)
      .filter(([key]) => keyPattern.test(key))
      .sort();

  test.each([
    ['photoStorage.deleteFile', DELETE_PHOTO_FLOW],
    ['photoStorage.hasFile', SAVE_FLOW],
    ['photoStorage.listFileNames', PHOTOS_FLOW],
    ['photoStorage.readFile', OPEN_PHOTO_FLOW],
    ['photoStorage.writeFile', SAVE_FLOW],
    ['storage.setItem', SAVE_FLOW],
  ])('a rejection of %s changes no stored photo', async (methodPath, flow) => {
    const photoKeyPattern = /^photoFile:|^upyonder:photos$/;
    const app = await launchWithFailure(methodPath);
    await runFlow(app, flow);
    expect(selectEntries(app.textsByKey, photoKeyPattern)).toEqual(
      selectEntries(STORED_TEXTS, photoKeyPattern)
    );
  });

  test('no key is written or deleted while storage.getItem rejects', async () => {
    const app = await launchWithFailure('storage.getItem');
    await app.completeFirstRun();
    await findJupiter(app);
    await runFlow(app, ['Done', ...PHOTOS_FLOW, 'Back', 'Back', ...SAVE_FLOW]);
    expect(app.textsByKey).toEqual(copyUserTexts());
  });
});

describe('a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    // MoreScreen destructures `services.config`.
    const app = await launchApp({ editServices: (services) => delete services.config });
    await app.pressControl('More');
    return app;
  }

  test('shows the recovery screen', async () => {
    await causeRenderError();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is logged with the operation name "render"', async () => {
    const app = await causeRenderError();
    expect(app.getOutputs('error')).toEqual([expect.stringMatching(/^render: TypeError/)]);
  });

  test('returns to the Sky screen on Try again', async () => {
    const app = await causeRenderError();
    await app.pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Take me to' })).toBeOnTheScreen();
  });
});
