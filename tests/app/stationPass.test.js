import { screen } from '@testing-library/react-native';

import { passes, positions } from '../fixtures/satellite-passes.json';
import { DISTANCE_LABEL } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';
import { measureOffCenterDeg } from '../support/skyReference';

const HONOLULU = { lat: 21.3, lon: -157.9 };
const HONOLULU_PASS = passes.find(({ site, visible }) => site === 'Honolulu' && visible);

async function pickStation(scenario) {
  const app = await launchApp({ scenario });
  await app.pickTarget('Space Station');
  return app;
}

/** Launches in Honolulu `leadTimeS` before `eventUtc`. The launch and the pick take 1 s. */
function pickStationBefore(eventUtc, leadTimeS) {
  const timeUtc = new Date(Date.parse(eventUtc) - 1000 * leadTimeS).toISOString();
  return pickStation({ ...HONOLULU, timeUtc });
}

describe('9 minutes before a visible pass', () => {
  const awaitPass = () => pickStationBefore(HONOLULU_PASS.visible.startUtc, 540);

  function readCountdownS() {
    const [minutes, seconds] = screen.getByText(/^Appears in/).props.children.match(/\d+/g);
    return 60 * Number(minutes) + Number(seconds);
  }

  test('the countdown starts within 5 s of the reference', async () => {
    await awaitPass();
    expect(Math.abs(readCountdownS() - 539)).toBeLessThan(5);
  });

  test('the countdown falls by 3 s in 3 s', async () => {
    const app = await awaitPass();
    const initialS = readCountdownS();
    await app.advanceTime(3000);
    expect(readCountdownS()).toBe(initialS - 3);
  });

  test('the card gives the peak altitude', async () => {
    await awaitPass();
    expect(
      screen.getByText(new RegExp(`, ${Math.round(HONOLULU_PASS.peakAltitudeDeg)}° high, `))
    ).toBeOnTheScreen();
  });

  test('the arrow leads to the start of the pass', async () => {
    const app = await awaitPass();
    await app.aimAt({ azimuthDeg: HONOLULU_PASS.startAzimuthDeg, altitudeDeg: 70 });
    expect(app.findDrawnText(DISTANCE_LABEL).text).toBe('60°');
  });

  test('the start of the pass is marked', async () => {
    const app = await awaitPass();
    await app.aimAt({ azimuthDeg: HONOLULU_PASS.startAzimuthDeg, altitudeDeg: 10 });
    expect(measureOffCenterDeg(app.findDrawnText('will appear here'))).toBeLessThan(8);
  });
});

test('a station that climbs past 10° is announced with "Here it comes"', async () => {
  const app = await pickStationBefore(HONOLULU_PASS.visible.startUtc, 4);
  await app.advanceTime(6000);
  expect(app.getOutputs('speech')).toEqual([
    expect.stringMatching(/^The Space Station is too low to see\. It’s about to appear/),
    expect.stringMatching(/^Here it comes\. The Space Station is low/),
  ]);
});

test('a station in shadow 90 s before a visible pass has a countdown', async () => {
  // In Singapore the reference pass turns visible at 22:01:02.
  await pickStation({ lat: 1.3, lon: 103.8, timeUtc: '2027-01-08T21:59:30Z' });
  expect(screen.getByText('It’s still in Earth’s shadow.')).toBeOnTheScreen();
  expect(screen.getByText(/^Appears in 1:[23]\d$/)).toBeOnTheScreen();
});

test('a pass that ends during guidance is followed by the time of the next', async () => {
  const app = await pickStationBefore(HONOLULU_PASS.visible.endUtc, 4);
  await app.advanceTime(6000);
  expect(app.getOutputs('speech').at(-1)).toMatch(/Next visible pass: .* 8 Jan at 05:55\.$/);
});

test('a station that is picked in shadow is guided to with that reason', async () => {
  const app = await pickStation({ timeUtc: positions[0].timeUtc });
  expect(app.getOutputs('speech')[0]).toMatch(/^The Space Station is .* so you won’t see it\. \w+/);
});
