import { createLabelCandidate, LABEL_RANKS, RANK_PER_INDEX } from './labels';
import { isPointInSolarZone } from './realSun';
import { FIRST_MAGNITUDE_LIMIT } from './starAppearance';
import { projectGrid } from '../../../utils/projection/directionGrid';

/** A star further than this outside `clearArea` has no label and obstructs none. */
const CLEAR_AREA_MARGIN_PT = 12;

const DEEP_SKY_RADIUS_PT = 4;

function listStarCandidates({ style, clearArea, isQuiet }, stars, points) {
  'worklet';
  const { magnitudes, labels, labelRoles, ids, radiiPt } = stars;
  const magLimit = isQuiet ? FIRST_MAGNITUDE_LIMIT : style.layers.magLimit;
  const minY = clearArea.top - CLEAR_AREA_MARGIN_PT;
  const maxY = clearArea.bottom + CLEAR_AREA_MARGIN_PT;
  const candidates = [];
  for (let pointIndex = 0; pointIndex < points.length; pointIndex++) {
    const point = points[pointIndex];
    const { index, y } = point;
    if (magnitudes[index] > magLimit || !labels[index] || y < minY || y > maxY) continue;
    candidates.push(
      createLabelCandidate(style, {
        id: ids[index],
        text: labels[index],
        textWidthPt: style.starLabelWidthsPt[index],
        role: labelRoles[index],
        point,
        radiusPt: radiiPt[index] * style.starScale,
        rank: magnitudes[index] + index * RANK_PER_INDEX,
      })
    );
  }
  return candidates;
}

function listConstellationCandidates({ style, j2000ToDevice, viewport }, { grid, labels }) {
  'worklet';
  return projectGrid(grid, j2000ToDevice, viewport).map((point) =>
    createLabelCandidate(style, {
      id: labels[point.index].id,
      // The two parts of Serpens have one `id`.
      key: point.index,
      text: labels[point.index].text,
      role: 'constellation',
      point,
      radiusPt: 0,
      rank: LABEL_RANKS.constellation + point.index * RANK_PER_INDEX,
    })
  );
}

/** Omits the solar zone, where a note such as "binoculars" would be dangerous. */
function listDeepSkyCandidates(frame, { grid, objects }) {
  'worklet';
  return projectGrid(grid, frame.j2000ToDevice, frame.viewport)
    .filter((point) => !isPointInSolarZone(frame, point))
    .map((point) => {
      const { id, name, viewClass } = objects[point.index];
      const rank = viewClass === 'eye' ? LABEL_RANKS.nakedEyeDeepSky : LABEL_RANKS.faintDeepSky;
      return createLabelCandidate(frame.style, {
        id,
        text: name,
        noteKey: viewClass,
        role: 'deepsky',
        point,
        radiusPt: DEEP_SKY_RADIUS_PT,
        rank: rank + point.index * RANK_PER_INDEX,
      });
    });
}

/**
 * Returns the label candidates of the stars at `starPoints`, the constellations and the deep-sky
 * objects. While `frame.isQuiet`, only first-magnitude stars and constellations have one.
 */
export function listFixedCandidates(frame, { stars, constellations, deepSky }, starPoints) {
  'worklet';
  const { showLines, showDeepSky } = frame.style.layers;
  return listStarCandidates(frame, stars, starPoints).concat(
    showLines ? listConstellationCandidates(frame, constellations) : [],
    showDeepSky && !frame.isQuiet ? listDeepSkyCandidates(frame, deepSky) : []
  );
}
