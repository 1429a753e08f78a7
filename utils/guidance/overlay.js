// An overlay is the plain data from which a frame draws guidance.
import { isSighting } from './alignmentSteps';
import { isInSolarZone } from './solarZone';
import { computeDirectionAt } from './tracking';
import { selectNoteKey } from '../catalog/labelNote';

/** Every field of an overlay, with the value that draws nothing. */
export const EMPTY_OVERLAY = {
  hasReticle: false,
  holdFraction: 0,
  /** The marker's `{ id, name, noteKey, directionEnu, hasDot }`. */
  target: null,
  /** `{ angleRad, roundedDistanceDeg, isWarning }` */
  arrow: null,
  /** Whether dots join the screen center to `target`. */
  hasTrail: false,
  /** Highlighted lines. Two consecutive ENU directions are one segment. */
  segmentsEnu: [],
  /** Whether the success ring replaces the marker. */
  isFound: false,
  /** `{ id, name, directionEnu }` of the object from which the success line locates `target`. */
  reference: null,
  isSkyHidden: false,
  /** `{ altitudeDeg, azimuthDeg }` of the middle of Align's level line. */
  levelCenter: null,
};

/** Settings can hide the objects of these kinds, so their marker has `hasDot`. */
const OPTIONAL_LAYER_KINDS = ['deepsky', 'satellite'];

/**
 * Minimum difference from `distanceDeg` that updates `roundedDistanceDeg`. It exceeds the noise.
 */
const DISTANCE_HYSTERESIS_DEG = 0.9;

/**
 * While `isSighting`, `arrow` is drawn beyond this distance, which exceeds a typical compass error.
 */
const SIGHTING_ARROW_MIN_DISTANCE_DEG = 30;

function createTarget(skyObject, position, directionEnu) {
  return {
    id: skyObject.id,
    name: skyObject.name,
    noteKey: selectNoteKey(skyObject, position),
    directionEnu,
    hasDot: OPTIONAL_LAYER_KINDS.includes(skyObject.kind),
  };
}

function createArrow({ arrowAngleRad, route: { distanceDeg, isAimNearSun } }, previousArrow) {
  const isUnchanged =
    previousArrow &&
    Math.abs(distanceDeg - previousArrow.roundedDistanceDeg) < DISTANCE_HYSTERESIS_DEG;
  const roundedDistanceDeg = isUnchanged
    ? previousArrow.roundedDistanceDeg
    : Math.round(distanceDeg);
  return { angleRad: arrowAngleRad, roundedDistanceDeg, isWarning: isAimNearSun };
}

function createAlignmentOverlay({ alignment, conditions }, arrow) {
  if (!alignment.reference) return null;
  const { skyObject, position } = alignment.reference;
  if (!isSighting(alignment)) {
    return {
      ...EMPTY_OVERLAY,
      hasReticle: true,
      target: createTarget(skyObject, position, position.directionEnu),
      arrow,
      hasTrail: arrow !== null,
      // `position` is at the clock's time, so the sky of a chosen time would contradict it.
      isSkyHidden: conditions.chosenTimeMs !== null,
    };
  }
  const needsArrow =
    arrow?.roundedDistanceDeg > SIGHTING_ARROW_MIN_DISTANCE_DEG || arrow?.isWarning;
  return {
    ...EMPTY_OVERLAY,
    hasReticle: true,
    arrow: needsArrow ? arrow : null,
    isSkyHidden: true,
    levelCenter: { altitudeDeg: position.altitudeDeg, azimuthDeg: position.azimuthDeg },
  };
}

/** Marks the start of the next visible pass, unless that is in the Sun's exclusion zone. */
function createNextPassOverlay({ skyObject, blockingState, conditions }, arrow) {
  const { nextEvent, segmentsEnu, sun } = conditions;
  if (!nextEvent || isInSolarZone(nextEvent.position.directionEnu, sun)) return null;
  const { position } = nextEvent;
  return {
    ...EMPTY_OVERLAY,
    hasReticle: arrow !== null,
    target: { ...createTarget(skyObject, position, position.directionEnu), noteKey: 'appearsHere' },
    arrow,
    hasTrail: arrow !== null,
    segmentsEnu: blockingState === 'awaitingPass' ? segmentsEnu : [],
  };
}

function createReference({ skyObject: { id, name }, position }) {
  return { id, name, directionEnu: position.directionEnu };
}

function createTargetOverlay(session, arrow, timeMs) {
  const { skyObject, conditions, tracking } = session;
  const { position, invisibilityReason, segmentsEnu, successLine } = conditions;
  const isFound = session.foundTimeMs !== null;
  const reference = isFound ? successLine.hint.reference : null;
  // Spreading EMPTY_OVERLAY here would add about 10% to the cost of a sample on Hermes.
  return {
    hasReticle: !isFound,
    holdFraction: tracking?.hold?.fraction ?? 0,
    target: createTarget(skyObject, position, computeDirectionAt(position, session, timeMs)),
    arrow,
    hasTrail: tracking !== null && !(isFound && tracking.isTargetInView),
    // With an `invisibilityReason`, `segmentsEnu` is the track of a later pass.
    segmentsEnu: invisibilityReason ? [] : segmentsEnu,
    isFound,
    reference: reference ? createReference(reference) : null,
    isSkyHidden: false,
    levelCenter: null,
  };
}

/** Returns the overlay of `session` at monotonic `timeMs`, or null if there is nothing to draw. */
export function createOverlay(session, timeMs, previousOverlay) {
  const { skyObject, alignment, blockingState, foundTimeMs, conditions, tracking } = session;
  const arrow = tracking && createArrow(tracking, previousOverlay?.arrow);
  if (alignment) return createAlignmentOverlay(session, arrow);
  if (!conditions.position) return null;
  if (!blockingState) return createTargetOverlay(session, arrow, timeMs);
  const isWaitingForPass = skyObject.kind === 'satellite' && foundTimeMs === null;
  return isWaitingForPass ? createNextPassOverlay(session, arrow) : null;
}
