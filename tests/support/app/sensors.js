// Replaces expo-sensors, and models each platform's raw events without any of the app's code.
import geomagnetism from 'geomagnetism';
import { Platform } from 'react-native';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The declination drifts by about 0.1° a year, so one date serves every scenario. */
const FIELD_DATE = new Date('2027-01-07');

const NANOTESLA_PER_MICROTESLA = 1000;

function createSensor() {
  const sensor = {
    listeners: new Set(),
    isAvailable: true,
    isSilent: false,
    isAvailableAsync: async () => sensor.isAvailable,
    setUpdateInterval() {},
    addListener(listener) {
      sensor.listeners.add(listener);
      return { remove: () => sensor.listeners.delete(listener) };
    },
    emitMeasurement(measurement) {
      if (!sensor.isSilent) sensor.listeners.forEach((listener) => listener(measurement));
    },
  };
  return sensor;
}

export const SENSORS = {
  DeviceMotion: createSensor(),
  Accelerometer: createSensor(),
  Magnetometer: createSensor(),
};

/** Clears `isSilent`, and sets `isAvailable` on each sensor that is not in `missingSensors`. */
export function resetSensors(missingSensors) {
  for (const [name, sensor] of Object.entries(SENSORS)) {
    Object.assign(sensor, { isAvailable: !missingSensors.includes(name), isSilent: false });
  }
}

/** Returns the number of listeners on all sensors. */
export function countSensorListeners() {
  return Object.values(SENSORS).reduce((count, sensor) => count + sensor.listeners.size, 0);
}

/** Returns the device's axes as `[east, north, up]` arrays, for a camera at a magnetic azimuth. */
function computeDeviceAxes(azimuthDeg, altitudeDeg, rollDeg) {
  const { sin, cos } = Math;
  const [azimuth, altitude, roll] = [azimuthDeg, altitudeDeg, rollDeg].map(
    (angleDeg) => angleDeg * RADIANS_PER_DEGREE
  );
  const right = [cos(azimuth), -sin(azimuth), 0];
  const up = [-sin(altitude) * sin(azimuth), -sin(altitude) * cos(azimuth), cos(altitude)];
  return {
    x: right.map((component, index) => component * cos(roll) - up[index] * sin(roll)),
    y: right.map((component, index) => component * sin(roll) + up[index] * cos(roll)),
    z: [-cos(altitude) * sin(azimuth), -cos(altitude) * cos(azimuth), -sin(altitude)],
  };
}

function toDeviceVector(axes, vector) {
  const computeComponent = (axis) =>
    axis.reduce((sum, component, index) => sum + component * vector[index], 0);
  return { x: computeComponent(axes.x), y: computeComponent(axes.y), z: computeComponent(axes.z) };
}

/**
 * Returns the shortest rotation from `startAxes` to `endAxes`, as `[x, y, z]` in degrees about the
 * device's axes.
 */
function computeRotationDeg(startAxes, endAxes) {
  // The columns of the rotation matrix.
  const [x, y, z] = [endAxes.x, endAxes.y, endAxes.z].map((axis) =>
    toDeviceVector(startAxes, axis)
  );
  const antisymmetricPart = [y.z - z.y, z.x - x.z, x.y - y.x];
  const angleRad = Math.atan2(Math.hypot(...antisymmetricPart), x.x + y.y + z.z - 1);
  if (angleRad === 0) return [0, 0, 0];

  // At 180°, `antisymmetricPart` is zero, and each column of matrix + identity lies on the axis.
  const axis =
    Math.PI - angleRad > 1e-6
      ? antisymmetricPart
      : [
          [x.x + 1, x.y, x.z],
          [y.x, y.y + 1, y.z],
          [z.x, z.y, z.z + 1],
        ].find((column) => Math.hypot(...column) > 1);
  return axis.map(
    (component) => (component / Math.hypot(...axis)) * (angleRad / RADIANS_PER_DEGREE)
  );
}

/** Returns `measureRotationRate(trueAxes, timestamp)`: the mean rate since its previous call. */
function createGyroscope(isIos) {
  let previous = null;
  return function measureRotationRate(trueAxes, timestamp) {
    const [x, y, z] = previous
      ? computeRotationDeg(previous.trueAxes, trueAxes).map(
          (angleDeg) => angleDeg / (timestamp - previous.timestamp)
        )
      : [0, 0, 0];
    previous = { trueAxes, timestamp };
    return isIos
      ? { alpha: z, beta: y, gamma: x, timestamp }
      : { alpha: x, beta: y, gamma: z, timestamp };
  };
}

/**
 * Returns `emitEvents(truePose, scenario)` for a phone at `lat` and `lon`. The compass reads too
 * high by `scenario.compassBiasDeg` plus the optional `scenario.getCompassErrorDeg(azimuthDeg)`.
 */
export function createSensorEmitter({ lat, lon }) {
  const field = geomagnetism.model(FIELD_DATE).point([lat, lon]);
  const isIos = Platform.OS === 'ios';
  const measureRotationRate = createGyroscope(isIos);

  return function emitEvents(
    { azimuthDeg, altitudeDeg, rollDeg = 0 },
    { compassBiasDeg, getCompassErrorDeg = () => 0, compassDisturbed }
  ) {
    const errorDeg = compassBiasDeg + getCompassErrorDeg(azimuthDeg);
    const trueAxes = computeDeviceAxes(azimuthDeg, altitudeDeg, rollDeg);
    const axes = computeDeviceAxes(azimuthDeg - field.decl + errorDeg, altitudeDeg, rollDeg);
    const timestamp = performance.now() / 1000;
    // Intrinsic Z-X-Y angles. The top edge of a flat phone at alpha 0 points west on iOS, north on
    // Android.
    const rotation = {
      alpha: Math.atan2(-axes.y[0], axes.y[1]) - (isIos ? Math.PI / 2 : 0),
      beta: Math.asin(axes.y[2]),
      gamma: Math.atan2(-axes.x[2], axes.z[2]),
      timestamp,
    };
    const fieldScale = (compassDisturbed ? 2 : 1) / NANOTESLA_PER_MICROTESLA;
    SENSORS.DeviceMotion.emitMeasurement({
      rotation,
      rotationRate: measureRotationRate(trueAxes, timestamp),
    });
    SENSORS.Accelerometer.emitMeasurement({
      ...toDeviceVector(axes, [0, 0, isIos ? -1 : 1]),
      timestamp,
    });
    SENSORS.Magnetometer.emitMeasurement({
      ...toDeviceVector(axes, [0, field.h * fieldScale, -field.z * fieldScale]),
      timestamp,
    });
  };
}
