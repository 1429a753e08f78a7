// stored-version-1.json is what release 1.0.0 wrote. Never edit it: every release must open it.
import { screen } from '@testing-library/react-native';

import STORED_TEXTS from '../fixtures/stored-version-1.json';
import { launchApp } from '../support/app/launchApp';
import { openPhotos } from '../support/app/photos';

const FIXTURE_STORE_KEYS = Object.keys(STORED_TEXTS).filter((key) => key.startsWith('upyonder:'));

/** Every source in `scenario` fails, so the app can display only STORED_TEXTS. */
function launchOfflineApp() {
  const scenario = {
    location: 'failing',
    orbitalData: 'failing',
    forecast: 'failing',
    timeUtc: '2027-01-07T22:05Z',
  };
  return launchApp({ textsByKey: { ...STORED_TEXTS }, scenario });
}

describe('format version 1 opens', () => {
  test('the settings', async () => {
    const app = await launchOfflineApp();
    await app.pressControl('Night mode', 'switch');
    expect(app.readStoredValue('settings')).toMatchObject({
      ...JSON.parse(STORED_TEXTS['upyonder:settings']).value,
      nightMode: false,
    });
  });

  test('the device fix', async () => {
    const app = await launchOfflineApp();
    expect(app.findDrawnText('Rigel')).toBeDefined();
  });

  test('the Finds', async () => {
    const app = await launchOfflineApp();
    await app.pressControl('More');
    await app.pressControl(/^Finds/);
    expect(screen.getAllByText(/^(Mars|Sirius)$/)).toHaveLength(2);
  });

  test('the photos', async () => {
    await openPhotos(await launchOfflineApp());
    expect(screen.getByLabelText('Юпитер "at last" 🪐 7/1. 7 Jan 2027, 22:00')).toBeOnTheScreen();
  });

  test('the orbits', async () => {
    const app = await launchOfflineApp();
    await app.pickTarget('Space Station');
    expect(screen.getByText(/^Appears in/)).toBeOnTheScreen();
  });

  test('the forecast', async () => {
    const app = await launchOfflineApp();
    await app.pressControl('Tonight');
    expect(screen.getByText(/^Worth it tonight/)).toBeOnTheScreen();
  });
});

describe.each([
  ['truncated', (text) => text.slice(0, -2)],
  ['of an unknown version', (text) => text.replace('"version":1', '"version":99')],
])('a value that is %s', (_description, corruptText) => {
  test.each(FIXTURE_STORE_KEYS)('under %s loses no Find or photo', async (key) => {
    const corruptedText = corruptText(STORED_TEXTS[key]);
    const app = await launchApp({ textsByKey: { ...STORED_TEXTS, [key]: corruptedText } });
    // Unreadable settings restart the first run, which asks for `cloudSharing` again.
    if (key === 'upyonder:settings') await app.completeFirstRun();
    await app.pressControl('Tonight');
    await app.pressControl('Back');

    await openPhotos(app);
    expect(screen.getByLabelText(/^Юпитер/)).toBeOnTheScreen();
    await app.pressControl('Back');
    await app.pressControl(/^Finds/);
    expect(screen.getByText('2 finds')).toBeOnTheScreen();
    expect(app.textsByKey[`${key}:unreadable:0`]).toBe(corruptedText);
  });
});
