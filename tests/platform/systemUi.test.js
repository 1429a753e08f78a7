import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StatusBar } from 'react-native';

import { launchApp } from '../support/app/launchApp';
import { openCapture } from '../support/app/photos';

test.each([true, false])('nightMode %s is the statusBarHidden of the screen', async (nightMode) => {
  await launchApp({ settings: { nightMode } });
  expect(screen.UNSAFE_getByType('RNSScreen').props.statusBarHidden).toBe(nightMode);
});

test('renders StatusBar only on Android', async () => {
  await launchApp();
  const expectedCount = Platform.select({ ios: 0, android: 1 });
  expect(screen.UNSAFE_queryAllByType(StatusBar)).toHaveLength(expectedCount);
});

test('the system back action on the Capture screen requests confirmation', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCapture();
  if (Platform.OS === 'android') {
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());
  } else {
    const nativeScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });
    fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
});
