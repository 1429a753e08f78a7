// The phase of an eclipse at one instant: `{ separationDeg, type, obscuration }`. `type` is `null`
// outside the eclipse, and `obscuration` is the covered fraction of the disc's area.
import { computeAngularRadiusDeg } from './bodies';
import { computeLength, computeSeparationDeg } from '../math/vector';

/** Danjon's rule: the atmosphere adds 1% to the radius of Earth that casts the shadow. */
const DANJON_RADIUS_FACTOR = 1.01;

/** Returns the area of the circular segment whose chord is `chordDistance` from the center. */
function computeSegmentArea(radius, chordDistance) {
  const halfAngleRad = Math.acos(chordDistance / radius);
  return radius * (radius * halfAngleRad - chordDistance * Math.sin(halfAngleRad));
}

/** Returns the phase of a disc behind an occulting disc whose center is `separationDeg` away. */
function computeOccultationPhase(radiusDeg, occulterRadiusDeg, separationDeg) {
  if (separationDeg >= radiusDeg + occulterRadiusDeg) {
    return { separationDeg, type: null, obscuration: 0 };
  }
  if (separationDeg <= occulterRadiusDeg - radiusDeg) {
    return { separationDeg, type: 'total', obscuration: 1 };
  }
  if (separationDeg <= radiusDeg - occulterRadiusDeg) {
    return { separationDeg, type: 'annular', obscuration: (occulterRadiusDeg / radiusDeg) ** 2 };
  }
  // The common chord divides the overlap into one circular segment of each disc.
  const chordDistanceDeg =
    (separationDeg ** 2 + radiusDeg ** 2 - occulterRadiusDeg ** 2) / (2 * separationDeg);
  const overlapArea =
    computeSegmentArea(radiusDeg, chordDistanceDeg) +
    computeSegmentArea(occulterRadiusDeg, separationDeg - chordDistanceDeg);
  return { separationDeg, type: 'partial', obscuration: overlapArea / (Math.PI * radiusDeg ** 2) };
}

/** Returns the phase of a solar eclipse from topocentric `{ positionEnu, angularRadiusDeg }`. */
export function computeSolarEclipsePhase(sun, moon) {
  const separationDeg = computeSeparationDeg(sun.positionEnu, moon.positionEnu);
  return computeOccultationPhase(sun.angularRadiusDeg, moon.angularRadiusDeg, separationDeg);
}

/**
 * Returns the phase of a lunar eclipse, with `moonRadiusDeg` and `umbraRadiusDeg`, from geocentric
 * vectors in AU. `obscuration` counts only the umbra.
 */
export function computeLunarEclipsePhase(sunPosition, moonPosition) {
  const sunDistanceAu = computeLength(sunPosition);
  const moonDistanceAu = computeLength(moonPosition);
  const sunRadiusDeg = computeAngularRadiusDeg('sun', sunDistanceAu);
  const moonRadiusDeg = computeAngularRadiusDeg('moon', moonDistanceAu);
  const parallaxSumDeg =
    DANJON_RADIUS_FACTOR * computeAngularRadiusDeg('earth', moonDistanceAu) +
    computeAngularRadiusDeg('earth', sunDistanceAu);
  const umbraRadiusDeg = parallaxSumDeg - sunRadiusDeg;
  const penumbraRadiusDeg = parallaxSumDeg + sunRadiusDeg;
  const separationDeg = 180 - computeSeparationDeg(sunPosition, moonPosition);

  const phase = computeOccultationPhase(moonRadiusDeg, umbraRadiusDeg, separationDeg);
  const isPenumbral = phase.type === null && separationDeg < penumbraRadiusDeg + moonRadiusDeg;
  const type = isPenumbral ? 'penumbral' : phase.type;
  return { separationDeg, type, obscuration: phase.obscuration, moonRadiusDeg, umbraRadiusDeg };
}
