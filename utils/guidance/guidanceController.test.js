import { createGuidanceController } from './guidanceController';
import { CANNED_ORBITAL_ELEMENTS } from '../../tests/support/cannedOrbitalElements';
import { LONDON } from '../../tests/support/observers';
import { computeObjectPosition } from '../catalog/objectPosition';
import { createPoseMatrix } from '../orientation/pose';
import { createSatellites } from '../satellites/satellites';

const HONOLULU = { lat: 21.3, lon: -157.9, elevationM: 0 };
const SINGAPORE = { lat: 1.3, lon: 103.8, elevationM: 0 };
const STATION = createSatellites(CANNED_ORBITAL_ELEMENTS).find(
  ({ id }) => id === 'satellite-25544'
);
const SAMPLE_INTERVAL_MS = 250;

/**
 * Starts a run for STATION at `startUtc` and aims at it for 10 min, even below the horizon. Returns
 * the Finds that were saved.
 */
function followStation(observer, startUtc) {
  let elapsedMs = 0;
  let finds = [];
  const clock = {
    getElapsedMs: () => elapsedMs,
    getTimeMs: () => Date.parse(startUtc) + elapsedMs,
  };
  const controller = createGuidanceController({
    services: {
      clock,
      audio: { playChime() {} },
      haptics: { playSuccess() {} },
      speech: { speakText() {}, stopSpeech() {} },
    },
    skyTime: { getChosenTimeMs: () => null },
    findsStore: {
      updateValue(update) {
        finds = update(finds);
      },
    },
  });
  controller.setEnvironment({ observer, findSkyObject: () => STATION, formatUtterance: () => '' });
  controller.setPaused(false);
  controller.startRun(STATION);

  for (; elapsedMs < 600000; elapsedMs += SAMPLE_INTERVAL_MS) {
    if (elapsedMs % 1000 === 0) controller.refreshConditions();
    const pose = computeObjectPosition(STATION, observer, clock.getTimeMs());
    controller.applySample({ deviceToEnu: createPoseMatrix(pose), timeMs: elapsedMs });
  }
  return finds;
}

// The visible start times are those of tests/fixtures/satellite-passes.json.
test.each([
  ['climbs past 10°', HONOLULU, '2027-01-07T05:02:45Z', '2027-01-07T05:05:28Z'],
  ['leaves Earth’s shadow', SINGAPORE, '2027-01-08T21:55:00Z', '2027-01-08T22:01:02Z'],
])('the Find is within 3 s of when the station %s', (_, observer, startUtc, visibleUtc) => {
  const [find] = followStation(observer, startUtc);
  expect(Math.abs(Date.parse(find.foundAt) - Date.parse(visibleUtc))).toBeLessThan(3000);
});

test('a station that rises in shadow during the run gives no Find', () => {
  expect(followStation(LONDON, '2027-01-07T22:18:22Z')).toEqual([]);
});
