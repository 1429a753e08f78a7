import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { createDragGesture, createPinchGesture } from './globeGestures';
import { clampZoom, computeFittedRadiusPt } from '../../utils/globe/globeView';
import { useIsMotionReduced } from '../useAccessibility';

const ZOOM_TIMING = { duration: 250 };

/**
 * Rotates and zooms `globe` in a view of `size`, which is null before layout.
 *
 * @returns `view`, the shared values `{ radiusPt, latitudeDeg, longitudeDeg }`; the `gesture` that
 * changes them on the UI thread; `multiplyZoom(factor)`; and `settledZoom`, which changes once for
 * each pinch or call of `multiplyZoom`.
 */
export function useGlobeControls(globe, size) {
  const isMotionReduced = useIsMotionReduced();
  const [settledZoom, setSettledZoom] = useState(1);
  const zoom = useSharedValue(settledZoom);
  const fittedRadiusPt = size ? computeFittedRadiusPt(globe, size) : 0;
  const radiusPt = useDerivedValue(() => fittedRadiusPt * zoom.get());
  const latitudeDeg = useSharedValue(globe.latitudeDeg);
  const longitudeDeg = useSharedValue(globe.longitudeDeg);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        createDragGesture(
          { radiusPt, latitudeDeg, longitudeDeg },
          { rollDeg: globe.rollDeg, hasInertia: !isMotionReduced }
        ),
        createPinchGesture(zoom, setSettledZoom)
      ),
    [globe, isMotionReduced, latitudeDeg, longitudeDeg, radiusPt, zoom]
  );

  function multiplyZoom(factor) {
    const finalZoom = clampZoom(settledZoom * factor);
    setSettledZoom(finalZoom);
    zoom.set(isMotionReduced ? finalZoom : withTiming(finalZoom, ZOOM_TIMING));
  }

  return { view: { radiusPt, latitudeDeg, longitudeDeg }, gesture, settledZoom, multiplyZoom };
}
