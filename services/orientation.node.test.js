import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { logger } from './logger';
import { createOrientationService } from './orientation';
import { vectors } from '../tests/fixtures/orientation-vectors.json';
import { toRotationMatrix } from '../utils/math/quaternion';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('./logger');
jest.mock('expo-sensors', () => ({ Accelerometer: {}, DeviceMotion: {}, Magnetometer: {} }));

const SENSORS = [Accelerometer, DeviceMotion, Magnetometer];
const VECTOR = vectors.find(({ name }) => name === 'southwest-roll-25');
const EXPECTED_MATRIX = VECTOR.expected.deviceToEnu
  .flat()
  .map((element) => expect.closeTo(element, 4));
const SAMPLE_INTERVAL_MS = 20;

function createFakeSensor() {
  const listeners = new Set();
  return {
    listeners,
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
    emitMeasurement: (measurement) => listeners.forEach((listener) => listener(measurement)),
  };
}

async function subscribeToService() {
  const received = { samples: [], sources: [], fields: [] };
  const unsubscribe = createOrientationService({
    clock: { getElapsedMs: () => jest.now() },
  }).subscribe({
    onSample: (sample) => received.samples.push(sample),
    onSourceChange: (source) => received.sources.push(source),
    onMagneticField: (field) => received.fields.push(field),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { ...received, unsubscribe };
}

function emitRotation(overrides, rotationRate) {
  const { rotation } = VECTOR[Platform.OS].deviceMotion;
  DeviceMotion.emitMeasurement({
    rotation: { ...rotation, timestamp: jest.now() / 1000, ...overrides },
    rotationRate,
  });
}

function emitCompass(field = VECTOR[Platform.OS].magnetometer) {
  Accelerometer.emitMeasurement(VECTOR[Platform.OS].accelerometer);
  Magnetometer.emitMeasurement({ ...field, timestamp: jest.now() / 1000 });
}

/** Advances the clock by `durationMs`, calling each of `emitters` every SAMPLE_INTERVAL_MS. */
async function emitSamples(durationMs, ...emitters) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
    emitters.forEach((emitMeasurement) => emitMeasurement());
  }
}

function countListeners() {
  return SENSORS.reduce((count, sensor) => count + sensor.listeners.size, 0);
}

function throwSensorError() {
  throw new Error('Sensor failure');
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  Platform.OS = 'android';
  SENSORS.forEach((sensor) => Object.assign(sensor, createFakeSensor()));
});

afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    ['deviceMotion', emitRotation],
    ['compass', emitCompass],
  ])('reports %s orientations with timeMs from the clock', async (source, emitMeasurement) => {
    Platform.OS = platform;
    const { samples, sources } = await subscribeToService();
    await emitSamples(2500, emitMeasurement);
    expect(sources).toEqual([source]);
    expect(samples.at(-1)).toMatchObject({ source, timeMs: 2500 });
    expect(toRotationMatrix(samples.at(-1).deviceToMagneticEnu)).toEqual(EXPECTED_MATRIX);
  });
});

describe('angular velocity', () => {
  const ROTATION_RATE = { alpha: 180, beta: 0, gamma: 0 };

  async function receiveSample(rotationRate) {
    const { samples } = await subscribeToService();
    emitRotation({ timestamp: 6 });
    emitRotation({ timestamp: 7 }, rotationRate);
    return samples.at(-1);
  }

  test.each([
    ['ios', { x: 0, y: 0, z: Math.PI }],
    ['android', { x: Math.PI, y: 0, z: 0 }],
  ])(
    'on %s is reported in device axes with the rotation’s timestamp',
    async (platform, expected) => {
      Platform.OS = platform;
      expect(await receiveSample({ ...ROTATION_RATE, timestamp: 6.99 })).toMatchObject({
        angularVelocityRadPerS: expected,
        sensorTimeMs: 7000,
      });
    }
  );

  test.each([
    ['missing', undefined],
    ['1 s older than the rotation', { ...ROTATION_RATE, timestamp: 6 }],
  ])('is null if rotationRate is %s', async (_, rotationRate) => {
    expect((await receiveSample(rotationRate)).angularVelocityRadPerS).toBeNull();
  });

  test('is null with the compass source', async () => {
    const { samples } = await subscribeToService();
    await emitSamples(2500, emitCompass);
    expect(samples.at(-1).angularVelocityRadPerS).toBeNull();
  });
});

