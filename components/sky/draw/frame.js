import { multiplyMatrices, transposeMatrix } from '../../../utils/math/matrix';

/** Returns the first argument of the draw functions, for the `input` of `drawSky`. */
export function createFrame(canvas, input) {
  'worklet';
  const { style, viewport, clearArea, scene, sceneAgeMs, deviceToEnu, overlay } = input;
  const enuToDevice = transposeMatrix(deviceToEnu);
  return {
    canvas,
    style,
    viewport,
    clearArea,
    scene,
    sceneAgeMs,
    successAgeMs: input.successAgeMs,
    deviceToEnu,
    enuToDevice,
    j2000ToDevice: multiplyMatrices(enuToDevice, scene.j2000ToEnu),
    isQuiet: Boolean(overlay),
  };
}
