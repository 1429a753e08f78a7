// FIXED_SKY holds the catalogue data that `drawSky` reads. It is copied to the UI thread once.
import { computeStarRadiusPt, getStarLabelRole, getStarPaintIndex } from './starAppearance';
import { CONSTELLATION_LINES, CONSTELLATIONS } from '../../../utils/catalog/constellations';
import { DEEP_SKY_OBJECTS } from '../../../utils/catalog/skyObjects';
import { getStarId, STAR_CATALOG } from '../../../utils/catalog/starCatalog';
import { toEquatorialDirection } from '../../../utils/math/direction';
import { createDirectionGrid } from '../../../utils/projection/directionGrid';
import { measureTextWidthPt } from '../../../utils/projection/labelLayout';
import { createSegments } from '../../../utils/projection/projectSegments';

function createObjectGrid(objects) {
  const directions = new Float64Array(
    objects.flatMap((object) => {
      const { x, y, z } = toEquatorialDirection(object);
      return [x, y, z];
    })
  );
  return createDirectionGrid(directions);
}

const { directionsJ2000, magnitudes, colorIndices, labels } = STAR_CATALOG;

/** Stars to this magnitude are visible from a town, and form the well-known figures. */
const MAX_BRIGHT_SEGMENT_MAGNITUDE = 3.5;

const SEGMENTS = createSegments(directionsJ2000, CONSTELLATION_LINES);

function isSegmentBright(segmentIndex) {
  return CONSTELLATION_LINES.subarray(2 * segmentIndex, 2 * segmentIndex + 2).every(
    (starIndex) => magnitudes[starIndex] <= MAX_BRIGHT_SEGMENT_MAGNITUDE
  );
}

const DEEP_SKY_BY_MAGNITUDE = [...DEEP_SKY_OBJECTS].sort((first, second) => first.mag - second.mag);

/** Directions are in J2000. Stars and deep-sky objects are indexed brightest first. */
export const FIXED_SKY = {
  stars: {
    grid: createDirectionGrid(directionsJ2000),
    magnitudes,
    labels,
    labelRoles: Array.from(magnitudes, getStarLabelRole),
    ids: labels.map((_label, index) => getStarId(index)),
    radiiPt: magnitudes.map(computeStarRadiusPt),
    paintIndices: Uint8Array.from(magnitudes, (magnitude, index) =>
      getStarPaintIndex(magnitude, colorIndices[index])
    ),
  },
  constellations: {
    brightSegments: SEGMENTS.filter((_segment, index) => isSegmentBright(index)),
    faintSegments: SEGMENTS.filter((_segment, index) => !isSegmentBright(index)),
    grid: createObjectGrid(CONSTELLATIONS),
    labels: CONSTELLATIONS.map(({ id, name }) => ({ id, text: name.toUpperCase() })),
  },
  deepSky: {
    grid: createObjectGrid(DEEP_SKY_BY_MAGNITUDE),
    objects: DEEP_SKY_BY_MAGNITUDE.map(({ id, name, viewClass }) => ({ id, name, viewClass })),
  },
};

/** Returns the label width of each star to `magLimit`, by index, so that no frame measures it. */
export function measureStarLabelWidthsPt(textStyles, magLimit) {
  const { labelRoles } = FIXED_SKY.stars;
  return labels
    .filter((_label, index) => magnitudes[index] <= magLimit)
    .map((label, index) => measureTextWidthPt(label, textStyles[labelRoles[index]]));
}
