const { openApp, waitUntil } = require('./support/openApp');
const { expectOnlyRedPixels, measureMaxChannels } = require('./support/pixels');
const { computeReferencePose } = require('../tests/support/skyReference');

const CAPTION = 'Sirius 🌌';

/** Waits until the element of `locator` shows a bright star or label. */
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

/** Runs in the page. Resolves to an image's size, and `[red, green, blue]` at two of its points. */
function inspectImage(uri) {
  const image = Object.assign(new Image(), { src: uri });
  return image.decode().then(() => {
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const readPixel = (x, y) => Array.from(context.getImageData(x, y, 1, 1).data).slice(0, 3);
    return { width, height, center: readPixel(width / 2, height / 2), corner: readPixel(0, 0) };
  });
}

describe('acceptance check 11', () => {
  test('a photo is saved, renamed after a restart, and deleted with its files', async () => {
    const app = await openCapture();
    const countFiles = () =>
      app.page.evaluate(
        () => Object.keys(localStorage).filter((key) => key.startsWith('photoFile:')).length
      );
    await app.pressControl('Save');
    await app.readText('Saved to Photos');
    expect(await countFiles()).toBe(3);

    await app.page.reload();
    await openPhotos(app);
    await app.pressControl(/^Sirius/);
    await app.pressControl('Rename');
    await app.typeText('Caption', 'The Dog Star');
    await app.pressControl('Save');
    await app.pressControl('Back');
    await app.pressControl(/^The Dog Star\. 7 Jan 2027/);

    await app.pressControl('Delete');
    await app.readText('Delete this photo?');
    await app.pressControl('Delete');
    await app.readText('No sky photos yet.');
    expect(await countFiles()).toBe(0);
  });
});

describe('acceptance check 12', () => {
  test('Capture, Photos and an opened photo are red, emoji included', async () => {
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

test('a photo shared in night mode with the keyboard open is full-size and in natural colours', async () => {
  const app = await openCapture({ nightMode: true }, { phone: 'small' });
  // A browser has no keyboard, so the viewport loses its 260 pt instead.
  await app.page.setViewportSize({ width: 320, height: 308 });
  await app.pressControl('Share');
  await app.readText('Saved to Photos');
  const outputs = await app.page.evaluate(() => globalThis.simulator.getOutputs());
  const { fileUri } = outputs.find(({ type }) => type === 'share');

  const { width, height, center, corner } = await app.page.evaluate(inspectImage, fileUri);
  expect({ width, height }).toEqual({ width: 1080, height: (1080 * 568) / 320 });
  // Sirius is white, and the camera's sky is dark blue where a rounded corner would be black.
  expect(Math.min(...center)).toBeGreaterThan(150);
  expect(corner[2]).toBeGreaterThan(corner[0] + 3);
});
