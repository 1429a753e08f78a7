import { captureRef } from 'react-native-view-shot';

/** Rasterizes views. */
export const viewCapture = {
  /**
   * Resolves to a base64 JPEG of `view` at its layout size. With `result: 'tmpfile'`,
   * react-native-view-shot on Android ignores a failed write and resolves to the truncated file.
   */
  captureView: (view) => captureRef(view, { format: 'jpg', quality: 0.92, result: 'base64' }),
};
