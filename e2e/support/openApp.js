const { acquirePage } = require('./pagePool');
const { findText, recordDrawnTexts } = require('../../tests/support/drawnTexts');

const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const TIMEOUT_MS = 60000;
const CONDITION_CHECK_INTERVAL_MS = 100;

/** Polls `getValue` until it resolves to a truthy value, and resolves to that. */
async function waitUntil(getValue) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, CONDITION_CHECK_INTERVAL_MS));
  }
  throw new Error(`Timeout after ${TIMEOUT_MS} ms waiting for: ${getValue}`);
}

/** Runs in the page. Waits for 6 samples, in which the filter accepts a pose, and then a frame. */
async function waitForPoseFrame() {
  for (let sampleIndex = 0; sampleIndex < 6; sampleIndex++) {
    await new Promise((resolve) => setTimeout(resolve, 1000 / 60));
  }
  await new Promise((resolve) => requestAnimationFrame(resolve));
}

async function preparePage({
  phone = 'large',
  timezoneId = 'Europe/London',
  deviceScaleFactor = 1,
}) {
  const { viewport, insets } = PHONES[phone];
  const { page, session } = await acquirePage({ deviceScaleFactor, timezoneId, locale: 'en-GB' });
  page.setDefaultTimeout(TIMEOUT_MS);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function waitForApp(page) {
  await page.getByRole('button').first().waitFor();
  await page.evaluate(recordDrawnTexts);
}

/**
 * Opens the phone simulator and resolves to a driver for it.
 *
 * @param scenario query parameters; see dev/scenario.js. `skipFirstRun` defaults to true.
 * @param device `{ phone: 'large' | 'small', timezoneId, deviceScaleFactor }`
 */
async function openApp(scenario = {}, device = {}) {
  const page = await preparePage(device);
  await page.goto(
    `${process.env.PREVIEW_URL}/?${new URLSearchParams({ skipFirstRun: true, ...scenario })}`
  );
  await waitForApp(page);

  const app = {
    page,
    restartApp: () => page.reload().then(() => waitForApp(page)),
    aimAt: (pose) => page.evaluate((newPose) => globalThis.simulator.setOrientation(newPose), pose),
    getSpokenPhrases: () => page.evaluate(() => globalThis.simulator.getSpokenPhrases()),
    pressControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
    doubleTapControl: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).dblclick({ delay: 60 }),
    typeText: (label, text) => page.getByLabel(label, { exact: true }).fill(text),

    /** Waits for a visible element that contains `text`, and resolves to its whole text. */
    readText: (text) =>
      page.locator('#root').getByText(text).filter({ visible: true }).first().textContent(),

    findDrawnText: async (expected) =>
      findText(await page.evaluate(() => globalThis.drawnTexts), expected),

    /** Resolves to `{ text, x, y }` once the drawn text `expected` has stopped moving. */
    waitForDrawnText: (expected) =>
      waitUntil(async () => {
        const earlier = await app.findDrawnText(expected);
        await page.evaluate(waitForPoseFrame);
        const later = await app.findDrawnText(expected);
        return (
          earlier && later && Math.hypot(later.x - earlier.x, later.y - earlier.y) < 4 && later
        );
      }),

    async tapLabel(text) {
      const { x, y } = await app.waitForDrawnText(text);
      await page.mouse.click(x, y);
    },

    /** Opens Take me to and picks the target called `name`. */
    async pickTarget(name) {
      await app.pressControl('Take me to');
      await app.typeText('Search by name', name);
      await app.pressControl(new RegExp(`^${name}\\.`));
    },

    async readStoredValue(name) {
      const text = await page.evaluate((key) => localStorage.getItem(key), `upyonder:${name}`);
      return JSON.parse(text ?? '{}').value;
    },
  };
  return app;
}

module.exports = { openApp, waitUntil };
