// Selects the line that follows "You found …". Each line stays true with 15° of compass error.
// `context` is `{ target, neighbors, figureStars, sunAltitudeDeg }`; see `selectSuccessHint`.
import {
  describeOffset,
  findCompetingNeighbor,
  findDirectionName,
  findReference,
  isClearlyBrighter,
} from './referenceSearch';
import { computeLimitingMagnitude, isDaylight } from '../astronomy/skyBrightness';
import { isFigure } from '../catalog/constellations';
import { isNewMoon } from '../catalog/viewingRequirement';
import { computeSeparationDeg } from '../math/vector';

/** Maximum `magnitude` for the keys 'brightest', 'brightFigure' and 'starCluster'. */
const BRIGHT_MAX_MAGNITUDE = 2.2;

/** A point source with a larger `magnitude` is 'needsBinoculars': only a very dark sky shows it. */
const NAKED_EYE_MAX_MAGNITUDE = 5;

/**
 * Added to the `magnitude` of a deep-sky object or a figure, which is harder to see than a star.
 */
const EXTENDED_OBJECT_PENALTY_MAGNITUDES = 1.5;

/** Below this `sunAltitudeDeg`, the unaided eye detects no twilight. */
const DARK_SKY_SUN_ALTITUDE_DEG = -15;

/**
 * Above this `sunAltitudeDeg`, optics show no faint object and could be aimed at the rising Sun.
 */
const OPTICS_MAX_SUN_ALTITUDE_DEG = -10;

/** Replaces a `position.magnitude` of null. */
const DEFAULT_MAGNITUDE = 3;

/** Below this `altitudeDeg`, haze, trees or buildings usually hide a target. */
const LOW_ON_HORIZON_MAX_ALTITUDE_DEG = 5;

const CRESCENT_MAX_FRACTION = 0.35;

/** A Moon with a larger `illuminatedFraction` hides diffuse objects from the unaided eye. */
const BRIGHT_MOON_MIN_FRACTION = 0.6;

/** Within this fraction of a figure's radius from its centroid, `figurePart` is 'center'. */
const CENTRAL_STAR_MAX_FRACTION = 0.4;

/** The keys whose lines locate the target from a reference, if there is one. */
const FAINT_TARGET_KEYS = [
  'faintPoint',
  'faintPatch',
  'faintFigure',
  'darkPatch',
  'starCluster',
  'moonlight',
  'needsBinoculars',
  'needsTelescope',
];

function selectMoonKey({ target, sunAltitudeDeg }) {
  const { illuminatedFraction, altitudeDeg } = target.position;
  if (isNewMoon(target)) return 'moonNew';
  if (altitudeDeg < LOW_ON_HORIZON_MAX_ALTITUDE_DEG) return 'lowOnHorizon';
  if (isDaylight(sunAltitudeDeg)) return 'moonByDay';
  return illuminatedFraction < CRESCENT_MAX_FRACTION ? 'moonCrescent' : 'moon';
}

/** Returns the key of the reason why the unaided eye may not see `target` now, or null. */
function selectInvisibilityReason({
  target: { skyObject, position },
  figureStars,
  sunAltitudeDeg,
}) {
  if (isDaylight(sunAltitudeDeg)) return 'daylight';
  if (position.isSunlit === false) return 'inShadow';

  const isExtended = skyObject.kind === 'deepsky' || isFigure(skyObject);
  const magnitude = isFigure(skyObject)
    ? figureStars[0].position.magnitude
    : (position.magnitude ?? DEFAULT_MAGNITUDE);
  if (skyObject.viewClass !== 'eye' || (!isExtended && magnitude > NAKED_EYE_MAX_MAGNITUDE)) {
    if (sunAltitudeDeg > OPTICS_MAX_SUN_ALTITUDE_DEG) return 'twilight';
    return skyObject.viewClass === 'telescope' ? 'needsTelescope' : 'needsBinoculars';
  }

  const effectiveMagnitude = magnitude + (isExtended ? EXTENDED_OBJECT_PENALTY_MAGNITUDES : 0);
  const isTwilight = sunAltitudeDeg >= DARK_SKY_SUN_ALTITUDE_DEG;
  if (isTwilight && effectiveMagnitude > computeLimitingMagnitude(sunAltitudeDeg)) {
    return 'twilight';
  }
  return position.altitudeDeg < LOW_ON_HORIZON_MAX_ALTITUDE_DEG ? 'lowOnHorizon' : null;
}

