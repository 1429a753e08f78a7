import { measureTurnDuring } from './turnAngle';
import { createObservable } from '../observable';
import { createPoseMatrix } from '../orientation/pose';

const START_POSE = { azimuthDeg: 359, altitudeDeg: 0, rollDeg: 0 };

test.each([
  ['no samples', 0, []],
  ['a pan across north', 4, [{ azimuthDeg: 3 }]],
  ['a tilt', 7, [{ altitudeDeg: -7 }]],
  ['a roll', 10, [{ rollDeg: 10 }]],
  ['a tilt that is reversed', 20, [{ altitudeDeg: 20 }, { altitudeDeg: 0 }]],
])('%s gives turnAngleDeg=%i', async (_description, expectedDeg, poseChanges) => {
  const orientation = createObservable(null);
  async function emitSamples() {
    for (const poseChange of poseChanges) {
      orientation.setValue({ deviceToEnu: createPoseMatrix({ ...START_POSE, ...poseChange }) });
    }
  }
  const startDeviceToEnu = createPoseMatrix(START_POSE);
  const { turnAngleDeg } = await measureTurnDuring(emitSamples, orientation, startDeviceToEnu);
  expect(turnAngleDeg).toBeCloseTo(expectedDeg);
});

test('a rejected task leaves no subscription', async () => {
  const unsubscribe = jest.fn();
  const measurement = measureTurnDuring(
    () => Promise.reject(new Error('Injected failure')),
    { subscribe: () => unsubscribe },
    createPoseMatrix(START_POSE)
  );
  await expect(measurement).rejects.toThrow('Injected failure');
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
