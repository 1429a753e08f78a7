import { FOUND_DURATION_MS } from '../../../utils/guidance/guidanceReducer';
import { clampValue, computeSmoothstep, interpolateValue } from '../../../utils/math/scalar';
import { drawGlow, setOpacity } from '../../sky/draw/primitives';

/** Duration of the movement of `holdRing` from the screen center to the target. */
const CLOSE_DURATION_MS = 220;
const FADE_IN_DURATION_MS = 350;
const FADE_OUT_DURATION_MS = 900;

const RIPPLE_DELAYS_MS = [120, 380, 640];
const RIPPLE_DURATION_MS = 1500;

/** Multiples of `ringRadiusPt`. */
const RIPPLE_END_RADII = 7;
const GLOW_RADII = 5;

/** Returns the position of `holdRing` at `ageMs`: 0 at the screen center, 1 at the target. */
export function computeCloseFraction(ageMs) {
  'worklet';
  return computeSmoothstep(0, CLOSE_DURATION_MS, ageMs);
}

function drawRipples({ canvas, style }, point, ringRadiusPt, ageMs) {
  'worklet';
  RIPPLE_DELAYS_MS.forEach((delayMs) => {
    const remainingFraction = 1 - clampValue((ageMs - delayMs) / RIPPLE_DURATION_MS, 0, 1);
    if (remainingFraction === 0 || remainingFraction === 1) return;
    const radiusPt = ringRadiusPt * interpolateValue(RIPPLE_END_RADII, 1, remainingFraction ** 3);
    canvas.drawCircle(
      point.x,
      point.y,
      radiusPt,
      setOpacity(style.paints.marker, 0.8 * remainingFraction ** 2)
    );
  });
}

/** Dims the whole canvas except around `point`. */
function drawDimming({ canvas, style }, point, opacity) {
  'worklet';
  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.drawPaint(setOpacity(style.paints.dimming, opacity));
  canvas.restore();
}

/**
 * Draws the success moment `ageMs` after the hold completed. After FOUND_DURATION_MS only the ring
 * remains. With `style.isMotionReduced` there are no ripples, and only opacities change.
 */
export function drawSuccess(frame, point, ringRadiusPt, ageMs) {
  'worklet';
  if (!point) return;
  const { canvas, style, viewport } = frame;
  const { holdRing, successGlow } = style.paints;
  const intensity =
    computeSmoothstep(0, FADE_IN_DURATION_MS, ageMs) *
    computeSmoothstep(FOUND_DURATION_MS, FOUND_DURATION_MS - FADE_OUT_DURATION_MS, ageMs);
  if (intensity > 0) {
    drawDimming(frame, point, intensity);
    drawGlow(canvas, point, GLOW_RADII * ringRadiusPt, setOpacity(successGlow, intensity));
  }

  const closeFraction = computeCloseFraction(ageMs);
  if (style.isMotionReduced) {
    canvas.drawCircle(
      viewport.centerX,
      viewport.centerY,
      ringRadiusPt,
      setOpacity(holdRing, 1 - closeFraction)
    );
    canvas.drawCircle(point.x, point.y, ringRadiusPt, setOpacity(holdRing, closeFraction));
    return;
  }
  drawRipples(frame, point, ringRadiusPt, ageMs);
  const ringX = interpolateValue(viewport.centerX, point.x, closeFraction);
  const ringY = interpolateValue(viewport.centerY, point.y, closeFraction);
  canvas.drawCircle(ringX, ringY, ringRadiusPt, setOpacity(holdRing, 1));
}
