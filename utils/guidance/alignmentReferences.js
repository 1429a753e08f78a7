// Selects the objects on which the user can align without knowing their names.
import { isSunHazardous, SOLAR_CLEARANCE_DEG } from './solarZone';
import { computeLimitingMagnitude, isDaylight } from '../astronomy/skyBrightness';
import { listBrightObjects } from '../catalog/brightObjects';
import { computeSunPosition } from '../catalog/objectPosition';
import { sortByKey } from '../catalog/sortByKey';
import { computeSeparationDeg } from '../math/vector';

/** Buildings, trees or haze usually hide a lower object. */
const MIN_ALTITUDE_DEG = 8;

/** At this altitude an aiming error of 1° is already an azimuth error of 3°. */
const MAX_ALTITUDE_DEG = 70;

/** A fainter object is not distinguishable from the stars around it. */
const MAX_MAGNITUDE = 1.5;

/** A camera preview shows an object this bright, so such a target is its own reference. */
const PREFERRED_TARGET_MAX_MAGNITUDE = 0;

/** A reference must be this much brighter than the sky's limiting magnitude. */
const CONTRAST_MARGIN_MAGNITUDES = 1;

/** An object nearer to a Sun that has set is hidden by twilight, and the Moon is new. */
const MIN_ELONGATION_DEG = 20;

/** A reference must be the brightest object within this angle, which covers the compass error. */
const ISOLATION_RADIUS_DEG = 15;

function isVisible({ skyObject, position }, sun) {
  const elongationDeg = computeSeparationDeg(position.directionEnu, sun.directionEnu);
  const minElongationDeg = isSunHazardous(sun) ? SOLAR_CLEARANCE_DEG : MIN_ELONGATION_DEG;
  if (elongationDeg <= minElongationDeg) return false;
  if (isDaylight(sun.altitudeDeg)) return skyObject.kind === 'moon';
  const skyMaxMagnitude = computeLimitingMagnitude(sun.altitudeDeg) - CONTRAST_MARGIN_MAGNITUDES;
  return position.magnitude <= Math.min(MAX_MAGNITUDE, skyMaxMagnitude);
}

function hasBrighterNeighbor({ directionEnu, magnitude }, candidates) {
  return candidates.some(
    ({ position }) =>
      position.isUp &&
      position.magnitude < magnitude &&
      computeSeparationDeg(position.directionEnu, directionEnu) <= ISOLATION_RADIUS_DEG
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
      position.altitudeDeg >= MIN_ALTITUDE_DEG &&
      position.altitudeDeg <= MAX_ALTITUDE_DEG &&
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
export function listAlignmentReferences(observer, timeMs, targetId) {
  const candidates = listBrightObjects({ observer, timeMs, maxMagnitude: MAX_MAGNITUDE });
  return selectAlignmentReferences(candidates, computeSunPosition(observer, timeMs), targetId);
}
