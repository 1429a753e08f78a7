import { listFigureStars } from './constellations';
import { getStar } from './starCatalog';
import { toEquatorialDirection } from '../math/direction';
import { computeDotProduct, computeSeparationDeg } from '../math/vector';

/** Returns the orthographic `{ x, y }` of `star` about `center`, with x west and y south. */
function projectStar(star, center) {
  const direction = toEquatorialDirection(star);
  const west = toEquatorialDirection({ raDeg: center.raDeg - 90, decDeg: 0 });
  const south = toEquatorialDirection({ raDeg: center.raDeg, decDeg: center.decDeg - 90 });
  return { x: computeDotProduct(direction, west), y: computeDotProduct(direction, south) };
}

function computeMidrange(values) {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/**
 * Returns a constellation or asterism as `{ stars: { x, y, mag }[], segments: { start, end }[] }`,
 * fitted to the unit circle. x is right and y is down, with north up and east left as in the sky.
 */
export function computeFigureOutline(figure) {
  const { lineStarIndices } = figure;
  const starIndices = [...new Set(lineStarIndices)];
  const points = starIndices.map((starIndex) => projectStar(getStar(starIndex), figure));
  const centerX = computeMidrange(points.map(({ x }) => x));
  const centerY = computeMidrange(points.map(({ y }) => y));
  const radius = Math.max(...points.map(({ x, y }) => Math.hypot(x - centerX, y - centerY)));
  const stars = points.map(({ x, y }, index) => ({
    x: (x - centerX) / radius,
    y: (y - centerY) / radius,
    mag: getStar(starIndices[index]).mag,
  }));

  const endpoints = lineStarIndices.map((starIndex) => stars[starIndices.indexOf(starIndex)]);
  const segments = [];
  for (let index = 0; index < endpoints.length; index += 2) {
    segments.push({ start: endpoints[index], end: endpoints[index + 1] });
  }
  return { stars, segments };
}

/** Returns the greatest angular separation between two stars of a constellation or asterism. */
export function computeFigureSpanDeg(figure) {
  const directions = listFigureStars(figure).map(toEquatorialDirection);
  return Math.max(
    ...directions.flatMap((first) =>
      directions.map((second) => computeSeparationDeg(first, second))
    )
  );
}
