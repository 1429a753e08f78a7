// The texts of Take me to, which the card and the voice share. A `context` is `{ skyObject,
// observer, realTimeMs, chosenTimeMs, appearance, isDragMode, orbitalDataStatus }` with the
// formatters of `useTimeFormat`. `chosenTimeMs` is null in the live sky, and `appearance` is from
// `findNextAppearance`.
import {
  formatCompassPoint,
  formatDirection,
  formatNameInSentence,
  formatUnavailableReason,
} from './objectText';
import { formatSuccessLine } from './successText';
import { getAbsenceReason } from '../utils/catalog/nextAppearance';
import { computeSuccessLine } from '../utils/guidance/successLine';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/math/duration';

/** A station is up for about this long, so an appearance within it belongs to the current pass. */
const MAX_PASS_DURATION_MS = 12 * MINUTE_MS;

/** Returns the time from the sky's time to the target's next appearance, or Infinity. */
export function getAppearanceDelayMs({ appearance, chosenTimeMs, realTimeMs }) {
  return appearance ? Math.max(appearance.timeMs - (chosenTimeMs ?? realTimeMs), 0) : Infinity;
}

function formatAppearance(t, { skyObject, appearance, chosenTimeMs, realTimeMs, formatEventTime }) {
  if (!appearance) return t(`guidance:${getAbsenceReason(skyObject)}`);
  return t(skyObject.kind === 'satellite' ? 'guidance:nextPass' : 'guidance:rises', {
    time: formatEventTime(appearance.timeMs, chosenTimeMs ?? realTimeMs),
    compassPoint: formatCompassPoint(t, appearance.position.azimuthDeg),
    direction: formatDirection(t, appearance.position),
  });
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

/** Returns the words of an instruction, a notice or a state. An instruction needs no `context`. */
export function formatPhrase(t, { type, direction, size }, context) {
  const name = context && formatNameInSentence(t, context.skyObject);
  switch (type) {
    case 'move':
      return t(`guidance:move.${size}`, { direction: t(`guidance:directions.${direction}`) });
    case 'inShadow':
      return t(
        getAppearanceDelayMs(context) < MAX_PASS_DURATION_MS
          ? 'guidance:leavingShadow'
          : 'guidance:inShadow'
      );
    case 'belowHorizon':
      return `${t('guidance:belowHorizon', { name })} ${formatAppearance(t, context)}`;
    case 'solarExclusion':
      return t(
        context.chosenTimeMs === null ? 'guidance:solarExclusion' : 'guidance:realSunExclusion',
        { name }
      );
    case 'unavailable':
      return formatUnavailableReason(t, context.skyObject, context.orbitalDataStatus);
    case 'found':
      return `${t('guidance:found', { name })} ${formatSuccessLine(t, computeSuccessLine(context), context)}`;
    default:
      return t(`guidance:${type}`);
  }
}
