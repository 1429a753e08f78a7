const CAPTURED_VIEW_SELECTOR = '[data-testid="captured-view"]';

/** Returns a view capture service that reads the pixels of the Skia canvas in a DOM element. */
export function createCanvasCapture() {
  // `toDataURL` needs WebGL's `preserveDrawingBuffer`, for which Skia has no option.
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (type, attributes) {
    const preserveDrawingBuffer = this.closest(CAPTURED_VIEW_SELECTOR) !== null;
    return getContext.call(this, type, { ...attributes, preserveDrawingBuffer });
  };

  return {
    captureView: async (view) => view.querySelector('canvas').toDataURL('image/jpeg').split(',')[1],
  };
}
