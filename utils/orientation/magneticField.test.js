import { computeMagneticField } from './magneticField';
import { createPoseQuaternion, getCameraDirection } from './pose';
import { toDeviceToEnu } from './sensorConversion';
import { toHorizontalCoordinates } from '../math/direction';

// From the WMM2025 test values of NOAA NCEI and the British Geological Survey.
// Columns: date, lat, lon, elevationM, declinationDeg, inclinationDeg, intensityMicrotesla.
const WMM_TEST_VALUES = [
  ['2025-01-01', -50, -103, 3000, 27.96, -54.89, 38.4317],
  ['2025-07-02', 33, -118, 44000, 11.1, 57.89, 44.5428],
  ['2026-07-02', 0, 80, 14000, -3.1, -17.15, 41.3274],
  ['2026-07-02', -79, 115, 12000, -137.58, -77.37, 59.546],
  ['2027-01-01', -43, 50, 57000, -48.27, -63.13, 37.2428],
];

const WELLINGTON = { lat: -41.3, lon: 174.8, elevationM: 0 };

test.each(WMM_TEST_VALUES)(
  'matches the published field on %s at %d, %d',
  (date, lat, lon, elevationM, declinationDeg, inclinationDeg, intensityMicrotesla) => {
    expect(computeMagneticField({ lat, lon, elevationM }, Date.parse(date))).toEqual({
      declinationDeg: expect.closeTo(declinationDeg, 1),
      inclinationDeg: expect.closeTo(inclinationDeg, 1),
      intensityMicrotesla: expect.closeTo(intensityMicrotesla, 2),
    });
  }
);

test('magnetic north in Wellington is true azimuth 23.3°', () => {
  const { declinationDeg } = computeMagneticField(WELLINGTON, Date.parse('2027-01-07'));
  const magneticNorth = createPoseQuaternion({ azimuthDeg: 0, altitudeDeg: 10 });
  const aimEnu = getCameraDirection(toDeviceToEnu(magneticNorth, declinationDeg));
  expect(toHorizontalCoordinates(aimEnu).azimuthDeg).toBeCloseTo(23.3, 0);
});

test.each(['1970-01-01', '2029-11-14', '2040-01-01'])(
  'gives a declination within 2° of the 2027 value on %s, outside the model’s interval',
  (date) => {
    const { declinationDeg } = computeMagneticField(WELLINGTON, Date.parse(date));
    expect(Math.abs(declinationDeg - 23.3)).toBeLessThan(2);
  }
);

test.each([90, -90])('is finite at latitude %d', (lat) => {
  const field = computeMagneticField({ lat, lon: 0, elevationM: 0 }, Date.parse('2027-01-07'));
  expect(Object.values(field).filter(Number.isFinite)).toHaveLength(3);
});
