// The largest terms of Lieske's E5 theory (Meeus, chapter 44). Lengths are in Jupiter's equatorial
// radii. A linear angle is `[degrees at the theory's epoch, degrees per day]`.
import {
  computeApparentVectors,
  computeEarthState,
  LIGHT_TIME_CENTURIES_PER_AU,
} from './geocentricPosition';
import { toRadians } from '../math/angle';
import {
  createRotationX,
  createRotationZ,
  multiplyMatrices,
  transformVector,
} from '../math/matrix';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  normalizeVector,
} from '../math/vector';

const DAYS_PER_CENTURY = 36525;
const EPOCH_TO_J2000_DAYS = 8544.5;
const POLAR_RADIUS_FRACTION = 0.935;

/** The ascending node of Jupiter's equator on its orbit, from the B1950 equinox. */
const EQUATOR_NODE = [316.5182, -0.00000208];

const ORBITS = [
  {
    id: 'io',
    meanRadius: 5.90569,
    eccentricity: 0.00413,
    meanLongitude: [106.07719, 203.48895579],
    periapsis: [245.38603, -0.73950632],
    latitudeTerms: [],
  },
  {
    id: 'europa',
    meanRadius: 9.39657,
    eccentricity: 0.00934,
    meanLongitude: [175.73161, 101.374724735],
    periapsis: [65.38603, -0.73950632],
    latitudeTerms: [{ amplitudeRad: 0.0081, node: [100.4411, -0.03263064] }],
  },
  {
    id: 'ganymede',
    meanRadius: 14.98832,
    eccentricity: 0.00144,
    meanLongitude: [120.55883, 50.317609207],
    periapsis: [188.184, 0.00712734],
    latitudeTerms: [
      { amplitudeRad: 0.00324, node: [119.1942, -0.00717703] },
      { amplitudeRad: -0.00169, node: EQUATOR_NODE },
    ],
  },
  {
    id: 'callisto',
    meanRadius: 26.36273,
    eccentricity: 0.00735,
    meanLongitude: [84.44459, 21.571071177],
    periapsis: [335.2868, 0.00184],
    latitudeTerms: [
      { amplitudeRad: 0.00441, node: [322.6186, -0.00175934] },
      { amplitudeRad: -0.00766, node: EQUATOR_NODE },
    ],
  },
];

function evaluateAngleRad([epochDeg, rateDegPerDay], daysSinceEpoch) {
  return toRadians(epochDeg + rateDegPerDay * daysSinceEpoch);
}

/** Returns a moon's position in the frame of Jupiter's equator, whose x axis is `EQUATOR_NODE`. */
function computeOrbitPosition(orbit, daysSinceEpoch) {
  const meanLongitudeRad = evaluateAngleRad(orbit.meanLongitude, daysSinceEpoch);
  const anomalyRad = meanLongitudeRad - evaluateAngleRad(orbit.periapsis, daysSinceEpoch);
  const longitudeRad = meanLongitudeRad + 2 * orbit.eccentricity * Math.sin(anomalyRad);
  const radius = orbit.meanRadius * (1 - orbit.eccentricity * Math.cos(anomalyRad));
  let latitudeRad = 0;
  for (const { amplitudeRad, node } of orbit.latitudeTerms) {
    latitudeRad += amplitudeRad * Math.sin(longitudeRad - evaluateAngleRad(node, daysSinceEpoch));
  }
  const angleFromNodeRad = longitudeRad - evaluateAngleRad(EQUATOR_NODE, daysSinceEpoch);
  return {
    x: radius * Math.cos(angleFromNodeRad),
    y: radius * Math.sin(angleFromNodeRad),
    z: radius * latitudeRad,
  };
}

/** Returns the rotation from the frame of `computeOrbitPosition` to the ecliptic of date. */
function computeJupiterToEcliptic(centuries, daysSinceEpoch) {
  const precessionSince1950Rad = toRadians(1.3966626 * (centuries + 0.5));
  const equatorNodeRad = evaluateAngleRad(EQUATOR_NODE, daysSinceEpoch) + precessionSince1950Rad;
  const orbitNodeRad = toRadians(100.464407 + 1.0209774 * centuries);
  const orbitInclinationRad = toRadians(1.303267);
  const axialTiltRad = toRadians(3.120262);
  const orbitToEcliptic = multiplyMatrices(
    createRotationZ(orbitNodeRad),
    createRotationX(orbitInclinationRad)
  );
  const equatorToOrbit = multiplyMatrices(
    createRotationZ(equatorNodeRad - orbitNodeRad),
    createRotationX(axialTiltRad)
  );
  return multiplyMatrices(orbitToEcliptic, equatorToOrbit);
}

/** Projects `offset` from Jupiter's center onto the plane normal to `lineOfSight`. */
function projectOffset(offset, lineOfSight, pole) {
  const east = normalizeVector(computeCrossProduct(pole, lineOfSight));
  const north = normalizeVector(computeCrossProduct(lineOfSight, east));
  const eastRadii = computeDotProduct(offset, east);
  const northRadii = computeDotProduct(offset, north);
  return {
    eastRadii,
    northRadii,
    isWithinDisc: Math.hypot(eastRadii, northRadii / POLAR_RADIUS_FRACTION) < 1,
    isOnFarSide: computeDotProduct(offset, lineOfSight) > 0,
  };
}

/**
 * Returns `{ id, eastRadii, northRadii, isOcculted, isInTransit, isEclipsed }` for Io, Europa,
 * Ganymede and Callisto as seen from Earth. Offsets are along Jupiter's equator and pole. The flags
 * mean that the moon's center is behind the disc, in front of it, or in Jupiter's shadow.
 */
export function computeJupiterMoons(timeMs) {
  const earthState = computeEarthState(timeMs);
  const jupiter = computeApparentVectors('jupiter', earthState);
  const distanceAu = computeLength(jupiter.geocentricEcliptic);
  const centuries = earthState.centuries - distanceAu * LIGHT_TIME_CENTURIES_PER_AU;
  const daysSinceEpoch = centuries * DAYS_PER_CENTURY + EPOCH_TO_J2000_DAYS;
  const jupiterToEcliptic = computeJupiterToEcliptic(centuries, daysSinceEpoch);
  const pole = transformVector(jupiterToEcliptic, { x: 0, y: 0, z: 1 });

  return ORBITS.map((orbit) => {
    const offset = transformVector(jupiterToEcliptic, computeOrbitPosition(orbit, daysSinceEpoch));
    const fromEarth = projectOffset(offset, jupiter.geocentricEcliptic, pole);
    const fromSun = projectOffset(offset, jupiter.heliocentricEcliptic, pole);
    return {
      id: orbit.id,
      eastRadii: fromEarth.eastRadii,
      northRadii: fromEarth.northRadii,
      isOcculted: fromEarth.isWithinDisc && fromEarth.isOnFarSide,
      isInTransit: fromEarth.isWithinDisc && !fromEarth.isOnFarSide,
      isEclipsed: fromSun.isWithinDisc && fromSun.isOnFarSide,
    };
  });
}
