// Rotations between frames. "Equatorial" is the frame of date whose x axis is the mean equinox,
// so the mean sidereal angle rotates it to the observer's ENU frame.
import { computeSiderealAngleRad, toJulianCenturies } from './timeScales';
import { toRadians } from '../math/angle';
import {
  createRotationX,
  createRotationY,
  createRotationZ,
  multiplyMatrices,
} from '../math/matrix';

const ARCSECOND_RAD = toRadians(1 / 3600);

/** Sums the two largest terms of the IAU 1980 nutation. The largest omitted term is 0.2″. */
function computeNutation(centuries) {
  const moonNodeRad = toRadians(125.04452 - 1934.136261 * centuries);
  const semiannualRad = 2 * toRadians(280.4665 + 36000.7698 * centuries);
  return {
    longitudeRad: (-17.2 * Math.sin(moonNodeRad) - 1.32 * Math.sin(semiannualRad)) * ARCSECOND_RAD,
    obliquityRad: (9.2 * Math.cos(moonNodeRad) + 0.57 * Math.cos(semiannualRad)) * ARCSECOND_RAD,
  };
}

/** Returns the rotation from the mean ecliptic of date to the true equator and mean equinox. */
export function computeEclipticToEquatorial(centuries) {
  const nutation = computeNutation(centuries);
  const obliquityRad = (84381.448 - 46.815 * centuries) * ARCSECOND_RAD + nutation.obliquityRad;
  const equationOfEquinoxesRad = nutation.longitudeRad * Math.cos(obliquityRad);
  return multiplyMatrices(
    createRotationZ(-equationOfEquinoxesRad),
    multiplyMatrices(createRotationX(obliquityRad), createRotationZ(nutation.longitudeRad))
  );
}

/** Returns the IAU 1976 precession from J2000 to the mean equator and equinox of `timeMs`. */
export function computeJ2000ToEquatorial(timeMs) {
  const centuries = toJulianCenturies(timeMs);
  const zetaRad = (2306.2181 + 0.30188 * centuries) * centuries * ARCSECOND_RAD;
  const thetaRad = (2004.3109 - 0.42665 * centuries) * centuries * ARCSECOND_RAD;
  const zRad = (2306.2181 + 1.09468 * centuries) * centuries * ARCSECOND_RAD;
  return multiplyMatrices(
    createRotationZ(zRad),
    multiplyMatrices(createRotationY(-thetaRad), createRotationZ(zetaRad))
  );
}

/** Returns the rotation from the equatorial frame of date to the observer's ENU frame. */
export function computeEquatorialToEnu(observer, timeMs) {
  const siderealAngleRad = computeSiderealAngleRad(observer, timeMs);
  const latitudeRad = toRadians(observer.lat);
  const cosSidereal = Math.cos(siderealAngleRad);
  const sinSidereal = Math.sin(siderealAngleRad);
  const cosLatitude = Math.cos(latitudeRad);
  const sinLatitude = Math.sin(latitudeRad);
  // prettier-ignore
  return [
    -sinSidereal, cosSidereal, 0,
    -sinLatitude * cosSidereal, -sinLatitude * sinSidereal, cosLatitude,
    cosLatitude * cosSidereal, cosLatitude * sinSidereal, sinLatitude,
  ];
}

/**
 * Returns the rotation from J2000 equatorial directions to the observer's ENU frame. It omits
 * nutation and aberration, which together move a star by at most 30″.
 */
export function computeJ2000ToEnu(observer, timeMs) {
  return multiplyMatrices(
    computeEquatorialToEnu(observer, timeMs),
    computeJ2000ToEquatorial(timeMs)
  );
}
