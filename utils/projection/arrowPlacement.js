import { toDegrees, wrapSignedDegrees } from '../math/angle';
import { computeSmoothstep } from '../math/scalar';

export const ARROW_RADIUS_PT = 24;

/** Distance from the arrow's center to the controls and the screen's sides. */
const ARROW_INSET_PT = 36;

/** Distance from the arrow's center back to the center of its distance label. */
const LABEL_OFFSET_PT = 52;

/** Minimum distance from the screen center to the arrow, which keeps it outside the reticle. */
const MIN_RADIUS_PT = 44;

/** A control that is this far from the screen center cannot cover the arrow. */
export const ARROW_CLEARANCE_PT = MIN_RADIUS_PT + ARROW_RADIUS_PT + 2;

/** Between these radii the label rotates 90° about the arrow, so that it clears the reticle. */
const LABEL_ROTATION_START_RADIUS_PT = 100;
const LABEL_ROTATION_END_RADIUS_PT = 55;

/** The arrow fades out while the target closes from the first distance beyond it to the second. */
const FADE_START_PT = 70;
const FADE_END_PT = 10;

/** Between these deviations from the line to `targetPoint`, a detour's arrow stops fading. */
const DIRECT_MAX_DEG = 8;
const DETOUR_MIN_DEG = 25;

/** Returns the distance from the screen center along (`unitX`, `unitY`) to the inset `area`. */
function computeEdgeRadiusPt(unitX, unitY, viewport, area) {
  'worklet';
  const { centerX, centerY } = viewport;
  const horizontalPt = (unitX > 0 ? area.right - centerX : centerX - area.left) - ARROW_INSET_PT;
  const verticalPt = (unitY > 0 ? area.bottom - centerY : centerY - area.top) - ARROW_INSET_PT;
  return Math.min(
    Math.max(horizontalPt, MIN_RADIUS_PT) / Math.abs(unitX),
    Math.max(verticalPt, MIN_RADIUS_PT) / Math.abs(unitY)
  );
}

function computeOpacity(angleRad, radiusPt, targetPoint, viewport) {
  'worklet';
  if (!targetPoint) return 1;
  const deltaX = targetPoint.x - viewport.centerX;
  const deltaY = targetPoint.y - viewport.centerY;
  const deviationDeg = Math.abs(
    wrapSignedDegrees(toDegrees(Math.atan2(deltaX, -deltaY) - angleRad))
  );
  return Math.max(
    computeSmoothstep(FADE_END_PT, FADE_START_PT, Math.hypot(deltaX, deltaY) - radiusPt),
    computeSmoothstep(DIRECT_MAX_DEG, DETOUR_MIN_DEG, deviationDeg)
  );
}

/**
 * Positions the guidance arrow on the edge of `area`, the box that no control covers. `angleRad` is
 * clockwise from the top edge, and `targetPoint` is the projected target or null.
 *
 * @returns `{ x, y, labelX, labelY, opacity }`, each continuous in the inputs
 */
export function computeArrowPlacement({ angleRad, targetPoint, viewport, area }) {
  'worklet';
  const unitX = Math.sin(angleRad);
  const unitY = -Math.cos(angleRad);
  const radiusPt = computeEdgeRadiusPt(unitX, unitY, viewport, area);
  const x = viewport.centerX + unitX * radiusPt;
  const y = viewport.centerY + unitY * radiusPt;
  const labelRotationRad =
    (Math.PI / 2) *
    computeSmoothstep(LABEL_ROTATION_START_RADIUS_PT, LABEL_ROTATION_END_RADIUS_PT, radiusPt);
  return {
    x,
    y,
    labelX: x - Math.sin(angleRad + labelRotationRad) * LABEL_OFFSET_PT,
    labelY: y + Math.cos(angleRad + labelRotationRad) * LABEL_OFFSET_PT,
    opacity: computeOpacity(angleRad, radiusPt, targetPoint, viewport),
  };
}
