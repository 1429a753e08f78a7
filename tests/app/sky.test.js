import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';
import {
  computeReferencePose,
  measureOffCenterDeg,
  measureScreenAngleDeg,
  offsetPose,
} from '../support/skyReference';

const SIRIUS = computeReferencePose('Sirius');

describe('acceptance check 1', () => {
  async function completeFirstRun() {
    const app = await launchApp({ scenario: { skipFirstRun: false } });
    await app.pressControl('Continue');
    await app.pressControl('Continue');
    await app.pressControl('Open the sky');
    return app;
  }

  test('a fresh install labels a bright star within 3°', async () => {
    const app = await completeFirstRun();
    await app.aimAt(SIRIUS);
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(measureOffCenterDeg(app.findDrawnText('Sirius'))).toBeLessThan(3);
  });

  test('the label follows the star as the phone moves', async () => {
    const app = await completeFirstRun();
    await app.aimAt(offsetPose(SIRIUS, { altitudeDeg: -15 }));
    const label = app.findDrawnText('Sirius');
    expect(Math.abs(measureOffCenterDeg(label) - 15)).toBeLessThan(3);
    expect(Math.abs(measureScreenAngleDeg(label))).toBeLessThan(1);
  });
});
