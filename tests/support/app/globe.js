import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { MOONS_TIME_UTC, OFFSET_LABEL_PATTERN } from '../jupiterMoonsReference';
import { createGridTexture, measureCoveragePx, renderPixels } from '../skiaPixels';
import { SCREEN_CENTER, SCREEN_SIZE } from '../skyReference';
import { openDetails } from './sky';

export const FLY_IN_DURATION_MS = 1500;

/** Exceeds the globe's radius at any zoom. */
export const SCAN_RADIUS_PT = 2 * SCREEN_SIZE.width;

/** Makes `useImage` return a map that is red in the west (visible first) and blue in the east. */
export function mockGlobeTexture() {
  const texture = createGridTexture([['red', 'blue']]);
  jest
    .spyOn(jest.requireMock('@shopify/react-native-skia'), 'useImage')
    .mockImplementation((file) => file && texture);
}

/** Launches the app, at MOONS_TIME_UTC by default, and opens Jupiter's detail sheet. */
export function openJupiterSheet(scenarioOverrides) {
  return openDetails('Jupiter', { timeUtc: MOONS_TIME_UTC, ...scenarioOverrides });
}

/** Resolves to the result of `openJupiterSheet` after the globe's fly-in. */
export async function openJupiterGlobe(scenarioOverrides) {
  const app = await openJupiterSheet(scenarioOverrides);
  await app.pressControl('Open globe');
  await app.advanceTime(FLY_IN_DURATION_MS);
  return app;
}

/** Returns the accessible names that match OFFSET_LABEL_PATTERN. */
export function getOffsetLabels() {
  return screen.getAllByLabelText(OFFSET_LABEL_PATTERN).map(({ props }) => props['aria-label']);
}

/** Returns the latest Skia picture of Jupiter's globe. */
export function getGlobePicture() {
  const globe = screen.getByRole('img', { name: /^Globe of Jupiter/ });
  return globe.findByType('skPicture').props.picture.get();
}

/** Returns the pixels of the horizontal line through the globe's center, at one pixel per pt. */
export function renderCenterLine() {
  const [pixels] = renderPixels({ width: 2 * SCAN_RADIUS_PT, height: 1 }, (canvas) => {
    canvas.translate(SCAN_RADIUS_PT - SCREEN_CENTER.x, -SCREEN_CENTER.y);
    canvas.drawPicture(getGlobePicture());
  });
  return pixels;
}

/** Returns the equatorial diameter of the drawn globe. */
export function measureDiameterPt() {
  return measureCoveragePx(renderCenterLine());
}

/** Performs a pinch from scale 1 to `scale`. */
export function pinchGlobe(app, scale) {
  return app.performGesture('globe-pinch', [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale },
  ]);
}
