import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

/** Each 'é' is 2 bytes in UTF-8. */
const OVERSIZED_TEXT = 'é'.repeat(1e6);

test('rejects a value of 2,000,000 bytes', async () => {
  await expect(storage.setItem('key', OVERSIZED_TEXT)).rejects.toThrow('2000000 bytes');
});

test('keeps the stored value after rejecting an oversized value', async () => {
  await storage.setItem('key', 'stored');
  await Promise.allSettled([storage.setItem('key', OVERSIZED_TEXT)]);
  expect(await storage.getItem('key')).toBe('stored');
});
