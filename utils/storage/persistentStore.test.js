import * as v from 'valibot';

import { createPersistentStore } from './persistentStore';

const KEY = 'upyonder:numbers';
const DEFINITION = { name: 'numbers', schema: v.array(v.number()), defaultValue: [] };
const FAILURE = new Error('Injected failure');

const encodeNumbers = (value) => JSON.stringify({ version: 1, value });
const appendNumber = (number) => (numbers) => [...numbers, number];

function createTestStore(textsByKey = { [KEY]: encodeNumbers([1]) }) {
  const storage = {
    getItem: jest.fn(async (key) => textsByKey[key] ?? null),
    setItem: jest.fn(async (key, text) => Object.assign(textsByKey, { [key]: text })),
  };
  return { textsByKey, storage, store: createPersistentStore(storage, DEFINITION) };
}

test('an unused key loads the default', async () => {
  const { store } = createTestStore({});
  await store.loadValue();
  expect(store.getSnapshot()).toMatchObject({ value: [], status: 'ready', wasCorrupt: false });
});

test('concurrent updates before the first read extend the stored value in order', async () => {
  const { store, textsByKey } = createTestStore();
  await Promise.all([2, 3, 4].map((number) => store.updateValue(appendNumber(number))));
  expect(textsByKey[KEY]).toBe(encodeNumbers([1, 2, 3, 4]));
});

test('an update during a write is applied once', async () => {
  const { store, storage, textsByKey } = createTestStore();
  let secondUpdate;
  storage.setItem.mockImplementationOnce(async () => {
    secondUpdate = store.updateValue(appendNumber(3));
  });
  await store.updateValue(appendNumber(2));
  await secondUpdate;
  expect(textsByKey[KEY]).toBe(encodeNumbers([1, 2, 3]));
});

describe('after a failed read', () => {
  test('the status says so', async () => {
    const { store, storage } = createTestStore();
    storage.getItem.mockRejectedValue(FAILURE);
    await store.loadValue();
    expect(store.getSnapshot().status).toBe('readFailed');
  });

  test('an update writes nothing', async () => {
    const { store, storage } = createTestStore();
    storage.getItem.mockRejectedValue(FAILURE);
    await expect(store.updateValue(appendNumber(2))).rejects.toBe(FAILURE);
    expect(storage.setItem).not.toHaveBeenCalled();
  });
});

test.each(['getItem', 'setItem'])(
  'an update whose %s failed goes with the next write',
  async (method) => {
    const { store, storage, textsByKey } = createTestStore();
    storage[method].mockRejectedValueOnce(FAILURE);
    await expect(store.updateValue(appendNumber(2))).rejects.toBe(FAILURE);
    await store.updateValue(appendNumber(3));
    expect(textsByKey[KEY]).toBe(encodeNumbers([1, 2, 3]));
  }
);

test('a commit whose write failed changes nothing', async () => {
  const { store, storage } = createTestStore();
  storage.setItem.mockRejectedValueOnce(FAILURE);
  await expect(store.commitValue(appendNumber(2))).rejects.toBe(FAILURE);
  expect(store.getSnapshot().value).toEqual([1]);
});

describe('an unreadable value', () => {
  test.each([
    '',
    '{"version":1,"value":[1',
    'null',
    '{"version":2,"value":[1]}',
    encodeNumbers(['one']),
  ])('%j is copied to a backup key', async (text) => {
    const { store, textsByKey } = createTestStore({ [KEY]: text });
    await store.updateValue(appendNumber(2));
    expect(textsByKey).toEqual({ [KEY]: encodeNumbers([2]), [`${KEY}:unreadable:0`]: text });
  });

  test('does not replace an earlier backup', async () => {
    const { store, textsByKey } = createTestStore({
      [KEY]: 'second',
      [`${KEY}:unreadable:0`]: 'first',
    });
    await store.loadValue();
    expect(textsByKey).toMatchObject({
      [`${KEY}:unreadable:0`]: 'first',
      [`${KEY}:unreadable:1`]: 'second',
    });
  });

  test('is not overwritten if its backup fails', async () => {
    const { store, storage, textsByKey } = createTestStore({ [KEY]: 'damaged' });
    storage.setItem.mockRejectedValueOnce(FAILURE);
    await expect(store.updateValue(appendNumber(2))).rejects.toBe(FAILURE);
    expect(textsByKey).toEqual({ [KEY]: 'damaged' });
  });
});
