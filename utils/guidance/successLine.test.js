import { computeSuccessLine } from './successLine';
import { LONDON, LUXOR } from '../../tests/support/observers';
import { getSkyObject } from '../catalog/skyObjects';
import { MINUTE_MS } from '../math/duration';

const EVENING_TIME_MS = Date.parse('2027-01-07T22:00Z');

function computeLine(id, realTimeMs, observer = LONDON) {
  return computeSuccessLine({
    skyObject: getSkyObject(id),
    observer,
    realTimeMs,
    chosenTimeMs: null,
  });
}

test.each([
  ['m31', true],
  ['venus', false],
  ['voyager-1', false],
])('isObservable for %s in London at 2027-01-07T22:00Z is %s', (id, expected) => {
  expect(computeLine(id, EVENING_TIME_MS).isObservable).toBe(expected);
});

test('selects nearSun for Mercury at noon', () => {
  expect(computeLine('mercury', Date.parse('2027-01-07T12:00Z')).hint).toEqual({ key: 'nearSun' });
});

test('omits a reference that is within 30° of the Sun', () => {
  // By Astronomy Engine, the Sun is at −2° altitude, and the Moon is between it and Venus.
  expect(computeLine('venus', Date.parse('2029-12-07T15:06Z'), LUXOR).hint).toEqual({
    key: 'faintPoint',
  });
});

test.each(['m31', 'm42', 'uranus', 'neptune', 'constellation-cnc'])(
  'the key and reference of %s never return to an earlier pair within 4 hours',
  (id) => {
    const pairs = [];
    for (let minuteIndex = 0; minuteIndex < 240; minuteIndex++) {
      const { key, reference } = computeLine(id, EVENING_TIME_MS + minuteIndex * MINUTE_MS).hint;
      const pair = `${key} ${reference?.skyObject.id}`;
      if (pair !== pairs.at(-1)) pairs.push(pair);
    }
    expect(pairs).toEqual([...new Set(pairs)]);
  }
);
