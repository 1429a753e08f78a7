import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readConfig } from './config';
import { formatShareMessage } from '../utils/format/shareMessage';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const APP_STORE_URL = 'https://apps.apple.com/app/id1';
const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.example';

function readConfigWith(appStoreUrl) {
  Constants.expoConfig = { version: '1.0.0', extra: { appStoreUrl, playStoreUrl: PLAY_STORE_URL } };
  return readConfig();
}

test('storeUrl is the link of the current platform', () => {
  const expectedUrl = Platform.select({ ios: APP_STORE_URL, android: PLAY_STORE_URL });
  expect(readConfigWith(APP_STORE_URL).storeUrl).toBe(expectedUrl);
});

test('with an empty appStoreUrl, storeUrl is the Play link only on Android', () => {
  expect(readConfigWith('').storeUrl).toBe(Platform.select({ ios: '', android: PLAY_STORE_URL }));
});

test('a share message has the Play link only on Android', () => {
  const expectedLinks = Platform.select({
    ios: [APP_STORE_URL],
    android: [APP_STORE_URL, PLAY_STORE_URL],
  });
  expect(formatShareMessage([], readConfigWith(APP_STORE_URL)).split('\n')).toEqual(expectedLinks);
});
