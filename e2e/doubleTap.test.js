const { openApp } = require('./support/openApp');
const { HOUR_MS } = require('../utils/math/duration');

test('a double tap on the second Continue stops at the sharing step', async () => {
  const app = await openApp({ skipFirstRun: false });
  await app.pressControl('Continue');
  await app.readText('Your sky depends on where you are');
  // With the clock paused, the dead zone cannot expire between the taps on a slow machine.
  await app.page.clock.pauseAt(Date.now() + HOUR_MS);
  await app.doubleTapControl('Continue');
  await app.page.clock.resume();
  await app.pressControl(/^Cloud forecast/, 'switch');
  expect(await app.readStoredValue('settings')).toMatchObject({
    hasCompletedFirstRun: false,
    cloudSharing: false,
  });
});
