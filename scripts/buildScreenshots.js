// Writes the README's images to docs/images/.
const path = require('node:path');

const { closeBrowser } = require('../e2e/support/browser');
const { openApp } = require('../e2e/support/openApp');
const startPreviewServer = require('../e2e/support/startPreviewServer');

/** Exceeds FADE_DURATION_MS and the settling time of the orientation filter. */
const SETTLING_MS = 1500;

async function saveScreenshot({ page }, name, delayMs = SETTLING_MS) {
  await page.waitForTimeout(delayMs);
  await page.screenshot({ path: path.join(__dirname, `../docs/images/${name}.png`) });
}

async function buildScreenshots() {
  await startPreviewServer();
  const app = await openApp();
  await app.pressControl('Take me to');
  await saveScreenshot(app, 'pick');

  await app.pressControl(/^Jupiter\./);
  await saveScreenshot(app, 'arrow');

  await app.aimAt({ azimuthDeg: 106, altitudeDeg: 36 });
  await saveScreenshot(app, 'marker');

  await app.aimAt({ azimuthDeg: 95.9, altitudeDeg: 22.3 });
  await app.readText('You found');
  await saveScreenshot(app, 'found', 700);

  await app.pressControl('Done');
  await app.pressControl('Night mode', 'switch');
  await app.aimAt({ azimuthDeg: 168, altitudeDeg: 35 });
  await saveScreenshot(app, 'night');
}

buildScreenshots().finally(closeBrowser);
