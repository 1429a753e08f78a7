import { captureRef } from 'react-native-view-shot';

/** Takes pictures of views. */
export const viewCapture = {
  /**
   * Resolves to a base64 JPEG of `view` at its layout size. The result is not a temporary file,
   * because on Android the library ignores a failed write and reports the truncated file as a
   * success.
   */
  captureView: (view) => captureRef(view, { format: 'jpg', quality: 0.92, result: 'base64' }),
};
