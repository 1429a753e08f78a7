import { formatDirection, formatViewingRequirement } from './objectText';
import { getNoEventReason } from '../utils/catalog/nextEvent';
import { isInSolarZone } from '../utils/guidance/solarZone';

const MESSIER_DESIGNATION_PATTERN = /^M\d+$/;

/** Returns where an object that is up at `position` is: "Low in the east". */
export function formatRowDirection(t, position, realSun) {
  if (isInSolarZone(position.directionEnu, realSun)) return t('targets:nearSun');
  return t('targets:direction', { direction: formatDirection(t, position) });
}

/**
 * Returns when an object that is down can be seen: "Rises at 04:12". `eventTimeText` is the time of
 * its next rise or visible pass, or null if there is none.
 */
export function formatRowEvent(t, skyObject, eventTimeText) {
  if (eventTimeText === null) return t(`targets:${getNoEventReason(skyObject)}`);
  const textKey = skyObject.kind === 'satellite' ? 'targets:nextPass' : 'targets:rises';
  return t(textKey, { time: eventTimeText });
}

/** Returns what it takes to see a row's object, or why it is hidden although it is up. */
export function formatRowRequirement(t, { skyObject, position }, sun) {
  const isNightObject = skyObject.viewClass !== null && skyObject.kind !== 'moon';
  if (position?.isUp && sun.isUp && isNightObject) return t('targets:lostInDaylight');
  if (position?.isUp && position.isSunlit === false) return t('targets:inShadow');
  return formatViewingRequirement(t, skyObject);
}

/** Returns the alias that the search matched, else a named object's Messier number, else null. */
export function getRowAlias({ skyObject: { name, designation }, matchedAlias }) {
  if (matchedAlias) return matchedAlias;
  return designation !== name && MESSIER_DESIGNATION_PATTERN.test(designation) ? designation : null;
}
