const { openApp, waitUntil } = require('./support/openApp');
const { captureNextFrame, expectOnlyRedPixels } = require('./support/pixels');
const {
  expectReferenceOffsets,
  MOONS_TIME_UTC,
  OFFSET_LABEL_PATTERN,
} = require('../tests/support/jupiterMoonsReference');
const { computeReferencePose } = require('../tests/support/skyReference');

const TOUCH_STEP_COUNT = 20;

/** Minimum height of Jupiter's disc after the fly-in, in a 390 × 844 viewport. */
const MIN_FITTED_HEIGHT_PX = 280;

async function openJupiterSheet(scenarioOverrides) {
  const scenario = { timeUtc: MOONS_TIME_UTC, ...scenarioOverrides };
  const app = await openApp(scenario);
  await app.aimAt(computeReferencePose('Jupiter', scenario));
  await app.tapLabel('Jupiter');
  await app.readText('Ganymede is hidden behind Jupiter');
  return app;
}

function locateGlobe(page) {
  return page.getByRole('img', { name: /^Globe of Jupiter/ });
}

/** Resolves to the number of pixels that are not black in the middle column of the globe's view. */
async function measureDiscHeightPx(page) {
  const { x, y, width, height } = await locateGlobe(page).boundingBox();
  const clip = { x: x + width / 2, y: y + 1, width: 1, height: height - 2 };
  const data = await captureNextFrame(page, clip);
  return data.filter((value, offset) => offset % 4 === 0 && value > 0).length;
}

/** Waits until the disc has stopped growing at over `minHeightPx`, and resolves to its height. */
function waitForDiscHeightPx(page, minHeightPx) {
  return waitUntil(async () => {
    const heightPx = await measureDiscHeightPx(page);
    return heightPx > minHeightPx && heightPx === (await measureDiscHeightPx(page)) && heightPx;
  });
}

/** Moves two fingers apart horizontally, from `startSpanPx` to `endSpanPx`, over the globe. */
async function pinchGlobe(page, startSpanPx, endSpanPx) {
  const { x, y, width, height } = await locateGlobe(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const spanPx = startSpanPx + ((endSpanPx - startSpanPx) * step) / TOUCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x + (width - spanPx) / 2, y: y + height / 2 },
        { id: 1, x: x + (width + spanPx) / 2, y: y + height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

describe('acceptance check 6', () => {
  test("Jupiter's globe lists the four moons with their offsets", async () => {
    const app = await openJupiterSheet();
    await app.pressControl('Open globe');
    await locateGlobe(app.page).waitFor();
    const labels = await app.page
      .getByLabel(OFFSET_LABEL_PATTERN)
      .filter({ visible: true })
      .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
    expectReferenceOffsets(labels, MOONS_TIME_UTC);
  });

  test('a two-finger pinch zooms the globe', async () => {
    const { page, pressControl } = await openJupiterSheet();
    await pressControl('Open globe');
    const initialHeightPx = await waitForDiscHeightPx(page, MIN_FITTED_HEIGHT_PX);
    await pinchGlobe(page, 160, 300);
    // The pinch activates after about 50 px, so the expected zoom is about 300 / 210.
    const zoom = (await waitForDiscHeightPx(page, initialHeightPx)) / initialHeightPx;
    expect(zoom).toBeGreaterThan(1.3);
    expect(zoom).toBeLessThan(1.6);
  });
});

describe('acceptance check 12', () => {
  test("Jupiter's sheet has only red pixels", async () => {
    const { page } = await openJupiterSheet({ nightMode: true, camera: 'denied' });
    await expectOnlyRedPixels(page);
  });

  test("Jupiter's globe has only red pixels", async () => {
    const { page, pressControl } = await openJupiterSheet({ nightMode: true, camera: 'denied' });
    await pressControl('Open globe');
    await waitForDiscHeightPx(page, MIN_FITTED_HEIGHT_PX);
    await expectOnlyRedPixels(page);
  });
});
