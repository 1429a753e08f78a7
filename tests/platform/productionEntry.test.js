import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DEFAULT_SCENARIO } from '../../dev/scenario';
import { createServices } from '../../services/createServices';
import { listServiceMethods } from '../support/app/serviceMethods';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.config') },
}));
jest.mock('expo-media-library', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
// The preset's permission mocks resolve to undefined, so both `getPermission` calls log an error.
jest.mock('../../services/logger');

const [RootComponent] = registerRootComponent.mock.lastCall;

test('with the real adapters, a fresh install opens the first run', async () => {
  render(<RootComponent />);
  expect(
    await screen.findByText('Put a name to every light in the sky', {}, { timeout: 60000 })
  ).toBeOnTheScreen();
});

test('the fakes have every method of the real adapters', () => {
  const { orientation, ...realServices } = createServices();
  const fakeServices = createFakeServices({
    scenario: DEFAULT_SCENARIO,
    clock: createFakeClock(DEFAULT_SCENARIO),
  });
  expect(listServiceMethods(fakeServices)).toEqual(
    expect.arrayContaining(listServiceMethods(realServices))
  );
});
