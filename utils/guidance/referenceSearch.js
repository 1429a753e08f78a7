// Finds a bright object from which to locate a target, because no compass error affects their
// relative position. `target`, a reference and each of `neighbors` is `{ skyObject, position }`.
import { computeBearingDeg, toDirectionName } from './bearing';
import { MIN_UNOBSTRUCTED_ALTITUDE_DEG } from '../astronomy/horizon';
import { computeLimitingMagnitude } from '../astronomy/skyBrightness';
import { findStarIndex, STAR_PROPER_NAMES } from '../catalog/starCatalog';
import { isNewMoon } from '../catalog/viewingRequirement';
import { computeSeparationDeg } from '../math/vector';

/** `neighbors` must hold every object to this magnitude, which a town's sky still shows. */
export const NEIGHBOR_MAX_MAGNITUDE = 3;

/** With a typical compass error, the user can mistake any object within 15° for `target`. */
export const CONFUSION_RADIUS_DEG = 15;

/** Objects whose `magnitude` differs by less than this look equally bright. */
const MIN_MAGNITUDE_DIFFERENCE = 0.3;

const MAX_SEPARATION_DEG = 20;

/** Minimum difference between the sky's limiting magnitude and a reference's `magnitude`. */
export const CONTRAST_MARGIN_MAGNITUDES = 1;

/** A star within this radius of the center of an 'openCluster' looks like one of its members. */
const CLUSTER_RADIUS_DEG = 1;

/** In `computeCostDeg`, one magnitude of brightness offsets this much separation. */
const COST_DEG_PER_MAGNITUDE = 4;

/** The cost of a reference that is not clearly the brightest within CONFUSION_RADIUS_DEG. */
const AMBIGUITY_COST_DEG = 3;

/** Above this `altitudeDeg`, 'left' and 'right' depend on which way the user faces. */
const MAX_DIRECTION_ALTITUDE_DEG = 80;

/** At arm's length, three fingers cover about 5° and a fist about 10°. */
const HAND_SPANS = [
  { name: 'underOneFinger', maxDeg: 0.9 },
  { name: 'oneFinger', maxDeg: 2.5 },
  { name: 'twoFingers', maxDeg: 4.2 },
  { name: 'threeFingers', maxDeg: 5.9 },
  { name: 'fourFingers', maxDeg: 7.5 },
  { name: 'oneFist', maxDeg: 12.5 },
  { name: 'oneAndAHalfFists', maxDeg: 17.5 },
  { name: 'twoFists', maxDeg: MAX_SEPARATION_DEG },
];

function measureSeparationDeg(first, second) {
  return computeSeparationDeg(first.position.directionEnu, second.position.directionEnu);
}

function listNeighborsWithin(radiusDeg, target, neighbors) {
  return neighbors.filter(
    (neighbor) =>
      neighbor.position.isUp &&
      !isNewMoon(neighbor) &&
      neighbor.skyObject.id !== target.skyObject.id &&
      measureSeparationDeg(neighbor, target) <= radiusDeg
  );
}

/** Returns whether `first` looks brighter than `second` to the unaided eye. */
export function isClearlyBrighter(first, second) {
  return first.position.magnitude <= second.position.magnitude - MIN_MAGNITUDE_DIFFERENCE;
}

/** Returns the brightest of `neighbors` that the user could mistake for `target`, or null. */
export function findCompetingNeighbor(target, neighbors) {
  const brightNeighbors = neighbors.filter((neighbor) => !isClearlyBrighter(target, neighbor));
  const competitors = listNeighborsWithin(CONFUSION_RADIUS_DEG, target, brightNeighbors);
  competitors.sort((first, second) => first.position.magnitude - second.position.magnitude);
  return competitors[0] ?? null;
}

function isUsableReference(neighbor, target) {
  const { skyObject, position } = neighbor;
  if (position.altitudeDeg < MIN_UNOBSTRUCTED_ALTITUDE_DEG) return false;
  if (skyObject.kind !== 'star') return true;

  const isClusterMember =
    target.skyObject.deepSkyType === 'openCluster' &&
    measureSeparationDeg(neighbor, target) < CLUSTER_RADIUS_DEG;
  // A speech engine cannot pronounce a designation such as "ε Cen".
  return !isClusterMember && findStarIndex(skyObject.id) in STAR_PROPER_NAMES;
}

function computeCostDeg(reference, target, neighbors) {
  // Any object brighter than magnitude 0 is as easy to identify as one of magnitude 0.
  const faintnessCostDeg = COST_DEG_PER_MAGNITUDE * Math.max(reference.position.magnitude, 0);
  const ambiguityCostDeg = findCompetingNeighbor(reference, neighbors) ? AMBIGUITY_COST_DEG : 0;
  return measureSeparationDeg(reference, target) + faintnessCostDeg + ambiguityCostDeg;
}

/**
 * Returns the neighbor within 20° of `target` that is visible with the Sun at `sunAltitudeDeg` and
 * has the best combination of separation, magnitude and isolation, or null.
 */
export function findReference({ target, neighbors, sunAltitudeDeg }) {
  const maxMagnitude = Math.min(
    NEIGHBOR_MAX_MAGNITUDE,
    computeLimitingMagnitude(sunAltitudeDeg) - CONTRAST_MARGIN_MAGNITUDES,
    target.skyObject.kind === 'star' ? target.position.magnitude : Infinity
  );
  const candidates = listNeighborsWithin(MAX_SEPARATION_DEG, target, neighbors)
    .filter((neighbor) => neighbor.position.magnitude <= maxMagnitude)
    .filter((neighbor) => isUsableReference(neighbor, target))
    .map((reference) => ({ reference, costDeg: computeCostDeg(reference, target, neighbors) }));
  candidates.sort((first, second) => first.costDeg - second.costDeg);
  return candidates[0]?.reference ?? null;
}

/** Returns the direction name from `origin` to `destination`, or null near the zenith. */
export function findDirectionName(origin, destination) {
  if (origin.position.altitudeDeg > MAX_DIRECTION_ALTITUDE_DEG) return null;
  return toDirectionName(computeBearingDeg(origin.position, destination.position));
}

/**
 * Returns `{ reference, direction, handSpan }`, where `direction` leads from `reference` to
 * `target`, and `handSpan` is the name in HAND_SPANS of their separation, at most 20°.
 */
export function describeOffset(reference, target) {
  const separationDeg = measureSeparationDeg(reference, target);
  return {
    reference,
    direction: findDirectionName(reference, target),
    handSpan: HAND_SPANS.find(({ maxDeg }) => separationDeg <= maxDeg).name,
  };
}
