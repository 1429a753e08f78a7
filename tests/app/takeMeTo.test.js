import { screen } from '@testing-library/react-native';

import { isSuccessShown, JUPITER, launchGuidance } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { computeReferencePose, offsetPose } from '../support/skyReference';

describe('guiding', () => {
  test('the card shows the spoken instruction', async () => {
    await launchGuidance();
    expect(screen.getByText('Up and left')).toBeOnTheScreen();
  });

  test('movement that leaves the instruction unchanged causes no React render', async () => {
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: 30 }));
    app.renderCount = 0;
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: 15 }), 4000);
    expect(app.renderCount).toBe(0);
  });

  test('an aim 2.5° from the target does not succeed in 5 s', async () => {
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: -2.5 }), 5000);
    expect(isSuccessShown()).toBe(false);
  });

  test('the target is drawn although its layer is off', async () => {
    const app = await launchApp({ settings: { showDeepSky: false } });
    await app.pickTarget('Orion Nebula');
    await app.aimAt(computeReferencePose('Betelgeuse'));
    expect(app.findDrawnText('Orion Nebula')).toBeDefined();
  });

  test('altitude −60° shows the hint to raise the phone', async () => {
    const app = await launchGuidance();
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: -60 });
    expect(screen.getByText('Hold your phone up to the sky')).toBeOnTheScreen();
  });
});

test.each([
  ['guiding', 'Jupiter', {}],
  ['belowHorizon', 'Venus', {}],
  ['solarExclusion', 'Mercury', { timeUtc: '2027-01-07T10:00Z' }],
])('in the state %s, the card opens the details of %s', async (_state, name, scenario) => {
  const app = await launchApp({ scenario });
  await app.pickTarget(name);
  await app.pressControl(`Take me to ${name}. Open details`);
  expect(screen.getByLabelText('Open globe')).toBeOnTheScreen();
});

describe('at a chosen time', () => {
  async function showSkyAtVenusRise() {
    const app = await launchApp();
    await app.pickTarget('Venus');
    await app.pressControl('Show the sky then');
    return app;
  }

  test('the card names the time', async () => {
    await showSkyAtVenusRise();
    // Once on the time chip and once on the card.
    expect(screen.getAllByText('8 Jan 2027, 04:15')).toHaveLength(2);
  });

  test('the opening names the time', async () => {
    const app = await showSkyAtVenusRise();
    expect(app.getOutputs('speech').at(-1)).toBe(
      'This is the sky on 8 Jan 2027, 04:15. Venus is low in the southeast. A long way down and left'
    );
  });

  test('Cancel returns to the live sky', async () => {
    const app = await showSkyAtVenusRise();
    await app.pressControl('Cancel');
    expect(screen.getByLabelText('Change time: Now')).toBeOnTheScreen();
  });

  test('Cancel keeps a time that the user chose afterwards', async () => {
    const app = await showSkyAtVenusRise();
    for (const name of [/^Change time/, 'Next day', 'Close']) await app.pressControl(name);
    await app.pressControl('Cancel');
    expect(screen.getByLabelText('Change time: 9 Jan 2027, 04:15')).toBeOnTheScreen();
  });

  test('success stores no Find', async () => {
    const app = await showSkyAtVenusRise();
    await app.aimAt(computeReferencePose('Venus', { timeUtc: '2027-01-08T04:15Z' }), 1500);
    expect(isSuccessShown()).toBe(true);
    expect(app.readStoredValue('finds')).toBeUndefined();
  });

  test('success names the time instead of something to look for', async () => {
    const app = await showSkyAtVenusRise();
    await app.aimAt(computeReferencePose('Venus', { timeUtc: '2027-01-08T04:15Z' }), 1500);
    expect(app.getOutputs('speech').at(-1)).toBe(
      'You found Venus. This is where it is on 8 Jan 2027, 04:15.'
    );
  });

  test('Now returns to the live sky', async () => {
    const app = await showSkyAtVenusRise();
    await app.pressControl('Now');
    expect(screen.getByText(/^Venus is below the horizon/)).toBeOnTheScreen();
  });
});
