// An overlay is the plain data from which a frame draws guidance.
import { isInSolarZone } from './solarZone';
import { selectNoteKey } from '../catalog/labelNote';

/** Only the reticle, as while aligning. */
export const RETICLE_OVERLAY = {
  hasReticle: true,
  /** The marker's `{ id, name, noteKey, directionEnu, hasDot }`, or null. */
  target: null,
  /** `{ angleRad, roundedDistanceDeg, isWarning }`, or null. */
  arrow: null,
  holdFraction: 0,
  /** Time since the hold completed, or null before then. */
  successAgeMs: null,
};

/** The layer of these kinds can be off, so their marker draws the object as a dot. */
const OPTIONAL_LAYER_KINDS = ['deepsky', 'satellite'];

/** The displayed distance changes only when it is this far off, so that noise cannot flicker it. */
const DISTANCE_HYSTERESIS_DEG = 0.9;

function createTarget(skyObject, position) {
  return {
    id: skyObject.id,
    name: skyObject.name,
    noteKey: selectNoteKey(skyObject, position),
    directionEnu: position.directionEnu,
    hasDot: OPTIONAL_LAYER_KINDS.includes(skyObject.kind),
  };
}

function createArrow({ arrowAngleRad, distanceDeg, isAimNearSun }, previousArrow) {
  if (arrowAngleRad === null) return null;
  const isUnchanged =
    previousArrow &&
    Math.abs(distanceDeg - previousArrow.roundedDistanceDeg) < DISTANCE_HYSTERESIS_DEG;
  const roundedDistanceDeg = isUnchanged
    ? previousArrow.roundedDistanceDeg
    : Math.round(distanceDeg);
  return { angleRad: arrowAngleRad, roundedDistanceDeg, isWarning: isAimNearSun };
}

/** For eye safety, no marker is drawn near the real Sun. */
function canMark(position, sun) {
  return Boolean(position?.isUp) && !isInSolarZone(position.directionEnu, sun);
}

/**
 * Returns the overlay for `skyObject` after `sample`, or null if there is nothing to draw.
 * `appearance` is its next rise or pass, and `successTimeMs` is null before success.
 */
export function createOverlay(
  { skyObject, sample, session, appearance, successTimeMs },
  previousOverlay
) {
  if (session.state === 'belowHorizon' && skyObject.kind === 'satellite') {
    if (!canMark(appearance?.position, sample.sun)) return null;
    const passStart = { ...createTarget(skyObject, appearance.position), noteKey: 'appearsHere' };
    return { ...RETICLE_OVERLAY, hasReticle: false, target: passStart };
  }
  if (!canMark(sample.target, sample.sun)) return null;

  const target = createTarget(skyObject, sample.target);
  if (successTimeMs !== null) {
    return {
      ...RETICLE_OVERLAY,
      hasReticle: false,
      target,
      successAgeMs: sample.timeMs - successTimeMs,
    };
  }
  const arrow = createArrow(session, previousOverlay?.arrow);
  return { ...RETICLE_OVERLAY, target, arrow, holdFraction: session.holdFraction };
}
