import {
  subscribeToCompass,
  subscribeToDeviceMotion,
  subscribeToMagneticField,
} from './orientationSources';

/** A source that emits no sample for this long is treated as missing until its next sample. */
const SAMPLE_TIMEOUT_MS = 2000;
const WATCHDOG_INTERVAL_MS = 250;

function subscribeToOrientation(clock, { onSample, onSourceChange, onMagneticField }) {
  let currentSource = null;
  let isFallbackActive = false;
  let lastActivityTimeMs = clock.getElapsedMs();
  // From `subscribeToCompass` while `isFallbackActive`, else from `subscribeToMagneticField`.
  let unsubscribeSecondary = subscribeToMagneticField(onMagneticField);

  function setSource(source) {
    if (source === currentSource) return;
    currentSource = source;
    onSourceChange(source);
  }

  function emitSample(measurement, source) {
    const timeMs = clock.getElapsedMs();
    lastActivityTimeMs = timeMs;
    setSource(source);
    onSample({ ...measurement, source, timeMs });
  }

  function startFallback() {
    if (isFallbackActive) return;
    isFallbackActive = true;
    lastActivityTimeMs = clock.getElapsedMs();
    unsubscribeSecondary();
    unsubscribeSecondary = subscribeToCompass({
      clock,
      onMagneticField,
      onUnavailable: () => setSource('none'),
      onOrientation(measurement) {
        if (measurement.deviceToMagneticEnu) emitSample(measurement, 'compass');
      },
    });
  }

  function stopFallback() {
    if (!isFallbackActive) return;
    isFallbackActive = false;
    unsubscribeSecondary();
    unsubscribeSecondary = subscribeToMagneticField(onMagneticField);
  }

  const unsubscribeDeviceMotion = subscribeToDeviceMotion({
    onUnavailable: startFallback,
    onOrientation(measurement) {
      if (measurement.deviceToMagneticEnu) {
        stopFallback();
        emitSample(measurement, 'deviceMotion');
      } else if (currentSource === 'deviceMotion' && !isFallbackActive) {
        // Android reports a NaN `rotation.beta` while the phone is upright, so reset the timeout.
        lastActivityTimeMs = clock.getElapsedMs();
      }
    },
  });

  const watchdogId = setInterval(() => {
    if (clock.getElapsedMs() - lastActivityTimeMs < SAMPLE_TIMEOUT_MS) return;
    if (isFallbackActive) setSource('none');
    else startFallback();
  }, WATCHDOG_INTERVAL_MS);

  return function unsubscribe() {
    clearInterval(watchdogId);
    unsubscribeDeviceMotion();
    unsubscribeSecondary();
  };
}

/**
 * Creates the orientation service. `subscribe(listeners)` returns an unsubscribe function.
 * - `onSample({ deviceToMagneticEnu, angularVelocityRadPerS, sensorTimeMs, source, timeMs })`: each
 *   new, valid orientation. The angular velocity is in device axes, or null. `sensorTimeMs` is the
 *   sensor's timestamp, and `timeMs` is `clock.getElapsedMs()` at delivery.
 * - `onSourceChange(source)`: 'deviceMotion', else 'compass', else 'none'
 * - `onMagneticField({ x, y, z })`: in µT and device axes, at about 5 Hz
 */
export function createOrientationService({ clock }) {
  return { subscribe: (listeners) => subscribeToOrientation(clock, listeners) };
}
