import { screen } from '@testing-library/react-native';

import { computeReferencePose, offsetPose } from '../skyReference';
import { launchApp } from './launchApp';

export const JUPITER = computeReferencePose('Jupiter');

/** The text of the arrow's badge. */
export const DISTANCE_LABEL = /^\d+°$/;

/** The first utterance of `launchGuidance`. */
export const OPENING = 'Jupiter is low in the east. Up and left';

/** JUPITER is off the screen from this pose: about 33° away, up and to the left. */
const START_POSE = offsetPose(JUPITER, { azimuthDeg: 26, altitudeDeg: -22 });

/** Launches the app with `options` and starts Take me to Jupiter from START_POSE. */
export async function launchGuidance(options) {
  const app = await launchApp(options);
  await app.aimAt(START_POSE);
  await app.pickTarget('Jupiter');
  return app;
}

/** Resolves to the result of `launchGuidance` after its hold has completed. */
export async function findJupiter(options) {
  const app = await launchGuidance(options);
  await app.aimAt(offsetPose(JUPITER, { azimuthDeg: -app.scenario.compassBiasDeg }), 1400);
  return app;
}

/** Returns whether the success card is showing. */
export function isSuccessShown() {
  return screen.queryByText('You found') !== null;
}

/** In Align's first step, skips the arrow, points the phone at the true `pose`, and confirms. */
export async function confirmAlignmentAt(app, pose) {
  await app.pressControl('I see it');
  await app.aimAt(pose);
  await app.pressControl('It’s in the ring');
}
