import { launchApp } from './launchApp';

/** Navigates from the Sky screen to the location form. */
export async function openLocationForm(app) {
  await app.pressControl('More');
  await app.pressControl(/Settings/);
  await app.pressControl(/Place set by hand/);
}

/** Fills in and submits the location form. */
export async function submitCoordinates(app, latText, lonText) {
  await app.typeText('Latitude', latText);
  await app.typeText('Longitude', lonText);
  await app.pressControl('Use this location');
}

/** An `editServices` option that spies on both `requestPermission` methods. */
export function spyOnPrompts({ camera, location }) {
  jest.spyOn(camera, 'requestPermission');
  jest.spyOn(location, 'requestPermission');
}

/** Launches a fresh install, and stops at the form that follows a denied location permission. */
export async function denyLocationInFirstRun(scenario) {
  const app = await launchApp({
    scenario: { ...scenario, skipFirstRun: false, location: 'denied' },
    editServices: spyOnPrompts,
  });
  await app.pressControl('Continue');
  await app.pressControl('Continue');
  return app;
}
