// expo-sensors reports no compass accuracy, so `fieldDevice` is compared with `expectedField`.
import { toHorizontalCoordinates } from '../math/direction';
import { transformVector } from '../math/matrix';
import { computeLength } from '../math/vector';

const MAX_INTENSITY_ERROR_FRACTION = 0.2;
const MAX_INCLINATION_ERROR_DEG = 10;

/** `needsCalibration` changes only after every reading has contradicted it for this long. */
const DEBOUNCE_MS = 2000;

/** A longer gap between readings, such as time in the background, restarts the debounce. */
const MAX_READING_GAP_MS = 1000;

function isFieldPlausible({ fieldDevice, deviceToEnu, expectedField }) {
  const intensityRatio = computeLength(fieldDevice) / expectedField.intensityMicrotesla;
  const isIntensityPlausible = Math.abs(intensityRatio - 1) <= MAX_INTENSITY_ERROR_FRACTION;
  if (!isIntensityPlausible || !deviceToEnu) return isIntensityPlausible;

  const fieldEnu = transformVector(deviceToEnu, fieldDevice);
  const inclinationDeg = -toHorizontalCoordinates(fieldEnu).altitudeDeg;
  return Math.abs(inclinationDeg - expectedField.inclinationDeg) <= MAX_INCLINATION_ERROR_DEG;
}

/**
 * Creates a monitor. `checkField({ fieldDevice, deviceToEnu, expectedField, timeMs })` returns
 * whether the compass needs calibration. With a null `deviceToEnu` it checks only the intensity.
 */
export function createCompassMonitor() {
  let needsCalibration = false;
  let changeStartTimeMs = null;
  let lastTimeMs = -Infinity;

  function checkField(reading) {
    const { timeMs } = reading;
    const isDisturbed = !isFieldPlausible(reading);
    if (isDisturbed === needsCalibration) {
      changeStartTimeMs = null;
    } else if (changeStartTimeMs === null || timeMs - lastTimeMs > MAX_READING_GAP_MS) {
      changeStartTimeMs = timeMs;
    } else if (timeMs - changeStartTimeMs >= DEBOUNCE_MS) {
      needsCalibration = isDisturbed;
      changeStartTimeMs = null;
    }
    lastTimeMs = timeMs;
    return needsCalibration;
  }

  return { checkField };
}
