const { PNG } = require('pngjs');

/** Resolves to the RGBA bytes of the next frame of `page`, or of its optional `clip`. */
async function captureNextFrame(page, clip) {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  return PNG.sync.read(await page.screenshot({ clip })).data;
}

/** Resolves to the maximum `{ red, green, blue }` (0–255) of `captureNextFrame`. */
async function measureMaxChannels(page, clip) {
  const data = await captureNextFrame(page, clip);
  const maxima = { red: 0, green: 0, blue: 0 };
  for (let offset = 0; offset < data.length; offset += 4) {
    maxima.red = Math.max(maxima.red, data[offset]);
    maxima.green = Math.max(maxima.green, data[offset + 1]);
    maxima.blue = Math.max(maxima.blue, data[offset + 2]);
  }
  return maxima;
}

/** Asserts that `page` shows bright red pixels, and none with any green or blue. */
async function expectOnlyRedPixels(page) {
  const { red, green, blue } = await measureMaxChannels(page);
  expect({ green, blue }).toEqual({ green: 0, blue: 0 });
  expect(red).toBeGreaterThan(200);
}

module.exports = { captureNextFrame, expectOnlyRedPixels, measureMaxChannels };
