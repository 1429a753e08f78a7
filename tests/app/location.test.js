import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';
import {
  denyLocationInFirstRun,
  openLocationForm,
  spyOnPrompts,
  submitCoordinates,
} from '../support/app/location';
import { computeReferencePose, measureOffCenterDeg, SCREEN_SIZE } from '../support/skyReference';

const MANUAL_LONDON = { locationMode: 'manual', manualLat: 51.5, manualLon: -0.1 };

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
