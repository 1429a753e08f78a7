// The Sun, the Moon and the planets are drawn larger than they are. These limits make the Sun's and
// the Moon's discs cover another object only when, and as much as, the real discs do.
import { STAR_CATALOG } from '../catalog/starCatalog';
import { transformVector, transposeMatrix } from '../math/matrix';
import { computeDotProduct, computeSeparationDeg, getPackedVector } from '../math/vector';

const DISC_IDS = ['sun', 'moon'];

/** An enlarged disc can cover a fainter star than this. */
const MAX_STAR_MAGNITUDE = 3;

/** The fraction of the gap between two limbs that each of the two enlarged objects can fill. */
const GAP_FRACTION = 0.4;

const BRIGHT_STAR_DIRECTIONS_J2000 = Array.from(
  STAR_CATALOG.magnitudes.filter((magnitude) => magnitude <= MAX_STAR_MAGNITUDE),
  (_magnitude, index) => getPackedVector(STAR_CATALOG.directionsJ2000, index)
);

/** Returns the `{ directionEnu, angularRadiusDeg }` of the bright star nearest to `body`. */
function findNearestStar(body, j2000ToEnu) {
  const bodyJ2000 = transformVector(transposeMatrix(j2000ToEnu), body.directionEnu);
  const cosines = BRIGHT_STAR_DIRECTIONS_J2000.map((star) => computeDotProduct(star, bodyJ2000));
  const starJ2000 = BRIGHT_STAR_DIRECTIONS_J2000[cosines.indexOf(Math.max(...cosines))];
  return { directionEnu: transformVector(j2000ToEnu, starJ2000), angularRadiusDeg: 0 };
}

function computeLimbGapDeg(first, second) {
  const separationDeg = computeSeparationDeg(first.directionEnu, second.directionEnu);
  return Math.max(separationDeg - first.angularRadiusDeg - second.angularRadiusDeg, 0);
}

/**
 * Returns the maximum drawn radius of `body`, which is its true `angularRadiusDeg` during an
 * eclipse or an occultation.
 *
 * @param bodies the result of `computeBodyPositions`, which includes `body`
 */
export function computeMaxRadiusDeg(body, bodies, j2000ToEnu) {
  const neighbors = DISC_IDS.includes(body.id)
    ? [...bodies.filter((other) => other !== body), findNearestStar(body, j2000ToEnu)]
    : bodies.filter(({ id }) => DISC_IDS.includes(id));
  const gapDeg = Math.min(...neighbors.map((neighbor) => computeLimbGapDeg(body, neighbor)));
  return body.angularRadiusDeg + GAP_FRACTION * gapDeg;
}
