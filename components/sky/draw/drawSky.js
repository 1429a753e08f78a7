// Draw functions receive Skia objects through `style` and import none, so they run in benchmarks.
import { drawFixedSky } from './drawFixedSky';
import { drawHorizon, listCompassBadges } from './drawHorizon';
import { drawSceneObjects } from './drawSceneObjects';
import { FIXED_SKY } from './fixedSky';
import { drawLabels } from './labels';
import { drawRealSun, isPointInSolarZone } from './realSun';
import { multiplyMatrices, transposeMatrix } from '../../../utils/math/matrix';
import { layoutLabels } from '../../../utils/projection/labelLayout';
import { drawGuidance } from '../../guidance/draw/drawGuidance';
import { layoutGuidance } from '../../guidance/draw/layoutGuidance';

/**
 * Draws one frame of the sky and returns its labels.
 *
 * @param input.style the result of `createSkyStyle`
 * @param input.viewport the result of `createViewport`
 * @param input.clearArea the box that no control covers, which holds the labels and the arrow
 * @param input.scene the result of `computeScene`, which is `input.sceneAgeMs` old
 * @param input.deviceToEnu the orientation
 * @param input.overlay the guidance overlay (see utils/guidance/overlay.js), or null
 * @param input.successAgeMs the time since the hold completed, if `overlay.isFound`
 * @param input.previousLabels the result for the previous frame
 */
export function drawSky(canvas, input) {
  'worklet';
  const { style, viewport, clearArea, scene, sceneAgeMs, deviceToEnu, overlay, previousLabels } =
    input;
  const enuToDevice = transposeMatrix(deviceToEnu);
  const j2000ToDevice = multiplyMatrices(enuToDevice, scene.j2000ToEnu);
  const frame = {
    canvas,
    style,
    viewport,
    clearArea,
    scene,
    sceneAgeMs,
    successAgeMs: input.successAgeMs,
    deviceToEnu,
    enuToDevice,
    j2000ToDevice,
    isQuiet: Boolean(overlay),
  };

  const guidance = overlay && layoutGuidance(frame, overlay, previousLabels);
  if (overlay?.isSkyHidden) {
    drawGuidance(frame, overlay, guidance);
    return guidance.labels;
  }

  const fixedCandidates = drawFixedSky(frame, FIXED_SKY);
  const sceneObjects = drawSceneObjects(frame);
  const compassBadges = listCompassBadges(frame);
  let candidates = sceneObjects.candidates.concat(fixedCandidates);
  let obstacles = sceneObjects.obstacles.concat(compassBadges.map((badge) => badge.box));

  if (!scene.isLive) {
    candidates = drawRealSun(frame).concat(
      candidates.filter((candidate) => !isPointInSolarZone(frame, candidate))
    );
  }
  if (guidance) {
    // `guidance.labels` holds the labels of the target and the reference.
    candidates = candidates.filter(
      ({ id }) => id !== overlay.target?.id && id !== overlay.reference?.id
    );
    obstacles = obstacles.concat(guidance.obstacles, guidance.labels);
  }

  const labels = layoutLabels({ candidates, area: clearArea, obstacles, previousLabels });
  drawLabels(frame, labels);
  drawHorizon(frame, compassBadges);
  if (!guidance) return labels;
  drawGuidance(frame, overlay, guidance);
  return guidance.labels.concat(labels);
}
