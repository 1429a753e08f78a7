import { screen } from '@testing-library/react-native';

import { DISTANCE_LABEL, findJupiter, isSuccessShown, JUPITER } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { computeReferencePose } from '../support/skyReference';

const SUCCESS_LINE = 'The brightest light near where you’re pointing.';

test('success speaks the name with what to look for', async () => {
  const app = await findJupiter();
  expect(app.getOutputs('speech').at(-1)).toBe(`You found Jupiter. ${SUCCESS_LINE}`);
});

test.each(['haptic', 'chime'])('success plays one %s', async (outputType) => {
  const app = await findJupiter();
  await app.advanceTime(1500);
  expect(app.getOutputs(outputType)).toHaveLength(1);
});

describe('the success card', () => {
  test('remains after the 3 s of the state "found"', async () => {
    const app = await findJupiter();
    await app.advanceTime(4000);
    expect(screen.getByText(SUCCESS_LINE)).toBeOnTheScreen();
  });

  test('closes on Done', async () => {
    const app = await findJupiter();
    await app.pressControl('Done');
    expect(isSuccessShown()).toBe(false);
  });

  test('gives the light time of Jupiter', async () => {
    await findJupiter();
    // Astronomy Engine gives a distance of 4.58 au, which is 38.1 light-minutes.
    expect(screen.getByText(/^Its light left 38 minutes ago/)).toBeOnTheScreen();
  });

  test('opens the globe of a planet on Look closer', async () => {
    const app = await findJupiter();
    await app.pressControl('Look closer');
    expect(screen.getByLabelText('Zoom in')).toBeOnTheScreen();
  });

  test('opens the details of a star on Look closer', async () => {
    const app = await launchApp();
    await app.pickTarget('Sirius');
    await app.aimAt(computeReferencePose('Sirius'), 1400);
    await app.pressControl('Look closer');
    expect(screen.getByText('Magnitude')).toBeOnTheScreen();
  });
});

describe('after success, with the phone pointed at the ground', () => {
  async function lowerPhone() {
    const app = await findJupiter();
    await app.aimAt({ ...JUPITER, altitudeDeg: -60 });
    return app;
  }

  test('the arrow returns', async () => {
    const app = await lowerPhone();
    expect(app.findDrawnText(DISTANCE_LABEL).text).toBe('82°');
  });

  test('the line gives a compass direction instead of the aim', async () => {
    await lowerPhone();
    expect(screen.getByText(/^The brightest light .*low in the east\.$/)).toBeOnTheScreen();
  });

  test('Guide me leads to a second success without a second Find', async () => {
    const app = await lowerPhone();
    await app.pressControl('Guide me');
    await app.aimAt(JUPITER, 1400);
    expect(app.getOutputs('haptic')).toHaveLength(2);
    expect(app.readStoredValue('finds')).toHaveLength(1);
  });
});

test('a second success at a chosen time is not reported as saved', async () => {
  const app = await findJupiter();
  for (const name of [/^Change time/, 'Next day', 'Close']) await app.pressControl(name);
  await app.advanceTime(1200);
  expect(screen.getByText('Only live finds are saved')).toBeOnTheScreen();
});

describe('with full storage', () => {
  test('the success card reports the unsaved Find', async () => {
    await findJupiter({ scenario: { storage: 'full' } });
    expect(screen.getByText('Couldn’t save this find')).toBeOnTheScreen();
  });

  test('Try again stores the Find once after space is freed', async () => {
    const app = await findJupiter({ scenario: { storage: 'full' } });
    app.scenario.storage = 'working';
    await app.pressControl('Try again');
    expect(app.readStoredValue('finds')).toHaveLength(1);
  });
});
