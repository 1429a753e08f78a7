import { toDegrees } from '../math/angle';
import { computeRotationBetween, toQuaternion } from '../math/quaternion';
import { computeLength } from '../math/vector';

/**
 * Runs `task` and resolves to `{ result, turnAngleDeg }`: its result, and the maximum rotation from
 * `startDeviceToEnu`, roll included, that `orientation` reported until it resolved.
 *
 * @param orientation an observable of `{ deviceToEnu }`
 */
export async function measureTurnDuring(task, orientation, startDeviceToEnu) {
  const startQuaternion = toQuaternion(startDeviceToEnu);
  let turnAngleDeg = 0;
  const unsubscribe = orientation.subscribe(({ deviceToEnu }) => {
    const rotationVector = computeRotationBetween(startQuaternion, toQuaternion(deviceToEnu));
    turnAngleDeg = Math.max(turnAngleDeg, toDegrees(computeLength(rotationVector)));
  });
  const result = await task().finally(unsubscribe);
  return { result, turnAngleDeg };
}
