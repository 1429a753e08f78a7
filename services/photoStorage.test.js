import { createPhotoStorage } from './photoStorage';
import { disk, resetDisk } from '../tests/support/fileSystemMock';

jest.mock('expo-file-system', () => require('../tests/support/fileSystemMock'));

const photoStorage = createPhotoStorage();

beforeEach(resetDisk);

test('listFileNames returns [] if the directory does not exist', async () => {
  expect(await photoStorage.listFileNames()).toEqual([]);
});

test('writeFile creates exactly one decoded file in the document directory', async () => {
  await photoStorage.writeFile('a.jpg', btoa('pixels'));
  expect(disk.contentsByUri).toEqual({ 'file:///document/photos/a.jpg': 'pixels' });
});

test('getFileUri returns a URI in the photos directory', () => {
  expect(photoStorage.getFileUri('a.jpg')).toBe('file:///document/photos/a.jpg');
});

test('a second write replaces the file', async () => {
  await photoStorage.writeFile('a.jpg', btoa('old'));
  await photoStorage.writeFile('a.jpg', btoa('new'));
  expect(await photoStorage.readFile('a.jpg')).toBe(btoa('new'));
  expect(await photoStorage.listFileNames()).toEqual(['a.jpg']);
});

test('a write to a full disk rejects without leaving a partial file', async () => {
  disk.isFull = true;
  await expect(photoStorage.writeFile('a.jpg', btoa('pixels'))).rejects.toThrow('No space');
  expect(disk.contentsByUri).toEqual({});
});

test('deleting a file is idempotent', async () => {
  await photoStorage.writeFile('a.jpg', btoa('pixels'));
  await photoStorage.deleteFile('a.jpg');
  await photoStorage.deleteFile('a.jpg');
  expect(await photoStorage.hasFile('a.jpg')).toBe(false);
});
