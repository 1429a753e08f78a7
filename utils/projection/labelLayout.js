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
  const distancesPt = candidates.map(({ x, y, radiusPt }) =>
    radiusPt === 0 ? Infinity : Math.hypot(x - centerX, y - centerY)
  );
  const minDistancePt = Math.min(...distancesPt);
  return candidates.filter(
    ({ key }, index) =>
      distancesPt[index] < minDistancePt + CENTER_HYSTERESIS_PT &&
      (distancesPt[index] === minDistancePt ||
        previousLabels.some((label) => label.isCentered && label.candidate.key === key))
  );
}

/**
 * Returns the labels of `centeredCandidates` alone; the parameters are those of `layoutLabels`. If
 * no placement avoids the other symbols, a label has a leader line and covers them.
 */
export function layoutCenteredLabels(input) {
  'worklet';
  const { candidates, centeredCandidates, area, obstacles, previousLabels } = input;
  const labels = [];
  centeredCandidates.forEach((candidate) => {
    const { key, rank, y } = candidate;
    const previous = previousLabels.find((label) => label.candidate.key === key);
    const boxIndex = createBoxIndex(area.bottom, obstacles);
    labels.forEach((label) => addLabelBox(boxIndex, label));
    const coveringLabel = fitLabel(boxIndex, area, candidate, LEADER_PLACEMENTS, previous);

    centeredCandidates.forEach((other) => addSymbolBox(boxIndex, other));
    candidates.forEach((other) => {
      const isNear = other.y > y - MAX_LABEL_REACH_PT && other.y < y + MAX_LABEL_REACH_PT;
      if (isNear && (other.isBright || other.rank < rank)) addSymbolBox(boxIndex, other);
    });
    // `previous.placement` is first because it displaces no other label.
    const placements = previous ? [previous.placement, ...ALL_PLACEMENTS] : ALL_PLACEMENTS;
    const label = fitLabel(boxIndex, area, candidate, placements, previous) ?? coveringLabel;
    if (label) labels.push({ ...label, isCentered: true });
  });
  return labels;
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

  const labels = layoutCenteredLabels(input);
  const boxIndex = createBoxIndex(area.bottom, obstacles);
  labels.forEach((label) => addLabelBox(boxIndex, label));
  candidates
    .filter((candidate) => candidate.isBright)
    .concat(centeredCandidates)
    .forEach((candidate) => addSymbolBox(boxIndex, candidate));

  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index];
    if (centeredCandidates.includes(candidate)) continue;
    const previous = previousByKey.get(candidate.key);
    const { isBright } = candidate;
    const placements = isBright ? ALL_PLACEMENTS : ADJACENT_PLACEMENTS;
    const isEligible = isBright || !isSymbolCovered(boxIndex, candidate, previous);
    const label = isEligible && fitLabel(boxIndex, area, candidate, placements, previous);
    if (!isBright) addSymbolBox(boxIndex, candidate);
    if (!label) continue;
    addLabelBox(boxIndex, label);
    labels.push(label);
  }
  return labels;
}
