import intrinsicMagnitudes from '../../assets/data/satellite-magnitudes.json';
import { EQUATORIAL_RADIUS_KM } from '../astronomy/bodies';
import { toRadians } from '../math/angle';
import { computeCrossProduct, computeDotProduct, computeLength } from '../math/vector';

/** `intrinsicMagnitudes` apply at this range and a phase angle of 0°. */
const REFERENCE_RANGE_KM = 1000;

/** Returns how far geocentric `positionKm` is inside Earth's cylindrical shadow; 0 if sunlit. */
export function computeShadowDepthKm(positionKm, sunDirection) {
  if (computeDotProduct(positionKm, sunDirection) >= 0) return 0;
  const axisDistanceKm = computeLength(computeCrossProduct(positionKm, sunDirection));
  return Math.max(0, EQUATORIAL_RADIUS_KM.earth - axisDistanceKm);
}

/** Returns the magnitude of a sunlit diffuse sphere, or null for an unknown `noradId`. */
export function computeSatelliteMagnitude(noradId, rangeKm, phaseAngleDeg) {
  const intrinsicMagnitude = intrinsicMagnitudes[noradId];
  if (intrinsicMagnitude === undefined) return null;
  const phaseRad = toRadians(phaseAngleDeg);
  const phaseFactor = (Math.sin(phaseRad) + (Math.PI - phaseRad) * Math.cos(phaseRad)) / Math.PI;
  return (
    intrinsicMagnitude +
    5 * Math.log10(rangeKm / REFERENCE_RANGE_KM) -
    2.5 * Math.log10(phaseFactor)
  );
}
