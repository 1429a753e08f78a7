import { openApp } from './support/openApp';
import { computeReferencePose, measureOffCenterDeg } from '../tests/support/skyReference';

async function measureLabelErrorDeg(app, name, scenario) {
  await app.aimAt(computeReferencePose(name, scenario));
  return measureOffCenterDeg(await app.waitForDrawnText(name));
}

describe('acceptance check 2', () => {
  test('after a restart, coordinates from Settings label Canopus within 3°', async () => {
    const sydney = { timeUtc: '2027-01-07T11:00Z', lat: -33.9, lon: 151.2 };
    const app = await openApp({ ...sydney, skipFirstRun: false, location: 'denied' });
    for (const name of [
      'Continue',
      'Continue',
      'Skip for now',
      'Open the sky',
      'More',
      'Settings',
      /Place set by hand/,
    ]) {
      await app.pressControl(name);
    }
    await app.typeText('Latitude', '−33,9');
    await app.typeText('Longitude', '151.2 E');
    await app.pressControl('Use this location');
    await app.readText('33.9° S, 151.2° E');
    await app.restartApp();
    expect(await measureLabelErrorDeg(app, 'Canopus', sydney)).toBeLessThan(3);
  });
});

describe('acceptance check 5', () => {
  test('a tap on Vega shows a light age of 25 years', async () => {
    const scenario = { timeUtc: '2027-01-07T18:00Z' };
    const app = await openApp(scenario);
    await app.aimAt(computeReferencePose('Vega', scenario));
    await app.tapLabel('Vega');
    expect(await app.readText(/years ago/)).toBe('This light left Vega 25 years ago.');
  });
});

describe('acceptance check 7', () => {
  /** Drags the slider from its center to three quarters of its length, and does not release it. */
  async function dragToPlusSixHours(app) {
    await app.pressControl('Change time: Now');
    const { x, y, width, height } = await app.page.getByRole('slider').boundingBox();
    await app.page.mouse.move(x + width / 2, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 0.75 * width, y + height / 2, { steps: 6 });
  }

  test('during a drag to +6 h, Betelgeuse is labelled within 3° of its position then', async () => {
    const app = await openApp();
    await dragToPlusSixHours(app);
    // A pixel of the slider is 4 minutes, so the expected position is that of the displayed time.
    const timeUtc = `${await app.readText(/^8 Jan 2027, 0[34]:/)} UTC`;
    expect(await measureLabelErrorDeg(app, 'Betelgeuse', { timeUtc })).toBeLessThan(3);
  });

  test('Now restores the live sky', async () => {
    const app = await openApp();
    await dragToPlusSixHours(app);
    await app.page.mouse.up();
    await app.readText('8 Jan 2027');
    await app.pressControl('Now');
    expect(await measureLabelErrorDeg(app, 'Betelgeuse')).toBeLessThan(3);
  });
});

describe('a device in Europe/Zurich with the manual location Los Angeles', () => {
  async function openAimedAtJupiter() {
    const app = await openApp(
      { timeUtc: '2023-08-19T08:00Z', lat: 34.1, lon: -118.2, location: 'denied' },
      { timezoneId: 'Europe/Zurich' }
    );
    await app.pressControl('Enter a place by hand');
    await app.typeText('Latitude', '34.1');
    await app.typeText('Longitude', '-118.2');
    await app.pressControl('Use this location');
    await app.aimAt({ altitudeDeg: 21.7, azimuthDeg: 85.9 });
    return app;
  }

  test('labels Jupiter within 3° of altitude 21.7°, azimuth 85.9°', async () => {
    const app = await openAimedAtJupiter();
    expect(measureOffCenterDeg(await app.waitForDrawnText('Jupiter'))).toBeLessThan(3);
  });

  test("suffixes the times in Jupiter's details with CEST", async () => {
    const app = await openAimedAtJupiter();
    await app.tapLabel('Jupiter');
    expect(await app.readText(/\d\d:\d\d/)).toMatch(/CEST$/);
  });
});

test('with Sirius 15 pt above the Brighten button, its label is above Sirius', async () => {
  const app = await openApp();
  const button = await app.page.getByRole('button', { name: 'Brighten' }).boundingBox();
  // This pose projects Sirius to (356, 669).
  await app.aimAt({ azimuthDeg: 141.2, altitudeDeg: 40.3 });
  const label = await app.waitForDrawnText('Sirius');
  expect(label.x).toBeGreaterThan(button.x);
  expect(label.y).toBeLessThan(button.y - 15);
});
