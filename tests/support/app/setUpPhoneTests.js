import { setDeviceLocale } from '../deviceLocale';

jest.mock('@shopify/react-native-skia', () => require('./skiaMock').createSkiaMock());
jest.mock('../../../components/photos/images', () => require('./imagesMock').createImagesMock());
jest.mock('expo-sensors', () => require('./sensors').SENSORS);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

setDeviceLocale('en-GB');

// React's development build captures a stack for each element. This is V8's default; Jest's is 100.
Error.stackTraceLimit = 10;

// Each read of a react-native export calls Jest's slow `require`. NativeWind reads `Platform` for
// every element that it creates, and Testing Library reads `StyleSheet` for every one it inspects.
const reactNative = jest.requireActual('react-native');
Object.defineProperties(reactNative, {
  Platform: { value: reactNative.Platform },
  StyleSheet: { value: reactNative.StyleSheet },
});

afterEach(() => {
  jest.restoreAllMocks();
  // The preset's mocks retain the arguments of every call, which is megabytes for each test.
  jest.clearAllMocks();
});
