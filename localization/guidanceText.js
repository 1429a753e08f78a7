import { getAbsenceReason } from '../utils/catalog/nextAppearance';
import { getSkyObject } from '../utils/catalog/skyObjects';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/math/duration';
import { formatCompassPoint, formatDirection, formatNameInSentence } from './objectText';

/** Returns the words of a session's `instruction`, which the card and the voice share. */
export function formatInstruction(t, { type, direction, size }) {
  if (type !== 'move') return t(`guidance:${type}`);
  return t(`guidance:move.${size}`, { direction: t(`guidance:directions.${direction}`) });
}

function formatAppearance(t, { skyObject, appearance, timeMs, formatEventTime }) {
  if (!appearance) return t(`guidance:${getAbsenceReason(skyObject)}`);
  return t(skyObject.kind === 'satellite' ? 'guidance:nextPass' : 'guidance:rises', {
    time: formatEventTime(appearance.timeMs, timeMs),
    compassPoint: formatCompassPoint(t, appearance.position.azimuthDeg),
    direction: formatDirection(t, appearance.position),
  });
}

/** Says that the target is down, and when it appears. `context` is as for `formatUtterance`. */
export function formatBelowHorizon(t, context) {
  const name = formatNameInSentence(t, context.skyObject);
  return `${t('guidance:belowHorizon', { name })} ${formatAppearance(t, context)}`;
}

/** Returns the time until a pass in its two largest units. */
export function formatCountdown(t, remainingMs) {
  const parts = {
    days: Math.floor(remainingMs / DAY_MS),
    hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((remainingMs % MINUTE_MS) / SECOND_MS),
  };
  const largestUnit = ['days', 'hours'].find((unit) => parts[unit] > 0) ?? 'minutes';
  return t(`guidance:countdown.${largestUnit}`, parts);
}

/** At arm's length a finger covers about 1.5° and a fist about 10°. */
function getSeparationKey(separationDeg) {
  if (separationDeg < 3) return 'close';
  return separationDeg < 7.5 ? 'fingers' : 'fist';
}

/** Returns the line that follows "You found …". In drag mode the phone does not point at `position`. */
export function formatSuccessHint(t, { hint, position, isDragMode }) {
  const { key, neighborId, direction, separationDeg } = hint;
  if (neighborId) {
    return t(`guidance:hints.${key}`, {
      neighbor: formatNameInSentence(t, getSkyObject(neighborId)),
      separation: t(`guidance:separations.${getSeparationKey(separationDeg)}`),
      side: t(`guidance:sides.${direction}`),
    });
  }
  const where = isDragMode
    ? t('guidance:inSkyRegion', { direction: formatDirection(t, position) })
    : t('guidance:nearAim');
  return t(`guidance:hints.${key}`, { where });
}

function formatPhrase(t, phrase, context) {
  if (phrase.type === 'move') return formatInstruction(t, phrase);
  if (phrase.type === 'belowHorizon') return formatBelowHorizon(t, context);
  const text = t(`guidance:${phrase.type}`, { name: formatNameInSentence(t, context.skyObject) });
  return phrase.type === 'found' ? `${text} ${context.successText}` : text;
}

/**
 * Returns the text of an `announce` effect.
 *
 * @param context `{ skyObject, appearance, timeMs, formatEventTime, successText }`
 */
export function formatUtterance(t, phrases, context) {
  return phrases.map((phrase) => formatPhrase(t, phrase, context)).join(' ');
}
