import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { launchApp } from '../support/app/launchApp';
import {
  expectReferenceOffsets,
  MOONS_TIME_UTC,
  OFFSET_LABEL_PATTERN,
} from '../support/jupiterMoonsReference';
import {
  createGridTexture,
  getDominantChannels,
  measureCoveragePx,
  renderPixels,
} from '../support/skiaPixels';
import { computeReferencePose, SCREEN_CENTER, SCREEN_SIZE } from '../support/skyReference';

const skiaMock = jest.requireMock('@shopify/react-native-skia');

/** Red in the west, which faces the viewer when Jupiter's globe opens, and blue in the east. */
const HEMISPHERE_TEXTURE = createGridTexture([['red', 'blue']]);

const FLY_IN_DURATION_MS = 1500;

/** Half of a line that is longer than the globe's diameter at any zoom. */
const SCAN_RADIUS_PT = 2 * SCREEN_SIZE.width;

beforeEach(() => {
  jest.spyOn(skiaMock, 'useImage').mockImplementation((file) => file && HEMISPHERE_TEXTURE);
});

async function openJupiterSheet(scenarioOverrides) {
  const scenario = { timeUtc: MOONS_TIME_UTC, ...scenarioOverrides };
  const app = await launchApp({ scenario });
  await app.aimAt(computeReferencePose('Jupiter', scenario));
  await app.tapLabel('Jupiter');
  return app;
}

async function openJupiterGlobe(scenarioOverrides) {
  const app = await openJupiterSheet(scenarioOverrides);
  await app.pressControl('Open globe');
  await app.advanceTime(FLY_IN_DURATION_MS);
  return app;
}

function getOffsetLabels() {
  return screen.getAllByLabelText(OFFSET_LABEL_PATTERN).map(({ props }) => props['aria-label']);
}

function getGlobePicture() {
  const globe = screen.getByRole('img', { name: /^Globe of Jupiter/ });
  return globe.findByType('skPicture').props.picture.get();
}

/** Returns the pixels of the horizontal line through the globe's center, at one pixel per pt. */
function renderCenterLine() {
  const [pixels] = renderPixels({ width: 2 * SCAN_RADIUS_PT, height: 1 }, (canvas) => {
    canvas.translate(SCAN_RADIUS_PT - SCREEN_CENTER.x, -SCREEN_CENTER.y);
    canvas.drawPicture(getGlobePicture());
  });
  return pixels;
}

function getCenterHue() {
  return getDominantChannels(renderCenterLine()[SCAN_RADIUS_PT]);
}

function measureDiameterPt() {
  return measureCoveragePx(renderCenterLine());
}

function pinchGlobe(app, scale) {
  return app.performGesture('globe-pinch', [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale },
  ]);
}

function dragGlobe(app, { translationX, velocityX }) {
  return app.performGesture('globe-drag', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX },
  ]);
}

describe('acceptance check 6', () => {
  test("Jupiter's sheet lists the four moons with their offsets", async () => {
    await openJupiterSheet();
    expectReferenceOffsets(getOffsetLabels(), MOONS_TIME_UTC);
  });

  test("Jupiter's globe lists the four moons with their offsets", async () => {
    await openJupiterGlobe();
    expectReferenceOffsets(getOffsetLabels(), MOONS_TIME_UTC);
  });

  test('a pinch zooms the globe by its scale', async () => {
    const app = await openJupiterGlobe();
    const initialDiameterPt = measureDiameterPt();
    await pinchGlobe(app, 2);
    expect(measureDiameterPt() / initialDiameterPt).toBeCloseTo(2);
  });
});

