import { Platform } from 'react-native';

/** Ignores assignments to `document.title`, which React Navigation sets to the route name. */
function lockPageTitle() {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set() {} });
}

// Each branch is required lazily: Skia reads CanvasKit as it loads, and some real adapters throw
// when they are evaluated in a browser.
if (Platform.OS === 'web') {
  lockPageTitle();
  globalThis.CanvasKitInit().then((CanvasKit) => {
    globalThis.CanvasKit = CanvasKit;
    require('./simulator/startSimulator');
  });
} else {
  require('./startOnPhone');
}
