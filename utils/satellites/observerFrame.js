import { AU_KM } from '../astronomy/bodies';
import { computeObserverOffsetEnu } from '../astronomy/observerOffset';
import { computeEquatorialToEnu } from '../astronomy/skyRotation';
import { transformVector } from '../math/matrix';
import { scaleVector, subtractVectors } from '../math/vector';

/** Returns the rotation `equatorialToEnu`, and `offsetEnuKm` from Earth's center to `observer`. */
export function computeObserverFrame(observer, timeMs) {
  return {
    equatorialToEnu: computeEquatorialToEnu(observer, timeMs),
    offsetEnuKm: scaleVector(computeObserverOffsetEnu(observer), AU_KM),
  };
}

/** Returns the ENU vector in km from the observer to the geocentric equatorial `positionKm`. */
export function toTopocentricEnuKm(positionKm, { equatorialToEnu, offsetEnuKm }) {
  return subtractVectors(transformVector(equatorialToEnu, positionKm), offsetEnuKm);
}