describe('moons', () => {
  test.each([
    [MOONS_TIME_UTC, ['Ganymede is hidden behind Jupiter']],
    [
      '2026-10-30T13:02:00Z',
      ['Io is hard to see in front of Jupiter', 'Callisto is hidden in Jupiter’s shadow'],
    ],
  ])('at %s the notes on hidden moons are %j', async (timeUtc, expectedNotes) => {
    await openJupiterSheet({ timeUtc });
    const notes = screen.queryAllByText(/ is (hidden|hard to see) /);
    expect(notes.map(({ props }) => props.children)).toEqual(expectedNotes);
  });

  test('the globe screen shows them at the chosen time, and names that time', async () => {
    const app = await launchApp({ scenario: { timeUtc: '2027-02-09T01:58:00Z' } });
    await app.pressControl('Change time: Now');
    // The slider's range is 24 hours with the present in the middle, so this is 6 hours earlier.
    await app.moveSlider('Time, 12 hours either way', 6 * 60);
    await app.aimAt(computeReferencePose('Jupiter', { timeUtc: MOONS_TIME_UTC }));
    await app.tapLabel('Jupiter');
    await app.pressControl('Open globe');
    expectReferenceOffsets(getOffsetLabels(), MOONS_TIME_UTC);
    expect(screen.getByText(/8 Feb 2027.*19:58/)).toBeOnTheScreen();
  });
});

describe('globe', () => {
  test('it flies in on opening', async () => {
    const app = await openJupiterSheet();
    await app.pressControl('Open globe');
    const earlyDiameterPt = measureDiameterPt();
    await app.advanceTime(FLY_IN_DURATION_MS);
    expect(earlyDiameterPt).toBeLessThan(measureDiameterPt() / 4);
  });

  test('it opens at full size under Reduce Motion', async () => {
    const app = await openJupiterSheet({ reduceMotion: true });
    await app.pressControl('Open globe');
    expect(measureDiameterPt()).toBeGreaterThan(0.8 * SCREEN_SIZE.width);
  });

  test('a drag to the left turns the eastern hemisphere toward the viewer', async () => {
    const app = await openJupiterGlobe();
    expect(getCenterHue()).toBe('red');
    await dragGlobe(app, { translationX: -150, velocityX: 0 });
    expect(getCenterHue()).toBe('blue');
  });

  test.each([
    [false, 'blue'],
    [true, 'red'],
  ])(
    'with Reduce Motion %s, a fling ends on the %s hemisphere',
    async (reduceMotion, expectedHue) => {
      const app = await openJupiterGlobe({ reduceMotion });
      await dragGlobe(app, { translationX: -10, velocityX: -1500 });
      expect(getCenterHue()).toBe(expectedHue);
    }
  );

  test('it stops drawing once a spin has decayed', async () => {
    const app = await openJupiterGlobe();
    await dragGlobe(app, { translationX: 50, velocityX: 1000 });
    await app.advanceTime(3000);
    const restingPicture = getGlobePicture();
    await app.advanceTime(1000);
    // Jest cannot print a Skia object, so the comparison is made outside `expect`.
    expect(getGlobePicture() === restingPicture).toBe(true);
  });

  test('the fly-in and a drag do not render its React components', async () => {
    const app = await openJupiterSheet();
    await app.pressControl('Open globe');
    // Every render of the viewer calls this hook.
    skiaMock.useImage.mockClear();
    await dragGlobe(app, { translationX: 50, velocityX: 1000 });
    await app.advanceTime(FLY_IN_DURATION_MS);
    expect(skiaMock.useImage).not.toHaveBeenCalled();
  });

  test('Zoom in enlarges it without a pinch', async () => {
    const app = await openJupiterGlobe({ reduceMotion: true });
    const initialDiameterPt = measureDiameterPt();
    await app.pressControl('Zoom in');
    expect(measureDiameterPt()).toBeGreaterThan(1.5 * initialDiameterPt);
  });

  test('a pinch to the maximum zoom leaves only Zoom out enabled', async () => {
    const app = await openJupiterGlobe();
    await pinchGlobe(app, 100);
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  test('a texture that fails to decode shows an error message', async () => {
    const error = new Error('Could not load data');
    skiaMock.useImage.mockImplementation((_file, onError) => {
      setTimeout(() => onError(error));
      return null;
    });
    await openJupiterGlobe();
    expect(screen.getByText('Couldn’t show the globe')).toBeOnTheScreen();
  });
});
