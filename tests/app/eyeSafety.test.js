import { screen } from '@testing-library/react-native';
import { Observer, SearchAltitude } from 'astronomy-engine';

import { launchApp } from '../support/app/launchApp';
import { computeReferencePose, offsetPose } from '../support/skyReference';

const scenario = { timeUtc: '2027-01-07T10:00Z' };

test('a target within 30° of the Sun shows a warning instead of the arrow', async () => {
  const app = await launchApp({ scenario });
  await app.pickTarget('Mercury');
  expect(screen.getByText(/^Mercury is too close to the Sun/)).toBeOnTheScreen();
  expect(app.findDrawnText(/°$/)).toBeUndefined();
});

test('aiming near the Sun interrupts with a warning and a direction away from it', async () => {
  const app = await launchApp({ scenario });
  await app.pickTarget('Venus');
  await app.aimAt(offsetPose(computeReferencePose('Sun', scenario), { altitudeDeg: 10 }));
  expect(app.getOutputs('speech').at(-1)).toMatch(/^Careful, the Sun is close\. .* up$/i);
});

test('the real Sun excludes a target of a chosen night', async () => {
  // At 21:00 Sirius is within 10° of where the Sun is at 10:00.
  const app = await launchApp({ scenario });
  await app.pressControl('Change time: Now');
  await app.moveSlider('Time, 12 hours either way', (12 + 11) * 60);
  await app.pressControl('Close');
  await app.pickTarget('Sirius');
  expect(screen.getByText(/^The real Sun is in that direction/)).toBeOnTheScreen();
});

test('the start of a pass is not marked while the Sun is there', async () => {
  const afternoon = { timeUtc: '2027-01-05T14:20Z' };
  const app = await launchApp({ scenario: afternoon });
  await app.pickTarget('Space Station');
  await app.aimAt(computeReferencePose('Sun', afternoon));
  expect(screen.getByText(/pass: low in the southwest/)).toBeOnTheScreen();
  expect(app.findDrawnText('will appear here')).toBeUndefined();
});

test('no binocular object is labelled beside the Sun', async () => {
  const app = await launchApp({ scenario });
  await app.aimAt(computeReferencePose('Sun', scenario));
  expect(app.findDrawnText('never look at it')).toBeDefined();
  expect(app.findDrawnText(/^M(22|54|55|75)$/)).toBeUndefined();
});

test('Venus, 6° from a Sun that rises in 27 s, shows a warning', async () => {
  const app = await launchApp({ scenario: { timeUtc: '2027-07-20T04:06:15Z' } });
  await app.pickTarget('Venus');
  expect(screen.getByText(/^Venus is too close to the Sun/)).toBeOnTheScreen();
});

test('a route across the azimuth of a low Sun is announced as a detour above it', async () => {
  const app = await launchApp({ scenario: { timeUtc: '2027-01-07T12:00Z' } });
  await app.aimAt({ azimuthDeg: 125, altitudeDeg: 15 });
  await app.pickTarget('Venus');
  expect(app.getOutputs('speech')).toEqual([
    'Venus is low in the southwest. This way goes around the Sun. Up and right',
  ]);
});

describe('when the Sun reaches −3° beside a found target', () => {
  async function findMercuryAtDawn() {
    // Mercury is a morning planet, 27° from the Sun.
    const observer = new Observer(51.5, -0.1, 0);
    const crossing = SearchAltitude('Sun', observer, 1, new Date('2027-03-15'), 1, -3);
    const dawn = { timeUtc: new Date(crossing.date - 5000).toISOString() };
    const app = await launchApp({ scenario: dawn });
    await app.pickTarget('Mercury');
    await app.aimAt(computeReferencePose('Mercury', dawn), 7000);
    return app;
  }

  test('the success line becomes a warning', async () => {
    await findMercuryAtDawn();
    expect(screen.getByText('The Sun is now close to it. Don’t look for it.')).toBeOnTheScreen();
  });

  test('the warning is spoken', async () => {
    const app = await findMercuryAtDawn();
    expect(app.getOutputs('speech').at(-1)).toMatch(/^The Sun is now close/);
  });
});
