import { isSameDay } from 'date-fns/isSameDay';

import { formatCompassPoint, formatDirection } from './objectText';
import { formatDateTime } from '../utils/format/dateTime';
import { MINUTE_MS } from '../utils/math/duration';

/** Below this `altitudeDeg`, `formatPosition` uses the text 'highlights:onHorizon'. */
const HORIZON_BAND_DEG = 3;

function formatPosition(t, position) {
  if (position.altitudeDeg >= HORIZON_BAND_DEG) return formatDirection(t, position);
  return t('highlights:onHorizon', { compassPoint: formatCompassPoint(t, position.azimuthDeg) });
}

function describePass(t, card, { timeMs, formatRelativeTime }) {
  const durationMinutes = (card.endTimeMs - card.startTimeMs) / MINUTE_MS;
  return {
    title: card.skyObject.name,
    lines: [
      t(card.startTimeMs <= timeMs ? 'highlights:pass.now' : 'highlights:pass.later', {
        start: formatRelativeTime(card.startTimeMs, timeMs),
        compassPoint: formatCompassPoint(t, card.startAzimuthDeg),
      }),
      t('highlights:pass.peak', {
        count: durationMinutes < 1 ? 0 : Math.round(durationMinutes),
        altitudeDeg: Math.round(card.peakAltitudeDeg),
      }),
    ],
  };
}

function formatPlanetInterval(t, card, { timeMs, formatTime, formatRelativeTime }) {
  const { startTimeMs, endTimeMs, currentPosition } = card;
  const end = formatRelativeTime(endTimeMs, timeMs);
  if (startTimeMs <= timeMs) {
    return t('highlights:planet.now', { direction: formatPosition(t, currentPosition), end });
  }
  const start = isSameDay(startTimeMs, endTimeMs)
    ? formatTime(startTimeMs)
    : formatRelativeTime(startTimeMs, timeMs);
  return t('highlights:planet.later', { start, end });
}

function formatBestTime(t, card, { timeMs, formatRelativeTime }) {
  return t(`highlights:${card.kind}.best`, {
    time: formatRelativeTime(card.bestTimeMs, timeMs),
    direction: formatPosition(t, card.bestPosition),
  });
}

function describePlanet(t, card, context) {
  const lines = [formatPlanetInterval(t, card, context)];
  if (card.bestTimeMs > context.timeMs) lines.push(formatBestTime(t, card, context));
  return { title: card.skyObject.name, lines };
}

function describeShower(t, card, context) {
  const { name, peakOffsetDays, isSparse, isMoonlit } = card;
  const peakKey = peakOffsetDays < 0 ? 'afterPeak' : 'beforePeak';
  const lines = [
    t(`highlights:shower.${peakKey}`, { count: Math.abs(peakOffsetDays) }),
    formatBestTime(t, card, context),
  ];
  if (isSparse) lines.push(t('highlights:shower.sparse'));
  return {
    title: t('highlights:shower.title', { name }),
    lines,
    warning: isMoonlit ? t('highlights:shower.moonlit') : null,
  };
}

/** A `type` of 'partial' is never described as 0% or 100%. */
function formatCoverage(t, kind, { type, obscuration }) {
  const percent = Math.min(Math.round(100 * obscuration), 99);
  const key = type === 'partial' && percent === 0 ? 'slight' : type;
  return t(`highlights:${kind}.coverage.${key}`, { percent });
}

function listFutureEclipseLines(t, { kind, peak, bestTimeMs, bestPosition }, { formatFullTime }) {
  return [
    t('highlights:eclipse.later', {
      time: formatFullTime(bestTimeMs),
      direction: formatPosition(t, bestPosition),
    }),
    formatCoverage(t, kind, peak),
  ];
}

function listCurrentEclipseLines(t, card, { timeMs, formatRelativeTime }) {
  const { kind, peak, progress, currentPosition } = card;
  return [
    t('highlights:eclipse.now', {
      direction: formatPosition(t, currentPosition),
      coverage: formatCoverage(t, kind, progress),
    }),
    t(`highlights:eclipse.stages.${progress.stage}`, {
      type: t(`highlights:eclipse.types.${peak.type}`),
      time: formatRelativeTime(progress.stageEndTimeMs, timeMs),
    }),
  ];
}

function describeEclipse(t, card, context) {
  const { kind, peak, progress, nextUmbralEclipse } = card;
  const lines = progress
    ? listCurrentEclipseLines(t, card, context)
    : listFutureEclipseLines(t, card, context);
  if (nextUmbralEclipse) {
    lines.push(
      t('highlights:lunarEclipse.nextUmbral', {
        type: t(`highlights:eclipse.types.${nextUmbralEclipse.visibleType}`),
        date: formatDateTime(nextUmbralEclipse.visiblePeakTimeMs, 'date'),
      })
    );
  }
  const { type } = progress ?? peak;
  return {
    title: t(`highlights:${kind}.title`, { type: t(`highlights:eclipse.types.${type}`) }),
    badge: card.isTonight
      ? t('highlights:badges.tonight')
      : t('highlights:badges.days', { count: card.dayCount }),
    lines,
    warning: kind === 'solarEclipse' ? t('highlights:eyeSafety') : null,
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
 * Returns `{ title, badge, lines, warning, action }` for `card`. `badge` and `warning` are
 * optional.
 *
 * @param context the real `timeMs`, and the formatters of `createTimeFormatters`
 */
export function describeHighlight(t, card, context) {
  const texts = DESCRIBERS_BY_KIND[card.kind](t, card, context);
  return {
    ...texts,
    badge: card.startTimeMs <= context.timeMs ? t('highlights:badges.now') : texts.badge,
    action: t(card.isLive ? 'highlights:takeMeThere' : 'highlights:showSkyThen'),
  };
}

/** Returns the toast that replaces guidance for a `card` of kind 'solarEclipse'. */
export function formatSolarEclipseNotice(t, card) {
  return t('highlights:solarEclipse.notice', { direction: formatPosition(t, card.bestPosition) });
}
