import { toDegrees, toRadians } from '../../utils/math/angle';
import { DISTANCE_LABEL, isSuccessShown } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { measureScreenAngleDeg, offsetPose } from '../support/skyReference';

/** Covers the filter's lag and the 1 s hold. */
const HOLD_DURATION_MS = 1500;

/** The interval between spoken directions, and the simulated user's response to each size. */
const PHRASE_INTERVAL_MS = 3000;
const STEP_DEG = 10;
const SMALL_STEP_DEG = 2.5;
const MAX_STEP_COUNT = 6;

/** `roughPose` is the figure's direction in the default scenario, to the nearest 5°. */
const FIGURES = [
  { name: 'Orion', objectId: 'constellation-ori', roughPose: { azimuthDeg: 175, altitudeDeg: 40 } },
  {
    name: 'Big Dipper',
    objectId: 'asterism-big-dipper',
    roughPose: { azimuthDeg: 40, altitudeDeg: 35 },
  },
];

async function startRun(name, pose) {
  const app = await launchApp();
  await app.aimAt(pose);
  await app.pickTarget(name);
  return app;
}

/** Returns `pose` moved by about `distanceDeg` toward `screenAngleDeg` (0° is up, 90° is right). */
function movePose(pose, screenAngleDeg, distanceDeg) {
  const upDeg = distanceDeg * Math.cos(toRadians(screenAngleDeg));
  const rightDeg = distanceDeg * Math.sin(toRadians(screenAngleDeg));
  const azimuthDeg = rightDeg / Math.cos(toRadians(pose.altitudeDeg + upDeg));
  return offsetPose(pose, { azimuthDeg, altitudeDeg: upDeg });
}

/** Returns `pose` moved one step in the direction that ends `phrase`. */
function followPhrase(pose, phrase) {
  const words = phrase.split('. ').at(-1).toLowerCase().split(' ');
  const rightSign = Number(words.includes('right')) - Number(words.includes('left'));
  const upSign = Number(words.includes('up')) - Number(words.includes('down'));
  const distanceDeg = words.includes('little') ? SMALL_STEP_DEG : STEP_DEG;
  return movePose(pose, toDegrees(Math.atan2(rightSign, upSign)), distanceDeg);
}

describe.each(FIGURES)('$name', ({ name, objectId, roughPose }) => {
  test("turning by the arrow's angle and distance stores a Find", async () => {
    const startPose = offsetPose(roughPose, { altitudeDeg: -38 });
    const app = await startRun(name, startPose);
    const badge = app.findDrawnText(DISTANCE_LABEL);
    const pose = movePose(startPose, measureScreenAngleDeg(badge), parseInt(badge.text, 10));
    await app.aimAt(pose, HOLD_DURATION_MS);
    expect(app.readStoredValue('finds')).toMatchObject([{ objectId }]);
  });

  test('following only the spoken directions stores a Find', async () => {
    let pose = offsetPose(roughPose, { azimuthDeg: 10, altitudeDeg: -11 });
    const app = await startRun(name, pose);
    for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT && !isSuccessShown(); stepIndex++) {
      pose = followPhrase(pose, app.getOutputs('speech').at(-1));
      await app.aimAt(pose, PHRASE_INTERVAL_MS);
    }
    expect(app.readStoredValue('finds')).toMatchObject([{ objectId }]);
  });
});
