import { screen } from '@testing-library/react-native';

import { computeReferencePose, offsetPose } from '../skyReference';
import { launchApp } from './launchApp';

export const JUPITER = computeReferencePose('Jupiter');

/** From here Jupiter is off the screen, about 33° away, up and to the left. */
const START_POSE = offsetPose(JUPITER, { azimuthDeg: 26, altitudeDeg: -22 });

/** Launches the app with `options` and starts Take me to Jupiter from START_POSE. */
export async function launchGuidance(options) {
  const app = await launchApp(options);
  await app.aimAt(START_POSE);
  await app.pickTarget('Jupiter');
  return app;
}

/** Returns whether the success card is showing. */
export function isSuccessShown() {
  return screen.queryByText('You found') !== null;
}
