import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibrary } from './mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

test('requests write-only access to no readable media type', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await mediaLibrary.requestWriteAccess()).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
});

test('a denied permission resolves to false', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await mediaLibrary.requestWriteAccess()).toBe(false);
});

test('adds a photo without an album', async () => {
  await mediaLibrary.addPhoto('file:///document/a.jpg');
  expect(Asset.create).toHaveBeenCalledWith('file:///document/a.jpg');
});
