import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';
import { computeReferencePose, measureOffCenterDeg, SCREEN_SIZE } from '../support/skyReference';

const MANUAL_LONDON = { locationMode: 'manual', manualLat: 51.5, manualLon: -0.1 };

async function openLocationForm(app) {
  await app.pressControl('More');
  await app.pressControl(/Settings/);
  await app.pressControl(/Place set by hand/);
}

async function submitCoordinates(app, latText, lonText) {
  await app.typeText('Latitude', latText);
  await app.typeText('Longitude', lonText);
  await app.pressControl('Use this location');
}

function spyOnPrompts({ camera, location }) {
  jest.spyOn(camera, 'requestPermission');
  jest.spyOn(location, 'requestPermission');
}

async function denyLocationInFirstRun(scenario) {
  const app = await launchApp({
    scenario: { ...scenario, skipFirstRun: false, location: 'denied' },
    editServices: spyOnPrompts,
  });
  await app.pressControl('Continue');
  await app.pressControl('Continue');
  return app;
}

describe('acceptance check 2', () => {
  const SYDNEY = { lat: -33.9, lon: 151.2, timeUtc: '2027-01-07T11:00Z' };

  async function enterSydneyInSettings() {
    const app = await denyLocationInFirstRun(SYDNEY);
    await app.pressControl('Skip for now');
    await app.pressControl('Open the sky');
    await openLocationForm(app);
    await submitCoordinates(app, '33.9 S', '151,2');
    await app.pressControl('Back');
    await app.pressControl('Back');
    return app;
  }

  test('the sky is drawn for coordinates entered in Settings', async () => {
    const app = await enterSydneyInSettings();
    await app.aimAt(computeReferencePose('Canopus', SYDNEY));
    expect(measureOffCenterDeg(app.findDrawnText('Canopus'))).toBeLessThan(3);
  });

  test('the location prompt does not repeat, even after a restart', async () => {
    const { services, textsByKey } = await enterSydneyInSettings();
    screen.unmount();
    const restarted = await launchApp({
      textsByKey,
      scenario: { location: 'denied' },
      editServices: spyOnPrompts,
    });
    expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
    expect(restarted.services.location.requestPermission).not.toHaveBeenCalled();
  });
});

describe('the first run', () => {
  test('requests each permission only on its step’s Continue', async () => {
    const app = await launchApp({ scenario: { skipFirstRun: false }, editServices: spyOnPrompts });
    const countPrompts = () =>
      ['camera', 'location'].map((name) => app.services[name].requestPermission.mock.calls.length);
    expect(countPrompts()).toEqual([0, 0]);
    await app.pressControl('Continue');
    expect(countPrompts()).toEqual([1, 0]);
    await app.pressControl('Continue');
    expect(countPrompts()).toEqual([1, 1]);
  });

  test('stores a world-grid tap after the location permission is denied', async () => {
    const app = await denyLocationInFirstRun();
    await app.tapAt('world-grid-tap', { x: SCREEN_SIZE.width / 4, y: SCREEN_SIZE.height / 4 });
    await app.pressControl('Use this location');
    expect(app.readStoredValue('settings')).toMatchObject({
      locationMode: 'manual',
      manualLat: 45,
      manualLon: -90,
    });
  });

  test('displays the Cloud forecast switch as checked', async () => {
    const app = await denyLocationInFirstRun();
    await app.pressControl('Skip for now');
    expect(screen.getByRole('switch', { name: /Cloud forecast/ })).toBeChecked();
  });
});

describe('without a fix', () => {
  const scenario = { location: 'failing' };

  test('the failure message replaces the sky', async () => {
    await launchApp({ scenario });
    expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
    expect(globalThis.drawnTexts).toEqual([]);
  });

  test('0, 0 is accepted when it is typed', async () => {
    const app = await launchApp({ scenario: { ...scenario, lat: 0, lon: 0 } });
    await app.pressControl('Enter a place by hand');
    await submitCoordinates(app, '0', '0');
    await app.aimAt(computeReferencePose('Canopus', app.scenario));
    expect(measureOffCenterDeg(app.findDrawnText('Canopus'))).toBeLessThan(3);
  });

  test('Try again draws the sky once a fix arrives', async () => {
    const app = await launchApp({ scenario });
    app.scenario.location = 'granted';
    await app.pressControl('Try again');
    await app.advanceTime(300);
    expect(app.findDrawnText('Rigel')).toBeDefined();
  });

  test('the stored fix is used, with a banner', async () => {
    const { textsByKey } = await launchApp();
    screen.unmount();
    const app = await launchApp({ textsByKey, scenario });
    expect(screen.getByText(/Couldn’t update your location/)).toBeOnTheScreen();
    expect(app.findDrawnText('Rigel')).toBeDefined();
  });
});

test('the stored fix is not used after the permission is revoked', async () => {
  const { textsByKey } = await launchApp();
  screen.unmount();
  await launchApp({ textsByKey, scenario: { location: 'denied' } });
  expect(screen.getByText('Where are you?')).toBeOnTheScreen();
});

describe('the location form', () => {
  test.each([
    ['', 'Enter a latitude.'],
    ['51 30 26s', /could mean seconds or south/],
    ['12abc', /^That isn’t a number of degrees/],
    ['91', 'Latitude must be between −90 and 90.'],
  ])('rejects latitude "%s" with the message %s', async (latText, expectedMessage) => {
    const app = await launchApp({ settings: MANUAL_LONDON });
    await openLocationForm(app);
    await submitCoordinates(app, latText, '10');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(latText);
    expect(app.readStoredValue('settings')).toMatchObject(MANUAL_LONDON);
  });

  test.each(['Latitude', 'Longitude'])(
    'fills both fields from a pair pasted in %s',
    async (label) => {
      const app = await launchApp({ settings: MANUAL_LONDON });
      await openLocationForm(app);
      await app.typeText(label, '-33.8688, 151.2093');
      expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-33.8688');
      expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('151.2093');
    }
  );

  test('saves a pair that is typed in Latitude one character at a time', async () => {
    const app = await launchApp();
    await openLocationForm(app);
    for (const character of '48.85, 2.35') {
      await app.typeText('Latitude', screen.getByLabelText('Latitude').props.value + character);
    }
    await app.pressControl('Use this location');
    expect(app.readStoredValue('settings')).toMatchObject({ manualLat: 48.85, manualLon: 2.35 });
  });

  test('keeps typed text after Back, then Cancel', async () => {
    const app = await launchApp();
    await openLocationForm(app);
    await app.typeText('Latitude', '48');
    await app.pressControl('Back');
    await app.pressControl('Cancel');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48');
  });
});

test('times name the device’s zone at a remote manual location', async () => {
  const app = await launchApp({
    scenario: { lat: 34.1, lon: -118.2, timeUtc: '2023-08-19T08:00Z' },
    settings: { locationMode: 'manual', manualLat: 34.1, manualLon: -118.2 },
  });
  await app.aimAt({ altitudeDeg: 21.7, azimuthDeg: 85.9 });
  await app.tapLabel('Jupiter');
  expect(screen.getAllByText(/\d\d:\d\d BST$/)).toHaveLength(2);
});
