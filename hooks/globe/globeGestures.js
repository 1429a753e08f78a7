import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, computeDragRotation } from '../../utils/globe/globeView';
import { clampValue } from '../../utils/math/scalar';

/** Returns the gesture that rotates a globe by writing `latitudeDeg` and `longitudeDeg`. */
export function createDragGesture(
  { radiusPt, latitudeDeg, longitudeDeg },
  { rollDeg, hasInertia }
) {
  return Gesture.Pan()
    .withTestId('globe-drag')
    .averageTouches(true)
    .onBegin(() => cancelAnimation(longitudeDeg))
    .onChange(({ changeX, changeY }) => {
      const drag = { deltaXPt: changeX, deltaYPt: changeY };
      const rotation = computeDragRotation(drag, radiusPt.get(), rollDeg);
      latitudeDeg.set(clampValue(latitudeDeg.get() + rotation.latitudeDeg, -90, 90));
      longitudeDeg.set(longitudeDeg.get() + rotation.longitudeDeg);
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (!hasInertia) return;
      const dragPerSecond = { deltaXPt: velocityX, deltaYPt: velocityY };
      const rotationPerSecond = computeDragRotation(dragPerSecond, radiusPt.get(), rollDeg);
      longitudeDeg.set(withDecay({ velocity: rotationPerSecond.longitudeDeg }));
    });
}

/** Returns the gesture that scales the shared value `zoom` and calls `onZoomSettled` at its end. */
export function createPinchGesture(zoom, onZoomSettled) {
  return Gesture.Pinch()
    .withTestId('globe-pinch')
    .onChange(({ scaleChange }) => zoom.set(clampZoom(zoom.get() * scaleChange)))
    .onEnd(() => scheduleOnRN(onZoomSettled, zoom.get()));
}
