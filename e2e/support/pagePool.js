// Tests reuse pages, because a new page compiles the app and CanvasKit again.
const { isDeepStrictEqual } = require('node:util');

const { getBrowser } = require('./browser');

/** WebGL is emulated, so each frame costs about 30 ms of CPU time. */
const FRAME_INTERVAL_MS = 200;

/** `{ page, session, contextOptions, isIdle }` for each page. */
const poolEntries = [];

/** The stacks of uncaught errors in any page. A test that leaves one here fails. */
const pageErrors = [];

/** Runs in the page. Replaces animation frames with timers of `intervalMs`. */
function limitFrameRate(intervalMs) {
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), intervalMs);
  globalThis.cancelAnimationFrame = (timer) => clearTimeout(timer);
}

async function createPoolEntry(contextOptions) {
  const browser = await getBrowser();
  const page = await browser.newPage(contextOptions);
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  await page.addInitScript(limitFrameRate, FRAME_INTERVAL_MS);
  const entry = { page, session: await page.context().newCDPSession(page), contextOptions };
  poolEntries.push(entry);
  return entry;
}

/** Resolves to `{ page, session }`: a blank page with empty storage, and its CDP session. */
async function acquirePage(contextOptions) {
  const idleEntry = poolEntries.find(
    (entry) => entry.isIdle && isDeepStrictEqual(entry.contextOptions, contextOptions)
  );
  const entry = idleEntry ?? (await createPoolEntry(contextOptions));
  entry.isIdle = false;
  return entry;
}

/** Unloads each acquired page, clears its storage and mouse state, and returns it to the pool. */
async function releasePages() {
  for (const entry of poolEntries.filter(({ isIdle }) => !isIdle)) {
    await entry.page.goto('about:blank');
    await entry.page.mouse.up();
    await entry.session.send('Storage.clearDataForOrigin', {
      origin: process.env.PREVIEW_URL,
      storageTypes: 'local_storage',
    });
    entry.isIdle = true;
  }
}

module.exports = { acquirePage, pageErrors, releasePages };
