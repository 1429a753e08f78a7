// Visual magnitudes without extinction. The planets follow Mallama and Hilton (2018).
import { computeDotProduct, computeLength } from '../math/vector';

const SUN_MAGNITUDE_AT_1_AU = -26.74;

/** The magnitude at 1 AU from both Sun and observer. Element n multiplies `phaseAngleDeg`ⁿ. */
const PHASE_POLYNOMIALS = {
  moon: [0.23, 0.026, 0, 0, 4e-9],
  mercury: [-0.613, 6.328e-2, -1.6336e-3, 3.3644e-5, -3.4265e-7, 1.6893e-9, -3.0334e-12],
  venus: [-4.384, -1.044e-3, 3.687e-4, -2.814e-6, 8.938e-9],
  mars: [-1.601, 2.267e-2, -1.302e-4],
  jupiter: [-9.395, -3.7e-4, 6.16e-4],
  saturn: [-8.914, 0.026],
  uranus: [-7.11, 6.587e-3, 1.045e-4],
  neptune: [-7],
};

/** Above this `phaseAngleDeg`, VENUS_SCATTERING_POLYNOMIAL models forward scattering by clouds. */
const VENUS_SCATTERING_PHASE_DEG = 163.7;
const VENUS_SCATTERING_POLYNOMIAL = [236.05828, -2.81914, 8.39034e-3];

/** In the J2000 ecliptic. Omitting precession causes an error of about 0.02 mag per century. */
const SATURN_POLE_ECLIPTIC = { x: 0.08548, y: 0.46244, z: 0.88252 };

function computePhaseMagnitude(bodyId, phaseAngleDeg) {
  const isScattering = bodyId === 'venus' && phaseAngleDeg > VENUS_SCATTERING_PHASE_DEG;
  const coefficients = isScattering ? VENUS_SCATTERING_POLYNOMIAL : PHASE_POLYNOMIALS[bodyId];
  let magnitude = 0;
  for (let power = coefficients.length - 1; power >= 0; power--) {
    magnitude = magnitude * phaseAngleDeg + coefficients[power];
  }
  return magnitude;
}

function computeRingMagnitude(geocentricEcliptic, phaseAngleDeg) {
  const poleComponentAu = computeDotProduct(SATURN_POLE_ECLIPTIC, geocentricEcliptic);
  const sinRingTilt = Math.abs(poleComponentAu) / computeLength(geocentricEcliptic);
  return -sinRingTilt * (1.825 + 0.378 * Math.exp(-2.25 * phaseAngleDeg));
}

/** Returns the visual magnitude of a body from the `vectors` of `computeApparentVectors`. */
export function computeMagnitude(bodyId, vectors, phaseAngleDeg) {
  const earthDistanceAu = computeLength(vectors.geocentricEcliptic);
  if (bodyId === 'sun') {
    return SUN_MAGNITUDE_AT_1_AU + 5 * Math.log10(earthDistanceAu);
  }
  const sunDistanceAu = computeLength(vectors.heliocentricEcliptic);
  return (
    computePhaseMagnitude(bodyId, phaseAngleDeg) +
    5 * Math.log10(sunDistanceAu * earthDistanceAu) +
    (bodyId === 'saturn' ? computeRingMagnitude(vectors.geocentricEcliptic, phaseAngleDeg) : 0)
  );
}
