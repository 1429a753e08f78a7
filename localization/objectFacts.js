import { formatViewClass, formatViewingRequirement } from './objectText';
import { isFigure, listFigureStars } from '../utils/catalog/constellations';
import { computeFigureSpanDeg } from '../utils/catalog/figureOutline';
import { getLightAgeYears } from '../utils/catalog/lightAge';
import { getNoEventReason, roundUpToMinute } from '../utils/catalog/nextEvent';
import { BODY_KINDS, findObjectRiseSet } from '../utils/catalog/objectPosition';
import { getCompassPoint } from '../utils/format/skyDirection';
import { wrapDegrees } from '../utils/math/angle';
import { DAY_MS, HOUR_MS } from '../utils/math/duration';
import { findNextVisiblePass } from '../utils/satellites/passes';

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** Formats `value` to one decimal, with a true minus sign and without a negative zero. */
function formatDecimal(value) {
  return roundToTenth(value).toFixed(1).replace('-', '−');
}

function formatMagnitude(t, { magnitude, isSunlit, eclipse }) {
  if (eclipse) return t('details:dimmedByEclipse');
  if (isSunlit === false) return t('details:inShadow');
  return magnitude === null ? t('details:unknown') : formatDecimal(magnitude);
}

function formatLightAgeFacts(t, skyObject) {
  if (skyObject.kind !== 'star') return {};
  const years = getLightAgeYears(skyObject);
  if (years === null) return { lightAge: t('details:distanceUnknown') };
  return { lightAge: t('details:lightAge', { name: skyObject.name, years }) };
}

function formatEclipseFacts(t, { eclipse }) {
  return eclipse ? { eclipse: t(`details:eclipse.${eclipse.type}`) } : {};
}

function formatFigureFacts(t, figure) {
  const stars = listFigureStars(figure);
  const facts = {
    brightestStar: stars[0].name,
    size: t('details:size', { spanDeg: Math.round(computeFigureSpanDeg(figure)) }),
    viewClass: formatViewingRequirement(t, figure),
  };
  if (figure.kind === 'asterism') {
    facts.constellation = [...new Set(stars.map((star) => star.constellation))].join(', ');
  } else if (figure.aliases.length > 0) {
    facts.alias = figure.aliases[0];
  }
  return facts;
}

function formatAppearanceFacts(t, { skyObject, position }) {
  if (isFigure(skyObject)) return formatFigureFacts(t, skyObject);
  if (skyObject.kind === 'radiant') return { viewClass: t('details:meteorViewing') };
  const { kind, name, designation, constellation, viewClass } = skyObject;
  const facts = {};
  if (viewClass) facts.magnitude = formatMagnitude(t, position);
  if (kind === 'deepsky' || viewClass !== 'eye') facts.viewClass = formatViewClass(t, skyObject);
  if (constellation) facts.constellation = constellation;
  if (designation && designation !== name) facts.designation = designation;
  return facts;
}

function formatPositionFacts(t, { altitudeDeg, azimuthDeg }) {
  return {
    altitude: `${formatDecimal(altitudeDeg)}°`,
    azimuth: t('details:azimuth', {
      // Wrap after rounding, so that 359.97° is 0.0°.
      degrees: formatDecimal(wrapDegrees(roundToTenth(azimuthDeg))),
      compassLetters: t(`sky:compassLetters.${getCompassPoint(azimuthDeg)}`),
    }),
  };
}

function formatRiseSetFacts(t, { skyObject, observer, timeMs, position, formatShortEventTime }) {
  const { riseTimeMs, settingTimeMs } = findObjectRiseSet(skyObject, observer, timeMs);
  if (riseTimeMs === null && settingTimeMs === null) {
    const upKey = BODY_KINDS.includes(skyObject.kind) ? 'details:staysUp' : 'details:alwaysUp';
    return { riseAndSet: t(position.isUp ? upKey : `targets:${getNoEventReason(skyObject)}`) };
  }
  const rise = riseTimeMs !== null && {
    rises: formatShortEventTime(roundUpToMinute(riseTimeMs), timeMs),
  };
  const setting = settingTimeMs !== null && { sets: formatShortEventTime(settingTimeMs, timeMs) };
  return position.isUp ? { ...setting, ...rise } : { ...rise, ...setting };
}

function formatNextPass(t, { skyObject, observer, timeMs, formatShortEventTime }) {
  const pass = findNextVisiblePass(skyObject.orbitalElement, observer, timeMs);
  if (!pass) return t('targets:noPass');
  return pass.startTimeMs <= timeMs
    ? t('details:passInProgress')
    : formatShortEventTime(pass.startTimeMs, timeMs);
}

function formatDataAge(t, { epoch }, realTimeMs) {
  const ageMs = Math.max(realTimeMs - Date.parse(epoch), 0);
  return ageMs < DAY_MS
    ? t('details:hoursOld', { count: Math.floor(ageMs / HOUR_MS) })
    : t('details:daysOld', { count: Math.floor(ageMs / DAY_MS) });
}

/**
 * Returns the facts of the detail sheet, as `{ labelKey: text }` in display order.
 *
 * @param context `{ skyObject, position, observer, timeMs, realTimeMs, formatShortEventTime }`
 */
export function formatObjectFacts(t, context) {
  const { skyObject, position, realTimeMs } = context;
  const eventFacts =
    skyObject.kind === 'satellite'
      ? {
          nextPass: formatNextPass(t, context),
          dataAge: formatDataAge(t, skyObject.orbitalElement, realTimeMs),
        }
      : formatRiseSetFacts(t, context);
  return {
    ...formatLightAgeFacts(t, skyObject),
    ...formatEclipseFacts(t, position),
    ...formatPositionFacts(t, position),
    ...eventFacts,
    ...formatAppearanceFacts(t, context),
  };
}
