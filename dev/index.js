import { Platform } from 'react-native';

/** Ignores assignments to `document.title`, which React Navigation sets to the route name. */
function lockPageTitle() {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set() {} });
}

// `require` defers evaluation: Skia reads `globalThis.CanvasKit` on import, and some adapters in
// services/ throw on import in a browser.
if (Platform.OS === 'web') {
  lockPageTitle();
  globalThis.CanvasKitInit().then((CanvasKit) => {
    globalThis.CanvasKit = CanvasKit;
    require('./simulator/startSimulator');
  });
} else {
  require('./startOnPhone');
}
