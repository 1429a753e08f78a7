// A badge is a short text of capitals or digits on a dark rounded rectangle.
import { createCenteredBox, setOpacity } from './primitives';
import { measureTextWidthPt } from '../../../utils/projection/labelLayout';

const HORIZONTAL_PADDING_EM = 0.55;
const HALF_HEIGHT_EM = 0.88;

/** Distance from the middle of a capital to its baseline. */
const HALF_CAP_HEIGHT_EM = 0.36;

const BACKGROUND_OPACITY = 0.9;

/** Returns the box of a badge of `text` that is centered on `point`. */
export function getBadgeBox(text, point, textStyle) {
  'worklet';
  const { sizePt } = textStyle;
  const halfWidthPt = measureTextWidthPt(text, textStyle) / 2 + HORIZONTAL_PADDING_EM * sizePt;
  return createCenteredBox(point.x, point.y, halfWidthPt, HALF_HEIGHT_EM * sizePt);
}

/** Draws a badge of `text` in `box`, the result of `getBadgeBox`. */
export function drawBadge({ canvas, style }, { text, box }, textStyle, opacity) {
  'worklet';
  const { sizePt, paint, font } = textStyle;
  const rect = {
    x: box.left,
    y: box.top,
    width: box.right - box.left,
    height: box.bottom - box.top,
  };
  const radiusPt = rect.height / 2;
  canvas.drawRRect(
    { rect, rx: radiusPt, ry: radiusPt },
    setOpacity(style.paints.badge, BACKGROUND_OPACITY * opacity)
  );
  const baseline = box.top + radiusPt + HALF_CAP_HEIGHT_EM * sizePt;
  canvas.drawText(
    text,
    box.left + HORIZONTAL_PADDING_EM * sizePt,
    baseline,
    setOpacity(paint, opacity),
    font
  );
}
