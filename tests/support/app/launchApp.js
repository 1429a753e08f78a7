import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../../App';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { writeStoredSettings } from '../../../dev/fakes/storage';
import { DEFAULT_SCENARIO } from '../../../dev/scenario';
import { createOrientationService } from '../../../services/orientation';
import { findText, recordDrawnTexts } from '../drawnTexts';
import { SCREEN_SIZE } from '../skyReference';
import { createSensorEmitter, resetSensors } from './sensors';

/** The interval of sensor samples and of animation frames: 20 Hz, a third of a phone's rate. */
const FRAME_INTERVAL_MS = 50;

const measuredViews = new WeakSet();

/** Jest has no layout engine, so this calls each new view's `onLayout` with SCREEN_SIZE. */
function reportLayouts() {
  const views = screen.UNSAFE_root.findAll(
    // The 'box-none' views hold the controls. At SCREEN_SIZE they would hide every sky label.
    ({ type, props }) => type === 'View' && props.onLayout && props.pointerEvents !== 'box-none'
  );
  for (const view of views.filter((candidate) => !measuredViews.has(candidate))) {
    measuredViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...SCREEN_SIZE } }, persist() {} });
  }
}

function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  // The mock of react-native-worklets has no delay, so it runs an animation at 1,000 Hz.
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
}

function firePress(name, role, event) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name }), event));
}

function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state) =>
    act(async () => {
      AppState.currentState = state;
      listeners.forEach((listener) => listener(state));
    });
}

/**
 * Renders the whole app on fake timers. Its orientation service is the real adapter over raw sensor
 * events, and the other services are the fakes of dev/.
 *
 * @param options.scenario overrides of DEFAULT_SCENARIO. `skipFirstRun` defaults to true.
 * @param options.settings stored settings
 * @param options.textsByKey the contents of storage; pass an earlier app's to restart it
 * @param options.missingSensors names of sensors that the phone lacks
 * @param options.editServices called with the services before the first render
 */
export async function launchApp(options = {}) {
  const { settings, textsByKey = {}, missingSensors = [], editServices } = options;
  const scenario = { ...DEFAULT_SCENARIO, skipFirstRun: true, ...options.scenario };
  installFakeTimers();
  recordDrawnTexts();
  resetSensors(missingSensors);
  if (!options.textsByKey || settings) {
    writeStoredSettings(textsByKey, { hasCompletedFirstRun: scenario.skipFirstRun, ...settings });
  }

  const outputs = [];
  const clock = createFakeClock(scenario);
  const services = {
    ...createFakeServices({
      scenario,
      clock,
      textsByKey,
      onOutput: (output) => outputs.push(output),
    }),
    orientation: createOrientationService({ clock }),
  };
  editServices?.(services);
  const emitSensorEvents = createSensorEmitter(scenario);
  let pose = { azimuthDeg: 180, altitudeDeg: 30 };
  let measuredRenderCount = 0;

  const app = {
    /** The fakes read `scenario` on every call, so a test can change it while the app runs. */
    scenario,
    services,
    textsByKey,
    renderCount: 0,
    setAppState: mockAppState(),

    /** Advances the fake timers by `durationMs`, and emits sensor events for `pose` each frame. */
    async advanceTime(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
        await act(async () => {
          if (app.renderCount > measuredRenderCount) reportLayouts();
          measuredRenderCount = app.renderCount;
          emitSensorEvents(pose, scenario);
          await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
        });
      }
    },

    /** Points the camera at `newPose`, and holds it there for `durationMs`. */
    async aimAt(newPose, durationMs = 400) {
      pose = newPose;
      await app.advanceTime(durationMs);
    },

    /**
     * Presses the control with the accessible `name`, a string or a pattern. The event has no
     * position, like a screen reader's, so it is never part of a double tap.
     */
    async pressControl(name, role = 'button') {
      await firePress(name, role);
      await app.advanceTime(200);
    },

    /** Taps the control with the accessible `name` at a screen position, and advances 150 ms. */
    async tapControl(name, { pageX = 200, pageY = 700, role = 'button' } = {}) {
      await firePress(name, role, { nativeEvent: { pageX, pageY } });
      await app.advanceTime(150);
    },

    /** Taps one position twice. `secondName` is the button that is there after the first tap. */
    async doubleTapControl(name, secondName = name) {
      await app.tapControl(name);
      await app.tapControl(secondName);
    },

    async typeText(label, text) {
      await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
    },

    async moveSlider(label, value) {
      await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
      await app.advanceTime(100);
    },

    /** Performs the gesture with `testId`, whose handlers receive `events`. */
    async performGesture(testId, events) {
      await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
      await app.advanceTime(200);
    },

    /** Performs the tap gesture with `testId` at `x`, `y`: one event to begin, one to activate. */
    tapAt(testId, { x, y }) {
      const point = { x, y, absoluteX: x, absoluteY: y };
      return app.performGesture(testId, [point, point]);
    },

    tapLabel: (text) => app.tapAt('sky-tap', app.findDrawnText(text)),

    async completeFirstRun() {
      for (const name of ['Continue', 'Continue', 'Open the sky']) await app.pressControl(name);
    },

    /** Opens Take me to and picks the target called `name`. */
    async pickTarget(name) {
      // Typing before time advances avoids rendering further batches of the unfiltered list.
      await firePress('Take me to', 'button');
      await app.typeText('Search by name', name);
      await app.advanceTime(200);
      await app.pressControl(new RegExp(`^${name}\\.`));
    },

    /** Returns `{ text, x, y }` of the drawn text that equals or matches `expected`, if any. */
    findDrawnText: (expected) => findText(globalThis.drawnTexts, expected),

    /** Returns the texts of the outputs of `type`; see `createFakeServices`. */
    getOutputs: (type) => outputs.filter((output) => output.type === type).map(({ text }) => text),
    readStoredValue: (name) => JSON.parse(textsByKey[`upyonder:${name}`] ?? '{}').value,
  };

  render(
    <Profiler id="app" onRender={() => app.renderCount++}>
      <App services={services} />
    </Profiler>
  );
  await app.advanceTime(600);
  return app;
}
