import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

async function openSettings(options) {
  const app = await launchApp(options);
  await app.pressControl('More');
  await app.pressControl(/Settings/);
  return app;
}

async function returnToSky(app) {
  await app.pressControl('Back');
  await app.pressControl('Back');
}

test.each([
  [/Cloud forecast/, 'cloudSharing', false],
  [/Constellation lines/, 'showLines', false],
  [/Galaxies/, 'showDeepSky', false],
  [/Satellites/, 'showSatellites', false],
  [/Spoken directions/, 'voiceDefault', false],
  [/Night mode/, 'nightMode', true],
])('toggling %s stores %s=%s', async (name, field, expectedValue) => {
  const app = await openSettings();
  await app.pressControl(name, 'switch');
  expect(app.readStoredValue('settings')[field]).toBe(expectedValue);
});

test('a toggled switch keeps its value after a restart', async () => {
  const app = await openSettings();
  await app.pressControl(/Satellites/, 'switch');
  screen.unmount();
  await openSettings({ textsByKey: app.textsByKey });
  expect(screen.getByRole('switch', { name: /Satellites/ })).not.toBeChecked();
});

test.each([
  [/Constellation lines/, 'ORION'],
  [/Galaxies/, 'M79'],
])('turning off %s removes "%s" from the sky', async (name, label) => {
  const app = await openSettings();
  expect(app.findDrawnText(label)).toBeDefined();
  await app.pressControl(name, 'switch');
  await returnToSky(app);
  expect(app.findDrawnText(label)).toBeUndefined();
});

test('magnitude limit 2 labels Rigel (0.1) but not Cursa (2.8)', async () => {
  const app = await openSettings();
  expect(app.findDrawnText('Cursa')).toBeDefined();
  await app.moveSlider('Star names', 2);
  await returnToSky(app);
  expect(app.findDrawnText('Cursa')).toBeUndefined();
  expect(app.findDrawnText('Rigel')).toBeDefined();
});

test('night mode applies with full storage', async () => {
  const app = await launchApp({ scenario: { storage: 'full' } });
  await app.pressControl('Night mode', 'switch');
  expect(screen.getByTestId('camera-tint')).toBeOnTheScreen();
});

test('a change with full storage displays the save error', async () => {
  const app = await launchApp({ scenario: { storage: 'full' } });
  await app.pressControl('Night mode', 'switch');
  expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
});

test('a stored cloudSharing of "false" (a string) sends no forecast request', async () => {
  const app = await launchApp({ settings: { cloudSharing: 'false' } });
  jest.spyOn(app.services.forecastSource, 'get');
  await app.pressControl('Tonight');
  expect(app.services.forecastSource.get).not.toHaveBeenCalled();
});

test('the expanded Brighten slider has the visible label "Brighten"', async () => {
  const app = await launchApp();
  await app.pressControl('Brighten');
  expect(screen.getByText('Brighten')).toBeOnTheScreen();
});
