import { createPersistentStore } from './persistentStore';
import { SETTINGS_STORE } from './settings';
import { createFakeStorage } from '../../dev/fakes/storage';

async function loadStoredText(storedText) {
  const storage = createFakeStorage({}, { 'upyonder:settings': storedText });
  const store = createPersistentStore(storage, SETTINGS_STORE);
  await store.loadValue();
  return store.getSnapshot().value;
}

test.each([
  [null, true],
  ['{"version":1,"value":{"cloudSharing":true}}', true],
  ['{"version":1,"value":{"cloudSharing":false}}', false],
  ['{"version":1,"value":{"cloudSharing":"false"}}', false],
  ['{"version":1,"value":{"cloudSharing":1}}', false],
  ['{"version":1,"value":{}}', false],
  ['{"version":1,"value":{"cloudSharing":fal', false],
])('the stored text %s loads with cloudSharing=%s', async (storedText, expectedValue) => {
  expect((await loadStoredText(storedText)).cloudSharing).toBe(expectedValue);
});

test('an invalid magLimit loads as 3 without resetting the other fields', async () => {
  const settings = await loadStoredText(
    '{"version":1,"value":{"magLimit":"six","showLines":false}}'
  );
  expect(settings).toMatchObject({ magLimit: 3, showLines: false });
});
