import { projectPoint } from '../../../utils/projection/projectPoint';

/** Returns the screen `{ x, y }` of `directionEnu` in `frame`, or null behind the camera. */
export function projectEnuDirection(frame, directionEnu) {
  'worklet';
  return projectPoint(directionEnu, frame.enuToDevice, frame.viewport);
}

/** Returns the box that extends `halfWidthPt` and `halfHeightPt` from (`x`, `y`). */
export function createCenteredBox(x, y, halfWidthPt, halfHeightPt) {
  'worklet';
  return {
    left: x - halfWidthPt,
    top: y - halfHeightPt,
    right: x + halfWidthPt,
    bottom: y + halfHeightPt,
  };
}

/** Returns the Skia rectangle that extends `halfWidthPt` and `halfHeightPt` from (`x`, `y`). */
export function createCenteredRect(x, y, halfWidthPt, halfHeightPt) {
  'worklet';
  return {
    x: x - halfWidthPt,
    y: y - halfHeightPt,
    width: 2 * halfWidthPt,
    height: 2 * halfHeightPt,
  };
}

/** Mutates the alpha of `paint` and returns `paint`. Every use of that paint must set `opacity`. */
export function setOpacity(paint, opacity) {
  'worklet';
  paint.setAlphaf(opacity);
  return paint;
}

/** Draws a radial gradient of `radiusPt`. `paint` has a gradient of radius 1 about the origin. */
export function drawGlow(canvas, point, radiusPt, paint) {
  'worklet';
  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.scale(radiusPt, radiusPt);
  canvas.drawCircle(0, 0, 1, paint);
  canvas.restore();
}

/** Draws the line from `start` to `end`, shortened by `startGapPt` and `endGapPt`. */
export function drawShortenedLine(canvas, start, end, startGapPt, endGapPt, paint) {
  'worklet';
  const lengthPt = Math.hypot(end.x - start.x, end.y - start.y);
  if (lengthPt <= startGapPt + endGapPt) return;
  const unitX = (end.x - start.x) / lengthPt;
  const unitY = (end.y - start.y) / lengthPt;
  canvas.drawLine(
    start.x + unitX * startGapPt,
    start.y + unitY * startGapPt,
    end.x - unitX * endGapPt,
    end.y - unitY * endGapPt,
    paint
  );
}
