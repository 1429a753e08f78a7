import { formatDirection, formatViewingRequirement } from './objectText';
import { getNoEventReason } from '../utils/catalog/nextEvent';
import { isInSolarZone } from '../utils/guidance/solarZone';

const MESSIER_DESIGNATION_PATTERN = /^M\d+$/;

/** Formats a `position` above the horizon: "Low in the east", or "Too close to the Sun". */
export function formatRowDirection(t, position, realSun) {
  if (isInSolarZone(position.directionEnu, realSun)) return t('targets:nearSun');
  return t('targets:direction', { direction: formatDirection(t, position) });
}

/**
 * Formats the next rise or visible pass of `skyObject`: "Rises at 04:12". `eventTimeText` is its
 * formatted time, or null if there is none.
 */
export function formatRowEvent(t, skyObject, eventTimeText) {
  if (eventTimeText === null) return t(`targets:${getNoEventReason(skyObject)}`);
  const textKey = skyObject.kind === 'satellite' ? 'targets:nextPass' : 'targets:rises';
  return t(textKey, { time: eventTimeText });
}

function isLostInDaylight({ skyObject, position }, sun) {
  if (!sun.isUp || skyObject.viewClass === null) return false;
  return skyObject.kind !== 'moon' || isInSolarZone(position.directionEnu, sun);
}

/** Returns the viewing requirement of `row.skyObject`, or why it is invisible while it is up. */
export function formatRowRequirement(t, row, sun) {
  const { skyObject, position } = row;
  if (position?.isUp && isLostInDaylight(row, sun)) return t('targets:lostInDaylight');
  if (position?.isUp && position.isSunlit === false) return t('targets:inShadow');
  return formatViewingRequirement(t, skyObject);
}

/** Returns the alias that the search matched, else a named object's Messier number, else null. */
export function getRowAlias({ skyObject: { name, designation }, matchedAlias }) {
  if (matchedAlias) return matchedAlias;
  return designation !== name && MESSIER_DESIGNATION_PATTERN.test(designation) ? designation : null;
}
