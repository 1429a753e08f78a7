import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { computeBodyPosition } from '../astronomy/bodyPosition';
import { findNextLunarEclipse, findNextSolarEclipse } from '../astronomy/eclipses';
import { getSkyObject } from '../catalog/skyObjects';

const ECLIPSE_KINDS = [
  { kind: 'lunarEclipse', bodyId: 'moon', findNextEclipse: findNextLunarEclipse },
  { kind: 'solarEclipse', bodyId: 'sun', findNextEclipse: findNextSolarEclipse },
];

function createEclipseCard({ kind, bodyId, findNextEclipse }, { observer, night, timeMs }) {
  const eclipse = findNextEclipse(observer, timeMs);
  if (!eclipse) return null;

  const isLunar = kind === 'lunarEclipse';
  const startTimeMs = eclipse.visibleStartTimeMs;
  const bestTimeMs = Math.max(eclipse.visiblePeakTimeMs, timeMs);
  return {
    id: kind,
    kind,
    skyObject: getSkyObject(bodyId),
    startTimeMs,
    endTimeMs: eclipse.visibleEndTimeMs,
    bestTimeMs,
    bestPosition: computeBodyPosition(bodyId, observer, bestTimeMs),
    startsGuidance: isLunar && startTimeMs <= timeMs,
    visibleType: eclipse.visibleType,
    visibleObscuration: eclipse.visibleObscuration,
    isPastPeak: eclipse.visiblePeakTimeMs < timeMs,
    isTonight: isLunar && night.kind !== 'midnightSun' && startTimeMs < night.endTimeMs,
    dayCount: differenceInCalendarDays(bestTimeMs, timeMs),
  };
}

/** Returns a Card for the next lunar and the next solar eclipse that the observer can see. */
export function findEclipseCards(conditions) {
  return ECLIPSE_KINDS.map((eclipseKind) => createEclipseCard(eclipseKind, conditions)).filter(
    Boolean
  );
}
