import { Platform } from 'react-native';

// Each branch is required lazily: Skia reads CanvasKit as it loads, and some real adapters throw
// when they are evaluated in a browser.
if (Platform.OS === 'web') {
  globalThis.CanvasKitInit().then((CanvasKit) => {
    globalThis.CanvasKit = CanvasKit;
    require('./simulator/startSimulator');
  });
} else {
  require('./startOnPhone');
}
