import { HOLD_RADIUS_DEG } from '../../../utils/guidance/hold';
import { ARROW_RADIUS_PT, computeArrowPlacement } from '../../../utils/projection/arrowPlacement';
import { layoutCenteredLabels } from '../../../utils/projection/labelLayout';
import { toScreenRadiusPt } from '../../../utils/projection/viewport';
import { getBadgeBox } from '../../sky/draw/drawBadge';
import { createLabelCandidate } from '../../sky/draw/labels';
import { createCenteredBox, projectEnuDirection } from '../../sky/draw/primitives';

export const REFERENCE_RADIUS_PT = 11;

/** Added to `ringRadiusPt`, so that the target's label clears its marker and the reticle. */
const TARGET_LABEL_GAP_PT = 8;

function createSquareBox({ x, y }, radiusPt) {
  'worklet';
  return createCenteredBox(x, y, radiusPt, radiusPt);
}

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

function createCandidate({ style }, { id, name, noteKey }, role, point, radiusPt) {
  'worklet';
  return createLabelCandidate(style, { id, text: name, noteKey, role, point, radiusPt });
}

/**
 * Returns the geometry of `overlay`: `{ ringRadiusPt, targetPoint, referencePoint, arrow, labels,
 * obstacles }`. `obstacles` are the boxes that other labels must avoid. `labels` avoid the symbols
 * of the bright `skyCandidates` where possible.
 */
export function layoutGuidance(frame, overlay, skyCandidates, previousLabels) {
  'worklet';
  const { viewport, clearArea } = frame;
  const { target, reference } = overlay;
  const ringRadiusPt = toScreenRadiusPt(HOLD_RADIUS_DEG, viewport);
  const targetPoint = target && projectEnuDirection(frame, target.directionEnu);
  const referencePoint = reference && projectEnuDirection(frame, reference.directionEnu);
  const arrow = overlay.arrow && layoutArrow(frame, overlay.arrow, targetPoint);

  const candidates = [];
  const obstacles = [];
  if (overlay.hasReticle) {
    obstacles.push(createSquareBox({ x: viewport.centerX, y: viewport.centerY }, ringRadiusPt));
  }
  if (targetPoint) {
    const radiusPt = ringRadiusPt + TARGET_LABEL_GAP_PT;
    candidates.push(createCandidate(frame, target, 'target', targetPoint, radiusPt));
    obstacles.push(createSquareBox(targetPoint, ringRadiusPt));
  }
  if (referencePoint) {
    const radiusPt = REFERENCE_RADIUS_PT + TARGET_LABEL_GAP_PT / 2;
    candidates.push(createCandidate(frame, reference, 'planet', referencePoint, radiusPt));
    obstacles.push(createSquareBox(referencePoint, REFERENCE_RADIUS_PT));
  }
  const labels = layoutCenteredLabels({
    candidates: skyCandidates,
    centeredCandidates: candidates,
    area: clearArea,
    obstacles,
    previousLabels,
  });

  if (arrow?.opacity > 0) obstacles.push(createSquareBox(arrow, ARROW_RADIUS_PT), arrow.badge.box);
  return { ringRadiusPt, targetPoint, referencePoint, arrow, labels, obstacles };
}
