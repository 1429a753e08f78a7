// Formatters for the displayed and spoken text of Take me to. A `context` is the result of
// `useGuidanceStatus`. For an utterance it also has the target's `position`.
import {
  formatCompassPoint,
  formatDirection,
  formatNameInSentence,
  formatUnavailableReason,
} from './objectText';
import { formatSuccessLine } from './successText';
import { getNoEventReason } from '../utils/catalog/nextEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/math/duration';

/** Returns `remainingMs` in its two largest units. */
export function formatCountdown(t, remainingMs) {
  const parts = {
    days: Math.floor(remainingMs / DAY_MS),
    hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS),
    seconds: String(Math.floor((remainingMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0'),
  };
  const largestUnit = ['days', 'hours'].find((unit) => parts[unit] > 0) ?? 'minutes';
  return t(`guidance:countdown.${largestUnit}`, parts);
}

/** Returns the direction, peak altitude and duration of `pass`, from `updatePassSearch`. */
export function formatPassSummary(t, pass) {
  const start = formatCompassPoint(t, pass.startAzimuthDeg);
  const end = formatCompassPoint(t, pass.endAzimuthDeg);
  const minuteCount = Math.round((pass.endTimeMs - pass.startTimeMs) / MINUTE_MS);
  return t('guidance:passSummary', {
    path: start === end ? start : t('guidance:passPath', { start, end }),
    altitudeDeg: Math.round(pass.peakAltitudeDeg),
    duration: t('guidance:passDuration', { count: minuteCount }),
  });
}

function formatHiddenReason(t, { skyObject, invisibilityReason }) {
  const name = formatNameInSentence(t, skyObject);
  return t(`guidance:hidden.${invisibilityReason ?? 'belowHorizon'}`, { name });
}

/** Returns the toast for the `milestone` with which Align ended. */
export function formatAlignmentResult(t, { milestone, correctionDeg }) {
  if (milestone !== 'aligned') return t(`guidance:${milestone}`);
  return t('guidance:align.correction', { correctionDeg: Math.abs(correctionDeg).toFixed(1) });
}

function formatNextEvent(t, { skyObject, nextEvent, eventDelayMs, formatEventTime }) {
  if (!nextEvent) return t(`guidance:${getNoEventReason(skyObject)}`);
  return t(skyObject.kind === 'satellite' ? 'guidance:nextPass' : 'guidance:rises', {
    time: formatEventTime(nextEvent.timeMs, nextEvent.timeMs - eventDelayMs),
    compassPoint: formatCompassPoint(t, nextEvent.position.azimuthDeg),
    direction: formatDirection(t, nextEvent.position),
  });
}

function formatImminentPass(t, { nextEvent, eventDelayMs }) {
  return t('guidance:appearsIn', {
    count: Math.round(eventDelayMs / MINUTE_MS),
    direction: formatDirection(t, nextEvent.position),
  });
}

function formatNameAndDirection(t, { skyObject, position }) {
  return { name: formatNameInSentence(t, skyObject), direction: formatDirection(t, position) };
}

/** Returns the text of a phrase: an instruction, or the `{ type }` of a notice, state or step. */
export function formatPhrase(t, { type, direction, size }, context) {
  const key = `guidance:${type}`;
  switch (type) {
    case 'move':
    case 'drag':
      return t(`${key}.${size}`, { direction: t(`guidance:directions.${direction}`) });
    case 'opening':
      return t(key, formatNameAndDirection(t, context));
    case 'chosenTime':
      return t(key, { time: context.formatFullTime(context.chosenTimeMs) });
    case 'unavailable':
      return formatUnavailableReason(t, context.skyObject, context.orbitalDataStatus);
    case 'belowHorizon':
      return `${formatHiddenReason(t, context)} ${formatNextEvent(t, context)}`;
    case 'awaitingPass':
      return `${formatHiddenReason(t, context)} ${formatImminentPass(t, context)}`;
    case 'solarExclusion':
      return context.chosenTimeMs === null
        ? t(key, { name: formatNameInSentence(t, context.skyObject) })
        : t('guidance:realSunExclusion');
    case 'found':
      return t(key, { name: formatNameInSentence(t, context.skyObject) });
    case 'successLine':
      return formatSuccessLine(t, context.successLine, context);
    case 'alignLeading':
    case 'alignMismatch':
    case 'alignLarge':
      return t(key, formatNameAndDirection(t, context.reference));
    default:
      return t(key);
  }
}

/** Joins the results of `formatPhrase` for `phrases` into the text for `speakText`. */
export function formatUtterance(t, phrases, context) {
  return phrases.map((phrase) => formatPhrase(t, phrase, context)).join(' ');
}
