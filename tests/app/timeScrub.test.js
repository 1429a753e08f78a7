import { screen } from '@testing-library/react-native';

import { measureLabelErrorDeg, openTimeSheet, scrubHours } from '../support/app/sky';

async function pickDate(app, choices) {
  await app.pressControl(/^Change year/);
  for (const choice of choices) await app.pressControl(choice);
}

test('a chosen time does not advance', async () => {
  const app = await openTimeSheet({ scenario: { timeUtc: '2027-01-07T22:00:57Z' } });
  await scrubHours(app, -12);
  await app.advanceTime(5000);
  expect(screen.getByText('7 Jan 2027, 10:00')).toBeOnTheScreen();
});

test('picking 29 Feb 1908 draws Jupiter at its position on that date', async () => {
  const app = await openTimeSheet();
  await pickDate(app, ['1900s', '1908', 'Feb', '29']);
  expect(await measureLabelErrorDeg(app, 'Jupiter', '1908-02-29T22:00Z')).toBeLessThan(3);
});

test('scrubbing past the end of 2100 clamps to 31 Dec, 23:59', async () => {
  const app = await openTimeSheet({ scenario: { timeUtc: '2100-12-31T20:00Z' } });
  await scrubHours(app, 12);
  expect(screen.getByText('31 Dec 2100, 23:59')).toBeOnTheScreen();
});

test('scrubbing across the end of daylight saving moves the sky by the elapsed time', async () => {
  // 00:30 BST plus 2 h is 01:30 GMT.
  const app = await openTimeSheet({ scenario: { timeUtc: '2027-10-30T23:30Z' } });
  await scrubHours(app, 2);
  expect(screen.getByText('31 Oct 2027, 01:30')).toBeOnTheScreen();
  expect(await measureLabelErrorDeg(app, 'Betelgeuse', '2027-10-31T01:30Z')).toBeLessThan(3);
});

test('the heading advances with the clock in the live sky', async () => {
  const app = await openTimeSheet({ scenario: { timeUtc: '2027-01-07T22:00:58Z' } });
  await app.advanceTime(2200);
  expect(screen.getByRole('heading', { name: '22:01' })).toBeOnTheScreen();
});

test('a step to a day without 01:30 and back restores 01:30', async () => {
  const app = await openTimeSheet({ scenario: { timeUtc: '2027-03-27T01:30Z' } });
  await app.pressControl('Next day');
  await app.pressControl('Previous day');
  expect(screen.getByText('27 Mar 2027, 01:30')).toBeOnTheScreen();
});

describe('a date 26 days after the orbital epoch', () => {
  const EXPECTED_NOTE = 'Satellites can’t be shown for this date';

  async function chooseJanuary28() {
    const app = await openTimeSheet();
    await app.pressControl(/^Change day/);
    await app.pressControl('28');
    return app;
  }

  test('shows a note in the time sheet', async () => {
    await chooseJanuary28();
    expect(screen.getByText(EXPECTED_NOTE)).toBeOnTheScreen();
  });

  test('shows a banner after the time sheet closes', async () => {
    const app = await chooseJanuary28();
    await app.pressControl('Close');
    expect(screen.getByRole('alert', { name: EXPECTED_NOTE })).toBeOnTheScreen();
  });
});
