import { useCallback, useEffect } from 'react';

import { toHorizontalCoordinates } from '../../utils/math/direction';
import { applyDrag } from '../../utils/orientation/dragPose';
import { createPoseMatrix, getCameraDirection } from '../../utils/orientation/pose';
import { useServices } from '../useServices';

/** Interval at which `orientation` is republished, so that the hold advances without sensors. */
const TICK_INTERVAL_MS = 1000 / 60;

const INITIAL_ALTITUDE_DEG = 25;

/**
 * Drives `orientation` from drags while `isEnabled`, for a phone without working sensors.
 *
 * @returns `dragSky({ deltaXPt, deltaYPt })`
 */
export function useDragOrientation({ orientation, observer, viewport, isEnabled }) {
  const { clock } = useServices();
  const publishOrientation = useCallback(
    (deviceToEnu) =>
      orientation.setValue({ deviceToEnu, timeMs: clock.getElapsedMs(), source: 'drag' }),
    [clock, orientation]
  );

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (!orientation.getValue()) {
      // `azimuthDeg` faces the equator, where the Moon and the planets culminate.
      const azimuthDeg = observer.lat >= 0 ? 180 : 0;
      publishOrientation(createPoseMatrix({ azimuthDeg, altitudeDeg: INITIAL_ALTITUDE_DEG }));
    }
    const timer = setInterval(() => {
      // Republish only the `source` 'drag'. A stopped sensor's last sample would complete a hold.
      const { deviceToEnu, source } = orientation.getValue();
      if (source === 'drag') publishOrientation(deviceToEnu);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, observer, orientation, publishOrientation]);

  return function dragSky(delta) {
    const pose = toHorizontalCoordinates(getCameraDirection(orientation.getValue().deviceToEnu));
    publishOrientation(createPoseMatrix(applyDrag(pose, delta, viewport.focalLengthPt)));
  };
}
