import { openApp, waitUntil } from './support/openApp';
import {
  computeReferencePose,
  measureOffCenterDeg,
  offsetPose,
} from '../tests/support/skyReference';

const JUPITER = computeReferencePose('Jupiter');

/** The simulator turns by 1° for this many points of drag on an 844 pt screen. */
const DRAG_PT_PER_DEG = 5.53;
const MOVE_COUNT = 4;

async function dragWithMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: MOVE_COUNT });
  await page.mouse.up();
}

async function dragWithTouch(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    const fraction = moveIndex / MOVE_COUNT;
    await sendTouch('touchMove', [
      { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
    ]);
  }
  await sendTouch('touchEnd', []);
}

/** Resolves to the page position of the center of `locator`, once no other element covers it. */
async function findCenter(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function findSkyCenter(page) {
  return findCenter(page.getByRole('img', { name: /sky/i }));
}

/** Resolves to the page position of the largest light in the simulated camera's preview. */
function findBrightestLight(page) {
  return waitUntil(() =>
    page.locator('.camera-light').evaluateAll((elements) => {
      const boxes = elements.map((element) => element.getBoundingClientRect());
      const box = boxes.sort((first, second) => second.width - first.width)[0];
      return box?.width > 0 && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    })
  );
}

test.each([
  ['mouse', 1280, dragWithMouse],
  ['touch', 390, dragWithTouch],
])('a 20° upward %s drag in a %d px window completes a hold', async (_, width, dragPointer) => {
  const app = await openApp();
  await app.page.setViewportSize({ width, height: 860 });
  await app.aimAt(offsetPose(JUPITER, { altitudeDeg: -20 }));
  await app.pickTarget('Jupiter');
  const center = await findSkyCenter(app.page);
  await dragPointer(app.page, center, { x: center.x, y: center.y - 20 * DRAG_PT_PER_DEG });
  expect(await waitUntil(() => app.readStoredValue('finds'))).toHaveLength(1);
});

test('a drag that starts on a button does not turn the phone', async () => {
  const app = await openApp();
  await app.aimAt(JUPITER);
  const start = await findCenter(app.page.getByRole('button', { name: 'Take me to' }));
  await dragWithMouse(app.page, start, { x: start.x, y: start.y - 200 });
  expect(measureOffCenterDeg(await findBrightestLight(app.page))).toBeLessThan(0.5);
});

test('with sensors=none a 60 pt touch drag moves the sky in the same direction', async () => {
  const app = await openApp({ sensors: 'none' });
  const before = await app.waitForDrawnText('Rigel');
  await dragWithTouch(app.page, { x: 150, y: 500 }, { x: 150, y: 560 });
  const after = await app.waitForDrawnText('Rigel');
  expect(after.y - before.y).toBeGreaterThan(20);
});

test('with compassBiasDeg=10 the camera shows Jupiter at its true position', async () => {
  const app = await openApp({ compassBiasDeg: 10 });
  await app.aimAt(offsetPose(JUPITER, { altitudeDeg: -10 }));
  const { x, y } = await findBrightestLight(app.page);
  // 10° above the screen center, with a focal length of 634 pt.
  expect(Math.hypot(x - 195, y - 310)).toBeLessThan(5);
});
