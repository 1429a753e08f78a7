import { projectDirections } from '../../../utils/projection/projectDirections';
import { projectSegments } from '../../../utils/projection/projectSegments';
import { createLabelCandidate } from './labels';
import { drawGlow } from './primitives';

/** Labels of stars brighter than this take priority over constellations and deep-sky objects. */
const PRIORITY_STAR_MAGNITUDE = 2.5;

const GLOW_MAX_MAGNITUDE = 1.5;
const DEEP_SKY_RADIUS_PT = 5;

/** A constellation line ends this far from each of its stars. */
const LINE_GAP_PT = 7;

function drawConstellationLines(frame, { stars, constellations }) {
  'worklet';
  const { canvas, style, j2000ToDevice, viewport } = frame;
  const segments = projectSegments(
    stars.directionsJ2000,
    constellations.lineStarIndices,
    j2000ToDevice,
    viewport
  );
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

/** Lists the stars in (`minMagnitude`, `maxMagnitude`]. `points` is ordered brightest first. */
function listStarCandidates(style, stars, points, minMagnitude, maxMagnitude) {
  'worklet';
  const candidates = [];
  for (let pointIndex = 0; pointIndex < points.length; pointIndex++) {
    const point = points[pointIndex];
    const magnitude = stars.magnitudes[point.index];
    if (magnitude > maxMagnitude) break;
    const text = stars.labels[point.index];
    if (magnitude <= minMagnitude || !text) continue;
    const id = stars.ids[point.index];
    const radiusPt = stars.radiiPt[point.index] * style.starScale;
    candidates.push(createLabelCandidate(style, { id, text, role: 'star', point, radiusPt }));
  }
  return candidates;
}

function listConstellationCandidates({ style, j2000ToDevice, viewport }, constellations) {
  'worklet';
  return projectDirections(constellations.directionsJ2000, j2000ToDevice, viewport).map((point) => {
    const text = constellations.names[point.index];
    return createLabelCandidate(style, {
      id: text,
      text,
      role: 'constellation',
      point,
      radiusPt: 0,
    });
  });
}

function drawDeepSkyObjects({ canvas, style, j2000ToDevice, viewport }, deepSky) {
  'worklet';
  return projectDirections(deepSky.directionsJ2000, j2000ToDevice, viewport).map((point) => {
    const { id, name, viewClass } = deepSky.objects[point.index];
    const radiusPt = DEEP_SKY_RADIUS_PT;
    canvas.drawCircle(point.x, point.y, radiusPt, style.paints.deepSky);
    return createLabelCandidate(style, {
      id,
      text: name,
      noteKey: viewClass,
      role: 'deepsky',
      point,
      radiusPt,
    });
  });
}

/** Draws the stars, constellation lines and deep-sky objects, and returns their label candidates. */
export function drawFixedSky(frame, fixedSky) {
  'worklet';
  const { style, j2000ToDevice, viewport } = frame;
  const { magLimit, showLines, showDeepSky } = style.layers;
  const { stars, constellations, deepSky } = fixedSky;
  const starPoints = projectDirections(stars.directionsJ2000, j2000ToDevice, viewport);
  if (showLines) drawConstellationLines(frame, fixedSky);
  drawStars(frame, stars, starPoints);
  const deepSkyCandidates = showDeepSky ? drawDeepSkyObjects(frame, deepSky) : [];

  const priorityLimit = Math.min(magLimit, PRIORITY_STAR_MAGNITUDE);
  return listStarCandidates(style, stars, starPoints, -Infinity, priorityLimit).concat(
    deepSkyCandidates,
    showLines ? listConstellationCandidates(frame, constellations) : [],
    listStarCandidates(style, stars, starPoints, priorityLimit, magLimit)
  );
}
