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
  [/Cloud forecast/, false],
  [/Constellation lines/, false],
  [/Galaxies/, false],
  [/Satellites/, false],
  [/Spoken directions/, false],
  [/Night mode/, true],
])('toggling %s from its default survives a restart', async (name, checked) => {
  const app = await openSettings();
  await app.pressControl(name, 'switch');
  screen.unmount();
  await openSettings({ textsByKey: app.textsByKey });
  expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
});

test.each([
  [/Constellation lines/, 'ORION'],
  [/Galaxies/, 'Orion Nebula'],
])('turning off %s removes "%s" from the sky', async (name, label) => {
  const app = await openSettings();
  expect(app.findDrawnText(label)).toBeDefined();
  await app.pressControl(name, 'switch');
  await returnToSky(app);
  expect(app.findDrawnText(label)).toBeUndefined();
});

test('magnitude limit 2 removes the label of Cursa (2.8) and keeps that of Rigel', async () => {
  const app = await openSettings();
  expect(app.findDrawnText('Cursa')).toBeDefined();
  await app.moveSlider('Star names', 2);
  await returnToSky(app);
  expect(app.findDrawnText('Cursa')).toBeUndefined();
  expect(app.findDrawnText('Rigel')).toBeDefined();
});

test('a change that cannot be stored still applies, with a message', async () => {
  const app = await launchApp({ scenario: { storage: 'full' } });
  await app.pressControl('Night mode', 'switch');
  expect(screen.getByTestId('camera-tint')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
});

test('an invalid stored field takes its default while the others stay', async () => {
  await openSettings({ settings: { magLimit: 'six', showLines: false } });
  expect(screen.getByText('To magnitude 3')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Constellation lines/ })).not.toBeChecked();
});
