import { formatCompassPoint, formatDirection, formatNameInSentence } from './objectText';
import { MINUTE_MS } from '../utils/math/duration';

/** An eclipse can be at its deepest as it rises or sets, which needs an open horizon. */
const HORIZON_BAND_DEG = 3;

function formatBestDirection(t, { bestPosition }) {
  if (bestPosition.altitudeDeg >= HORIZON_BAND_DEG) return formatDirection(t, bestPosition);
  return t('highlights:onHorizon', {
    compassPoint: formatCompassPoint(t, bestPosition.azimuthDeg),
  });
}

function describePass(t, card, values, timeMs) {
  const durationMinutes = (card.endTimeMs - card.startTimeMs) / MINUTE_MS;
  return {
    title: card.skyObject.name,
    lines: [
      t(`highlights:pass.${card.startTimeMs <= timeMs ? 'now' : 'later'}`, {
        ...values,
        compassPoint: formatCompassPoint(t, card.startAzimuthDeg),
      }),
      t('highlights:pass.peak', {
        count: durationMinutes < 1 ? 0 : Math.round(durationMinutes),
        altitudeDeg: Math.round(card.peakAltitudeDeg),
      }),
    ],
  };
}

function describePlanet(t, card, values, timeMs) {
  const spanLine = t(`highlights:planet.${card.startTimeMs <= timeMs ? 'now' : 'later'}`, {
    ...values,
    direction: formatDirection(t, card.currentPosition),
  });
  return {
    title: card.skyObject.name,
    lines: card.bestTimeMs > timeMs ? [spanLine, t('highlights:planet.best', values)] : [spanLine],
  };
}

function describeShower(t, { name, peakOffsetDays, isSparse, isMoonlit }, values) {
  const peakKey = peakOffsetDays < 0 ? 'afterPeak' : 'beforePeak';
  return {
    title: t('highlights:shower.title', { name }),
    lines: [
      t(`highlights:shower.${peakKey}`, { count: Math.abs(peakOffsetDays) }),
      t('highlights:shower.best', values),
      ...(isSparse ? [t('highlights:shower.sparse')] : []),
    ],
    warning: isMoonlit ? t('highlights:shower.moonlit') : null,
  };
}

/** A partial eclipse never reads as 0% or 100%. */
function formatCoverage(t, { kind, visibleType, visibleObscuration }) {
  const percent = Math.min(Math.round(100 * visibleObscuration), 99);
  const key = visibleType === 'partial' && percent === 0 ? 'slight' : visibleType;
  return t(`highlights:${kind}.coverage.${key}`, { percent });
}

function describeEclipse(t, card, values) {
  return {
    title: t(`highlights:${card.kind}.titles.${card.visibleType}`),
    badge: card.isTonight
      ? t('highlights:badges.tonight')
      : t('highlights:badges.days', { count: card.dayCount }),
    lines: card.isPastPeak
      ? [t('highlights:eclipsePastPeak', values)]
      : [t('highlights:eclipseTime', values), formatCoverage(t, card)],
    warning: card.kind === 'solarEclipse' ? t('highlights:eyeSafety') : null,
  };
}

const DESCRIBERS_BY_KIND = {
  pass: describePass,
  planet: describePlanet,
  shower: describeShower,
  lunarEclipse: describeEclipse,
  solarEclipse: describeEclipse,
};

/**
 * Returns the texts of `card` at `timeMs`: `{ title, badge, lines, warning, action }`. `badge` and
 * `warning` are optional. The formatters are those of `useTimeFormat`.
 */
export function describeHighlight(t, card, { timeMs, formatTime, formatFullTime }) {
  const values = {
    start: formatTime(card.startTimeMs),
    end: formatTime(card.endTimeMs),
    best: formatTime(card.bestTimeMs),
    fullTime: formatFullTime(card.bestTimeMs),
    direction: formatBestDirection(t, card),
  };
  const texts = DESCRIBERS_BY_KIND[card.kind](t, card, values, timeMs);
  return {
    ...texts,
    badge: card.startTimeMs <= timeMs ? t('highlights:badges.now') : texts.badge,
    action: t(card.startsGuidance ? 'highlights:takeMeThere' : 'highlights:showSkyThen'),
  };
}

/** Says what the Sky screen shows after `card` has set its time, and where to look. */
export function formatPreviewNotice(t, card, { showSatellites }) {
  const key = card.kind === 'pass' && !showSatellites ? 'hiddenPass' : card.kind;
  return t(`highlights:previews.${key}`, {
    name: card.skyObject ? formatNameInSentence(t, card.skyObject) : card.name,
    direction: formatBestDirection(t, card),
  });
}
