import { shareAsync } from 'expo-sharing';
import { Platform, Share, TurboModuleRegistry } from 'react-native';

import { sharing } from './sharing';
import { disk, resetDisk } from '../tests/support/fileSystemMock';

jest.mock('expo-file-system', () => require('../tests/support/fileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MESSAGE = 'Orion\nhttps://store.example/upyonder';

// Replaces only the native module RNShare; the JavaScript of react-native-share is not mocked.
const nativeShare = { getConstants: () => ({}), isBase64File: async () => false };

function sharePhoto(fileName) {
  const fileUri = `file:///document/${fileName}`;
  disk.contentsByUri[fileUri] = 'pixels';
  return sharing.sharePhoto({ fileUri, message: MESSAGE });
}

function registerShareModule(shareModule) {
  for (const methodName of ['get', 'getEnforcing']) {
    const getModule = TurboModuleRegistry[methodName];
    jest
      .spyOn(TurboModuleRegistry, methodName)
      .mockImplementation((name) => (name === 'RNShare' ? shareModule : getModule(name)));
  }
}

beforeEach(resetDisk);

describe('with the native module of react-native-share', () => {
  beforeEach(() => {
    nativeShare.open = jest.fn(async () => ({ success: true }));
    registerShareModule(nativeShare);
  });

  test('sharePhoto sends a cache copy of the file with the message', async () => {
    await sharePhoto('a.jpg');
    const url = 'file:///cache/share/a.jpg';
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      ...Platform.select({ ios: { urls: [url] }, android: { url } }),
      type: 'image/jpeg',
      message: MESSAGE,
    });
    expect(disk.contentsByUri[url]).toBe('pixels');
  });

  test('a second share deletes the first cache copy', async () => {
    await sharePhoto('a.jpg');
    await sharePhoto('b.jpg');
    const cacheUris = Object.keys(disk.contentsByUri).filter((uri) => uri.includes('/cache/'));
    expect(cacheUris).toEqual(['file:///cache/share/b.jpg']);
  });

  test('a cancelled share resolves', async () => {
    const message = Platform.select({ ios: '', android: 'CANCELED' });
    nativeShare.open.mockResolvedValue({ success: false, message });
    await expect(sharePhoto('a.jpg')).resolves.toBeUndefined();
  });

  test('a native error rejects', async () => {
    nativeShare.open.mockRejectedValue(new Error('activityError'));
    await expect(sharePhoto('a.jpg')).rejects.toThrow('activityError');
  });
});

test('without the native module RNShare, sharePhoto calls expo-sharing', async () => {
  registerShareModule(null);
  await sharePhoto('a.jpg');
  expect(shareAsync).toHaveBeenCalledWith('file:///document/a.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

test('shareText passes its text in the message field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await sharing.shareText(MESSAGE);
  expect(share).toHaveBeenCalledWith({ message: MESSAGE });
});
