import { useEffect, useEffectEvent } from 'react';

import { computeObjectPosition, computeSunPosition } from '../../utils/catalog/objectPosition';
import { extrapolateDirection, getSceneAgeMs } from '../../utils/scene';
import { useServices } from '../useServices';

/** An older orientation no longer tells where the phone points. */
const MAX_ORIENTATION_AGE_MS = 1000;

/**
 * Calls `onSample` with a guidance `sample` event for each orientation while `isActive`. Without a
 * current orientation it does so once per scene, with a null `deviceToEnu`.
 */
export function useTargetSamples({ skyObject, observer, scene, orientation, isActive, onSample }) {
  const { clock } = useServices();
  const handleSample = useEffectEvent(onSample);

  useEffect(() => {
    if (!isActive) return undefined;
    let positions = null;

    function emitSample({ deviceToEnu, timeMs }) {
      if (!positions) return;
      const { position, sun } = positions;
      const ageMs = getSceneAgeMs(scene.getValue(), timeMs);
      const target = position && {
        ...position,
        directionEnu: extrapolateDirection(position, ageMs),
      };
      handleSample({
        type: 'sample',
        timeMs,
        deviceToEnu,
        target,
        sun,
        isLiveSky: scene.getValue().isLive,
      });
    }

    function getCurrentOrientation() {
      const latest = orientation.getValue();
      const timeMs = clock.getElapsedMs();
      return latest && timeMs - latest.timeMs <= MAX_ORIENTATION_AGE_MS
        ? latest
        : { deviceToEnu: null, timeMs };
    }

    function updatePositions({ timeMs }) {
      const isFirstUpdate = !positions;
      positions = {
        position: computeObjectPosition(skyObject, observer, timeMs),
        // Eye safety depends on the real Sun, whatever time the sky shows.
        sun: computeSunPosition(observer, clock.getTimeMs()),
      };
      const current = getCurrentOrientation();
      if (isFirstUpdate || !current.deviceToEnu) emitSample(current);
    }

    if (scene.getValue()) updatePositions(scene.getValue());
    const unsubscribeFromScene = scene.subscribe((value) => value && updatePositions(value));
    const unsubscribeFromOrientation = orientation.subscribe(emitSample);
    return () => {
      unsubscribeFromScene();
      unsubscribeFromOrientation();
    };
  }, [clock, isActive, observer, orientation, scene, skyObject]);
}
