/**
 * Makes `globalThis.drawnTexts` hold `{ text, x, y }` (center and baseline, in pt) for each text of
 * the latest sky picture. It has no free variables, so that Playwright can evaluate it in a page.
 */
function recordDrawnTexts() {
  const isInstalled = Boolean(globalThis.drawnTexts);
  globalThis.drawnTexts = [];
  if (isInstalled) return;

  const canvasPrototype = globalThis.CanvasKit.Canvas.prototype;
  const drawText = canvasPrototype.drawText;
  const drawCircle = canvasPrototype.drawCircle;
  const recorderPrototype = globalThis.CanvasKit.PictureRecorder.prototype;
  const beginRecording = recorderPrototype.beginRecording;
  let texts = [];
  let hasCircle = false;

  recorderPrototype.beginRecording = function () {
    texts = [];
    hasCircle = false;
    return beginRecording.apply(this, arguments);
  };
  // Every sky picture calls `drawCircle`, for a star or the reticle, even if it has no text.
  canvasPrototype.drawCircle = function () {
    // Assigning a global is slow in Jest's sandbox, so it is done once for each picture.
    if (!hasCircle) globalThis.drawnTexts = texts;
    hasCircle = true;
    return drawCircle.apply(this, arguments);
  };
  canvasPrototype.drawText = function (text, left, y, _paint, font) {
    const widthPt = font
      .getGlyphWidths(font.getGlyphIDs(text))
      .reduce((sum, width) => sum + width, 0);
    texts.push({ text, x: left + widthPt / 2, y });
    return drawText.apply(this, arguments);
  };
}

/** Returns the first of `drawnTexts` whose text equals or matches `expected`, if any. */
function findText(drawnTexts, expected) {
  return drawnTexts.find(({ text }) =>
    typeof expected === 'string' ? text === expected : expected.test(text)
  );
}

module.exports = { findText, recordDrawnTexts };
