const { existsSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

let browserPromise = null;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Resolves to the headless browser, which starts on first use. */
function getBrowser() {
  browserPromise ??= chromium.launch({ executablePath: findChromium() });
  return browserPromise;
}

/** Closes every page, which discards its storage. */
async function closePages() {
  const contexts = (await browserPromise)?.contexts() ?? [];
  await Promise.all(contexts.map((context) => context.close()));
}

/** Stops the browser if it is running. */
async function closeBrowser() {
  await (await browserPromise)?.close();
  browserPromise = null;
}

module.exports = { closeBrowser, closePages, getBrowser };
