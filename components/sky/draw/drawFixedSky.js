import { createLabelCandidate } from './labels';
import { drawGlow } from './primitives';
import { isPointInSolarZone } from './realSun';
import { projectGrid } from '../../../utils/projection/directionGrid';
import { projectSegments } from '../../../utils/projection/projectSegments';

/** Other labels compete for space as if they were stars of these magnitudes. */
const NAKED_EYE_OBJECT_RANK = 1.5;
const CONSTELLATION_RANK = 2.5;
const FAINT_OBJECT_RANK = 3;

/** Orders labels of equal rank by catalogue index, so that the order is the same in every frame. */
const RANK_PER_INDEX = 1e-7;

/** A star's label starts at most this far below it. */
const STAR_LABEL_REACH_PT = 12;

/** The faintest star that is labelled while `frame.isQuiet`. */
const QUIET_MAX_MAGNITUDE = 1.5;

const GLOW_MAX_MAGNITUDE = 1.5;
const DEEP_SKY_RADIUS_PT = 5;

/** A constellation line ends this far from each of its stars. */
const LINE_GAP_PT = 7;

function drawConstellationLines(frame, constellations) {
  'worklet';
  const { canvas, style, j2000ToDevice, viewport } = frame;
  const segments = projectSegments(constellations.segments, j2000ToDevice, viewport);
  for (let index = 0; index < segments.length; index++) {
    const { start, end } = segments[index];
    const gapFraction = LINE_GAP_PT / Math.hypot(end.x - start.x, end.y - start.y);
    if (gapFraction >= 0.5) continue;
    const gapX = (end.x - start.x) * gapFraction;
    const gapY = (end.y - start.y) * gapFraction;
    canvas.drawLine(
      start.x + gapX,
      start.y + gapY,
      end.x - gapX,
      end.y - gapY,
      style.paints.constellationLine
    );
  }
}

function drawStars({ canvas, style }, stars, points) {
  'worklet';
  const { magnitudes, radiiPt, paintIndices } = stars;
  const { starScale, starPaints } = style;
  for (let pointIndex = 0; pointIndex < points.length; pointIndex++) {
    const point = points[pointIndex];
    const radiusPt = radiiPt[point.index] * starScale;
    if (magnitudes[point.index] < GLOW_MAX_MAGNITUDE) {
      drawGlow(canvas, point, 4 * radiusPt, style.paints.starGlow);
    }
    canvas.drawCircle(point.x, point.y, radiusPt, starPaints[paintIndices[point.index]]);
  }
}

function listStarCandidates(
  { style, clearArea, isQuiet },
  { magnitudes, labels, ids, radiiPt },
  points
) {
  'worklet';
  const magLimit = isQuiet ? QUIET_MAX_MAGNITUDE : style.layers.magLimit;
  const candidates = [];
  for (let pointIndex = 0; pointIndex < points.length; pointIndex++) {
    const point = points[pointIndex];
    const { index } = point;
    if (magnitudes[index] > magLimit || !labels[index]) continue;
    if (point.y < clearArea.top - STAR_LABEL_REACH_PT || point.y > clearArea.bottom) continue;
    const radiusPt = radiiPt[index] * style.starScale;
    const rank = magnitudes[index] + index * RANK_PER_INDEX;
    candidates.push(
      createLabelCandidate(style, {
        id: ids[index],
        text: labels[index],
        role: 'star',
        point,
        radiusPt,
        rank,
      })
    );
  }
  return candidates;
}

function listConstellationCandidates({ style, j2000ToDevice, viewport }, constellations) {
  'worklet';
  return projectGrid(constellations.grid, j2000ToDevice, viewport).map((point) => {
    const text = constellations.names[point.index];
    const rank = CONSTELLATION_RANK + point.index * RANK_PER_INDEX;
    return createLabelCandidate(style, {
      id: text,
      text,
      role: 'constellation',
      point,
      radiusPt: 0,
      rank,
    });
  });
}

function drawDeepSkyObjects(frame, deepSky) {
  'worklet';
  const { canvas, style, j2000ToDevice, viewport } = frame;
  const points = projectGrid(deepSky.grid, j2000ToDevice, viewport).filter(
    (point) => !isPointInSolarZone(frame, point)
  );
  return points.map((point) => {
    const { id, name, viewClass } = deepSky.objects[point.index];
    const radiusPt = DEEP_SKY_RADIUS_PT;
    const rank =
      (viewClass === 'eye' ? NAKED_EYE_OBJECT_RANK : FAINT_OBJECT_RANK) +
      point.index * RANK_PER_INDEX;
    canvas.drawCircle(point.x, point.y, radiusPt, style.paints.deepSky);
    return createLabelCandidate(style, {
      id,
      text: name,
      noteKey: viewClass,
      role: 'deepsky',
      point,
      radiusPt,
      rank,
    });
  });
}

/**
 * Draws the stars, constellation lines and deep-sky objects, and returns their label candidates.
 */
export function drawFixedSky(frame, fixedSky) {
  'worklet';
  const { style, j2000ToDevice, viewport } = frame;
  const { showLines, showDeepSky } = style.layers;
  const { stars, constellations, deepSky } = fixedSky;
  const starPoints = projectGrid(stars.grid, j2000ToDevice, viewport);
  if (showLines) drawConstellationLines(frame, constellations);
  drawStars(frame, stars, starPoints);
  const deepSkyCandidates = showDeepSky && !frame.isQuiet ? drawDeepSkyObjects(frame, deepSky) : [];

  return listStarCandidates(frame, stars, starPoints)
    .concat(deepSkyCandidates, showLines ? listConstellationCandidates(frame, constellations) : [])
    .sort((first, second) => first.rank - second.rank);
}
