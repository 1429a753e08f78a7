import { setDeviceLocale } from '../deviceLocale';

jest.mock('@shopify/react-native-skia', () => require('./skiaMock').createSkiaMock());
jest.mock('expo-sensors', () => require('./sensors').SENSORS);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

setDeviceLocale('en-GB');

// React's development build captures a stack for each element. This is V8's default; Jest's is 100.
Error.stackTraceLimit = 10;

afterEach(() => {
  jest.restoreAllMocks();
  // The preset's mocks retain the arguments of every call, which is megabytes for each test.
  jest.clearAllMocks();
});
