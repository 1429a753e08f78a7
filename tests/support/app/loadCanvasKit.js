const { TextDecoder } = require('node:util');

const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/**
 * Puts Skia's WebAssembly build behind the Skia API. It loads in the test's own context, because it
 * checks arrays with `instanceof`.
 */
module.exports = async function loadCanvasKit() {
  // Expo's TextDecoder lacks UTF-16, which CanvasKit requests as it loads.
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await initializeCanvasKit();
};
