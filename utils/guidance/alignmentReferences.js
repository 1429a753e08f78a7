// Selects the objects on which the user can align without knowing their names.
import { CONFUSION_RADIUS_DEG, CONTRAST_MARGIN_MAGNITUDES } from './referenceSearch';
import { isSunHazardous, SOLAR_CLEARANCE_DEG } from './solarZone';
import { computeLimitingMagnitude, isDaylight } from '../astronomy/skyBrightness';
import { listBrightObjects } from '../catalog/brightObjects';
import { sortByKey } from '../catalog/sortByKey';
import { computeSeparationDeg } from '../math/vector';

/** Minimum `altitudeDeg` of a reference. Buildings, trees or haze usually hide a lower one. */
const MIN_REFERENCE_ALTITUDE_DEG = 8;

/** At an `altitudeDeg` of 70°, an aiming error of 1° is an azimuth error of 3°. */
const MAX_REFERENCE_ALTITUDE_DEG = 70;

/** An object with a larger `magnitude` is not distinguishable from the stars around it. */
const MAX_REFERENCE_MAGNITUDE = 1.5;

/** A camera preview shows objects to this `magnitude`, so such a target is its own reference. */
const PREFERRED_TARGET_MAX_MAGNITUDE = 0;

/** Minimum `elongationDeg` after sunset. Below it, twilight hides an object and the Moon is new. */
const MIN_ELONGATION_DEG = 20;

function isVisible({ skyObject, position }, sun) {
  const elongationDeg = computeSeparationDeg(position.directionEnu, sun.directionEnu);
  const minElongationDeg = isSunHazardous(sun) ? SOLAR_CLEARANCE_DEG : MIN_ELONGATION_DEG;
  if (elongationDeg <= minElongationDeg) return false;
  if (isDaylight(sun.altitudeDeg)) return skyObject.kind === 'moon';
  const skyMaxMagnitude = computeLimitingMagnitude(sun.altitudeDeg) - CONTRAST_MARGIN_MAGNITUDES;
  return position.magnitude <= Math.min(MAX_REFERENCE_MAGNITUDE, skyMaxMagnitude);
}

function hasBrighterNeighbor({ directionEnu, magnitude }, candidates) {
  return candidates.some(
    ({ position }) =>
      position.isUp &&
      position.magnitude < magnitude &&
      computeSeparationDeg(position.directionEnu, directionEnu) <= CONFUSION_RADIUS_DEG
  );
}

/**
 * Returns the usable `candidates`, each `{ skyObject, position }`, brightest first. The one with
 * `targetId` precedes the others if its magnitude is at most 0.
 */
export function selectAlignmentReferences(candidates, sun, targetId) {
  const references = candidates.filter((candidate) => {
    const { position } = candidate;
    return (
      position.altitudeDeg >= MIN_REFERENCE_ALTITUDE_DEG &&
      position.altitudeDeg <= MAX_REFERENCE_ALTITUDE_DEG &&
      isVisible(candidate, sun) &&
      !hasBrighterNeighbor(position, candidates)
    );
  });
  return sortByKey(references, ({ skyObject, position: { magnitude } }) => {
    const isPreferred = skyObject.id === targetId && magnitude <= PREFERRED_TARGET_MAX_MAGNITUDE;
    return [!isPreferred, magnitude];
  });
}

/** Returns the result of `selectAlignmentReferences` for the Moon, planets and bright stars. */
export function listAlignmentReferences({ observer, timeMs, sun }, targetId) {
  const candidates = listBrightObjects({ observer, timeMs, maxMagnitude: MAX_REFERENCE_MAGNITUDE });
  return selectAlignmentReferences(candidates, sun, targetId);
}
