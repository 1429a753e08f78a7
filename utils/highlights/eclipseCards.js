import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { computeEclipseProgress } from './eclipseProgress';
import { computeBodyPosition } from '../astronomy/bodyPosition';
import { findNextLunarEclipse, findNextSolarEclipse } from '../astronomy/eclipses';
import { getSkyObject } from '../catalog/skyObjects';

function createEclipseCard(kind, bodyId, eclipse, { observer, timeMs }) {
  const bestTimeMs = Math.max(eclipse.visiblePeakTimeMs, timeMs);
  return {
    id: kind,
    kind,
    skyObject: getSkyObject(bodyId),
    startTimeMs: eclipse.visibleStartTimeMs,
    endTimeMs: eclipse.visibleEndTimeMs,
    bestTimeMs,
    bestPosition: computeBodyPosition(bodyId, observer, bestTimeMs),
    currentPosition: computeBodyPosition(bodyId, observer, timeMs),
    peak: { type: eclipse.visibleType, obscuration: eclipse.visibleObscuration },
    progress: computeEclipseProgress(eclipse, timeMs),
    dayCount: differenceInCalendarDays(bestTimeMs, timeMs),
  };
}

/** Returns the first lunar eclipse after `timeMs` that is visibly partial or total, or null. */
function findNextUmbralEclipse(observer, timeMs) {
  let eclipse = findNextLunarEclipse(observer, timeMs);
  while (eclipse?.visibleType === 'penumbral') {
    eclipse = findNextLunarEclipse(observer, eclipse.endTimeMs);
  }
  return eclipse;
}

function findLunarEclipseCard(conditions) {
  const { observer, night, timeMs } = conditions;
  const eclipse = findNextLunarEclipse(observer, timeMs);
  if (!eclipse) return null;

  const isPenumbral = eclipse.visibleType === 'penumbral';
  return {
    ...createEclipseCard('lunarEclipse', 'moon', eclipse, conditions),
    isLive: eclipse.visibleStartTimeMs <= timeMs,
    isTonight: night.kind !== 'midnightSun' && eclipse.visibleStartTimeMs < night.endTimeMs,
    nextUmbralEclipse: isPenumbral ? findNextUmbralEclipse(observer, eclipse.endTimeMs) : null,
  };
}

function findSolarEclipseCard(conditions) {
  const eclipse = findNextSolarEclipse(conditions.observer, conditions.timeMs);
  if (!eclipse) return null;
  return {
    ...createEclipseCard('solarEclipse', 'sun', eclipse, conditions),
    isLive: false,
    isTonight: false,
  };
}

/**
 * Returns a Card for the next lunar and the next solar eclipse visible to `conditions.observer`.
 * `peak` is the deepest visible phase, and `progress` is the result of `computeEclipseProgress`.
 */
export function findEclipseCards(conditions) {
  return [findLunarEclipseCard(conditions), findSolarEclipseCard(conditions)].filter(Boolean);
}
