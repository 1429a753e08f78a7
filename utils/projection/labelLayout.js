// A label is centered below its anchor, or above it if there is no space below.
// A box is `{ left, top, right, bottom }` in screen pt.
import { clampValue } from '../math/scalar';

/** A label needs more clearance to appear than to remain, so sensor noise cannot toggle it. */
const APPEAR_CLEARANCE_PT = 5;
const REMAIN_CLEARANCE_PT = 0;

const SIDE_MARGIN_PT = 6;

/** Extends a one-line label and its anchor to a touch target of at least 44 pt. */
const TAP_TOLERANCE_PT = 16;

/**
 * Returns the width of `text`. `textStyle.advancesEm` holds the glyph advances by character code.
 */
export function measureTextWidthPt(text, textStyle) {
  'worklet';
  const { advancesEm, sizePt } = textStyle;
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += advancesEm[text.charCodeAt(index)] ?? 1;
  }
  return widthEm * sizePt;
}

function hasCollision(boxes, left, top, right, bottom) {
  'worklet';
  for (let index = boxes.length - 1; index >= 0; index--) {
    const box = boxes[index];
    if (box.top < bottom && box.bottom > top && box.left < right && box.right > left) return true;
  }
  return false;
}

/**
 * Returns the label of `candidate` on one side of its anchor, or null if it lacks `gapPt` of space.
 */
function fitLabel(candidate, isAbove, gapPt, area, boxes) {
  'worklet';
  const { x, y, offsetPt, widthPt, heightPt } = candidate;
  const top = isAbove ? y - offsetPt - heightPt : y + offsetPt;
  const bottom = top + heightPt;
  if (top - gapPt < area.top || bottom + gapPt > area.bottom) return null;
  if (x - gapPt < area.left || x + gapPt > area.right) return null;

  const maxLeft = area.right - SIDE_MARGIN_PT - widthPt;
  const left = clampValue(x - widthPt / 2, area.left + SIDE_MARGIN_PT, maxLeft);
  const right = left + widthPt;
  const sideGapPt = gapPt + SIDE_MARGIN_PT;
  if (hasCollision(boxes, left - sideGapPt, top - gapPt, right + sideGapPt, bottom + gapPt)) {
    return null;
  }
  return { left, top, right, bottom, isAbove, candidate };
}

/**
 * Returns the labels that fit, each a box with its `candidate`. Earlier candidates take priority,
 * and a label keeps its side for as long as it fits there.
 *
 * @param candidates `{ id, x, y, offsetPt, widthPt, heightPt, canBeAbove }`
 * @param area the box that must contain each label
 * @param obstacles boxes that no label may overlap
 * @param previousLabels the result for the previous frame
 */
export function layoutLabels({ candidates, area, obstacles, previousLabels }) {
  'worklet';
  const previousById = new Map();
  previousLabels.forEach((label) => previousById.set(label.candidate.id, label));

  const boxes = obstacles.slice();
  candidates.forEach((candidate) => {
    const previous = previousById.get(candidate.id);
    const label =
      (previous && fitLabel(candidate, previous.isAbove, REMAIN_CLEARANCE_PT, area, boxes)) ||
      fitLabel(candidate, false, APPEAR_CLEARANCE_PT, area, boxes) ||
      (candidate.canBeAbove && fitLabel(candidate, true, APPEAR_CLEARANCE_PT, area, boxes));
    if (label) boxes.push(label);
  });
  return boxes.slice(obstacles.length);
}

/** Returns the distance from `point` to a box, which is 0 inside it. */
export function computeBoxDistancePt({ left, top, right, bottom }, point) {
  'worklet';
  return Math.hypot(
    point.x - clampValue(point.x, left, right),
    point.y - clampValue(point.y, top, bottom)
  );
}

/** A tap can be on the label or on its object. */
function computeTapDistancePt(label, point) {
  const { x, y } = label.candidate;
  return Math.min(computeBoxDistancePt(label, point), Math.hypot(point.x - x, point.y - y));
}

/** Returns the id of the selectable label nearest to a tap at `point`, or null if none is near. */
export function findTappedObjectId(labels, point) {
  const [nearest] = labels
    .filter((label) => label.candidate.isSelectable)
    .map((label) => ({ id: label.candidate.id, distancePt: computeTapDistancePt(label, point) }))
    .sort((first, second) => first.distancePt - second.distancePt);
  return nearest?.distancePt <= TAP_TOLERANCE_PT ? nearest.id : null;
}
