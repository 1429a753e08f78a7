// The astronomical input of the guidance reducer. The controller computes it once per scene.
import { listAlignmentReferences } from './alignmentReferences';
import { updatePassSearch } from './passSearch';
import { computeSuccessLine } from './successLine';
import { CIVIL_TWILIGHT_END_DEG } from '../astronomy/skyBrightness';
import { computeJ2000ToEnu } from '../astronomy/skyRotation';
import { findNextRiseOrPass } from '../catalog/nextEvent';
import { computeObjectPosition, computeSunPosition } from '../catalog/objectPosition';
import { STAR_CATALOG } from '../catalog/starCatalog';
import { transformVector } from '../math/matrix';
import { getPackedVector } from '../math/vector';

/** Every field of the conditions, with its value where it does not apply. */
export const DEFAULT_CONDITIONS = {
  /** The result of `clock.getTimeMs()`. */
  realTimeMs: null,
  /** Epoch time that the sky shows, or null in the live sky. */
  chosenTimeMs: null,
  /** The Sun's position at `realTimeMs`. */
  sun: null,
  /** The result of `listAlignmentReferences` at `realTimeMs`. */
  references: [],
  /** The target's position, from `computeObjectPosition`. */
  position: null,
  /** `{ timeMs, position }` of the next rise, or of the start of the next visible pass. */
  nextEvent: null,
  /** The result of `updatePassSearch` for a satellite. */
  passSearch: null,
  /** 'inShadow', 'tooLow' or 'brightSky' for a satellite that is up outside a visible pass. */
  invisibilityReason: null,
  /** A pass's track or a figure's lines. Two consecutive directions are one segment. */
  segmentsEnu: [],
  /** The result of `computeSuccessLine`. */
  successLine: null,
};

function computeFigureSegments({ lineStarIndices }, observer, timeMs) {
  if (!lineStarIndices) return [];
  const j2000ToEnu = computeJ2000ToEnu(observer, timeMs);
  return lineStarIndices.map((starIndex) =>
    transformVector(j2000ToEnu, getPackedVector(STAR_CATALOG.directionsJ2000, starIndex))
  );
}

function selectSatelliteInvisibilityReason(position, observer, timeMs) {
  if (!position.isSunlit) return 'inShadow';
  const isSkyDark = computeSunPosition(observer, timeMs).altitudeDeg < CIVIL_TWILIGHT_END_DEG;
  return isSkyDark ? 'tooLow' : 'brightSky';
}

function computeSatelliteConditions(passSearch, position, observer, timeMs) {
  const { pass } = passSearch;
  const isInPass = pass !== null && pass.startTimeMs <= timeMs;
  return {
    position,
    passSearch,
    nextEvent:
      pass && !isInPass ? { timeMs: pass.startTimeMs, position: pass.startPosition } : null,
    invisibilityReason:
      position.isUp && !isInPass
        ? selectSatelliteInvisibilityReason(position, observer, timeMs)
        : null,
    segmentsEnu: pass?.segmentsEnu ?? [],
  };
}

function computeTargetConditions({ skyObject, observer, realTimeMs, chosenTimeMs }, previous) {
  const timeMs = chosenTimeMs ?? realTimeMs;
  const position = computeObjectPosition(skyObject, observer, timeMs);
  if (!position) return {};
  if (skyObject.kind === 'satellite') {
    const passSearch = updatePassSearch(previous.passSearch, skyObject, observer, timeMs);
    return computeSatelliteConditions(passSearch, position, observer, timeMs);
  }
  return {
    position,
    nextEvent: position.isUp ? null : findNextRiseOrPass(skyObject, observer, timeMs),
    segmentsEnu: computeFigureSegments(skyObject, observer, timeMs),
  };
}

/**
 * Returns the fields of DEFAULT_CONDITIONS.
 *
 * @param input `{ skyObject, observer, realTimeMs, chosenTimeMs }`; `skyObject` is null outside a
 *   run
 * @param previous the last result, whose `passSearch` is reused
 */
export function computeConditions(input, previous) {
  const { skyObject, observer, realTimeMs, chosenTimeMs } = input;
  const sun = computeSunPosition(observer, realTimeMs);
  return {
    ...DEFAULT_CONDITIONS,
    ...(skyObject && computeTargetConditions(input, previous)),
    realTimeMs,
    chosenTimeMs,
    sun,
    references: listAlignmentReferences({ observer, timeMs: realTimeMs, sun }, skyObject?.id),
    successLine: skyObject && computeSuccessLine(input),
  };
}
