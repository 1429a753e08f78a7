import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsMotionReduced } from '../../hooks/useAccessibility';
import { FadeInView } from '../FadeInView';
import { drawGlobe } from './drawGlobe';

const ENTRANCE_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

/** The entrance animation starts at 2% of `radiusPt`, about the planet's size in the Sky view. */
const ENTRANCE_START_SCALE = 0.02;
const ENTRANCE_ROTATION_DEG = 70;

const FADE_IN_DURATION_MS = 400;

/**
 * Draws a globe on the UI thread whenever one of the shared values `radiusPt`, `latitudeDeg` and
 * `longitudeDeg` changes. On mount it scales and rotates the globe with ENTRANCE_TIMING, unless
 * `isMotionReduced` is true.
 */
export const GlobeCanvas = memo(function GlobeCanvas({
  globeStyle,
  size,
  radiusPt,
  latitudeDeg,
  longitudeDeg,
}) {
  const isMotionReduced = useIsMotionReduced();
  const remainingFraction = useSharedValue(isMotionReduced ? 0 : 1);
  useEffect(() => remainingFraction.set(withTiming(0, ENTRANCE_TIMING)), [remainingFraction]);

  const [recorder] = useState(() => Skia.PictureRecorder());
  const picture = useDerivedValue(() => {
    drawGlobe(recorder.beginRecording({ x: 0, y: 0, ...size }), {
      style: globeStyle,
      size,
      radiusPt: radiusPt.get() * ENTRANCE_START_SCALE ** remainingFraction.get(),
      latitudeDeg: latitudeDeg.get(),
      longitudeDeg: longitudeDeg.get() + ENTRANCE_ROTATION_DEG * remainingFraction.get(),
    });
    return recorder.finishRecordingAsPicture();
  });

  return (
    <FadeInView durationMs={FADE_IN_DURATION_MS} style={StyleSheet.absoluteFill}>
      <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
        <Picture picture={picture} />
      </Canvas>
    </FadeInView>
  );
});
