import { screen } from '@testing-library/react-native';
import { Observer, SearchRiseSet } from 'astronomy-engine';

import { isSuccessShown, JUPITER, launchGuidance } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { computeReferencePose, measureScreenAngleDeg, offsetPose } from '../support/skyReference';

const DISTANCE_LABEL = /^\d+°$/;
const SUCCESS_LINE = 'The brightest light near where you’re pointing.';

describe('acceptance check 3', () => {
  test.each([
    ['left', { azimuthDeg: 30 }, -84],
    ['right', { azimuthDeg: -30 }, 84],
    ['up', { altitudeDeg: -44 }, 0],
  ])('the arrow points %s, toward Jupiter', async (_side, offset, expectedAngleDeg) => {
    // Along a parallel of altitude h, the great circle starts atan(sin h · tan(Δ/2)) = 6° above
    // level.
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, offset));
    expect(
      Math.abs(measureScreenAngleDeg(app.findDrawnText(DISTANCE_LABEL)) - expectedAngleDeg)
    ).toBeLessThan(4);
  });

  test('the arrow carries the angular distance', async () => {
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: 50 }));
    expect(app.findDrawnText(DISTANCE_LABEL).text).toBe('50°');
  });

  test('a direction is spoken at once and then every 3 s', async () => {
    const app = await launchGuidance();
    expect(app.getOutputs('speech')).toEqual(['Up and left']);
    await app.advanceTime(6200);
    expect(app.getOutputs('speech')).toEqual(['Up and left', 'Up and left', 'Up and left']);
  });

  test('centering Jupiter for 1 s shows the success moment and stores a Find', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 900);
    expect(isSuccessShown()).toBe(false);
    await app.advanceTime(400);
    expect(isSuccessShown()).toBe(true);
    expect(app.readStoredValue('finds')).toEqual([
      {
        id: expect.any(String),
        objectId: 'jupiter',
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

describe('the target list', () => {
  test('rows say where an object is or when it rises, and what it needs', async () => {
    const app = await launchApp();
    await app.pressControl('Take me to');
    expect(screen.getByLabelText('Jupiter. Low in the east. Naked eye')).toBeOnTheScreen();
    await app.typeText('Search by name', 'voyager');
    expect(
      screen.getByLabelText(/^Voyager 1\. Rises at 0\d:\d\d\. Not visible$/)
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Voyager 2. Never rises here. Not visible')).toBeOnTheScreen();
  });

  test('a query without a match suggests what to try', async () => {
    const app = await launchApp();
    await app.pressControl('Take me to');
    await app.typeText('Search by name', '(*[qqq');
    expect(screen.getByText('Nothing by that name')).toBeOnTheScreen();
  });
});

describe('guiding', () => {
  test('the card shows the spoken words', async () => {
    await launchGuidance();
    expect(screen.getByText('Up and left')).toBeOnTheScreen();
  });

  test('movement that leaves the words unchanged causes no React render', async () => {
    const app = await launchGuidance();
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: 30 }));
    app.renderCount = 0;
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: 15 }), 4000);
    expect(app.renderCount).toBe(0);
  });

  test('an aim 2.5° from the target never finds it', async () => {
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

  test('a screen reader receives the directions in place of the voice', async () => {
    const app = await launchGuidance({ scenario: { screenReader: true } });
    expect(app.getOutputs('announcement')).toEqual(['Up and left']);
    expect(app.getOutputs('speech')).toEqual([]);
  });
});

describe('success', () => {
  test('speaks the name and what to look for, with one haptic', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 6000);
    expect(app.getOutputs('speech').slice(1)).toEqual([
      'Hold still',
      `You found Jupiter. ${SUCCESS_LINE}`,
    ]);
    expect(app.getOutputs('haptic')).toHaveLength(1);
  });

  test('keeps its line until it is dismissed', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 8000);
    expect(screen.getByText(SUCCESS_LINE)).toBeOnTheScreen();
    await app.pressControl('Done');
    expect(screen.queryByText(SUCCESS_LINE)).toBeNull();
  });

  test('appears in the Finds history', async () => {
    const app = await launchGuidance();
    await app.aimAt(JUPITER, 1500);
    await app.pressControl('More');
    await app.pressControl(/Finds/);
    expect(screen.getByText('7 Jan 2027, 22:00')).toBeOnTheScreen();
  });
});

describe('at a chosen time', () => {
  async function showSkyAtVenusRise() {
    const app = await launchApp();
    await app.pickTarget('Venus');
    await app.pressControl('Show the sky then');
    return app;
  }

  test('guidance runs and the card names the time', async () => {
    const app = await showSkyAtVenusRise();
    // Once on the time chip and once on the card.
    expect(screen.getAllByText('8 Jan 2027, 04:15')).toHaveLength(2);
    expect(app.findDrawnText(DISTANCE_LABEL)).toBeDefined();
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
