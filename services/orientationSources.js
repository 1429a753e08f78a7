// The orientation service's sensor streams. Each function returns its unsubscribe
// function. `onOrientation` receives `{ deviceToMagneticEnu, angularVelocityRadPerS,
// sensorTimeMs }` for each new measurement; `deviceToMagneticEnu` is null if it is invalid.
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { subscribeToSensor } from './sensorSubscription';
import { SECOND_MS } from '../utils/math/duration';
import {
  convertCompass,
  convertDeviceMotion,
  convertRotationRate,
} from '../utils/orientation/sensorConversion';

/**
 * Android emits on the first display frame after this interval. With 10 ms, displays of 60, 90 and
 * 120 Hz give 60, 90 and 60 samples a second; with 15 ms, a 90 Hz display would give 45.
 */
const ORIENTATION_INTERVAL_MS = Platform.OS === 'android' ? 10 : 15;

const FIELD_INTERVAL_MS = 200;

/** Maximum age of the acceleration that gives a sample its tilt: two intervals at 5 Hz. */
const MAX_ACCELERATION_AGE_MS = 500;

/** On Android, `rotationRate` is the latest event of a separate sensor, and can be stale. */
const MAX_ROTATION_RATE_SKEW_S = 0.05;

function getAngularVelocity({ rotation, rotationRate }) {
  if (!rotationRate) return null;
  const skewS = Math.abs(rotationRate.timestamp - rotation.timestamp);
  return skewS <= MAX_ROTATION_RATE_SKEW_S ? convertRotationRate(rotationRate, Platform.OS) : null;
}

/** Streams the platform's fusion of gyroscope, accelerometer and magnetometer. */
export function subscribeToDeviceMotion({ onOrientation, onUnavailable }) {
  let lastTimestampS = null;
  return subscribeToSensor(DeviceMotion, {
    intervalMs: ORIENTATION_INTERVAL_MS,
    onUnavailable,
    onMeasurement({ rotation, rotationRate }) {
      // Android repeats its latest `rotation` every frame, and retains it between subscriptions,
      // so the first one can be minutes old.
      if (!rotation || rotation.timestamp === lastTimestampS) return;
      const mayBeStale = Platform.OS === 'android' && lastTimestampS === null;
      lastTimestampS = rotation.timestamp;
      if (mayBeStale) return;
      onOrientation({
        deviceToMagneticEnu: convertDeviceMotion(rotation, Platform.OS),
        angularVelocityRadPerS: getAngularVelocity({ rotation, rotationRate }),
        sensorTimeMs: rotation.timestamp * SECOND_MS,
      });
    },
  });
}

/** Streams the magnetic field at 5 Hz. Without a magnetometer, it emits no event. */
export function subscribeToMagneticField(onMagneticField) {
  return subscribeToSensor(Magnetometer, {
    intervalMs: FIELD_INTERVAL_MS,
    onUnavailable() {},
    onMeasurement: ({ x, y, z }) => onMagneticField({ x, y, z }),
  });
}

/**
 * Streams the orientation from accelerometer and magnetometer, and the magnetic field at 5 Hz.
 * It replaces `subscribeToMagneticField`, because a sensor has one interval for all its listeners.
 */
export function subscribeToCompass({ clock, onOrientation, onMagneticField, onUnavailable }) {
  let accelerationDevice = null;
  let accelerationTimeMs = -Infinity;
  let fieldReportTimeMs = -Infinity;

  const unsubscribeAccelerometer = subscribeToSensor(Accelerometer, {
    intervalMs: ORIENTATION_INTERVAL_MS,
    onUnavailable,
    onMeasurement(measurement) {
      accelerationDevice = measurement;
      accelerationTimeMs = clock.getElapsedMs();
    },
  });

  const unsubscribeMagnetometer = subscribeToSensor(Magnetometer, {
    intervalMs: ORIENTATION_INTERVAL_MS,
    onUnavailable,
    onMeasurement({ x, y, z, timestamp }) {
      const fieldDevice = { x, y, z };
      const timeMs = clock.getElapsedMs();
      if (timeMs - accelerationTimeMs <= MAX_ACCELERATION_AGE_MS) {
        onOrientation({
          deviceToMagneticEnu: convertCompass({ accelerationDevice, fieldDevice }, Platform.OS),
          angularVelocityRadPerS: null,
          sensorTimeMs: timestamp * SECOND_MS,
        });
      }
      if (timeMs - fieldReportTimeMs >= FIELD_INTERVAL_MS) {
        fieldReportTimeMs = timeMs;
        onMagneticField(fieldDevice);
      }
    },
  });

  return function unsubscribe() {
    unsubscribeAccelerometer();
    unsubscribeMagnetometer();
  };
}
