import { computeScene } from './scene';

/** On 2027-01-07 the Sun sets here at 16:08. */
const LONDON = { lat: 51.5, lon: -0.1, elevationM: 0 };

test.each([
  [true, '2027-01-07T16:05Z'],
  [false, '2027-01-07T16:11Z'],
])('isSunUp is %s in London at %s', (expected, timeUtc) => {
  const scene = computeScene({ observer: LONDON, timeMs: Date.parse(timeUtc), satellites: [] });
  expect(scene.isSunUp).toBe(expected);
});
