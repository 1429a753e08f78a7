import { screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';

import { launchApp } from '../support/app/launchApp';
import { openCapture, openSavedPhoto } from '../support/app/photos';
import {
  createPortraitJpeg,
  createSensorJpeg,
  STILL_GRAY_LEVEL,
} from '../support/app/syntheticStill';
import { renderBytes } from '../support/skiaPixels';
import { computeReferencePose, offsetPose, SCREEN_SIZE } from '../support/skyReference';

function listPixels({ data, width }) {
  return Array.from({ length: data.length / 4 }, (_value, index) => ({
    x: index % width,
    y: Math.floor(index / width),
    red: data[4 * index],
    green: data[4 * index + 1],
    blue: data[4 * index + 2],
  }));
}

/** Returns the pixels of the view that Save captures, at one pixel per pt of the Sky screen. */
function listPhotoPixels() {
  const { picture } = screen.getByTestId('captured-view').findByType('skPicture').props;
  const data = renderBytes(SCREEN_SIZE, (canvas) => canvas.drawPicture(picture));
  return listPixels({ data, width: SCREEN_SIZE.width });
}

/** Returns the center of the bounding box of the still's marker in the photo. */
function findMarkerCenter() {
  const pixels = listPhotoPixels().filter(({ red, green }) => green - red > 150);
  const getMidpoint = (values) => (Math.min(...values) + Math.max(...values) + 1) / 2;
  return { x: getMidpoint(pixels.map(({ x }) => x)), y: getMidpoint(pixels.map(({ y }) => y)) };
}

function captureWithStill(still, options) {
  const captureStill = async () => still;
  return openCapture({
    ...options,
    editServices: ({ camera }) => Object.assign(camera, { captureStill }),
  });
}

describe('the label of Sirius is within 4 pt of its image', () => {
  // Distance from a star's center to the baseline of the label below it.
  const LABEL_BASELINE_OFFSET_PT = 25;

  // The camera points 10° below Sirius. A 26 mm lens has a focal length of 0.7512 image heights.
  const markerOffsetPx = 0.7512 * 1600 * Math.tan((10 * Math.PI) / 180);

  async function measureLabelErrorPt(still) {
    const pose = offsetPose(computeReferencePose('Sirius'), { altitudeDeg: -10 });
    const app = await captureWithStill(still, { pose });
    const label = app.findDrawnText('Sirius');
    const marker = findMarkerCenter();
    return Math.hypot(label.x - marker.x, label.y - LABEL_BASELINE_OFFSET_PT - marker.y);
  }

  test('in an uncropped portrait still', async () => {
    const base64 = createPortraitJpeg({ width: 1200, height: 1600, markerOffsetPx });
    expect(await measureLabelErrorPt({ base64, rotationDeg: 0 })).toBeLessThan(4);
  });

  test.each([
    [6, 0],
    [1, 90],
    [3, -90],
    [8, 180],
  ])(
    'in a cropped still with EXIF orientation %i, rotationDeg=%i',
    async (orientation, rotationDeg) => {
      const base64 = createSensorJpeg({ width: 739, height: 1600, markerOffsetPx }, orientation);
      expect(await measureLabelErrorPt({ base64, rotationDeg })).toBeLessThan(4);
    }
  );
});

test('Brighten step 3 multiplies the still by 2.57', async () => {
  const base64 = createPortraitJpeg({ width: 300, height: 400, markerOffsetPx: 0 });
  await captureWithStill({ base64, rotationDeg: 0 }, { settings: { brighten: 3 } });
  const reds = listPhotoPixels()
    .map(({ red }) => red)
    .sort((first, second) => first - second);
  expect(reds[reds.length / 2] / STILL_GRAY_LEVEL).toBeCloseTo(2.57, 1);
});

describe('the watermark', () => {
  test('contains the capture time with its time zone', async () => {
    const app = await openCapture();
    expect(app.findDrawnText('Upyonder · 7 Jan 2027, 22:00 GMT')).toBeDefined();
    expect(app.findDrawnText(/chosen time/)).toBeUndefined();
  });

  test('contains config.storeUrl', async () => {
    const storeUrl = 'https://store.example/upyonder';
    const app = await openCapture({
      editServices: ({ config }) => Object.assign(config, { storeUrl }),
    });
    expect(app.findDrawnText(storeUrl)).toBeDefined();
  });

  test('contains the chosen time if the sky is not live', async () => {
    const app = await launchApp();
    await app.pressControl(/^Change time/);
    await app.pressControl('Next day');
    await app.pressControl('Close');
    await app.pressControl('Capture');
    expect(app.findDrawnText('Sky shown for a chosen time: 8 Jan 2027, 22:00 GMT')).toBeDefined();
  });
});

describe('acceptance check 12', () => {
  const NIGHT_OPTIONS = { settings: { nightMode: true } };
  const ZERO_GREEN_AND_BLUE_ROWS = Array(10).fill(0);

  function getGreenAndBlueRows(view) {
    return view.findByType('skMatrixColorFilter').props.matrix.slice(5, 15);
  }

  test('the Capture preview has a colour matrix with zero green and blue rows', async () => {
    await openCapture(NIGHT_OPTIONS);
    expect(getGreenAndBlueRows(screen.getByTestId('night-cover'))).toEqual(
      ZERO_GREEN_AND_BLUE_ROWS
    );
  });

  test('the Photo screen has a colour matrix with zero green and blue rows', async () => {
    await openSavedPhoto('Orion', NIGHT_OPTIONS);
    expect(getGreenAndBlueRows(screen.getByRole('img'))).toEqual(ZERO_GREEN_AND_BLUE_ROWS);
  });

  test('a thumbnail has only red pixels', async () => {
    const app = await openSavedPhoto('Orion', NIGHT_OPTIONS);
    await app.pressControl('Back');
    const base64 = screen.getByTestId('photo-thumbnail').props.source.uri.split(',')[1];
    const pixels = listPixels(PNG.sync.read(Buffer.from(base64, 'base64')));
    expect(pixels.some(({ red }) => red > 0)).toBe(true);
    expect(pixels.some(({ green, blue }) => green + blue > 0)).toBe(false);
  });

  test('the captured view has no colour filter', async () => {
    await openCapture(NIGHT_OPTIONS);
    expect(listPhotoPixels().some(({ green, blue }) => green > 200 && blue > 200)).toBe(true);
  });
});
