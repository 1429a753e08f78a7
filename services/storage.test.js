import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

test('a value of 2 MB in UTF-8 is refused, and the stored one stays', async () => {
  await storage.setItem('key', 'stored');
  await expect(storage.setItem('key', 'é'.repeat(1e6))).rejects.toThrow('2000000 bytes');
  expect(await storage.getItem('key')).toBe('stored');
});
