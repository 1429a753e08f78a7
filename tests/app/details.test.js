import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';
import { openDetails, readFact } from '../support/app/sky';
import { computeReferencePose } from '../support/skyReference';

test('a star fainter than magnitude 3 has an unknown distance', async () => {
  const app = await launchApp({ settings: { magLimit: 4, showLines: false } });
  await app.aimAt(computeReferencePose('Betelgeuse'));
  await app.tapLabel('Meissa');
  expect(readFact('Light age')).toBe('distance unknown');
});

test('a planet has its reference altitude and azimuth', async () => {
  await openDetails('Jupiter');
  const expected = computeReferencePose('Jupiter');
  expect(Math.abs(parseFloat(readFact('Altitude')) - expected.altitudeDeg)).toBeLessThan(0.1);
  expect(Math.abs(parseFloat(readFact('Azimuth')) - expected.azimuthDeg)).toBeLessThan(0.1);
});

test('the Sun has its reference rise and set', async () => {
  // tests/fixtures/rise-set.json gives 07:29:12 and 16:03:08.
  await openDetails('Sun', { timeUtc: '2028-11-21T06:00Z' });
  expect([readFact('Rises'), readFact('Sets')]).toEqual(['07:30', '16:03']);
});

test('the Sun has a warning instead of Take me to', async () => {
  await openDetails('Sun', { timeUtc: '2027-02-01T12:00Z' });
  expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take me to' })).toBeNull();
});

test.each([
  ['Polaris', 'Always up'],
  ['Canopus', 'Never rises here'],
])('from London, %s reads "%s"', async (name, expected) => {
  await openDetails(name);
  expect(readFact('Rise and set')).toBe(expected);
});

test('a deep-sky object has its viewing class', async () => {
  const app = await launchApp();
  await app.tapLabel('M79');
  expect(readFact('To see it')).toBe('Binoculars');
});

test('a tap on empty sky closes the sheet', async () => {
  const app = await openDetails('Polaris');
  await app.tapAt('sky-tap', { x: 195, y: 360 });
  expect(screen.queryByText('Light age')).toBeNull();
});
