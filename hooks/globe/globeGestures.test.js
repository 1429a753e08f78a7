import { createDragGesture, createPinchGesture } from './globeGestures';
import { isolateWorklet } from '../../tests/support/isolateWorklet';

/** At this `radiusPt`, a drag of 1 pt rotates the globe by 1°. */
const RADIUS_PT = 180 / Math.PI;

/** A class instance, so that `isolateWorklet` shares it instead of copying it. */
class FakeSharedValue {
  constructor(value) {
    this.value = value;
  }

  get() {
    return this.value;
  }

  set(value) {
    this.value = value;
  }
}

function createDrag() {
  const view = {
    radiusPt: new FakeSharedValue(RADIUS_PT),
    latitudeDeg: new FakeSharedValue(0),
    longitudeDeg: new FakeSharedValue(0),
  };
  return { view, handlers: createDragGesture(view, { rollDeg: 0, hasInertia: true }).handlers };
}

test('every gesture callback is a worklet', () => {
  const pinch = createPinchGesture(new FakeSharedValue(1), () => {});
  const callbacks = [createDrag().handlers, pinch.handlers]
    .flatMap(Object.values)
    .filter((handler) => typeof handler === 'function');
  expect(callbacks).not.toHaveLength(0);
  expect(callbacks.filter((callback) => !callback.__workletHash)).toEqual([]);
});

describe('as isolated worklets', () => {
  test('a rightward drag of 10 pt sets longitudeDeg to −10', () => {
    const { view, handlers } = createDrag();
    isolateWorklet(handlers.onChange)({ changeX: 10, changeY: 0 });
    expect(view.longitudeDeg.get()).toBeCloseTo(-10);
  });

  test('a downward drag of 500 pt clamps latitudeDeg to 90', () => {
    const { view, handlers } = createDrag();
    isolateWorklet(handlers.onChange)({ changeX: 0, changeY: 500 });
    expect(view.latitudeDeg.get()).toBe(90);
  });

  test.each([
    [1.5, 3],
    [100, 4],
    [0, 1],
  ])('a pinch by %d changes zoom 2 to %d', (scaleChange, expectedZoom) => {
    const zoom = new FakeSharedValue(2);
    isolateWorklet(createPinchGesture(zoom, () => {}).handlers.onChange)({ scaleChange });
    expect(zoom.get()).toBe(expectedZoom);
  });
});
