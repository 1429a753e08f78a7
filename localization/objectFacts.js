import { formatViewingRequirement } from './objectText';
import { getNoEventReason, roundUpToMinute } from '../utils/catalog/nextEvent';
import { BODY_KINDS } from '../utils/catalog/objectPosition';
import { getCompassPoint } from '../utils/format/skyDirection';
import { wrapDegrees } from '../utils/math/angle';
import { DAY_MS, HOUR_MS } from '../utils/math/duration';
import { roundToTenth } from '../utils/math/scalar';

/** Formats `value` to one decimal, with U+2212 as the minus sign. −0.04 gives "0.0". */
function formatDecimal(value) {
  return roundToTenth(value).toFixed(1).replace('-', '−');
}

function formatMagnitude(t, { magnitude, isSunlit, eclipse }) {
  if (eclipse) return t('details:dimmedByEclipse');
  if (isSunlit === false) return t('details:inShadow');
  return magnitude === null ? t('details:unknown') : formatDecimal(magnitude);
}

function formatLightAgeFacts(t, { skyObject, lightAgeYears }) {
  if (skyObject.kind !== 'star') return {};
  if (lightAgeYears === null) return { lightAge: t('details:distanceUnknown') };
  return { lightAge: t('details:lightAge', { name: skyObject.name, years: lightAgeYears }) };
}

function formatEclipseFacts(t, { eclipse }) {
  return eclipse ? { eclipse: t(`details:eclipse.${eclipse.type}`) } : {};
}

/** The text for 'darkSky' includes its `viewClass`, 'eye', which a list row has no room for. */
function formatViewClass(t, { viewingRequirement }) {
  if (viewingRequirement === 'darkSky') return t('details:eyeInDarkSky');
  return formatViewingRequirement(t, viewingRequirement);
}

function formatFigureFacts(t, details) {
  const { skyObject, figure } = details;
  const { kind, aliases } = skyObject;
  const facts = {
    brightestStar: figure.brightestStarName,
    size: t('details:size', { spanDeg: Math.round(figure.spanDeg) }),
    viewClass: formatViewClass(t, details),
  };
  if (kind === 'asterism') {
    facts.constellation = figure.constellationNames.join(', ');
  } else if (aliases.length > 0) {
    facts.alias = aliases[0];
  }
  return facts;
}

function formatAppearanceFacts(t, details) {
  const { skyObject, position, viewingRequirement, figure } = details;
  if (figure) return formatFigureFacts(t, details);
  if (skyObject.kind === 'radiant') return { viewClass: t('details:meteorViewing') };
  const { kind, name, designation, constellation, viewClass } = skyObject;
  const facts = {};
  if (viewClass) facts.magnitude = formatMagnitude(t, position);
  if (kind === 'deepsky' || viewingRequirement !== 'eye') {
    facts.viewClass = formatViewClass(t, details);
  }
  if (constellation) facts.constellation = constellation;
  if (designation && designation !== name) facts.designation = designation;
  return facts;
}

function formatPositionFacts(t, { altitudeDeg, azimuthDeg }) {
  return {
    altitude: `${formatDecimal(altitudeDeg)}°`,
    azimuth: t('details:azimuth', {
      // `wrapDegrees` follows the rounding, so that an `azimuthDeg` of 359.97 gives "0.0".
      degrees: formatDecimal(wrapDegrees(roundToTenth(azimuthDeg))),
      compassLetters: t(`sky:compassLetters.${getCompassPoint(azimuthDeg)}`),
    }),
  };
}

function formatNoRiseOrSet(t, { skyObject, position }) {
  if (!position.isUp) return t(`targets:${getNoEventReason(skyObject)}`);
  return t(BODY_KINDS.includes(skyObject.kind) ? 'details:staysUp' : 'details:alwaysUp');
}

function formatRiseSetFacts(t, details, formatShortEventTime) {
  const { timeMs, position } = details;
  const { riseTimeMs, settingTimeMs } = details.riseSet;
  if (riseTimeMs === null && settingTimeMs === null) {
    return { riseAndSet: formatNoRiseOrSet(t, details) };
  }
  const riseFacts =
    riseTimeMs === null ? {} : { rises: formatShortEventTime(roundUpToMinute(riseTimeMs), timeMs) };
  const setFacts =
    settingTimeMs === null ? {} : { sets: formatShortEventTime(settingTimeMs, timeMs) };
  return position.isUp ? { ...setFacts, ...riseFacts } : { ...riseFacts, ...setFacts };
}

function formatNextPass(t, { satellite: { nextPass }, timeMs }, formatShortEventTime) {
  if (!nextPass) return t('targets:noPass');
  if (nextPass.startTimeMs <= timeMs) return t('details:passInProgress');
  return formatShortEventTime(nextPass.startTimeMs, timeMs);
}

function formatDataAge(t, dataAgeMs) {
  return dataAgeMs < DAY_MS
    ? t('details:hoursOld', { count: Math.floor(dataAgeMs / HOUR_MS) })
    : t('details:daysOld', { count: Math.floor(dataAgeMs / DAY_MS) });
}

function formatEventFacts(t, details, formatShortEventTime) {
  if (!details.satellite) return formatRiseSetFacts(t, details, formatShortEventTime);
  return {
    nextPass: formatNextPass(t, details, formatShortEventTime),
    dataAge: formatDataAge(t, details.satellite.dataAgeMs),
  };
}

/**
 * Formats `details`, the result of `computeObjectDetails`, as `{ labelKey: text }` in display
 * order. `formatShortEventTime` is that of `createTimeFormatters`.
 */
export function formatObjectFacts(t, details, formatShortEventTime) {
  return {
    ...formatLightAgeFacts(t, details),
    ...formatEclipseFacts(t, details.position),
    ...formatPositionFacts(t, details.position),
    ...formatEventFacts(t, details, formatShortEventTime),
    ...formatAppearanceFacts(t, details),
  };
}
