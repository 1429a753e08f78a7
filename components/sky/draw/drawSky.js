// Draw functions receive Skia objects through `style` and import none, so they run in benchmarks.
import { drawConstellationLines, drawStars } from './drawFixedSky';
import { drawHorizon, listCompassBadges } from './drawHorizon';
import { drawSceneObjects } from './drawSceneObjects';
import { listFixedCandidates } from './fixedCandidates';
import { FIXED_SKY } from './fixedSky';
import { createFrame } from './frame';
import { drawLabels } from './labels';
import { drawRealSun, isPointInSolarZone } from './realSun';
import { projectGrid } from '../../../utils/projection/directionGrid';
import { layoutLabels, selectCenteredCandidates } from '../../../utils/projection/labelLayout';
import { drawGuidance } from '../../guidance/draw/drawGuidance';
import { layoutGuidance } from '../../guidance/draw/layoutGuidance';

/** Draws the constellation lines and every object's symbol, and returns the label candidates. */
function drawObjects(frame) {
  'worklet';
  const { stars, constellations } = FIXED_SKY;
  const starPoints = projectGrid(stars.grid, frame.j2000ToDevice, frame.viewport);
  if (frame.style.layers.showLines) drawConstellationLines(frame, constellations);
  drawStars(frame, stars, starPoints);
  const candidates = drawSceneObjects(frame).concat(
    listFixedCandidates(frame, FIXED_SKY, starPoints)
  );
  if (frame.scene.isLive) return candidates;
  return drawRealSun(frame).concat(
    candidates.filter((candidate) => !isPointInSolarZone(frame, candidate))
  );
}

function layoutSkyLabels(
  { viewport, clearArea, scene },
  { candidates, obstacles, previousLabels }
) {
  'worklet';
  const input = { candidates, centeredCandidates: [], area: clearArea, obstacles, previousLabels };
  // The hazardous Sun's label is a warning, so it is placed before every other label.
  const suns = scene.hazardousSunEnu
    ? candidates.filter(({ role }) => role === 'sun' || role === 'realSun')
    : [];
  const centered = selectCenteredCandidates(candidates, viewport, previousLabels);
  return layoutLabels({
    ...input,
    centeredCandidates: suns.concat(centered.filter((candidate) => !suns.includes(candidate))),
    // In the first frame, a layout by `rank` alone gives the centered label its preferred side.
    previousLabels: previousLabels.length > 0 ? previousLabels : layoutLabels(input),
  });
}

/**
 * Draws one frame of the sky and returns its labels.
 *
 * @param input.style the result of `createSkyStyle`
 * @param input.viewport the result of `createViewport`
 * @param input.clearArea the box between the top and bottom controls, for the labels and the arrow
 * @param input.controlBoxes the boxes of the controls inside `clearArea`
 * @param input.scene the result of `computeScene`, which is `input.sceneAgeMs` old
 * @param input.deviceToEnu the orientation matrix
 * @param input.overlay the guidance overlay (see utils/guidance/overlay.js), or null
 * @param input.successAgeMs the time since the hold completed, if `overlay.isFound`
 * @param input.previousLabels the result for the previous frame
 */
export function drawSky(canvas, input) {
  'worklet';
  const { controlBoxes = [], overlay, previousLabels } = input;
  const frame = createFrame(canvas, input);
  if (overlay?.isSkyHidden) {
    const layout = layoutGuidance(frame, overlay, [], previousLabels);
    drawGuidance(frame, overlay, layout);
    return layout.labels;
  }

  let candidates = drawObjects(frame).sort((first, second) => first.rank - second.rank);
  const compassBadges = listCompassBadges(frame);
  const obstacles = controlBoxes.concat(compassBadges.map((badge) => badge.box));
  let guidance = null;
  if (overlay) {
    // `guidance.labels` holds the labels of the target and the reference.
    const { target, reference } = overlay;
    candidates = candidates.filter(({ id }) => id !== target?.id && id !== reference?.id);
    guidance = layoutGuidance(frame, overlay, candidates, previousLabels);
    obstacles.push(...guidance.obstacles, ...guidance.labels);
  }

  const labels = layoutSkyLabels(frame, { candidates, obstacles, previousLabels });
  const centeredLabels = labels.filter((label) => label.isCentered);
  // `drawHorizon` dims the labels below the horizon, except `centeredLabels`, which come first.
  drawLabels(frame, labels.slice(centeredLabels.length));
  drawHorizon(frame, compassBadges);
  drawLabels(frame, centeredLabels);
  if (!guidance) return labels;
  drawGuidance(frame, overlay, guidance);
  return guidance.labels.concat(labels);
}