describe('invalid DeviceMotion events', () => {
  test.each([
    ['events without a rotation', () => DeviceMotion.emitMeasurement({})],
    ['a rotation retained from an earlier subscription', () => emitRotation({ timestamp: 7 })],
    ['rotations that are never finite', () => emitRotation({ beta: NaN })],
  ])('%s give the source none after the timeout', async (_, emitMeasurement) => {
    const { samples, sources } = await subscribeToService();
    await emitSamples(4000, emitMeasurement);
    expect(samples).toEqual([]);
    expect(sources).toEqual(['none']);
  });

  test('NaN from a working sensor is dropped without a fallback', async () => {
    const { samples, sources } = await subscribeToService();
    await emitSamples(100, emitRotation);
    await emitSamples(3000, () => emitRotation({ beta: NaN }), emitCompass);
    expect(samples.at(-1).timeMs).toBe(100);
    expect(sources).toEqual(['deviceMotion']);
  });
});

describe('fallback', () => {
  test.each([
    ['is unavailable', () => DeviceMotion.isAvailableAsync.mockResolvedValue(false)],
    ['rejects', () => DeviceMotion.isAvailableAsync.mockRejectedValue(new Error('Sensor failure'))],
    ['throws', () => DeviceMotion.addListener.mockImplementation(throwSensorError)],
  ])('uses the compass without a timeout if DeviceMotion %s', async (_, injectSensorFault) => {
    injectSensorFault();
    const { sources } = await subscribeToService();
    emitCompass();
    expect(sources).toEqual(['compass']);
  });

  test('logs the error if DeviceMotion rejects', async () => {
    const error = new Error('Sensor permission failure');
    DeviceMotion.isAvailableAsync.mockRejectedValue(error);
    await subscribeToService();
    expect(logger.logError).toHaveBeenLastCalledWith('subscribeToSensor', error);
  });

  test('uses the compass 2 s after the last new DeviceMotion timestamp', async () => {
    const { samples } = await subscribeToService();
    await emitSamples(500, emitRotation);
    await emitSamples(3000, () => emitRotation({ timestamp: 0.5 }), emitCompass);
    expect(samples.find(({ timeMs }) => timeMs > 500)).toMatchObject({
      source: 'compass',
      timeMs: 2500,
    });
  });

  test('returns to DeviceMotion when it resumes', async () => {
    const { sources } = await subscribeToService();
    await emitSamples(2500, emitCompass);
    await emitSamples(500, emitRotation, emitCompass);
    expect(sources).toEqual(['compass', 'deviceMotion']);
  });

  test('keeps only the 5 Hz magnetometer of the fallback after DeviceMotion resumes', async () => {
    await subscribeToService();
    await emitSamples(2500, emitCompass);
    await emitSamples(500, emitRotation, emitCompass);
    expect(Accelerometer.listeners.size).toBe(0);
    expect(Magnetometer.setUpdateInterval).toHaveBeenLastCalledWith(200);
  });

  test('reports none without a timeout if DeviceMotion and Magnetometer are unavailable', async () => {
    DeviceMotion.isAvailableAsync.mockResolvedValue(false);
    Magnetometer.isAvailableAsync.mockResolvedValue(false);
    expect((await subscribeToService()).sources).toEqual(['none']);
  });

  test.each([
    ['neither sensor emits events', () => {}],
    [
      'the accelerometer emits no events',
      () => Magnetometer.emitMeasurement(VECTOR.android.magnetometer),
    ],
    ['the field is zero', () => emitCompass({ x: 0, y: 0, z: 0 })],
  ])('suspends the compass while %s', async (_, emitMeasurement) => {
    DeviceMotion.isAvailableAsync.mockResolvedValue(false);
    const { sources } = await subscribeToService();
    emitCompass();
    await emitSamples(3000, emitMeasurement);
    emitCompass();
    expect(sources).toEqual(['compass', 'none', 'compass']);
  });
});

describe.each([
  ['deviceMotion', true],
  ['compass', false],
])('with the %s source', (_, hasGyroscope) => {
  beforeEach(() => DeviceMotion.isAvailableAsync.mockResolvedValue(hasGyroscope));

  test('reports the magnetic field', async () => {
    const { fields } = await subscribeToService();
    emitCompass();
    expect(fields).toEqual([VECTOR.android.magnetometer]);
  });

  test('unsubscribing leaves no listener or timer', async () => {
    const { unsubscribe } = await subscribeToService();
    expect(countListeners()).toBe(2);
    unsubscribe();
    expect(countListeners()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('the compass limits magnetic field reports to 5 Hz', async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValue(false);
  const { fields } = await subscribeToService();
  await emitSamples(2000, emitCompass);
  expect(fields).toHaveLength(10);
});

test.each([true, false])(
  'availability resolving to %s after unsubscribing adds no listener',
  async (isAvailable) => {
    DeviceMotion.isAvailableAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 100, isAvailable))
    );
    const { sources, unsubscribe } = await subscribeToService();
    unsubscribe();
    await emitSamples(200);
    expect(countListeners()).toBe(0);
    expect(sources).toEqual([]);
  }
);
