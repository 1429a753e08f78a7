// Chooses the line that follows "You found …". It must be true despite compass error.
import { computeBearingDeg, toDirectionName } from './bearing';
import { isAboveHorizon } from '../astronomy/horizon';
import { computeLimitingMagnitude, isDaylight } from '../astronomy/skyBrightness';
import { toHorizontalCoordinates } from '../math/direction';
import { computeSeparationDeg } from '../math/vector';

/** With a typical compass error, the user may be looking at anything within this angle. */
const NEIGHBOR_RADIUS_DEG = 15;

/** Objects whose magnitudes differ by less than this look equally bright. */
const MIN_MAGNITUDE_DIFFERENCE = 0.3;

/** A fainter object is never called the brightest: an ordinary star nearby could outshine it. */
const BRIGHT_MAX_MAGNITUDE = 2.2;

/** `neighbors` must hold every object at least this bright. */
export const NEIGHBOR_MAX_MAGNITUDE = BRIGHT_MAX_MAGNITUDE + MIN_MAGNITUDE_DIFFERENCE;

/** A fainter point of light needs binoculars, except under an unusually dark sky. */
const NAKED_EYE_MAX_MAGNITUDE = 5;

/** An extended object is as hard to see as a star that is this much fainter. */
const EXTENDED_OBJECT_PENALTY_MAGNITUDES = 1.5;

/** With the Sun lower than this, waiting makes the sky no darker to the eye. */
const DARK_SKY_SUN_ALTITUDE_DEG = -15;

/** With the Sun higher, binoculars show nothing faint and could point at the rising Sun. */
const OPTICS_MAX_SUN_ALTITUDE_DEG = -10;

/** Assumed for an object of unknown magnitude. */
const DEFAULT_MAGNITUDE = 3;

/** Below this altitude, haze, trees and buildings usually hide an object. */
const LOW_ALTITUDE_DEG = 5;

const NEW_MOON_MAX_FRACTION = 0.02;
const CRESCENT_MAX_FRACTION = 0.35;

/** A fuller Moon hides diffuse objects from the unaided eye. */
const BRIGHT_MOON_MIN_FRACTION = 0.6;

function selectMoonKey({ illuminatedFraction, altitudeDeg }, sunPosition) {
  if (illuminatedFraction < NEW_MOON_MAX_FRACTION) return 'moonNew';
  if (altitudeDeg < LOW_ALTITUDE_DEG) return 'lowOnHorizon';
  if (isDaylight(sunPosition.altitudeDeg)) return 'moonByDay';
  return illuminatedFraction < CRESCENT_MAX_FRACTION ? 'moonCrescent' : 'moon';
}

function isHiddenByTwilight(kind, magnitude, sunAltitudeDeg) {
  if (sunAltitudeDeg < DARK_SKY_SUN_ALTITUDE_DEG) return false;
  const penaltyMagnitudes = kind === 'deepsky' ? EXTENDED_OBJECT_PENALTY_MAGNITUDES : 0;
  return magnitude + penaltyMagnitudes > computeLimitingMagnitude(sunAltitudeDeg);
}

function canAdviseOptics(sunPosition) {
  return sunPosition.altitudeDeg <= OPTICS_MAX_SUN_ALTITUDE_DEG;
}

/** Returns the key of the reason why the unaided eye may not see the object now, or null. */
function selectObstacleKey({ kind, viewClass }, position, sunPosition) {
  const magnitude = position.magnitude ?? DEFAULT_MAGNITUDE;
  if (isDaylight(sunPosition.altitudeDeg)) return 'daylight';
  if (position.isSunlit === false) return 'inShadow';
  if (viewClass !== 'eye' || (kind !== 'deepsky' && magnitude > NAKED_EYE_MAX_MAGNITUDE)) {
    if (!canAdviseOptics(sunPosition)) return 'twilight';
    return viewClass === 'telescope' ? 'needsTelescope' : 'needsBinoculars';
  }
  if (isHiddenByTwilight(kind, magnitude, sunPosition.altitudeDeg)) return 'twilight';
  return position.altitudeDeg < LOW_ALTITUDE_DEG ? 'lowOnHorizon' : null;
}

function isBrightMoon({ skyObject, position }) {
  return (
    skyObject.kind === 'moon' &&
    isAboveHorizon(position) &&
    position.illuminatedFraction > BRIGHT_MOON_MIN_FRACTION
  );
}

function selectDeepSkyKey(deepSkyType, position, sunPosition, neighbors) {
  const isBright = (position.magnitude ?? DEFAULT_MAGNITUDE) <= BRIGHT_MAX_MAGNITUDE;
  // The eye resolves only the brightest clusters into stars.
  if (deepSkyType === 'openCluster' && isBright) return 'starCluster';
  if (neighbors.some(isBrightMoon)) {
    // The 'moonlight' line advises binoculars.
    return canAdviseOptics(sunPosition) ? 'moonlight' : 'twilight';
  }
  return deepSkyType === 'darkNebula' ? 'darkPatch' : 'faintPatch';
}

/** Returns the nearby neighbors that are up and not clearly fainter, brightest first. */
function findCompetingNeighbors({ skyObject, position, neighbors }) {
  return neighbors
    .filter(
      (neighbor) =>
        neighbor.skyObject.id !== skyObject.id &&
        isAboveHorizon(neighbor.position) &&
        neighbor.position.magnitude < position.magnitude + MIN_MAGNITUDE_DIFFERENCE &&
        computeSeparationDeg(neighbor.position.directionEnu, position.directionEnu) <=
          NEIGHBOR_RADIUS_DEG
    )
    .sort((first, second) => first.position.magnitude - second.position.magnitude);
}

/** Locates `position` from a neighbor, which no compass error affects. */
function createNeighborHint(position, neighbor) {
  const neighborEnu = neighbor.position.directionEnu;
  const isBrighter = neighbor.position.magnitude <= position.magnitude - MIN_MAGNITUDE_DIFFERENCE;
  const bearingDeg = computeBearingDeg(
    toHorizontalCoordinates(neighborEnu),
    toHorizontalCoordinates(position.directionEnu)
  );
  return {
    key: isBrighter ? 'nearBrighter' : 'nearSimilar',
    neighborId: neighbor.skyObject.id,
    direction: toDirectionName(bearingDeg),
    separationDeg: computeSeparationDeg(neighborEnu, position.directionEnu),
  };
}

/**
 * Returns `{ key }` for what to look for, why it cannot be seen now, or what lies there.
 * `nearBrighter` and `nearSimilar` add `neighborId`, `separationDeg` and `direction`, the target's
 * side of that neighbor. `neighbors` are the `{ skyObject, position }` of other bright objects.
 */
export function selectSuccessHint({ skyObject, position, sunPosition, neighbors }) {
  const { kind, deepSkyType } = skyObject;
  if (kind === 'probe') return { key: 'probe' };
  if (kind === 'marker') return { key: 'galacticCenter' };
  if (kind === 'moon') return { key: selectMoonKey(position, sunPosition) };

  const obstacleKey = selectObstacleKey(skyObject, position, sunPosition);
  if (obstacleKey) return { key: obstacleKey };
  if (kind === 'satellite') return { key: 'movingLight' };
  if (kind === 'deepsky') {
    return { key: selectDeepSkyKey(deepSkyType, position, sunPosition, neighbors) };
  }

  const [neighbor] = findCompetingNeighbors({ skyObject, position, neighbors });
  if (neighbor) return createNeighborHint(position, neighbor);
  return { key: position.magnitude <= BRIGHT_MAX_MAGNITUDE ? 'brightest' : 'faintPoint' };
}
