import { screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';

import { launchApp } from '../support/app/launchApp';

test.each([true, false])('nightMode %s is the statusBarHidden of the screen', async (nightMode) => {
  await launchApp({ settings: { nightMode } });
  expect(screen.UNSAFE_getByType('RNSScreen').props.statusBarHidden).toBe(nightMode);
});

test('renders StatusBar only on Android', async () => {
  await launchApp();
  const expectedCount = Platform.select({ ios: 0, android: 1 });
  expect(screen.UNSAFE_queryAllByType(StatusBar)).toHaveLength(expectedCount);
});
