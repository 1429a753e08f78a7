import { DEFAULT_CONDITIONS } from '../../utils/guidance/conditions';
import { reduceGuidance } from '../../utils/guidance/guidanceReducer';
import { selectGuidanceStatus } from '../../utils/guidance/guidanceStatus';
import { createOverlay } from '../../utils/guidance/overlay';
import { INITIAL_SESSION } from '../../utils/guidance/session';
import { toEnuDirection } from '../../utils/math/direction';
import { createPoseMatrix } from '../../utils/orientation/pose';

export const PLANET = { id: 'jupiter', kind: 'planet', name: 'Jupiter', viewClass: 'eye' };
export const SATELLITE = { id: 'satellite-1', kind: 'satellite', name: 'Sputnik' };

/** Returns the position for `{ azimuthDeg, altitudeDeg, ...otherFields }`. */
export function createSkyPoint(fields) {
  return { directionEnu: toEnuDirection(fields), isUp: fields.altitudeDeg >= 0, ...fields };
}

/**
 * Starts the reducer for `skyObject`, and sends one sample at time 0. The other inputs are `pose`,
 * `target` and `sun`, in angles, and any field of DEFAULT_CONDITIONS. Each persists until changed.
 * `run.effects` carry their `timeMs`.
 */
export function startGuidanceRun({ skyObject = PLANET, ...initialInputs }) {
  const inputs = {
    pose: { azimuthDeg: 0, altitudeDeg: 0 },
    sun: { azimuthDeg: 0, altitudeDeg: -40 },
    successLine: { hint: { key: 'brightest' } },
  };
  const run = { session: { ...INITIAL_SESSION, isPaused: false }, effects: [], timeMs: 0 };

  /** Returns the effects of the event. */
  run.dispatchEvent = (type, fields) => {
    const { timeMs } = run;
    const { session, effects } = reduceGuidance(run.session, { type, timeMs, ...fields });
    run.session = session;
    run.status = selectGuidanceStatus(session);
    run.overlay = createOverlay(session, timeMs, run.overlay);
    run.effects.push(...effects.map((effect) => ({ ...effect, timeMs })));
    return effects;
  };

  /** Sends the conditions and a sample, `intervalMs` after the last. Returns their effects. */
  run.sendSample = ({ intervalMs = 20, ...changes } = {}) => {
    const { pose, target, sun, ...otherConditions } = Object.assign(inputs, changes);
    run.timeMs += intervalMs;
    const conditions = {
      ...DEFAULT_CONDITIONS,
      realTimeMs: run.timeMs,
      position: target && createSkyPoint(target),
      sun: createSkyPoint(sun),
      ...otherConditions,
    };
    return [
      ...run.dispatchEvent('conditions', { conditions }),
      ...(pose ? run.dispatchEvent('sample', { deviceToEnu: createPoseMatrix(pose) }) : []),
    ];
  };

  run.sendSamples = ({ durationMs, ...changes }) => {
    const endTimeMs = run.timeMs + durationMs;
    while (run.timeMs < endTimeMs) run.sendSample(changes);
  };

  run.getEffects = (type) => run.effects.filter((effect) => effect.type === type);

  /** Returns each utterance as its phrase types, such as 'sunWarning move'. */
  run.getUtterances = () =>
    run.getEffects('announce').map(({ phrases }) => phrases.map(({ type }) => type).join(' '));

  run.dispatchEvent('start', { skyObject });
  run.effects = [];
  run.sendSample({ ...initialInputs, intervalMs: 0 });
  return run;
}
