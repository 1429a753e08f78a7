import { IDLE_SESSION, reduceGuidance } from '../../utils/guidance/guidanceReducer';
import { toEnuDirection } from '../../utils/math/direction';
import { createPoseMatrix } from '../../utils/orientation/pose';

/** Returns the reducer's `target` or `sun` for `{ azimuthDeg, altitudeDeg, ...otherFields }`. */
export function createSkyPoint({ azimuthDeg, altitudeDeg, ...otherFields }) {
  return {
    directionEnu: toEnuDirection({ azimuthDeg, altitudeDeg }),
    altitudeDeg,
    isUp: altitudeDeg >= 0,
    ...otherFields,
  };
}

/**
 * Starts guidance to Jupiter and sends one sample at time 0. `conditions` are `{ pose, target, sun,
 * isLiveSky }` in angles, and each persists until changed. `run.effects` carry their `timeMs`.
 */
export function startGuidanceRun(initialConditions) {
  const conditions = {
    pose: { azimuthDeg: 0, altitudeDeg: 0 },
    sun: { azimuthDeg: 0, altitudeDeg: -40 },
    isLiveSky: true,
  };
  const run = { session: IDLE_SESSION, effects: [], timeMs: 0 };

  /** Returns the effects of `event`. */
  run.dispatchEvent = (event) => {
    const { session, effects } = reduceGuidance(run.session, event);
    run.session = session;
    run.effects.push(...effects.map((effect) => ({ ...effect, timeMs: run.timeMs })));
    return effects;
  };

  /** Sends one sample `intervalMs` after the last, and returns its effects. */
  run.sendSample = ({ intervalMs = 20, ...changes } = {}) => {
    const { pose, target, sun, isLiveSky } = Object.assign(conditions, changes);
    run.timeMs += intervalMs;
    return run.dispatchEvent({
      type: 'sample',
      timeMs: run.timeMs,
      deviceToEnu: pose && createPoseMatrix(pose),
      target: target && createSkyPoint(target),
      sun: createSkyPoint(sun),
      isLiveSky,
    });
  };

  run.sendSamples = ({ durationMs, ...changes }) => {
    const endTimeMs = run.timeMs + durationMs;
    while (run.timeMs < endTimeMs) run.sendSample(changes);
  };

  run.getEffects = (type) => run.effects.filter((effect) => effect.type === type);

  /** Returns each utterance as its phrase types, such as 'sunWarning move'. */
  run.getUtterances = () =>
    run.getEffects('announce').map(({ phrases }) => phrases.map(({ type }) => type).join(' '));

  run.dispatchEvent({ type: 'start', targetId: 'jupiter', voice: true });
  run.sendSample({ ...initialConditions, intervalMs: 0 });
  return run;
}
