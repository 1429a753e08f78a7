import { screen } from '@testing-library/react-native';
import { Observer, SearchRiseSet } from 'astronomy-engine';

import {
  DISTANCE_LABEL,
  findJupiter,
  isSuccessShown,
  JUPITER,
  launchGuidance,
  OPENING,
} from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { computeReferencePose, measureScreenAngleDeg, offsetPose } from '../support/skyReference';

describe('acceptance check 3', () => {
  test.each([
    ['left', { azimuthDeg: 30 }, -84],
    ['right', { azimuthDeg: -30 }, 84],
    ['up', { altitudeDeg: -44 }, 0],
  ])('the arrow points %s, toward Jupiter', async (_side, offset, expectedAngleDeg) => {
    // At altitude h and azimuth offset Δ, the great circle rises by atan(sin h · tan(Δ/2)) = 6°.
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, offset));
    expect(
      Math.abs(measureScreenAngleDeg(app.findDrawnText(DISTANCE_LABEL)) - expectedAngleDeg)
    ).toBeLessThan(4);
  });

  test('an aim 50° from Jupiter labels the arrow "50°"', async () => {
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: 50 }));
    expect(app.findDrawnText(DISTANCE_LABEL).text).toBe('50°');
  });

  test('the opening is followed by a direction every 3 s', async () => {
    const app = await launchGuidance();
    await app.advanceTime(8200);
    expect(app.getOutputs('speech')).toEqual([OPENING, 'Up and left', 'Up and left']);
  });

  test('centering Jupiter for 1 s shows the success moment', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 900);
    expect(isSuccessShown()).toBe(false);
    await app.advanceTime(400);
    expect(isSuccessShown()).toBe(true);
  });

  test('centering Jupiter for 1 s stores a Find', async () => {
    const app = await findJupiter();
    expect(app.readStoredValue('finds')).toEqual([
      {
        id: expect.any(String),
        objectId: 'jupiter',
        name: 'Jupiter',
        foundAt: expect.stringMatching(/^2027-01-07T22:00/),
      },
    ]);
  });
});

describe('acceptance check 4', () => {
  test('a planet below the horizon shows its rise time', async () => {
    const app = await launchApp();
    await app.pickTarget('Venus');
    const message = screen.getByText(/^Venus is below the horizon/).props.children;
    const [, clockTime] = /rises in the southeast, at (\d\d:\d\d)/.exec(message);
    const expectedRise = SearchRiseSet(
      'Venus',
      new Observer(51.5, -0.1, 0),
      1,
      new Date(app.scenario.timeUtc),
      1
    );
    expect(Math.abs(Date.parse(`2027-01-08T${clockTime}Z`) - expectedRise.date)).toBeLessThan(
      65000
    );
  });

  test('a planet below the horizon starts no guidance', async () => {
    const app = await launchApp();
    await app.pickTarget('Venus');
    expect(app.findDrawnText(DISTANCE_LABEL)).toBeUndefined();
    await app.aimAt(computeReferencePose('Venus'), 4000);
    expect(app.getOutputs('speech')).toEqual([
      expect.stringMatching(/^Venus is below the horizon/),
    ]);
    expect(isSuccessShown()).toBe(false);
  });
});
