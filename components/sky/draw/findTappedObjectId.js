import { projectSceneObject } from './drawSceneObjects';
import { FIXED_SKY } from './fixedSky';
import { createFrame } from './frame';
import { projectEnuDirection } from './primitives';
import { projectGrid } from '../../../utils/projection/directionGrid';
import { computeBoxDistancePt } from '../../../utils/projection/labelLayout';

/** The radius of a 44 pt touch target. */
const MAX_DISTANCE_PT = 22;

/** Multiplies the distance to a label's box, which is a much larger target than a symbol. */
const LABEL_DISTANCE_FACTOR = 2;

// A finger covers several faint stars. Each magnitude above PENALTY_START_MAGNITUDE adds to an
// unlabelled star's distance, so that an inexact tap on a bright object still selects that object.
const PENALTY_START_MAGNITUDE = 3;
const PENALTY_PT_PER_MAGNITUDE = 5;

/** Exceeds the separation of a close pair, whose fainter star has the label ''. */
const UNNAMED_PENALTY_PT = 2;

function computeStarPenaltyPt(index) {
  const { magnitudes, labels } = FIXED_SKY.stars;
  const excessMagnitude = Math.max(magnitudes[index] - PENALTY_START_MAGNITUDE, 0);
  return excessMagnitude * PENALTY_PT_PER_MAGNITUDE + (labels[index] ? 0 : UNNAMED_PENALTY_PT);
}

/** Returns `{ id, point, penaltyPt }` for each drawn symbol. `point` is null behind the camera. */
function listSymbols(frameInput) {
  const { scene, overlay, viewport, previousLabels } = frameInput;
  const frame = createFrame(null, frameInput);
  const { grid, ids } = FIXED_SKY.stars;
  const targets = overlay?.target ? [overlay.target] : [];
  return [
    ...targets.map(({ id, directionEnu }) => ({
      id,
      point: projectEnuDirection(frame, directionEnu),
    })),
    ...scene.objects.map((object) => ({ id: object.id, point: projectSceneObject(frame, object) })),
    ...previousLabels
      .filter(({ candidate }) => candidate.radiusPt > 0)
      .map(({ candidate }) => ({ id: candidate.id, point: candidate })),
    ...projectGrid(grid, frame.j2000ToDevice, viewport).map((point) => ({
      id: ids[point.index],
      point,
      penaltyPt: computeStarPenaltyPt(point.index),
    })),
  ];
}

/**
 * Returns the id of the object whose symbol or label is nearest to `tapPoint`, or null if none is
 * within MAX_DISTANCE_PT.
 *
 * @param frameInput the input of `drawSky`, whose `previousLabels` are the labels on screen
 */
export function findTappedObjectId(frameInput, tapPoint) {
  const symbolMatches = listSymbols(frameInput)
    .filter(({ point }) => point !== null)
    .map(({ id, point, penaltyPt = 0 }) => ({
      id,
      distancePt: Math.hypot(tapPoint.x - point.x, tapPoint.y - point.y) + penaltyPt,
    }));
  const labelMatches = frameInput.previousLabels.map((label) => ({
    id: label.candidate.id,
    distancePt: LABEL_DISTANCE_FACTOR * computeBoxDistancePt(label, tapPoint),
  }));
  const [nearestMatch] = [...symbolMatches, ...labelMatches]
    .filter(({ distancePt }) => distancePt <= MAX_DISTANCE_PT)
    .sort((first, second) => first.distancePt - second.distancePt);
  return nearestMatch?.id ?? null;
}
