const { existsSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Without a GPU, Chromium's software compositor is faster than its emulated GPU. */
const LAUNCH_ARGUMENTS = ['--disable-gpu-compositing', '--disable-gpu-rasterization'];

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
  browserPromise ??= chromium.launch({ executablePath: findChromium(), args: LAUNCH_ARGUMENTS });
  return browserPromise;
}

/** Stops the browser if it is running. */
async function closeBrowser() {
  await (await browserPromise)?.close();
  browserPromise = null;
}

module.exports = { closeBrowser, getBrowser };
