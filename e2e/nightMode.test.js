import { openApp } from './support/openApp';
import { expectOnlyRedPixels, measureMaxChannels } from './support/pixels';
import { computeReferencePose } from '../tests/support/skyReference';

/** `camera: 'denied'` removes the preview, whose tint passes some green and blue. */
const openNightApp = (scenario) => openApp({ nightMode: true, camera: 'denied', ...scenario });

/** Presses each of `controlNames`, with `expectOnlyRedPixels` first and after each press. */
async function expectRedAfterEachPress(app, controlNames) {
  await expectOnlyRedPixels(app.page);
  for (const name of controlNames) {
    await app.pressControl(name);
    await expectOnlyRedPixels(app.page);
  }
}

describe('acceptance check 12', () => {
  test.each([
    [
      'the first run',
      { skipFirstRun: false, location: 'denied' },
      ['Continue', 'Continue', 'Use this location', 'Skip for now', 'Open the sky'],
    ],
    ['the locked screen', { purchase: 'failing' }, ['Unlock']],
    ['Brighten and the time sheet', {}, ['Brighten', /^Change time/, 'Next day', /^Change year/]],
    [
      'the target list, guidance and Align',
      {},
      ['Take me to', /^Jupiter\./, 'Align', 'I see it', 'It’s in the ring'],
    ],
    [
      'More, Finds, Help, Settings and Location',
      {},
      ['More', 'Finds', 'Back', 'Help', 'Back', 'Settings', /Place set by hand/],
    ],
  ])('%s: every pixel is red', async (_name, scenario, controlNames) => {
    await expectRedAfterEachPress(await openNightApp(scenario), controlNames);
  });

  test('the detail sheet has only red pixels', async () => {
    const app = await openNightApp();
    await app.tapLabel('Rigel');
    await app.readText('Light age');
    await expectOnlyRedPixels(app.page);
  });

  test('the success moment and its Find have only red pixels', async () => {
    const app = await openNightApp();
    await app.pickTarget('Jupiter');
    await app.aimAt(computeReferencePose('Jupiter'));
    await app.readText('Saved to Finds');
    await expectRedAfterEachPress(app, ['More', 'Finds']);
  });

  test('typed text and a dialog have only red pixels', async () => {
    const app = await openNightApp({ location: 'denied' });
    await app.pressControl('Enter a place by hand');
    await app.typeText('Latitude', '12');
    await expectRedAfterEachPress(app, ['Back']);
  });

  test('Highlights has only red pixels at both scroll ends', async () => {
    const app = await openApp({ nightMode: true, timeUtc: '2027-01-03T22:00:00Z' });
    await app.pressControl('Tonight');
    await app.readText('Quadrantids meteor shower');
    await expectOnlyRedPixels(app.page);
    await app.page.getByText('Never look at the Sun').scrollIntoViewIfNeeded();
    await expectOnlyRedPixels(app.page);
  });

  test('Forecast has only red pixels', async () => {
    const app = await openApp({ nightMode: true });
    await app.pressControl('Tonight');
    await app.pressControl(/^Cloud forecast/);
    await app.readText('Based on data from MET Norway');
    await expectOnlyRedPixels(app.page);
  });

  test('the camera tint passes at most a quarter of the blue', async () => {
    // The simulated camera shows Rigel as a white light.
    const CAMERA_IMAGE_MAX_BLUE = 0xff;
    const app = await openApp({ nightMode: true });
    await app.waitForDrawnText('Rigel');
    const { blue } = await measureMaxChannels(app.page);
    expect(blue).toBeGreaterThan(0);
    expect(blue).toBeLessThanOrEqual(CAMERA_IMAGE_MAX_BLUE / 4);
  });
});
