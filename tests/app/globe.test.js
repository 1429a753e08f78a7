import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  FLY_IN_DURATION_MS,
  getGlobePicture,
  getOffsetLabels,
  measureDiameterPt,
  mockGlobeTexture,
  openJupiterGlobe,
  openJupiterSheet,
  pinchGlobe,
  renderCenterLine,
  SCAN_RADIUS_PT,
} from '../support/app/globe';
import { launchApp } from '../support/app/launchApp';
import { scrubHours } from '../support/app/sky';
import { expectReferenceOffsets, MOONS_TIME_UTC } from '../support/jupiterMoonsReference';
import { getDominantChannels } from '../support/skiaPixels';
import { computeReferencePose, SCREEN_SIZE } from '../support/skyReference';

const skiaMock = jest.requireMock('@shopify/react-native-skia');

beforeEach(mockGlobeTexture);

function getCenterHue() {
  return getDominantChannels(renderCenterLine()[SCAN_RADIUS_PT]);
}

function dragGlobe(app, { translationX, velocityX }) {
  return app.performGesture('globe-drag', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX },
  ]);
}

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

  async function openGlobeAtChosenTime() {
    const app = await launchApp({ scenario: { timeUtc: '2027-02-09T01:58:00Z' } });
    await app.pressControl('Change time: Now');
    await scrubHours(app, -6);
    await app.aimAt(computeReferencePose('Jupiter', { timeUtc: MOONS_TIME_UTC }));
    await app.tapLabel('Jupiter');
    await app.pressControl('Open globe');
  }

  test('the globe screen lists the offsets for the chosen time', async () => {
    await openGlobeAtChosenTime();
    expectReferenceOffsets(getOffsetLabels(), MOONS_TIME_UTC);
  });

  test('the globe screen displays the chosen time', async () => {
    await openGlobeAtChosenTime();
    expect(screen.getByText(/8 Feb 2027.*19:58/)).toBeOnTheScreen();
  });
});

describe('globe', () => {
  test('the fly-in enlarges the diameter more than 4 times', async () => {
    const app = await openJupiterSheet();
    await app.pressControl('Open globe');
    const earlyDiameterPt = measureDiameterPt();
    await app.advanceTime(FLY_IN_DURATION_MS);
    expect(earlyDiameterPt).toBeLessThan(measureDiameterPt() / 4);
  });

  test('Reduce Motion skips the fly-in', async () => {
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

  test('no picture is recorded 3 s after a fling', async () => {
    const app = await openJupiterGlobe();
    await dragGlobe(app, { translationX: 50, velocityX: 1000 });
    await app.advanceTime(3000);
    const restingPicture = getGlobePicture();
    await app.advanceTime(1000);
    // Jest cannot print a Skia object, so the comparison is made outside `expect`.
    expect(getGlobePicture() === restingPicture).toBe(true);
  });

  test('a drag during the fly-in causes no React render', async () => {
    const app = await openJupiterSheet();
    await app.pressControl('Open globe');
    // Every render of `GlobeViewer` calls `useImage`.
    skiaMock.useImage.mockClear();
    await dragGlobe(app, { translationX: 50, velocityX: 1000 });
    await app.advanceTime(FLY_IN_DURATION_MS);
    expect(skiaMock.useImage).not.toHaveBeenCalled();
  });

  test('Zoom in enlarges the diameter more than 1.5 times', async () => {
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
