import { computeLimitingMagnitude, isDaylight } from '../astronomy/skyBrightness';
import { SOLAR_CLEARANCE_DEG } from '../guidance/solarZone';
import { wrapSignedDegrees } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { computeSeparationDeg } from '../math/vector';

/** Gravity gives the altitude to about 1°, so a larger error means another object was centered. */
const MAX_ALTITUDE_ERROR_DEG = 5;

const REFERENCE_KINDS = ['moon', 'planet', 'star'];
const MAX_REFERENCE_COUNT = 3;

/** Lower objects are usually behind buildings, trees or haze. */
const MIN_REFERENCE_ALTITUDE_DEG = 8;

/** At this altitude an aiming error of 1° is already an azimuth error of 3°. */
const MAX_REFERENCE_ALTITUDE_DEG = 70;

/** A fainter object cannot be told from the stars around it without a correct overlay. */
export const MAX_REFERENCE_MAGNITUDE = 1.5;

/** An object stands out only if it is this much brighter than the limiting magnitude. */
const CONTRAST_MARGIN_MAGNITUDES = 1;

/** With the Sun down, anything nearer to it is lost in its glow, and the Moon is new. */
const MIN_ELONGATION_DEG = 20;

/**
 * Returns the azimuth offset that puts the reference at the screen center. `cameraDirectionEnu`
 * already includes `currentOffsetDeg`, which is returned unchanged if the altitudes disagree.
 */
export function computeAlignment({ cameraDirectionEnu, referenceDirectionEnu, currentOffsetDeg }) {
  const camera = toHorizontalCoordinates(cameraDirectionEnu);
  const reference = toHorizontalCoordinates(referenceDirectionEnu);
  const altitudeErrorDeg = Math.abs(camera.altitudeDeg - reference.altitudeDeg);
  const isAccepted = altitudeErrorDeg <= MAX_ALTITUDE_ERROR_DEG;
  const offsetDeg = isAccepted
    ? wrapSignedDegrees(currentOffsetDeg + reference.azimuthDeg - camera.azimuthDeg)
    : currentOffsetDeg;
  return { isAccepted, offsetDeg };
}

function isUsableReference({ skyObject, position }, sunPosition) {
  const { altitudeDeg, directionEnu, magnitude } = position;
  if (!REFERENCE_KINDS.includes(skyObject.kind)) return false;
  if (altitudeDeg < MIN_REFERENCE_ALTITUDE_DEG || altitudeDeg > MAX_REFERENCE_ALTITUDE_DEG) {
    return false;
  }

  const elongationDeg = computeSeparationDeg(directionEnu, sunPosition.directionEnu);
  if (isDaylight(sunPosition.altitudeDeg)) {
    return skyObject.kind === 'moon' && elongationDeg > SOLAR_CLEARANCE_DEG;
  }
  const maxMagnitude = Math.min(
    MAX_REFERENCE_MAGNITUDE,
    computeLimitingMagnitude(sunPosition.altitudeDeg) - CONTRAST_MARGIN_MAGNITUDES
  );
  return elongationDeg > MIN_ELONGATION_DEG && magnitude <= maxMagnitude;
}

/**
 * Returns up to three of the `{ skyObject, position }` candidates that a person can see and
 * identify without the overlay, brightest first.
 */
export function selectAlignmentReferences(candidates, sunPosition) {
  return candidates
    .filter((candidate) => isUsableReference(candidate, sunPosition))
    .sort((first, second) => first.position.magnitude - second.position.magnitude)
    .slice(0, MAX_REFERENCE_COUNT);
}
