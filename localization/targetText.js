import { formatDirection, formatViewingRequirement } from './objectText';
import { getNoEventReason } from '../utils/catalog/nextEvent';

const MESSIER_DESIGNATION_PATTERN = /^M\d+$/;

/** Formats a `position` above the horizon: "Low in the east", or "Too close to the Sun". */
export function formatRowDirection(t, position, isNearSun) {
  if (isNearSun) return t('targets:nearSun');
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

/** Formats `invisibilityReason` if it is not null, otherwise `viewingRequirement`. */
export function formatRowRequirement(t, { invisibilityReason, viewingRequirement }) {
  if (invisibilityReason) return t(`targets:${invisibilityReason}`);
  return formatViewingRequirement(t, viewingRequirement);
}

/** Returns `matchedAlias`, else a Messier `designation` that differs from `name`, else null. */
export function getRowAlias({ skyObject: { name, designation }, matchedAlias }) {
  if (matchedAlias) return matchedAlias;
  return designation !== name && MESSIER_DESIGNATION_PATTERN.test(designation) ? designation : null;
}
