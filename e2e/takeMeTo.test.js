import { openApp, waitUntil } from './support/openApp';
import {
  computeReferencePose,
  measureScreenAngleDeg,
  offsetPose,
} from '../tests/support/skyReference';

const JUPITER = computeReferencePose('Jupiter');
const DISTANCE_LABEL = /^\d+°$/;

describe('acceptance check 3', () => {
  test('from 44° below Jupiter, guidance leads upward', async () => {
    const app = await openApp();
    await app.aimAt(offsetPose(JUPITER, { altitudeDeg: -44 }));
    await app.pickTarget('Jupiter');
    expect(
      Math.abs(measureScreenAngleDeg(await app.waitForDrawnText(DISTANCE_LABEL)))
    ).toBeLessThan(5);
    await waitUntil(async () => (await app.getSpokenPhrases()).length >= 2);
    expect((await app.getSpokenPhrases()).at(-1)).toBe('A long way up');
  });

  test('centering Jupiter stores a Find', async () => {
    const app = await openApp();
    await app.pickTarget('Jupiter');
    await app.aimAt(JUPITER);
    await app.readText('Saved to Finds');
    expect((await app.getSpokenPhrases()).at(-1)).toMatch(/^You found Jupiter/);
    expect(await app.readStoredValue('finds')).toMatchObject([{ objectId: 'jupiter' }]);
  });
});

describe('acceptance check 4', () => {
  test('Venus below the horizon shows its rise time instead of the arrow', async () => {
    const app = await openApp();
    await app.pickTarget('Venus');
    // Astronomy Engine gives a time between 04:14 and 04:15.
    expect(await app.readText('is below the horizon')).toMatch(/rises in the southeast, at 04:15/);
    expect(await app.findDrawnText(DISTANCE_LABEL)).toBeUndefined();
  });
});

test('on a 320 × 568 screen, a card with a two-line name stays 68 pt below the center', async () => {
  // A downward arrow is centered 44 pt below the screen center and has a radius of 24 pt.
  const app = await openApp({}, { phone: 'small' });
  await app.aimAt({ ...computeReferencePose('M31'), altitudeDeg: 85 });
  await app.pickTarget('Andromeda Galaxy');
  await app.readText('Overhead, directions follow the screen.');
  const title = await app.page.getByLabel('Andromeda Galaxy. Open details').boundingBox();
  const cardPaddingPt = 12;
  expect(title.y - cardPaddingPt).toBeGreaterThanOrEqual(568 / 2 + 68);
});

test('10 presses of the left arrow key move the label of Jupiter to the right', async () => {
  const app = await openApp();
  await app.aimAt(offsetPose(JUPITER, { azimuthDeg: 12 }));
  const before = await app.waitForDrawnText('Jupiter');
  for (let pressIndex = 0; pressIndex < 10; pressIndex++) {
    await app.page.keyboard.press('ArrowLeft');
  }
  const after = await app.waitForDrawnText('Jupiter');
  // Each press turns by at least 0.5°, which is about 5 pt.
  expect(after.x - before.x).toBeGreaterThan(30);
});
