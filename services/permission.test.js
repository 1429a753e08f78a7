import { Linking } from 'react-native';

import { createPermissionMethods } from './permission';

const RESPONSES = {
  undetermined: { status: 'undetermined', canAskAgain: true },
  granted: { status: 'granted', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

test.each([
  ['blocked', 'granted'],
  ['granted', 'blocked'],
  ['granted', 'denied'],
  ['granted', 'undetermined'],
])(
  'getPermission follows a change in the system settings from %s to %s',
  async (initialStatus, expectedStatus) => {
    let response = RESPONSES[initialStatus];
    const readResponse = async () => response;
    const permission = createPermissionMethods(readResponse, readResponse);
    await permission.requestPermission();
    await permission.getPermission();

    response = RESPONSES[expectedStatus];
    expect(await permission.getPermission()).toBe(expectedStatus);
  }
);

test('getPermission does not prompt', async () => {
  const requestResponse = jest.fn();
  await createPermissionMethods(
    async () => RESPONSES.undetermined,
    requestResponse
  ).getPermission();
  expect(requestResponse).not.toHaveBeenCalled();
});

test('openSystemSettings calls Linking.openSettings', async () => {
  await createPermissionMethods().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
