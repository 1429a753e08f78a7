import { DEVICE_FIX_STORE } from './deviceFix';
import { createPersistentStore } from './persistentStore';
import { createFakeStorage } from '../../dev/fakes/storage';

test('the backup of a truncated, unrounded fix has one decimal in each coordinate', async () => {
  const textsByKey = {
    'upyonder:deviceFix': '{"version":1,"value":{"lat":51.507351,"lon":-0.1277',
  };
  await createPersistentStore(createFakeStorage({}, textsByKey), DEVICE_FIX_STORE).loadValue();
  expect(textsByKey).toEqual({
    'upyonder:deviceFix': '{"version":1,"value":null}',
    'upyonder:deviceFix:unreadable:0': '{"version":1,"value":{"lat":51.5,"lon":-0.1',
  });
});
