import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';
import { computeReferencePose } from '../support/skyReference';

describe('after a tap on the second Continue of the first run', () => {
  async function tapSecondContinue() {
    const app = await launchApp({ scenario: { skipFirstRun: false } });
    await app.pressControl('Continue');
    await app.tapControl('Continue', { pageX: 200, pageY: 700 });
    return app;
  }

  const hasCompletedFirstRun = (app) => app.readStoredValue('settings').hasCompletedFirstRun;

  test('ignores a tap 15 pt away and 150 ms later', async () => {
    const app = await tapSecondContinue();
    await app.tapControl('Open the sky', { pageX: 215, pageY: 700 });
    expect(hasCompletedFirstRun(app)).toBe(false);
  });

  test('accepts a tap 44 pt away and 150 ms later', async () => {
    const app = await tapSecondContinue();
    await app.tapControl('Open the sky', { pageX: 244, pageY: 700 });
    expect(hasCompletedFirstRun(app)).toBe(true);
  });

  test('accepts a tap at the same position 450 ms later', async () => {
    const app = await tapSecondContinue();
    await app.advanceTime(300);
    await app.tapControl('Open the sky', { pageX: 200, pageY: 700 });
    expect(hasCompletedFirstRun(app)).toBe(true);
  });

  test('accepts a screen-reader activation 150 ms later', async () => {
    const app = await tapSecondContinue();
    await app.pressControl('Open the sky');
    expect(hasCompletedFirstRun(app)).toBe(true);
  });
});

test('a double tap on Recommend opens one share sheet', async () => {
  const app = await launchApp();
  await app.pressControl('More');
  await app.doubleTapControl(/Recommend/);
  expect(app.getOutputs('share')).toHaveLength(1);
});

test('a double tap on the Next day stepper moves from day 7 to day 9', async () => {
  const app = await launchApp();
  await app.pressControl('Change time: Now');
  await app.doubleTapControl('Next day');
  expect(screen.getByRole('button', { name: /^Change day.* 9$/ })).toBeOnTheScreen();
});

test('a double tap on Close does not select the label behind the sheet', async () => {
  const app = await launchApp();
  await app.aimAt(computeReferencePose('Sirius'));
  await app.tapLabel('Sirius');
  await app.advanceTime(300);
  const { x, y } = app.findDrawnText('Sirius');
  await app.tapControl('Close', { pageX: x, pageY: y });
  await app.tapAt('sky-tap', { x, y });
  expect(screen.queryByRole('heading', { name: 'Sirius' })).toBeNull();
});
