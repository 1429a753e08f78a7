import { drawLevelLine, drawReference, drawSegments } from './drawGuideLines';
import { computeCloseFraction, drawSuccess } from './drawSuccess';
import { toDegrees } from '../../../utils/math/angle';
import { computeSmoothstep } from '../../../utils/math/scalar';
import { computeBoxDistancePt } from '../../../utils/projection/labelLayout';
import { drawBadge } from '../../sky/draw/drawBadge';
import { drawLabels } from '../../sky/draw/labels';
import { createCenteredRect, setOpacity } from '../../sky/draw/primitives';

/** Distance from `ringRadiusPt` to the marker's ticks, so that they surround the reticle. */
const TICK_GAP_PT = 5;
const TICK_LENGTH_PT = 8;
const TARGET_DOT_RADIUS_PT = 2;

const TRAIL_SPACING_PT = 13;
const TRAIL_DOT_RADIUS_PT = 1.8;

function drawReticle({ canvas, viewport, style }, radiusPt, holdFraction) {
  'worklet';
  const { centerX, centerY } = viewport;
  canvas.drawCircle(centerX, centerY, radiusPt, style.paints.textOutline);
  canvas.drawCircle(centerX, centerY, radiusPt, style.paints.reticle);
  if (holdFraction === 0) return;
  const bounds = createCenteredRect(centerX, centerY, radiusPt, radiusPt);
  canvas.drawArc(bounds, -90, 360 * holdFraction, false, setOpacity(style.paints.holdRing, 1));
}

function drawMarker({ canvas, style }, point, ringRadiusPt, opacity) {
  'worklet';
  const paint = setOpacity(style.paints.marker, opacity);
  const innerPt = ringRadiusPt + TICK_GAP_PT;
  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.rotate(45, 0, 0);
  for (let tickIndex = 0; tickIndex < 4; tickIndex++) {
    canvas.drawLine(innerPt, 0, innerPt + TICK_LENGTH_PT, 0, paint);
    canvas.rotate(90, 0, 0);
  }
  canvas.restore();
}

/** Draws dots toward the screen center, spaced from `targetPoint` so that they move with it. */
function drawTrail(
  { canvas, viewport, style },
  { targetPoint: point, ringRadiusPt, labels },
  opacity
) {
  'worklet';
  const deltaX = viewport.centerX - point.x;
  const deltaY = viewport.centerY - point.y;
  const lengthPt = Math.hypot(deltaX, deltaY);
  const endPt = lengthPt - ringRadiusPt;
  for (
    let offsetPt = ringRadiusPt + TRAIL_SPACING_PT;
    offsetPt < endPt;
    offsetPt += TRAIL_SPACING_PT
  ) {
    const fraction = offsetPt / lengthPt;
    const dot = { x: point.x + deltaX * fraction, y: point.y + deltaY * fraction };
    // `dotOpacity` falls to 0 at the reticle and at the target's label.
    const labelDistancePt = labels.length > 0 ? computeBoxDistancePt(labels[0], dot) : Infinity;
    const clearancePt = Math.min(endPt - offsetPt, labelDistancePt);
    const dotOpacity = opacity * computeSmoothstep(0, TRAIL_SPACING_PT, clearancePt);
    canvas.drawCircle(
      dot.x,
      dot.y,
      TRAIL_DOT_RADIUS_PT,
      setOpacity(style.paints.accent, dotOpacity)
    );
  }
}

function drawArrow(frame, { angleRad, isWarning }, { x, y, opacity, badge }) {
  'worklet';
  const { canvas, style } = frame;
  const { paints } = style;
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(toDegrees(angleRad), 0, 0);
  canvas.drawPath(style.arrowPath, setOpacity(paints.arrowOutline, 0.6 * opacity));
  canvas.drawPath(style.arrowPath, setOpacity(isWarning ? paints.warning : paints.accent, opacity));
  canvas.restore();
  drawBadge(frame, badge, style.textStyles.distance, opacity);
}

/** Draws `overlay` with the `layout` from `layoutGuidance`. */
export function drawGuidance(frame, overlay, layout) {
  'worklet';
  const { ringRadiusPt, targetPoint, arrow, labels } = layout;
  const trailOpacity = 1 - (arrow?.opacity ?? 0);
  // The ring of `drawSuccess` replaces the marker as `closeFraction` goes from 0 to 1.
  const closeFraction = overlay.isFound ? computeCloseFraction(frame.successAgeMs) : 0;
  const markerOpacity = trailOpacity * (1 - closeFraction);
  if (overlay.isFound) drawSuccess(frame, targetPoint, ringRadiusPt, frame.successAgeMs);
  drawSegments(frame, overlay.segmentsEnu);
  if (overlay.levelCenter) drawLevelLine(frame, overlay.levelCenter);
  if (layout.referencePoint) drawReference(frame, layout);
  if (overlay.hasReticle) drawReticle(frame, ringRadiusPt, overlay.holdFraction);
  if (targetPoint && overlay.hasTrail && trailOpacity > 0) drawTrail(frame, layout, trailOpacity);
  if (targetPoint && markerOpacity > 0) drawMarker(frame, targetPoint, ringRadiusPt, markerOpacity);
  if (targetPoint && overlay.target.hasDot) {
    frame.canvas.drawCircle(
      targetPoint.x,
      targetPoint.y,
      TARGET_DOT_RADIUS_PT,
      setOpacity(frame.style.paints.accent, 1)
    );
  }
  drawLabels(frame, labels);
  if (arrow?.opacity > 0) drawArrow(frame, overlay.arrow, arrow);
}
