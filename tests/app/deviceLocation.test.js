import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

const MANUAL_PARIS = { locationMode: 'manual', manualLat: 48.9, manualLon: 2.4 };
const DEVICE_SWITCH_NAME = /Use my phone’s location/;

const isSkyShown = () => screen.queryByRole('button', { name: 'Take me to' }) !== null;

/** Launches at 2027-01-07T22:00Z with an unrounded Sydney fix in storage and no new fix. */
function launchWithStoredFix(fixTime, settings = {}) {
  const value = { lat: -33.8688, lon: 151.2093, fixTime };
  return launchApp({
    scenario: { location: 'failing' },
    settings,
    textsByKey: { 'upyonder:deviceFix': JSON.stringify({ version: 1, value }) },
  });
}

describe('the stored fix', () => {
  test('is 51.5, -0.1 for a current fix of 51.507351, -0.127758', async () => {
    const app = await launchApp({ scenario: { lat: 51.507351, lon: -0.127758 } });
    expect(app.readStoredValue('deviceFix')).toMatchObject({ lat: 51.5, lon: -0.1 });
  });

  test('is 51.5, -0.1 for a last known fix of 51.507351, -0.127758', async () => {
    const fix = { lat: 51.507351, lon: -0.127758, fixTime: '2027-01-07T21:00:00.000Z' };
    const app = await launchApp({
      scenario: { location: 'failing' },
      editServices: ({ location }) =>
        jest.spyOn(location, 'getLastKnownFix').mockResolvedValue(fix),
    });
    expect(app.readStoredValue('deviceFix')).toMatchObject({ lat: 51.5, lon: -0.1 });
  });

  test.each([
    ['device', {}],
    ['manual', MANUAL_PARIS],
  ])(
    'is rounded at launch in %s mode if version 1 stored it unrounded',
    async (_mode, settings) => {
      const fixTime = '2027-01-06T22:00:00.000Z';
      const app = await launchWithStoredFix(fixTime, settings);
      expect(app.readStoredValue('deviceFix')).toEqual({ lat: -33.9, lon: 151.2, fixTime });
    }
  );
});

test('Tonight warns that it uses a 6-day-old fix', async () => {
  const app = await launchWithStoredFix('2027-01-01T22:00:00.000Z');
  await app.pressControl('Tonight');
  expect(screen.getByRole('alert', { name: /^Couldn’t update your location/ })).toBeOnTheScreen();
});

describe('with an 8-day-old fix', () => {
  const FIX_TIME = '2026-12-30T22:00:00.000Z';

  test('a prompt with its coordinates and date replaces the sky', async () => {
    await launchWithStoredFix(FIX_TIME);
    expect(screen.getByText(/33\.9° S, 151\.2° E \(30 Dec 2026/)).toBeOnTheScreen();
    expect(isSkyShown()).toBe(false);
  });

  test('confirming displays the sky', async () => {
    const app = await launchWithStoredFix(FIX_TIME);
    await app.pressControl('Yes, I’m still here');
    expect(isSkyShown()).toBe(true);
  });

  test('a confirmation is still valid after a restart', async () => {
    const app = await launchWithStoredFix(FIX_TIME);
    await app.pressControl('Yes, I’m still here');
    screen.unmount();
    await launchApp({ textsByKey: app.textsByKey, scenario: app.scenario });
    expect(isSkyShown()).toBe(true);
  });

  test('a new fix displays the sky without a confirmation', async () => {
    const app = await launchWithStoredFix(FIX_TIME);
    app.scenario.location = 'granted';
    await app.pressControl('Try again');
    expect(isSkyShown()).toBe(true);
  });
});

describe('the device location switch, with a manual location in use', () => {
  async function pressDeviceSwitch(location) {
    const app = await launchApp({ scenario: { location }, settings: MANUAL_PARIS });
    await app.pressControl('More');
    await app.pressControl(/Settings/);
    await app.pressControl(DEVICE_SWITCH_NAME, 'switch');
    return app;
  }

  test.each([
    ['granted', 'device', true],
    ['denied', 'manual', false],
    ['failing', 'manual', false],
  ])('with location=%s results in locationMode %s', async (location, expectedMode, checked) => {
    const app = await pressDeviceSwitch(location);
    expect(app.readStoredValue('settings').locationMode).toBe(expectedMode);
    expect(screen.getByRole('switch', { name: DEVICE_SWITCH_NAME, checked })).toBeOnTheScreen();
  });

  test.each([
    ['denied', /doesn’t have permission.* Your place stays in use/],
    ['failing', /^Couldn’t find your location.* Your place stays in use/],
  ])('with location=%s displays the reason %s', async (location, expectedMessage) => {
    await pressDeviceSwitch(location);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

test('the device location switch is unchecked in device mode without the permission', async () => {
  const app = await launchApp({ scenario: { location: 'denied' } });
  await app.pressControl('More');
  await app.pressControl(/Settings/);
  expect(screen.getByRole('switch', { name: DEVICE_SWITCH_NAME })).not.toBeChecked();
});
