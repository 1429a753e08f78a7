// A candidate is the result of `createLabelCandidate`. Its symbol is the drawn object, a circle of
// `radiusPt` at (`x`, `y`).
import { addBox, hasOverlap } from './boxIndex';
import { clampValue } from '../math/scalar';

/** Distance from the edge of a symbol to its own label or leader line. */
export const SYMBOL_GAP_PT = 2;

/** Minimum distance from a label to another candidate's symbol. It exceeds SYMBOL_GAP_PT. */
const NEIGHBOR_GAP_PT = 3;

/** Minimum horizontal distance from a label to another label, and to the sides of `area`. */
const SIDE_MARGIN_PT = 5;

// Hysteresis against sensor noise. A new placement needs these extra distances from other boxes and
// from the edges of `area`; the placement of `previousLabel` needs none.
const HYSTERESIS_PT = { gapX: 6, gapY: 3, edgeGap: 10 };
const NO_HYSTERESIS_PT = { gapX: 0, gapY: 0, edgeGap: 0 };

/** Too short for another label to lie between a symbol and its own label. */
const LEADER_LENGTH_PT = 18;

/** Screen directions from a symbol to its label, in order of preference. */
export const ADJACENT_PLACEMENTS = [
  { name: 'below', directionX: 0, directionY: 1, leaderPt: 0 },
  { name: 'above', directionX: 0, directionY: -1, leaderPt: 0 },
  { name: 'right', directionX: 1, directionY: 0, leaderPt: 0 },
  { name: 'left', directionX: -1, directionY: 0, leaderPt: 0 },
];

/** The same directions, at the end of a leader line. */
export const LEADER_PLACEMENTS = ADJACENT_PLACEMENTS.map((placement) => ({
  ...placement,
  name: `${placement.name}WithLeader`,
  leaderPt: LEADER_LENGTH_PT,
}));

/** Adds the box around the symbol of `candidate` that other labels must avoid. */
export function addSymbolBox(boxIndex, candidate) {
  'worklet';
  const { x, y } = candidate;
  const extentPt = candidate.radiusPt + NEIGHBOR_GAP_PT;
  addBox(boxIndex, x - extentPt, y - extentPt, x + extentPt, y + extentPt, candidate);
}

/** Adds the box around `label` that other labels must avoid. */
export function addLabelBox(boxIndex, { left, top, right, bottom, candidate }) {
  'worklet';
  addBox(boxIndex, left - SIDE_MARGIN_PT, top, right + SIDE_MARGIN_PT, bottom, candidate);
}

/** Returns whether a box in `boxIndex` overlaps the symbol of `candidate`. */
export function isSymbolCovered(boxIndex, candidate, previousLabel) {
  'worklet';
  const { x, y } = candidate;
  const extentPt = candidate.radiusPt + (previousLabel ? 0 : HYSTERESIS_PT.gapX);
  return hasOverlap(boxIndex, x - extentPt, y - extentPt, x + extentPt, y + extentPt, candidate);
}

/**
 * Returns the label of `candidate` at the first of `placements` that is inside `area` and overlaps
 * no box in `boxIndex`, or null. A label above or below its symbol shifts sideways to fit `area`.
 */
export function fitLabel(boxIndex, area, candidate, placements, previousLabel) {
  'worklet';
  const { x, y, radiusPt, widthPt, heightPt } = candidate;
  const insetPt = Math.min(x - area.left, area.right - x, y - area.top, area.bottom - y);
  if (insetPt < (previousLabel ? 0 : HYSTERESIS_PT.edgeGap)) return null;

  const previousName = previousLabel?.placement.name;
  const halfWidthPt = widthPt / 2;
  const halfHeightPt = heightPt / 2;
  const minLeft = area.left + SIDE_MARGIN_PT;
  const maxLeft = area.right - SIDE_MARGIN_PT - widthPt;
  for (let index = 0; index < placements.length; index++) {
    const placement = placements[index];
    const { gapX, gapY, edgeGap } =
      placement.name === previousName ? NO_HYSTERESIS_PT : HYSTERESIS_PT;
    const offsetPt = radiusPt + SYMBOL_GAP_PT + placement.leaderPt;

    const top = y - halfHeightPt + placement.directionY * (offsetPt + halfHeightPt);
    const bottom = top + heightPt;
    if (top - edgeGap < area.top || bottom + edgeGap > area.bottom) continue;
    let left = x - halfWidthPt + placement.directionX * (offsetPt + halfWidthPt);
    if (left - edgeGap < minLeft || left + edgeGap > maxLeft) {
      if (placement.directionX !== 0) continue;
      left = clampValue(left, minLeft, maxLeft);
    }
    const right = left + widthPt;
    if (!hasOverlap(boxIndex, left - gapX, top - gapY, right + gapX, bottom + gapY, candidate)) {
      return { left, top, right, bottom, candidate, placement };
    }
  }
  return null;
}
