import { act, screen } from '@testing-library/react-native';

import { findHighlights } from '../../utils/highlights/findHighlights';
import { MINUTE_MS } from '../../utils/math/duration';
import { launchApp } from '../support/app/launchApp';
import { SITES } from '../support/highlights';

jest.mock('../../utils/highlights/findHighlights');
const actualModule = jest.requireActual('../../utils/highlights/findHighlights');

const EMPTY_MESSAGE = 'Nothing standout tonight — the sky is still worth a look.';

beforeEach(() => findHighlights.mockImplementation(actualModule.findHighlights));

async function launchHighlights(scenario) {
  const app = await launchApp({ scenario });
  await app.pressControl('Tonight');
  return app;
}

const queryVoiceControl = () => screen.queryByLabelText('Spoken directions');

test('the screen is mounted before the calculation starts', async () => {
  let wasMounted = false;
  findHighlights.mockImplementationOnce((inputs) => {
    wasMounted = screen.queryByText('Looking at tonight’s sky') !== null;
    return actualModule.findHighlights(inputs);
  });
  await launchHighlights();
  expect(wasMounted).toBe(true);
});

test('lists the next eclipses from London with their day counts', async () => {
  await launchHighlights();
  expect(
    screen.getByLabelText(/^Penumbral lunar eclipse, in 44 days\. 20 Feb 2027.*Faint/)
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Partial solar eclipse, in 207 days\. 2 Aug 2027.*42%/)
  ).toBeOnTheScreen();
});

test('the solar eclipse card has an eye-safety line', async () => {
  await launchHighlights();
  expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
});

describe('a tap', () => {
  test('on a planet that is up starts Take me to', async () => {
    const app = await launchHighlights();
    await app.pressControl(/^Jupiter/);
    expect(screen.getByText('Jupiter')).toBeOnTheScreen();
    expect(queryVoiceControl()).toBeOnTheScreen();
  });

  test('on a planet that is down sets the time to its best time', async () => {
    const app = await launchHighlights();
    await app.pressControl(/^Venus/);
    expect(screen.getByLabelText(/^Change time: 8 Jan 2027, 07:\d\d/)).toBeOnTheScreen();
  });

  test('that starts Take me to resets a chosen time', async () => {
    const app = await launchHighlights();
    await app.pressControl(/^Venus/);
    await app.pressControl('Tonight');
    await app.pressControl(/^Jupiter/);
    expect(screen.getByLabelText('Change time: Now')).toBeOnTheScreen();
  });

  test('on a pass within 30 min starts the countdown', async () => {
    const app = await launchHighlights({ ...SITES.luxor, timeUtc: '2027-01-07T15:40Z' });
    await app.pressControl(/^Space Station\. .* at 15:56/);
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('on a later pass sets the time', async () => {
    const app = await launchHighlights({ ...SITES.luxor, timeUtc: '2027-01-07T15:40Z' });
    await app.pressControl(/^Space Station\. .* at 17:3\d/);
    expect(screen.getByLabelText('Change time: 7 Jan 2027, 17:33')).toBeOnTheScreen();
  });

  test('on a solar eclipse in progress only sets the time', async () => {
    const app = await launchHighlights({ timeUtc: '2027-08-02T08:30Z' });
    await app.pressControl(/^Partial solar eclipse, now/);
    expect(screen.getByLabelText('Change time: 2 Aug 2027, 10:00')).toBeOnTheScreen();
    expect(queryVoiceControl()).toBeNull();
  });
});

test('the list uses the real time while the sky shows another', async () => {
  const app = await launchHighlights();
  await app.pressControl(/^Partial solar eclipse/);
  await app.pressControl('Tonight');
  expect(screen.getByText('in 207 days')).toBeOnTheScreen();
});

test('a pass leaves the open list when it ends', async () => {
  await launchHighlights({ ...SITES.luxor, timeUtc: '2027-01-07T16:00Z' });
  expect(screen.getByLabelText(/^Space Station, now/)).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(MINUTE_MS));
  expect(screen.queryByLabelText(/^Space Station, now/)).toBeNull();
});

test('the empty state shows although later eclipses have cards', async () => {
  await launchHighlights({ timeUtc: '2027-08-25T22:00Z' });
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getAllByText(/^in \d+ days$/)).toHaveLength(2);
});

test('the empty state is absent when tonight has a card', async () => {
  await launchHighlights();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test.each([
  ['Connect once to load satellite data', { orbitalData: 'failing' }],
  [/^Check the date and time/, { timeUtc: '2027-01-22T22:00Z' }],
  [/^Midnight sun/, { ...SITES.tromso, timeUtc: '2027-06-21T22:00Z' }],
  [/polar night/, { ...SITES.tromso, timeUtc: '2027-12-21T12:00Z' }],
])('shows %p in the scenario %j', async (expectedText, scenario) => {
  await launchHighlights(scenario);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
