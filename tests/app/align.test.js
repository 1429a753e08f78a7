import { screen } from '@testing-library/react-native';

import {
  confirmAlignmentAt,
  findJupiter,
  isSuccessShown,
  JUPITER,
  launchGuidance,
} from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { measureHorizontalErrorDeg } from '../support/app/sky';
import { computeReferencePose, offsetPose } from '../support/skyReference';

describe('on the Moon, with a 20° compass bias', () => {
  const scenario = { timeUtc: '2027-01-17T22:00Z', compassBiasDeg: 20 };
  const MOON = computeReferencePose('Moon', scenario);
  const SIRIUS = computeReferencePose('Sirius', scenario);

  async function alignFromMore(pose) {
    const app = await launchApp({ scenario });
    for (const name of ['More', /^Align/]) await app.pressControl(name);
    await confirmAlignmentAt(app, pose);
    return app;
  }

  test('leaves an error under 0.5° for Sirius', async () => {
    const app = await alignFromMore(MOON);
    await app.aimAt(SIRIUS);
    expect(measureHorizontalErrorDeg(app, 'Sirius')).toBeLessThan(0.5);
  });

  test('reports a shift of 20°', async () => {
    await alignFromMore(MOON);
    expect(screen.getByText('Aligned. The sky is shifted by 20.0°.')).toBeOnTheScreen();
  });

  test('Reset restores the bias', async () => {
    const app = await alignFromMore(MOON);
    for (const name of ['More', /^Align/, 'Reset']) await app.pressControl(name);
    await app.aimAt(offsetPose(SIRIUS, { azimuthDeg: -20 }));
    expect(measureHorizontalErrorDeg(app, 'Sirius')).toBeLessThan(0.5);
  });

  test('rejects an alignment with an 8° altitude error', async () => {
    await alignFromMore(offsetPose(MOON, { altitudeDeg: -8 }));
    expect(screen.getByText(/^That’s not the Moon, so nothing changed/)).toBeOnTheScreen();
  });
});

test('Align speaks the direction to its reference', async () => {
  const app = await launchGuidance();
  await app.pressControl('Align');
  expect(app.getOutputs('speech').at(-1)).toBe(
    'To align, first find Jupiter, low in the east. Up and left'
  );
});

describe('after finding Jupiter with a 10° compass bias', () => {
  const options = { scenario: { compassBiasDeg: 10 } };

  async function pressNotThere() {
    const app = await findJupiter(options);
    await app.pressControl('Not there?');
    return app;
  }

  test('"Not there?" hides the drawn sky', async () => {
    const app = await pressNotThere();
    expect(app.findDrawnText(/./)).toBeUndefined();
  });

  test('a double tap on "Not there?" does not confirm', async () => {
    const app = await findJupiter(options);
    await app.doubleTapControl('Not there?', 'It’s in the ring');
    expect(screen.getByText(/^Find the brightest light/)).toBeOnTheScreen();
  });

  test('a confirmation on the drawn Jupiter asks whether a real light is there', async () => {
    const app = await pressNotThere();
    await app.pressControl('It’s in the ring');
    expect(screen.getByText(/Is a real light in the ring\?$/)).toBeOnTheScreen();
  });

  test('a double tap 30° from Jupiter does not apply the shift', async () => {
    const app = await pressNotThere();
    await app.aimAt(offsetPose(JUPITER, { azimuthDeg: -40 }));
    await app.doubleTapControl('It’s in the ring', 'Yes, it is');
    expect(screen.getByText(/^That’s an unusually large shift/)).toBeOnTheScreen();
  });

  test('rejects a confirmation on Sirius, which is as high as Jupiter', async () => {
    const app = await pressNotThere();
    await app.aimAt(computeReferencePose('Sirius'));
    await app.pressControl('It’s in the ring');
    expect(screen.getByText(/^That’s not Jupiter, so nothing changed/)).toBeOnTheScreen();
  });

  test('aligning on the real Jupiter gives a second success without a second Find', async () => {
    const app = await pressNotThere();
    await app.aimAt(JUPITER);
    await app.pressControl('It’s in the ring');
    await app.advanceTime(1200);
    expect(app.getOutputs('haptic')).toHaveLength(2);
    expect(app.readStoredValue('finds')).toHaveLength(1);
  });

  test('closing Align restores the success card', async () => {
    const app = await pressNotThere();
    await app.pressControl('Close');
    expect(isSuccessShown()).toBe(true);
  });
});
