const { openApp, waitUntil } = require('./support/openApp');
const { expectOnlyRedPixels, measureMaxChannels } = require('./support/pixels');
const { computeReferencePose } = require('../tests/support/skyReference');

const CAPTION = 'Sirius 🌌';

/** Waits until the element of `locator` contains a pixel with red > 150. */
function waitForBrightPixels(app, locator) {
  return waitUntil(async () => {
    const { red } = await measureMaxChannels(app.page, await locator.boundingBox());
    return red > 150;
  });
}

function waitForPhoto(app) {
  return waitForBrightPixels(app, app.page.getByRole('img', { name: 'Sky photo' }));
}

async function openCapture(scenario, device) {
  const app = await openApp(scenario, device);
  await app.aimAt(computeReferencePose('Sirius'));
  await app.waitForDrawnText('Sirius');
  await app.pressControl('Capture');
  await waitForPhoto(app);
  await app.typeText('Caption', CAPTION);
  return app;
}

async function openPhotos(app) {
  await app.pressControl('More');
  await app.pressControl(/^Photos/);
}

async function openPhotosAfterSave(scenario) {
  const app = await openCapture(scenario);
  await app.pressControl('Save');
  await app.readText('Saved to Photos');
  await openPhotos(app);
  return app;
}

function countPhotoFiles(app) {
  return app.page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.startsWith('photoFile:')).length
  );
}

/**
 * Runs in the page. Resolves to the size of the image at `uri`, and the mean `[red, green, blue]`
 * of its center pixel and of the 16 × 16 pixels in its top left corner.
 */
function inspectImage(uri) {
  const image = Object.assign(new Image(), { src: uri });
  return image.decode().then(() => {
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    function readMeanColor(x, y, sizePx) {
      const sums = [0, 0, 0, 0];
      context.getImageData(x, y, sizePx, sizePx).data.forEach((value, index) => {
        sums[index % 4] += value;
      });
      return sums.slice(0, 3).map((sum) => sum / (sizePx * sizePx));
    }
    return {
      width,
      height,
      centerColor: readMeanColor(width / 2, height / 2, 1),
      cornerColor: readMeanColor(0, 0, 16),
    };
  });
}

describe('acceptance check 11', () => {
  test('a renamed photo is listed with its new caption after a restart', async () => {
    const app = await openPhotosAfterSave();
    await app.pressControl(/^Sirius/);
    await app.pressControl('Rename');
    await app.typeText('Caption', 'The Dog Star');
    await app.pressControl('Save');
    await app.pressControl('Back');
    await app.restartApp();
    await openPhotos(app);
    expect(await app.readText('Dog Star')).toBe('The Dog Star');
  });

  test('deleting a photo removes its 3 files', async () => {
    const app = await openPhotosAfterSave();
    expect(await countPhotoFiles(app)).toBe(3);
    await app.pressControl(/^Sirius/);
    await app.pressControl('Delete');
    await app.readText('Delete this photo?');
    await app.pressControl('Delete');
    await app.readText('No sky photos yet.');
    expect(await countPhotoFiles(app)).toBe(0);
  });
});

describe('acceptance check 12', () => {
  test('the photo screens have only red pixels with an emoji caption', async () => {
    const app = await openCapture({ nightMode: true });
    await expectOnlyRedPixels(app.page);
    await app.pressControl('Save');
    await openPhotos(app);
    await waitForBrightPixels(app, app.page.getByTestId('photo-thumbnail'));
    await expectOnlyRedPixels(app.page);
    await app.pressControl(/^Sirius/);
    await waitForPhoto(app);
    await expectOnlyRedPixels(app.page);
  });
});

describe('a photo shared in night mode with the keyboard open', () => {
  let sharedImage;

  beforeAll(async () => {
    const app = await openCapture({ nightMode: true }, { phone: 'small' });
    // Simulates a 260 pt keyboard on the 568 pt screen.
    await app.page.setViewportSize({ width: 320, height: 308 });
    await app.pressControl('Share');
    await app.readText('Saved to Photos');
    const outputs = await app.page.evaluate(() => globalThis.simulator.getOutputs());
    const { fileUri } = outputs.find(({ type }) => type === 'share');
    sharedImage = await app.page.evaluate(inspectImage, fileUri);
  });

  test('is 1,080 pixels wide with the aspect ratio of the screen', () => {
    expect(sharedImage).toMatchObject({ width: 1080, height: (1080 * 568) / 320 });
  });

  test('shows Sirius in white', () => {
    expect(Math.min(...sharedImage.centerColor)).toBeGreaterThan(150);
  });

  test('has a corner that is not clipped to black by borderRadius', () => {
    const [, , blue] = sharedImage.cornerColor;
    expect(blue).toBeGreaterThan(3);
  });
});
