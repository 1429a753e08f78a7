// A box is `{ left, top, right, bottom }` in screen pt. A label is a box with its `candidate`.
import { createBoxIndex } from './boxIndex';
import {
  addLabelBox,
  addSymbolBox,
  ADJACENT_PLACEMENTS,
  fitLabel,
  isSymbolCovered,
  LEADER_PLACEMENTS,
} from './labelPlacement';
import { clampValue } from '../math/scalar';

/** A centered candidate stays centered until it is this much further away than the nearest one. */
const CENTER_HYSTERESIS_PT = 16;

/** A symbol that is further than this above or below a candidate cannot touch its label. */
const MAX_LABEL_REACH_PT = 100;

const ALL_PLACEMENTS = [...ADJACENT_PLACEMENTS, ...LEADER_PLACEMENTS];

/** Returns the width of `text`. `textStyle.advancesEm` holds glyph advances by character code. */
export function measureTextWidthPt(text, textStyle) {
  'worklet';
  const { advancesEm, sizePt } = textStyle;
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += advancesEm[text.charCodeAt(index)] ?? 1;
  }
  return widthEm * sizePt;
}

/** Returns the distance from `point` to a box, which is 0 inside it. */
export function computeBoxDistancePt({ left, top, right, bottom }, point) {
  'worklet';
  return Math.hypot(
    point.x - clampValue(point.x, left, right),
    point.y - clampValue(point.y, top, bottom)
  );
}

/**
 * Returns the candidate whose symbol is nearest to the center of `viewport`, and those that were
 * centered in `previousLabels` and are within CENTER_HYSTERESIS_PT of being the nearest.
 */
export function selectCenteredCandidates(candidates, { centerX, centerY }, previousLabels) {
  'worklet';
  const computeDistancePt = ({ x, y }) => Math.hypot(x - centerX, y - centerY);
  const previousKeys = previousLabels
    .filter((label) => label.isCentered)
    .map((label) => label.candidate.key);
  let nearest = null;
  let minDistancePt = Infinity;
  candidates.forEach((candidate) => {
    const distancePt = computeDistancePt(candidate);
    if (distancePt >= minDistancePt || candidate.radiusPt === 0) return;
    nearest = candidate;
    minDistancePt = distancePt;
  });
  return candidates.filter(
    (candidate) =>
      candidate === nearest ||
      (previousKeys.includes(candidate.key) &&
        computeDistancePt(candidate) < minDistancePt + CENTER_HYSTERESIS_PT)
  );
}

/**
 * Returns the label of a centered `candidate`, or null. If no placement avoids the other symbols,
 * the label has a leader line and covers them.
 */
function fitCenteredLabel(candidate, input, centeredLabels, previousLabel) {
  'worklet';
  const { candidates, centeredCandidates, area, obstacles } = input;
  const boxIndex = createBoxIndex(area.bottom, obstacles);
  centeredLabels.forEach((label) => addLabelBox(boxIndex, label));
  const coveringLabel = fitLabel(boxIndex, area, candidate, LEADER_PLACEMENTS, previousLabel);

  candidates
    .filter(
      (other) =>
        Math.abs(other.y - candidate.y) < MAX_LABEL_REACH_PT &&
        (other.isBright || other.rank < candidate.rank)
    )
    .concat(centeredCandidates)
    .forEach((other) => addSymbolBox(boxIndex, other));
  // `previousLabel.placement` is first because it displaces no other label.
  const placements = previousLabel ? [previousLabel.placement, ...ALL_PLACEMENTS] : ALL_PLACEMENTS;
  return fitLabel(boxIndex, area, candidate, placements, previousLabel) ?? coveringLabel;
}

/**
 * Returns the labels that fit. Every label avoids the symbols of centered and `isBright`
 * candidates, which can have a leader line, and the symbols of all earlier candidates.
 *
 * @param input.candidates in ascending order of `rank`
 * @param input.centeredCandidates the result of `selectCenteredCandidates`; these are placed first
 * @param input.area the box that must contain each label and the center of its symbol
 * @param input.obstacles boxes that no label may overlap
 * @param input.previousLabels the result for the previous frame
 */
export function layoutLabels(input) {
  'worklet';
  const { candidates, centeredCandidates, area, obstacles, previousLabels } = input;
  const previousByKey = new Map();
  previousLabels.forEach((label) => previousByKey.set(label.candidate.key, label));

  const boxIndex = createBoxIndex(area.bottom, obstacles);
  const labels = [];
  centeredCandidates.forEach((candidate) => {
    const label = fitCenteredLabel(candidate, input, labels, previousByKey.get(candidate.key));
    addSymbolBox(boxIndex, candidate);
    if (!label) return;
    addLabelBox(boxIndex, label);
    labels.push({ ...label, isCentered: true });
  });

  candidates.filter(({ isBright }) => isBright).forEach((bright) => addSymbolBox(boxIndex, bright));
  candidates.forEach((candidate) => {
    if (centeredCandidates.includes(candidate)) return;
    const previous = previousByKey.get(candidate.key);
    if (!candidate.isBright) {
      const isCovered = isSymbolCovered(boxIndex, candidate, previous);
      addSymbolBox(boxIndex, candidate);
      if (isCovered) return;
    }
    const placements = candidate.isBright ? ALL_PLACEMENTS : ADJACENT_PLACEMENTS;
    const label = fitLabel(boxIndex, area, candidate, placements, previous);
    if (!label) return;
    addLabelBox(boxIndex, label);
    labels.push(label);
  });
  return labels;
}
