import { act, screen } from '@testing-library/react-native';

import { findHighlights } from '../../utils/highlights/findHighlights';
import { MINUTE_MS } from '../../utils/math/duration';
import { DISTANCE_LABEL } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { SITES } from '../support/highlights';
import { measureOffCenterDeg } from '../support/skyReference';

jest.mock('../../utils/highlights/findHighlights');
const actualModule = jest.requireActual('../../utils/highlights/findHighlights');

const EMPTY_MESSAGE = 'Nothing standout tonight — the sky is still worth a look.';

/** Near new Moon, so `bestTimeMs` is the transit of the radiant. */
const GEMINIDS_SCENARIO = { timeUtc: '2028-12-13T19:00Z' };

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

test('the solar eclipse card shows the eye-safety warning', async () => {
  await launchHighlights();
  expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
});

describe('a tap', () => {
  test('on a planet that is up starts a run', async () => {
    const app = await launchHighlights();
    await app.pressControl(/^Jupiter/);
    expect(screen.getByText('Jupiter')).toBeOnTheScreen();
    expect(queryVoiceControl()).toBeOnTheScreen();
  });

  test.each([
    [/^Venus/, {}],
    [/^Penumbral lunar eclipse/, {}],
    [/^Geminids/, GEMINIDS_SCENARIO],
    [/^Space Station\. .* at 17:3\d/, { ...SITES.luxor, timeUtc: '2027-01-07T16:10Z' }],
  ])('on the later event %p draws an arrow', async (cardName, scenario) => {
    const app = await launchHighlights(scenario);
    await app.pressControl(cardName);
    await app.aimAt({ azimuthDeg: 30, altitudeDeg: 10 });
    expect(app.findDrawnText(DISTANCE_LABEL)).toBeDefined();
  });

  test('on a shower labels the radiant at its transit position', async () => {
    const app = await launchHighlights(GEMINIDS_SCENARIO);
    await app.pressControl(/^Geminids/);
    // From latitude 51.5°, declination +33° transits at altitude 71.5°.
    await app.aimAt({ azimuthDeg: 180, altitudeDeg: 71.5 });
    expect(measureOffCenterDeg(app.findDrawnText('Geminids radiant'))).toBeLessThan(8);
  });

  test('on a live card resets a chosen time', async () => {
    const app = await launchHighlights();
    await app.pressControl(/^Partial solar eclipse/);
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

  test('on a solar eclipse in progress sets the time without a run', async () => {
    const app = await launchHighlights({ timeUtc: '2027-08-02T08:30Z' });
    await app.pressControl(/^Partial solar eclipse, now/);
    expect(screen.getByLabelText('Change time: 2 Aug 2027, 10:00')).toBeOnTheScreen();
    expect(queryVoiceControl()).toBeNull();
  });
});

test('day counts ignore the chosen time', async () => {
  const app = await launchHighlights();
  await app.pressControl(/^Partial solar eclipse/);
  await app.pressControl('Tonight');
  expect(screen.getByText('in 207 days')).toBeOnTheScreen();
});

test('the card of a pass is removed after its endTimeMs', async () => {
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
