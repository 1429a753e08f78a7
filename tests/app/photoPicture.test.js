import { launchApp } from '../support/app/launchApp';
import { listPhotoPixels, openCapture } from '../support/app/photos';
import {
  createPortraitJpeg,
  createSensorJpeg,
  STILL_GRAY_LEVEL,
} from '../support/app/syntheticStill';
import { computeReferencePose, offsetPose } from '../support/skyReference';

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
