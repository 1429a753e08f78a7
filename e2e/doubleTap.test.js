const { openApp } = require('./support/openApp');

test('a double tap on the second Continue stops at the sharing step', async () => {
  const app = await openApp({ skipFirstRun: false });
  await app.pressControl('Continue');
  await app.readText('Your sky depends on where you are');
  await app.doubleTapControl('Continue');
  await app.pressControl(/^Cloud forecast/, 'switch');
  expect(await app.readStoredValue('settings')).toMatchObject({
    hasCompletedFirstRun: false,
    cloudSharing: false,
  });
});
