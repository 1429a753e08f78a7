import { useEffect, useEffectEvent, useState } from 'react';

import { createObservable } from '../../utils/observable';
import { createCompassMonitor } from '../../utils/orientation/compassAccuracy';
import { computeMagneticField } from '../../utils/orientation/magneticField';
import { createOrientationFilter } from '../../utils/orientation/orientationFilter';
import { toDeviceToEnu } from '../../utils/orientation/trueNorth';
import { useServices } from '../useServices';

/**
 * Runs the motion sensors while `isActive`. A sample causes no React render.
 *
 * @returns `orientation`, an observable of `{ deviceToEnu, timeMs, source }` that is filtered and
 *   relative to true north; `sensorSource` (null at first); and `needsCalibration`.
 */
export function useOrientation({ observer, alignmentOffsetDeg, isActive }) {
  const services = useServices();
  const [orientation] = useState(() => createObservable(null));
  const [sensorSource, setSensorSource] = useState(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  const getAlignmentOffsetDeg = useEffectEvent(() => alignmentOffsetDeg);
  const reportCalibration = useEffectEvent((isNeeded) => {
    if (isNeeded !== needsCalibration) setNeedsCalibration(isNeeded);
  });

  const [compassMonitor] = useState(createCompassMonitor);
  useEffect(() => {
    if (!isActive) return undefined;
    const expectedField = computeMagneticField(observer, services.clock.getTimeMs());
    const filter = createOrientationFilter();

    return services.orientation.subscribe({
      onSourceChange: setSensorSource,
      onSample(sample) {
        const deviceToMagneticEnu = filter.filterSample(sample);
        if (!deviceToMagneticEnu) return;
        const correctionDeg = expectedField.declinationDeg + getAlignmentOffsetDeg();
        const deviceToEnu = toDeviceToEnu(deviceToMagneticEnu, correctionDeg);
        orientation.setValue({ deviceToEnu, timeMs: sample.timeMs, source: sample.source });
      },
      onMagneticField(fieldDevice) {
        const latest = orientation.getValue();
        const deviceToEnu = latest && latest.source !== 'drag' ? latest.deviceToEnu : null;
        const timeMs = services.clock.getElapsedMs();
        reportCalibration(
          compassMonitor.checkField({ fieldDevice, deviceToEnu, expectedField, timeMs })
        );
      },
    });
  }, [compassMonitor, isActive, observer, orientation, services]);

  return { orientation, sensorSource, needsCalibration };
}
