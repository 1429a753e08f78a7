const { openApp } = require('./support/openApp');
const { expectOnlyRedPixels } = require('./support/pixels');

describe('acceptance check 12', () => {
  test('in night mode, Highlights has only red pixels at both scroll ends', async () => {
    const app = await openApp({ nightMode: true, timeUtc: '2027-01-03T22:00:00Z' });
    await app.pressControl('Tonight');
    await app.readText('Quadrantids meteor shower');
    await expectOnlyRedPixels(app.page);
    await app.page.getByText('Never look at the Sun').scrollIntoViewIfNeeded();
    await expectOnlyRedPixels(app.page);
  });

  test('in night mode, Forecast has only red pixels', async () => {
    const app = await openApp({ nightMode: true });
    await app.pressControl('Tonight');
    await app.pressControl(/^Cloud forecast/);
    await app.readText('Based on data from MET Norway');
    await expectOnlyRedPixels(app.page);
  });
});
