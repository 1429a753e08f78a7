import { screen } from '@testing-library/react-native';

import { launchApp } from './launchApp';

/** Resolves to `textsByKey` after a fetch of the canned orbits (epoch 2027-01-02) at `timeUtc`. */
export async function fetchOrbitsAt(timeUtc) {
  const { textsByKey } = await launchApp({ scenario: { timeUtc } });
  screen.unmount();
  return textsByKey;
}
