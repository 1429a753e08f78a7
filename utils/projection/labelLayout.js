// A label is centered below its anchor. A box is `{ left, top, right, bottom }` in screen pt.
import { clampValue } from '../math/scalar';

/** A label needs more clearance to appear than to remain, so sensor noise cannot toggle it. */
const APPEAR_CLEARANCE_PT = 11;
const REMAIN_CLEARANCE_PT = 3;

const SIDE_MARGIN_PT = 6;

/** Extends a one-line label and its anchor to a touch target of at least 44 pt. */
const TAP_TOLERANCE_PT = 16;

/** Returns the width of `text`. `textStyle.advancesEm` holds the glyph advances by character code. */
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
 * Returns the labels that fit, each a box with its `candidate`. Earlier candidates take priority.
 *
 * @param candidates `{ id, x, y, offsetPt, widthPt, heightPt }`: an anchor and the text's size
 * @param area the box that must contain each anchor and label
 * @param obstacles boxes that no label may overlap
 * @param previousLabels the result for the previous frame
 */
export function layoutLabels({ candidates, area, obstacles, previousLabels }) {
  'worklet';
  const previousIds = new Set();
  for (let index = 0; index < previousLabels.length; index++) {
    previousIds.add(previousLabels[index].candidate.id);
  }

  const boxes = obstacles.slice();
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index];
    const { x, y, widthPt } = candidate;
    const gapPt = previousIds.has(candidate.id) ? REMAIN_CLEARANCE_PT : APPEAR_CLEARANCE_PT;
    const top = y + candidate.offsetPt;
    const bottom = top + candidate.heightPt;
    if (top - gapPt < area.top || bottom + gapPt > area.bottom) continue;
    if (x - gapPt < area.left || x + gapPt > area.right) continue;

    const maxLeft = area.right - SIDE_MARGIN_PT - widthPt;
    const left = clampValue(x - widthPt / 2, area.left + SIDE_MARGIN_PT, maxLeft);
    const right = left + widthPt;
    if (!hasCollision(boxes, left - gapPt, top - gapPt, right + gapPt, bottom + gapPt)) {
      boxes.push({ left, top, right, bottom, candidate });
    }
  }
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

/** Returns the id of the selectable label nearest to a tap at `point`, or null if none is near. */
export function findTappedObjectId(labels, point) {
  const [nearest] = labels
    .filter((label) => label.candidate.isSelectable)
    .map((label) => ({
      id: label.candidate.id,
      // The touch target spans the label and its object.
      distancePt: computeBoxDistancePt({ ...label, top: label.candidate.y }, point),
    }))
    .sort((first, second) => first.distancePt - second.distancePt);
  return nearest?.distancePt <= TAP_TOLERANCE_PT ? nearest.id : null;
}
