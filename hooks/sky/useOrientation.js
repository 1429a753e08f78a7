import { useEffect, useEffectEvent, useState } from 'react';

import { createObservable } from '../../utils/observable';
import { createCompassMonitor } from '../../utils/orientation/compassAccuracy';
import { computeMagneticField } from '../../utils/orientation/magneticField';
import { useOrientationPipeline } from '../guidance/useGuidance';
import { useServices } from '../useServices';

/**
 * Runs the motion sensors while `isActive`. A sample causes no React render.
 *
 * @returns `orientation`, an observable of `{ deviceToEnu, timeMs, source }` that is filtered and
 *   relative to true north; `sensorSource` (null at first); and `needsCalibration`.
 */
export function useOrientation({ observer, isActive }) {
  const services = useServices();
  const pipeline = useOrientationPipeline();
  const [orientation] = useState(() => createObservable(null));
  const [compassMonitor] = useState(createCompassMonitor);
  const [sensorSource, setSensorSource] = useState(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  // React can render once more after `setNeedsCalibration` with an unchanged value.
  const reportCalibration = useEffectEvent((isNeeded) => {
    if (isNeeded !== needsCalibration) setNeedsCalibration(isNeeded);
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const expectedField = computeMagneticField(observer, services.clock.getTimeMs());

    return services.orientation.subscribe({
      onSourceChange: setSensorSource,
      onSample(sample) {
        const deviceToEnu = pipeline.processSample(sample, expectedField.declinationDeg);
        if (!deviceToEnu) return;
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
  }, [compassMonitor, isActive, observer, orientation, pipeline, services]);

  return { orientation, sensorSource, needsCalibration };
}
