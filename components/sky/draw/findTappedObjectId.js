import { projectSceneObject } from './drawSceneObjects';
import { FIXED_SKY } from './fixedSky';
import { createFrame } from './frame';
import { projectGrid } from '../../../utils/projection/directionGrid';
import { computeBoxDistancePt } from '../../../utils/projection/labelLayout';

/** The radius of a 44 pt touch target. */
const MAX_DISTANCE_PT = 22;

/** Multiplies the distance to a label's box, which is a much larger target than a symbol. */
const LABEL_DISTANCE_FACTOR = 2;

// A faint star is near almost every tap. The distance to an unlabelled one is weighted, so that it
// is selected only within about 8 pt, and an inexact tap on a bright object selects that object.
const MIN_FAINT_MAGNITUDE = 3;
const FAINT_DISTANCE_FACTOR = 2;
const FAINT_PENALTY_PT_PER_MAGNITUDE = 1.5;

/** Returns Infinity if `point` is null, as for a direction behind the camera. */
function computeDistancePt(point, tapPoint) {
  return point ? Math.hypot(point.x - tapPoint.x, point.y - tapPoint.y) : Infinity;
}

function matchSceneObjects(frame, overlay, tapPoint) {
  return frame.scene.objects.concat(overlay?.target ?? []).map((object) => ({
    id: object.id,
    distancePt: computeDistancePt(projectSceneObject(frame, object), tapPoint),
  }));
}

function matchLabels(labels, tapPoint) {
  return labels.map((label) => ({
    id: label.candidate.id,
    distancePt: Math.min(
      LABEL_DISTANCE_FACTOR * computeBoxDistancePt(label, tapPoint),
      computeDistancePt(label.candidate, tapPoint)
    ),
  }));
}

function matchStars({ j2000ToDevice, viewport }, tapPoint) {
  const { grid, ids, magnitudes, labels } = FIXED_SKY.stars;
  return projectGrid(grid, j2000ToDevice, viewport).map((point) => {
    const id = ids[point.index];
    const magnitude = magnitudes[point.index];
    const distancePt = computeDistancePt(point, tapPoint);
    // The label '' marks the fainter star of a close pair.
    if (magnitude < MIN_FAINT_MAGNITUDE && labels[point.index] !== '') return { id, distancePt };
    const penaltyPt = FAINT_PENALTY_PT_PER_MAGNITUDE * magnitude;
    return { id, distancePt: FAINT_DISTANCE_FACTOR * distancePt + penaltyPt };
  });
}

/**
 * Returns the id of the object whose symbol or label has the least weighted distance to
 * `tapPoint`, or null if that exceeds MAX_DISTANCE_PT.
 *
 * @param frameInput the input of `drawSky`, whose `previousLabels` are the labels on screen
 */
export function findTappedObjectId(frameInput, tapPoint) {
  const frame = createFrame(null, frameInput);
  const [nearestMatch] = [
    ...matchSceneObjects(frame, frameInput.overlay, tapPoint),
    ...matchLabels(frameInput.previousLabels, tapPoint),
    ...matchStars(frame, tapPoint),
  ]
    .filter(({ distancePt }) => distancePt <= MAX_DISTANCE_PT)
    .sort((first, second) => first.distancePt - second.distancePt);
  return nearestMatch?.id ?? null;
}
