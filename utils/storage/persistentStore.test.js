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

afterEach(() => jest.useRealTimers());

test('an unused key loads defaultValue', async () => {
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
  test('status is "readFailed"', async () => {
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
  'an update whose %s rejected is included in the next write',
  async (method) => {
    const { store, storage, textsByKey } = createTestStore();
    storage[method].mockRejectedValueOnce(FAILURE);
    await expect(store.updateValue(appendNumber(2))).rejects.toBe(FAILURE);
    await store.updateValue(appendNumber(3));
    expect(textsByKey[KEY]).toBe(encodeNumbers([1, 2, 3]));
  }
);

test('a read that has not settled after 5 s sets status "readFailed"', async () => {
  jest.useFakeTimers();
  const { store, storage } = createTestStore();
  storage.getItem.mockReturnValue(new Promise(() => {}));
  store.loadValue();
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.getSnapshot().status).toBe('readFailed');
});

describe('after a failed write of an update', () => {
  async function createStoreWithFailedUpdate() {
    const { store, storage } = createTestStore();
    storage.setItem.mockRejectedValueOnce(FAILURE);
    await expect(store.updateValue(appendNumber(2))).rejects.toBe(FAILURE);
    return store;
  }

  test('the update is in value but not in savedValue', async () => {
    const store = await createStoreWithFailedUpdate();
    expect(store.getSnapshot()).toMatchObject({
      value: [1, 2],
      savedValue: [1],
      hasUnsavedChanges: true,
    });
  });

  test('flushChanges clears hasUnsavedChanges', async () => {
    const store = await createStoreWithFailedUpdate();
    await store.flushChanges();
    expect(store.getSnapshot()).toMatchObject({ savedValue: [1, 2], hasUnsavedChanges: false });
  });
});

test('commitValue leaves value unchanged if its write rejects', async () => {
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
    const { store, storage } = createTestStore({ [KEY]: 'corrupt' });
    storage.setItem.mockRejectedValue(FAILURE);
    await expect(store.updateValue(appendNumber(2))).rejects.toBe(FAILURE);
    expect(storage.setItem).not.toHaveBeenCalledWith(KEY, expect.anything());
  });

  test('loads with status "ready" if its backup fails', async () => {
    const { store, storage } = createTestStore({ [KEY]: 'corrupt' });
    storage.setItem.mockRejectedValue(FAILURE);
    await store.loadValue();
    expect(store.getSnapshot()).toMatchObject({ status: 'ready', wasCorrupt: true });
  });

  test('is backed up by the next write if its first backup fails', async () => {
    const { store, storage, textsByKey } = createTestStore({ [KEY]: 'corrupt' });
    storage.setItem.mockRejectedValueOnce(FAILURE);
    await store.loadValue();
    await store.updateValue(appendNumber(2));
    expect(textsByKey).toEqual({ [KEY]: encodeNumbers([2]), [`${KEY}:unreadable:0`]: 'corrupt' });
  });
});
