import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

import { launchApp } from '../support/app/launchApp';
import {
  denyLocationInFirstRun,
  openLocationForm,
  spyOnPrompts,
  submitCoordinates,
} from '../support/app/location';
import { fetchOrbitsAt } from '../support/app/satellites';
import {
  measureLabelErrorDeg,
  openDetails,
  openTimeSheet,
  readFact,
  scrubHours,
} from '../support/app/sky';
import {
  computeReferencePose,
  measureOffCenterDeg,
  measureScreenAngleDeg,
  offsetPose,
} from '../support/skyReference';

const SIRIUS = computeReferencePose('Sirius');

describe('acceptance check 1', () => {
  async function launchFreshInstall() {
    const app = await launchApp({ scenario: { skipFirstRun: false } });
    await app.completeFirstRun();
    return app;
  }

  test('a fresh install aimed at Sirius labels it within 3° of the center', async () => {
    const app = await launchFreshInstall();
    await app.aimAt(SIRIUS);
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(measureOffCenterDeg(app.findDrawnText('Sirius'))).toBeLessThan(3);
  });

  test('aiming 15° below Sirius puts its label 15° above the center', async () => {
    const app = await launchFreshInstall();
    await app.aimAt(offsetPose(SIRIUS, { altitudeDeg: -15 }));
    const label = app.findDrawnText('Sirius');
    expect(Math.abs(measureOffCenterDeg(label) - 15)).toBeLessThan(3);
    expect(Math.abs(measureScreenAngleDeg(label))).toBeLessThan(1);
  });
});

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

describe('acceptance check 5', () => {
  test('Vega, 25 light-years away, has a light age of 25 years', async () => {
    await openDetails('Vega', { timeUtc: '2027-01-07T18:00Z' });
    expect(readFact('Light age')).toBe('This light left Vega 25 years ago.');
  });
});

describe('acceptance check 7', () => {
  test('at +6 h, Betelgeuse is labelled within 3° of its position in the west', async () => {
    const app = await openTimeSheet();
    await scrubHours(app, 6);
    expect(await measureLabelErrorDeg(app, 'Betelgeuse', '2027-01-08T04:00Z')).toBeLessThan(3);
    expect(app.findDrawnText('W')).toBeDefined();
  });

  test('Now restores the live sky', async () => {
    const app = await openTimeSheet();
    await scrubHours(app, 6);
    await app.pressControl('Now');
    expect(await measureLabelErrorDeg(app, 'Betelgeuse', '2027-01-07T22:00Z')).toBeLessThan(3);
    expect(screen.getByLabelText('Change time: Now')).toBeOnTheScreen();
  });
});

describe('acceptance check 10', () => {
  async function launchOfflineWithOldOrbits() {
    const textsByKey = await fetchOrbitsAt('2027-01-02T12:00Z');
    return launchApp({
      textsByKey,
      scenario: { timeUtc: '2027-01-22T12:00Z', orbitalData: 'failing' },
    });
  }

  test('offline with orbits 20 days old, "Satellite data out of date" is shown', async () => {
    await launchOfflineWithOldOrbits();
    expect(screen.getByText('Satellite data out of date')).toBeOnTheScreen();
  });

  test('offline with orbits 20 days old, the station has no position', async () => {
    const app = await launchOfflineWithOldOrbits();
    await app.pressControl('Take me to');
    await app.typeText('Search by name', 'ISS');
    expect(screen.getByLabelText(/^Space Station\. Satellite data out of date/)).toBeOnTheScreen();
  });
});

describe('acceptance check 12', () => {
  test('night mode mounts the camera tint', async () => {
    const app = await launchApp();
    expect(screen.queryByTestId('camera-tint')).toBeNull();
    await app.pressControl('Night mode', 'switch');
    expect(screen.getByTestId('camera-tint')).toBeOnTheScreen();
  });

  test('night mode hides the navigation bar', async () => {
    const app = await launchApp();
    await app.pressControl('Night mode', 'switch');
    expect(screen.UNSAFE_getByType(NavigationBar).props.hidden).toBe(true);
  });

  test('night mode hides the status bar', async () => {
    const app = await launchApp();
    await app.pressControl('Night mode', 'switch');
    const isHidden =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByType('RNSScreen').props.statusBarHidden
        : screen.UNSAFE_getByType(StatusBar).props.hidden;
    expect(isHidden).toBe(true);
  });
});
