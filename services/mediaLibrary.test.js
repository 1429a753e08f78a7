import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibrary } from './mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

test('requests write-only access to no readable media type', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await mediaLibrary.requestWriteAccess();
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
});

test.each([true, false])('requestWriteAccess resolves to granted=%s', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await mediaLibrary.requestWriteAccess()).toBe(granted);
});

test('adds a photo without an album', async () => {
  await mediaLibrary.addPhoto('file:///document/a.jpg');
  expect(Asset.create).toHaveBeenCalledWith('file:///document/a.jpg');
});