function isBrightMoon({ skyObject, position }) {
  return (
    skyObject.kind === 'moon' &&
    position.isUp &&
    position.illuminatedFraction > BRIGHT_MOON_MIN_FRACTION
  );
}

function selectDeepSkyKey({ target: { skyObject, position }, neighbors }) {
  // The unaided eye resolves only the brightest open clusters into stars.
  if (skyObject.deepSkyType === 'openCluster' && position.magnitude <= BRIGHT_MAX_MAGNITUDE) {
    return 'starCluster';
  }
  if (neighbors.some(isBrightMoon)) return 'moonlight';
  return skyObject.deepSkyType === 'darkNebula' ? 'darkPatch' : 'faintPatch';
}

function selectFigureHint({ target, figureStars }) {
  if (figureStars.some(({ position }) => !position.isUp)) return { key: 'figurePartlyUp' };
  const [reference] = figureStars;
  if (reference.position.magnitude > BRIGHT_MAX_MAGNITUDE) return { key: 'faintFigure' };

  const radiiDeg = figureStars.map(({ position }) =>
    computeSeparationDeg(position.directionEnu, target.position.directionEnu)
  );
  const isCentral = radiiDeg[0] <= CENTRAL_STAR_MAX_FRACTION * Math.max(...radiiDeg);
  const figurePart = isCentral ? 'center' : (findDirectionName(target, reference) ?? 'edge');
  return { key: 'brightFigure', reference, figurePart };
}

function selectPointSourceHint({ target, neighbors }) {
  if (target.position.magnitude > BRIGHT_MAX_MAGNITUDE) return { key: 'faintPoint' };
  const competitor = findCompetingNeighbor(target, neighbors);
  if (!competitor) return { key: 'brightest' };
  const key = isClearlyBrighter(competitor, target) ? 'nearBrighter' : 'nearSimilar';
  return { key, ...describeOffset(competitor, target) };
}

function selectHintByKind(context) {
  const { skyObject } = context.target;
  const { kind } = skyObject;
  if (kind === 'probe') return { key: 'probe' };
  if (kind === 'marker') return { key: 'galacticCenter' };
  if (kind === 'moon') return { key: selectMoonKey(context) };

  const invisibilityReason = selectInvisibilityReason(context);
  if (invisibilityReason) return { key: invisibilityReason };
  if (kind === 'satellite') return { key: 'movingLight' };
  if (kind === 'radiant') return { key: 'radiant' };
  if (kind === 'deepsky') return { key: selectDeepSkyKey(context) };
  return isFigure(skyObject) ? selectFigureHint(context) : selectPointSourceHint(context);
}

/**
 * Returns `{ key }` for what to look for, why it cannot be seen now, or what lies there. A hint
 * that locates the target from another object adds the result of `describeOffset`. 'brightFigure'
 * adds its brightest star as `reference`, and `figurePart`: a direction name, 'center' or 'edge'.
 *
 * @param context.target `{ skyObject, position }`
 * @param context.neighbors `{ skyObject, position }` for every object to NEIGHBOR_MAX_MAGNITUDE
 * @param context.figureStars `{ skyObject, position }` for the stars of a figure, brightest first
 * @param context.sunAltitudeDeg the Sun's geometric altitude
 */
export function selectSuccessHint(context) {
  const hint = selectHintByKind(context);
  const reference = FAINT_TARGET_KEYS.includes(hint.key) ? findReference(context) : null;
  return reference ? { ...hint, ...describeOffset(reference, context.target) } : hint;
}
