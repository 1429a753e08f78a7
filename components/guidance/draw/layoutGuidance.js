import { HOLD_RADIUS_DEG } from '../../../utils/guidance/hold';
import { computeArrowPlacement } from '../../../utils/projection/arrowPlacement';
import { layoutLabels } from '../../../utils/projection/labelLayout';
import { toScreenRadiusPt } from '../../../utils/projection/viewport';
import { getBadgeBox } from '../../sky/draw/drawBadge';
import { createLabelCandidate } from '../../sky/draw/labels';
import { createCenteredBox, projectEnuDirection } from '../../sky/draw/primitives';

const ARROW_RADIUS_PT = 24;

/** Clears the ticks of the marker. */
const TARGET_LABEL_GAP_PT = 6;

function layoutArrow({ viewport, clearArea, style }, arrow, targetPoint) {
  'worklet';
  const { angleRad, roundedDistanceDeg } = arrow;
  const { x, y, labelX, labelY, opacity } = computeArrowPlacement({
    angleRad,
    targetPoint,
    viewport,
    area: clearArea,
  });
  const text = `${roundedDistanceDeg}°`;
  const box = getBadgeBox(text, { x: labelX, y: labelY }, style.textStyles.distance);
  return { x, y, opacity, badge: { text, box } };
}

function layoutTargetLabel(
  { style, viewport, clearArea },
  overlay,
  point,
  radiusPt,
  previousLabels
) {
  'worklet';
  const { id, name, noteKey } = overlay.target;
  const candidate = createLabelCandidate(style, {
    id,
    text: name,
    noteKey,
    role: 'target',
    point,
    radiusPt,
  });
  // The label would cross the reticle, so it is hidden wherever the target is during a hold.
  const holdBox = createCenteredBox(viewport.centerX, viewport.centerY, radiusPt, 2 * radiusPt);
  const obstacles = overlay.hasReticle ? [holdBox] : [];
  return layoutLabels({ candidates: [candidate], area: clearArea, obstacles, previousLabels });
}

/**
 * Returns the geometry of `overlay`: `{ ringRadiusPt, targetPoint, arrow, labels, obstacles }`.
 * `obstacles` are the boxes that other labels must avoid.
 */
export function layoutGuidance(frame, overlay, previousLabels) {
  'worklet';
  const { viewport } = frame;
  const ringRadiusPt = toScreenRadiusPt(HOLD_RADIUS_DEG, viewport);
  const markerRadiusPt = ringRadiusPt + TARGET_LABEL_GAP_PT;
  const targetPoint = overlay.target && projectEnuDirection(frame, overlay.target.directionEnu);
  const arrow = overlay.arrow && layoutArrow(frame, overlay.arrow, targetPoint);
  const labels = targetPoint
    ? layoutTargetLabel(frame, overlay, targetPoint, markerRadiusPt, previousLabels)
    : [];

  const obstacles = [];
  if (overlay.hasReticle) {
    obstacles.push(
      createCenteredBox(viewport.centerX, viewport.centerY, ringRadiusPt, ringRadiusPt)
    );
  }
  if (targetPoint) {
    obstacles.push(createCenteredBox(targetPoint.x, targetPoint.y, markerRadiusPt, markerRadiusPt));
  }
  if (arrow?.opacity > 0) {
    obstacles.push(
      createCenteredBox(arrow.x, arrow.y, ARROW_RADIUS_PT, ARROW_RADIUS_PT),
      arrow.badge.box
    );
  }
  return { ringRadiusPt, targetPoint, arrow, labels, obstacles };
}
