import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { memo, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import { drawSky } from './draw/drawSky';
import { useSkyStyle } from './useSkyStyle';
import { getSceneAgeMs } from '../../utils/scene';

/** Returns a shared value that is set to `value` after each change. */
function useSharedCopy(value) {
  const sharedValue = useSharedValue(null);
  useEffect(() => sharedValue.set(value), [sharedValue, value]);
  return sharedValue;
}

/** Returns a shared value that is set on each update of `observable`, without a React render. */
function useSharedObservable(observable) {
  const sharedValue = useSharedValue(null);
  useEffect(() => {
    sharedValue.set(observable.getValue());
    return observable.subscribe((value) => sharedValue.set(value));
  }, [observable, sharedValue]);
  return sharedValue;
}

/** Returns the input of `drawSky` without `previousLabels`, or null while any part is missing. */
function readFrameInput(sharedInputs) {
  'worklet';
  const style = sharedInputs.style.get();
  const viewport = sharedInputs.viewport.get();
  const scene = sharedInputs.scene.get();
  const orientation = sharedInputs.orientation.get();
  if (!style || !viewport || !scene || !orientation) return null;

  const right = viewport.width;
  const bottom = viewport.height - sharedInputs.bottomInsetPt.get();
  const corner = sharedInputs.cornerSize.get();
  return {
    style,
    viewport,
    scene,
    sceneAgeMs: getSceneAgeMs(scene, orientation.timeMs),
    deviceToEnu: orientation.deviceToEnu,
    overlay: sharedInputs.overlay.get(),
    successAgeMs: sharedInputs.successAgeMs.get(),
    clearArea: { left: 0, top: sharedInputs.topInsetPt.get(), right, bottom },
    controlBoxes: [{ left: right - corner.width, top: bottom - corner.height, right, bottom }],
  };
}

/**
 * Draws the sky on the UI thread whenever an input changes. `scene`, `orientation` and `overlay`
 * are observables, and `successAgeMs`, `topInsetPt`, `bottomInsetPt` and `cornerSize` are shared
 * values. `ref.getFrameInput()` returns the current input of `drawSky`, or null before the first
 * frame.
 */
export const SkyCanvas = memo(function SkyCanvas({
  ref,
  viewport,
  scene,
  orientation,
  overlay,
  successAgeMs,
  topInsetPt,
  bottomInsetPt,
  cornerSize,
}) {
  const style = useSkyStyle();
  const sharedInputs = {
    style: useSharedCopy(style),
    viewport: useSharedCopy(viewport),
    scene: useSharedObservable(scene),
    orientation: useSharedObservable(orientation),
    overlay: useSharedObservable(overlay),
    successAgeMs,
    topInsetPt,
    bottomInsetPt,
    cornerSize,
  };
  const [recorder] = useState(() => Skia.PictureRecorder());
  const picture = useSharedValue(() => createPicture(() => {}));
  const labels = useSharedValue([]);

  // Shared values keep their identity, so the dependency list is empty. These worklets, and the
  // FIXED_SKY that `drawSky` captures, are therefore copied to the UI thread only once.
  useAnimatedReaction(
    () => readFrameInput(sharedInputs),
    (input) => {
      if (!input) return;
      const { width, height } = input.viewport;
      const canvas = recorder.beginRecording({ x: 0, y: 0, width, height });
      labels.set(drawSky(canvas, { ...input, previousLabels: labels.get() }));
      picture.set(recorder.finishRecordingAsPicture());
    },
    []
  );

  useImperativeHandle(ref, () => ({
    getFrameInput() {
      const input = readFrameInput(sharedInputs);
      return input && { ...input, previousLabels: labels.get() };
    },
  }));

  return (
    // In the default Display P3 space, pure sRGB red has green and blue components.
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
});
